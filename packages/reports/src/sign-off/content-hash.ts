import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import {
  cleanText,
  compareBySortKey,
  type BoreLog,
  type Crossing,
  type Rod,
  type Utility,
} from "@rodbook/domain";

/**
 * Names the field lists and the serialization in this file, on which stored signatures depend. To
 * sign other fields, add a version beside this one and keep verifying this one.
 */
export const HASH_VERSION_PREFIX = "v1:";

/** The live records that a signature covers, in any order. A `BoreAnalysisInput` is one. */
export interface SignedContent {
  boreLog: BoreLog;
  rods: readonly Rod[];
  /** Crossings of other bores are ignored. */
  crossings: readonly Crossing[];
  /** Utilities that the bore does not cross are ignored. */
  utilities: readonly Utility[];
}

/** Cleans text as the server does, so that a sync cannot change the hash. */
function serializeValues(values: readonly (string | number | boolean | null)[]): string {
  return JSON.stringify(
    values.map((value) => (typeof value === "string" ? cleanText(value) : value)),
  );
}

function serializeHeader(boreLog: BoreLog): string {
  return serializeValues([
    "bore",
    boreLog.id,
    boreLog.name,
    boreLog.date,
    boreLog.status ?? "drilling",
    boreLog.street,
    boreLog.rodLengthFt,
    boreLog.startStationFt ?? 0,
    boreLog.plannedLengthFt,
    boreLog.entryPitchPct,
    boreLog.offsetReference,
    boreLog.holeDiameterIn,
    boreLog.product,
    boreLog.rig,
    boreLog.operatorName,
    boreLog.locatorName,
    boreLog.entryNotes,
    boreLog.exitNotes,
    boreLog.notes,
  ]);
}

function serializeRod(rod: Rod, boreLog: BoreLog): string {
  return serializeValues([
    "rod",
    rod.depthIn,
    rod.pitchPct,
    rod.lengthFt ?? boreLog.rodLengthFt,
    rod.offsetIn,
    rod.groundType,
    rod.notes,
  ]);
}

function serializeCrossing(crossing: Crossing, utility: Utility): string {
  return serializeValues([
    "crossing",
    crossing.distanceFt,
    crossing.depthIn ?? utility.depthIn,
    crossing.potholed,
    utility.type,
    utility.owner,
    utility.diameterIn,
  ]);
}

/** Returns the `contentHash` of a new sign-off: the version, then a SHA-256 in hexadecimal. */
export function computeContentHash({ boreLog, rods, crossings, utilities }: SignedContent): string {
  const rodLines = [...rods].sort(compareBySortKey).map((rod) => serializeRod(rod, boreLog));
  const crossingLines = crossings
    .filter(({ boreLogId }) => boreLogId === boreLog.id)
    .flatMap((crossing) => {
      const utility = utilities.find(({ id }) => id === crossing.utilityId);
      return utility ? [serializeCrossing(crossing, utility)] : [];
    })
    .sort();
  const text = [serializeHeader(boreLog), ...rodLines, ...crossingLines].join("\n");
  return HASH_VERSION_PREFIX + bytesToHex(sha256(utf8ToBytes(text)));
}
