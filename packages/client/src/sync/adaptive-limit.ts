/** A request size that shrinks after a failure and grows back after each success. */
export class AdaptiveLimit {
  value: number;

  constructor(private readonly maxValue: number) {
    this.value = maxValue;
  }

  /** Sets the limit to half of `failedSize`, but not below `minValue`. */
  halve(failedSize: number, minValue: number): void {
    this.value = Math.max(minValue, Math.floor(failedSize / 2));
  }

  double(): void {
    this.value = Math.min(this.maxValue, this.value * 2);
  }
}

/** A request of this many records is a few kilobytes, so a smaller one would time out as well. */
export const MIN_LIMIT_AFTER_TIMEOUT = 50;
