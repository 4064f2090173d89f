import type { Rod } from "../records";

/** A device that logs no rod for longer than this has handed the bore over. */
const MAX_LOGGING_GAP_MS = 30 * 60_000;

/**
 * Returns the indexes of the rods logged while two devices were active: one device's rods lie
 * between two rods of another that are at most `MAX_LOGGING_GAP_MS` apart. An inserted rod is
 * ignored, since its `capturedAt` is not when its device was active.
 */
export function findConcurrentRodIndexes(
  rods: readonly Pick<Rod, "capturedAt" | "deviceId" | "isInserted">[],
): Set<number> {
  const captures = rods
    .flatMap(({ capturedAt, deviceId, isInserted }, rodIndex) =>
      deviceId && !isInserted ? [{ rodIndex, deviceId, timeMs: Date.parse(capturedAt) }] : [],
    )
    .sort((left, right) => left.timeMs - right.timeMs);

  const rodIndexes = new Set<number>();
  const lastIndexesByDeviceId = new Map<string, number>();
  captures.forEach(({ deviceId, timeMs }, index) => {
    const previousIndex = lastIndexesByDeviceId.get(deviceId) ?? index;
    lastIndexesByDeviceId.set(deviceId, index);

    const isInterleaved = index - previousIndex > 1;
    if (isInterleaved && timeMs - captures[previousIndex].timeMs <= MAX_LOGGING_GAP_MS) {
      for (const { rodIndex } of captures.slice(previousIndex, index + 1)) rodIndexes.add(rodIndex);
    }
  });
  return rodIndexes;
}
