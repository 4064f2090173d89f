import { Emitter } from "@rodbook/client";
import type { IncomingFile } from "@rodbook/client/documents";
import type {
  IncomingShare,
  ShareReceiver,
} from "@rodbook/mobile/src/platform/document/document-services";

/** Holds the latest share until it is cleared, as the system does. */
export class FakeShareReceiver implements ShareReceiver {
  private readonly arrivals = new Emitter();
  private waitingFiles: IncomingFile[] | null = null;

  readonly subscribe = this.arrivals.subscribe;

  deliverShare(files: IncomingFile[]): void {
    this.waitingFiles = files;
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
