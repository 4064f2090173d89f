import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { MediaStorage, parseMediaKey, resolveMediaTarget } from "@rodbook/server/protocol";

import type { FakeRecords } from "./fake-records";

/** Media in a temporary directory. The rules and the file layout are the real server's. */
export class FakeMedia {
  private readonly directory = mkdtempSync(join(tmpdir(), "rodbook-fake-media-"));
  private readonly storage = new MediaStorage(this.directory);
  private readonly sourceIdsByRecordId = new Map<string, string>();

  constructor(private readonly records: FakeRecords) {}

  addReference(recordId: string, sourceRecordId: string): void {
    const storageId = this.sourceIdsByRecordId.get(sourceRecordId) ?? sourceRecordId;
    this.sourceIdsByRecordId.set(recordId, storageId);
  }

  /** Returns the JSON reply to a PUT, or the file stream for a GET. */
  handleRequest(userId: string, key: string, message: IncomingMessage): Promise<object> {
    const recordId = parseMediaKey(key);
    const record = this.records.findVisibleRecord(userId, recordId);
    const target = resolveMediaTarget(key, record, this.sourceIdsByRecordId.get(recordId));
    return message.method === "PUT"
      ? this.storage.receiveUpload(target, message)
      : this.storage.openDownload(target);
  }

  isMissing(userId: string, recordId: string): Promise<boolean> {
    const isUploadable =
      this.records.findVisibleRecord(userId, recordId)?.payload.remoteKey &&
      !this.sourceIdsByRecordId.has(recordId);
    return this.storage
      .hasFile({ storageId: recordId })
      .then((hasFile) => isUploadable && !hasFile);
  }

  deleteDirectory(): Promise<void> {
    return rm(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
