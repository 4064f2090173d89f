/** Absorbs floating-point and unit-conversion error; far below the resolution of any reading. */
export const TOLERANCE = 1e-5;

/** Returns whether `value` is less than `threshold` by more than `TOLERANCE`. */
export function isLessThan(value: number, threshold: number): boolean {
  return value < threshold - TOLERANCE;
}
