import { runWithStallTimeout } from "../stall-timeout";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a transfer that never settles, not even when it is aborted. */
function startTransfer() {
  const transfer = { sessionController: new AbortController(), onProgress: jest.fn(), error: null };
  const { sessionController, onProgress } = transfer;
  runWithStallTimeout({ signal: sessionController.signal, onProgress }, (controls) => {
    transfer.controls = controls;
    return new Promise(() => {});
  }).catch((error) => {
    transfer.error = error;
  });
  return transfer;
}

test("aborts and rejects a transfer after 45 s without progress", async () => {
  const transfer = startTransfer();

  await jest.advanceTimersByTimeAsync(45_000);

  expect(transfer.error).toMatchObject({ kind: "timeout" });
  expect(transfer.controls.signal.aborted).toBe(true);
});

test("lets a slow transfer continue while it makes progress", async () => {
  const transfer = startTransfer();

  await jest.advanceTimersByTimeAsync(44_000);
  transfer.controls.onProgress(1);
  await jest.advanceTimersByTimeAsync(44_000);

  expect(transfer.error).toBeNull();
});

test("aborts the transfer when the session ends", () => {
  const transfer = startTransfer();

  transfer.sessionController.abort();

  expect(transfer.controls.signal.aborted).toBe(true);
});

test("ignores progress that arrives after the timeout", async () => {
  const transfer = startTransfer();
  await jest.advanceTimersByTimeAsync(45_000);

  transfer.controls.onProgress(1);

  expect(transfer.onProgress).not.toHaveBeenCalled();
});
