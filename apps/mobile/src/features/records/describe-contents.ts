import { formatCount, type Entity } from "@rodbook/domain";

const COUNTED_NOUNS: readonly [entity: Entity, singular: string, plural?: string][] = [
  ["boreLog", "bore"],
  ["rod", "rod"],
  ["utility", "utility", "utilities"],
  ["tieIn", "tie-in"],
  ["vaultInspection", "vault inspection"],
  ["trafficPlan", "traffic control plan"],
  ["restoration", "restoration"],
  ["crossing", "crossing"],
  ["locateTicket", "811 ticket"],
  ["waypoint", "GPS point"],
  ["photo", "photo"],
  ["fileItem", "file"],
  ["signOff", "signature"],
];

/** Returns one phrase for each entity with a non-zero count, such as `2 bores`. */
export function listCountPhrases(getCount: (entity: Entity) => number): string[] {
  return COUNTED_NOUNS.flatMap(([entity, singular, plural]) => {
    const count = getCount(entity);
    return count > 0 ? [formatCount(count, singular, plural)] : [];
  });
}

/** Returns a sentence such as `It holds 2 bores, 31 rods and 4 photos.` */
export function describeContents(getCount: (entity: Entity) => number): string {
  const phrases = listCountPhrases(getCount);
  const lastPhrase = phrases.pop();
  if (!lastPhrase) return "It is empty.";
  return `It holds ${phrases.length > 0 ? `${phrases.join(", ")} and ` : ""}${lastPhrase}.`;
}
