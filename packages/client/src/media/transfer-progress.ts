import { roundTo } from "@rodbook/domain";

import { Emitter } from "../emitter";

/** The progress of the uploads and downloads in flight, in steps of 1%. */
export class TransferProgress {
  readonly changes = new Emitter();
  private readonly fractionsByRecordId = new Map<string, number>();

  /** Returns a value from 0 to 1, or null if the record's bytes are not being transferred. */
  getFraction(recordId: string): number | null {
    return this.fractionsByRecordId.get(recordId) ?? null;
  }

  setTransferredBytes(recordId: string, transferredBytes: number, sizeBytes: number): void {
    const fraction = transferredBytes < sizeBytes ? roundTo(transferredBytes / sizeBytes, 2) : 1;
    if (fraction === this.getFraction(recordId)) return;
    this.fractionsByRecordId.set(recordId, fraction);
    this.changes.emit();
  }

  clearFraction(recordId: string): void {
    if (this.fractionsByRecordId.delete(recordId)) this.changes.emit();
  }
}
