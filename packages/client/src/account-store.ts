import type { ClientServices } from "./client-services";
import { DiagnosticLog } from "./diagnostics/diagnostic-log";
import { MediaStore } from "./media/media-store";
import { MediaTable } from "./media/media-table";
import { RecordStore } from "./records/record-store";
import { RecordTable } from "./records/record-table";
import { KeyValueTable } from "./storage/key-value-table";
import { LocalDatabase } from "./storage/local-database";
import { ACCOUNT_MIGRATIONS } from "./storage/migrations";
import { Outbox } from "./sync/outbox";
import { OwnEdits } from "./sync/own-edits";
import { ServerClock } from "./sync/server-clock";

const RANDOM_TAG_LENGTH = 8;

/** One user's database and media directory on this device. */
export interface AccountStore {
  userId: string;
  /** A random tag that distinguishes this database from the user's other devices. */
  deviceId: string;
  database: LocalDatabase;
  records: RecordStore;
  recordTable: RecordTable;
  outbox: Outbox;
  ownEdits: OwnEdits;
  media: MediaStore;
  mediaTable: MediaTable;
  drafts: KeyValueTable;
  preferences: KeyValueTable;
  syncState: KeyValueTable;
  clock: ServerClock;
  diagnostics: DiagnosticLog;
  generateId(): string;
}

export function openAccountStore(services: ClientServices, userId: string): AccountStore {
  const generateId = (): string => services.generateId();
  const database = new LocalDatabase(
    services.openDatabase(`account-${userId}.db`),
    ACCOUNT_MIGRATIONS,
  );
  const syncState = new KeyValueTable(database, "sync_state");
  const clock = new ServerClock(syncState, () => services.getDeviceTimeMs());
  const recordTable = new RecordTable(database);
  const mediaTable = new MediaTable(database);
  const outbox = new Outbox(database, generateId());
  outbox.requeueSendingItems();
  const ownEdits = new OwnEdits(database);

  let deviceId = syncState.getValue<string>("deviceId");
  if (!deviceId) {
    deviceId = generateId().slice(0, RANDOM_TAG_LENGTH);
    syncState.setValue("deviceId", deviceId);
  }

  return {
    userId,
    deviceId,
    database,
    records: new RecordStore(database, recordTable, outbox, ownEdits, clock, userId),
    recordTable,
    outbox,
    ownEdits,
    media: new MediaStore(database, mediaTable, services.fileStore, generateId, userId),
    mediaTable,
    drafts: new KeyValueTable(database, "drafts"),
    preferences: new KeyValueTable(database, "preferences"),
    syncState,
    clock,
    diagnostics: new DiagnosticLog(syncState, clock, generateId, {
      deviceId,
      appVersion: services.appVersion || undefined,
      platform: services.platform,
    }),
    generateId,
  };
}
