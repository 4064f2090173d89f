import { Emitter } from "@rodbook/client";
import type { IncomingFile, SharedFile } from "@rodbook/client/documents";
import type {
  IncomingShare,
  ShareReceiver,
} from "@rodbook/mobile/src/platform/document/document-services";

/** Holds the files of each share until they are cleared, as the phone's receiver does. */
export class FakeShareReceiver implements ShareReceiver {
  private readonly arrivals = new Emitter();
  private waitingFiles: SharedFile[] | null = null;
  private deliveryCount = 0;

  readonly subscribe = this.arrivals.subscribe;

  deliverShare(files: (IncomingFile | SharedFile)[]): void {
    this.deliveryCount += 1;
    const deliveryId = String(this.deliveryCount);
    const sharedFiles = files.map((file) => ({ sourceUri: file.uri, deliveryId, ...file }));
    this.waitingFiles = [...(this.waitingFiles ?? []), ...sharedFiles];
    this.arrivals.emit();
  }

  async readShare(): Promise<IncomingShare | null> {
    const files = this.waitingFiles;
    const clearShare = (): void => {
      if (this.waitingFiles === files) this.waitingFiles = null;
    };
    return files && { files, clearShare };
  }
}
