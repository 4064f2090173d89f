import type { TestDevice } from "./test-device";

/** Stores and queues `changes` without the client's validation, as a faulty app version could. */
export function writeUnvalidated(
  device: TestDevice,
  entity: string,
  id: string,
  changes: object,
): void {
  const { recordTable, outbox, clock } = device.store;
  const storedPayload = recordTable.getPayload(entity, id);
  const payload = {
    ...storedPayload,
    ...changes,
    updatedAt: clock.getTimestampAfter(storedPayload.updatedAt),
  };
  recordTable.putRecord({ entity, payload });
  outbox.enqueueRecord({ entity, payload }, storedPayload);
}
