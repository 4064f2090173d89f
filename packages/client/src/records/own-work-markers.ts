import type { SyncRecord } from "@rodbook/domain";

import type { LocalDatabase } from "../storage/local-database";
import { listAncestorIds } from "./ancestors";

/** Followed by a record id, the preference key that says this device wrote under that record. */
export const OWN_WORK_KEY_PREFIX = "ownWork:";

/** Marks the ancestors of `record`. After the first time, this changes no database page. */
export function markOwnWork(database: LocalDatabase, record: SyncRecord): void {
  database.runStatement(
    "INSERT OR IGNORE INTO preferences SELECT ? || value, 'true' FROM json_each(?)",
    [OWN_WORK_KEY_PREFIX, JSON.stringify(listAncestorIds(record))],
  );
}
