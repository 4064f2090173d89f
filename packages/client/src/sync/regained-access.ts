import type { SyncRecord } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { clearUploadConfirmations } from "./upload-confirmation";

/**
 * Resumes the work that stopped while the user had no access to a record or its project, as after
 * an unassignment or a restore from backup. That a pull delivered `pulledRecords` proves access.
 */
export function resumeAccessibleWork(
  store: AccountStore,
  pulledRecords: readonly SyncRecord[],
): void {
  store.outbox.requeueForbiddenRecords(pulledRecords.map(({ payload }) => payload.id));
  for (const { entity, payload } of pulledRecords) {
    if (entity === "project") store.outbox.requeueForbiddenItems(payload.id);
    if (entity === "projectMember" && !payload.deleted) {
      store.outbox.requeueForbiddenItems(String(payload.projectId));
      clearUploadConfirmations(store, String(payload.projectId));
    }
  }
}
