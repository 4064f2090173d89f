import { computeTimestampAfter } from "@rodbook/domain";

import type { KeyValueTable } from "../storage/key-value-table";

const OFFSET_KEY = "serverOffsetMs";
/** Smaller corrections are latency noise and are not worth a write. */
const MIN_STORED_CORRECTION_MS = 1_000;

/** The device's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private offsetMs: number;

  constructor(
    private readonly syncState: KeyValueTable,
    private readonly getDeviceTimeMs: () => number,
  ) {
    this.offsetMs = this.getStoredOffsetMs();
  }

  getTimeMs(): number {
    return this.getDeviceTimeMs() + this.offsetMs;
  }

  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }

  /** Returns the current timestamp, or 1 ms after `previousTimestamp` if that is later. */
  getTimestampAfter(previousTimestamp: string): string {
    return computeTimestampAfter(this.getTimeMs(), previousTimestamp);
  }

  recordServerTime(serverTime: string): void {
    this.offsetMs = Date.parse(serverTime) - this.getDeviceTimeMs();
    if (Math.abs(this.offsetMs - this.getStoredOffsetMs()) >= MIN_STORED_CORRECTION_MS) {
      this.syncState.setValue(OFFSET_KEY, this.offsetMs);
    }
  }

  private getStoredOffsetMs(): number {
    return this.syncState.getValue<number>(OFFSET_KEY) ?? 0;
  }
}
