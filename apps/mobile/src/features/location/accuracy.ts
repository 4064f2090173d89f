export const WEAK_ACCURACY_THRESHOLD_M = 10;

export function isWeakAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > WEAK_ACCURACY_THRESHOLD_M;
}

/** Rounds up, so that the text never claims more than the receiver did: 10.2 is `Within 11 m`. */
export function describeAccuracy(accuracyM: number | null): string {
  if (accuracyM === null) return "Accuracy unknown";
  return `Within ${accuracyM < 1 ? Math.ceil(accuracyM * 10) / 10 : Math.ceil(accuracyM)} m`;
}
