import type { Coordinates } from "@rodbook/domain";
import type {
  LocationAccess,
  LocationFix,
  LocationProvider,
} from "@rodbook/mobile/src/platform/location/location-services";

import { getRoutePosition } from "./sample-route";

const FIX_INTERVAL_MS = 1000;

/** A GPS receiver that reports `position` when a watch starts and then once a second. */
export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = "granted";
  /** The user's answer to the prompt, which shows only while `access` is `undetermined`. */
  promptResult: LocationAccess = "granted";
  position: Coordinates = getRoutePosition(0);
  accuracyM: number | null = 4;
  /** While false, only `emitFix` reports a fix. */
  hasSignal = true;
  promptCount = 0;
  settingsOpenCount = 0;
  private readonly listeners = new Set<(fix: LocationFix) => void>();

  constructor(private readonly getTimeMs: () => number) {}

  get watchCount(): number {
    return this.listeners.size;
  }

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestPermission(): Promise<void> {
    if (this.access !== "undetermined") return;
    this.promptCount += 1;
    this.access = this.promptResult;
  }

  async watchPosition(onFix: (fix: LocationFix) => void): Promise<() => void> {
    const reportFix = (): void => {
      if (this.hasSignal) onFix(this.createFix(0));
    };
    this.listeners.add(onFix);
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    reportFix();
    return () => {
      this.listeners.delete(onFix);
      clearInterval(timer);
    };
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  /** Reports `position` to every watch, as measured `ageMs` ago. */
  emitFix({ ageMs = 0 }: { ageMs?: number } = {}): void {
    for (const listener of this.listeners) listener(this.createFix(ageMs));
  }

  private createFix(ageMs: number): LocationFix {
    return { ...this.position, accuracyM: this.accuracyM, timestampMs: this.getTimeMs() - ageMs };
  }
}
