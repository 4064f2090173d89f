import { formatCount, type Entity } from "@rodbook/domain";

import { getEntityName } from "./entity-names";

const COUNTED_ENTITIES: readonly Entity[] = [
  "boreLog",
  "rod",
  "utility",
  "tieIn",
  "vaultInspection",
  "trafficPlan",
  "restoration",
  "crossing",
  "locateTicket",
  "waypoint",
  "photo",
  "fileItem",
  "signOff",
];

/** Returns one phrase for each entity with a non-zero count, such as `2 bores`. */
export function listCountPhrases(getCount: (entity: Entity) => number): string[] {
  return COUNTED_ENTITIES.flatMap((entity) => {
    const { noun, pluralNoun } = getEntityName(entity);
    const count = getCount(entity);
    return count > 0 ? [formatCount(count, noun, pluralNoun)] : [];
  });
}

/** Returns a sentence such as `It holds 2 bores, 31 rods and 4 photos.` */
export function describeContents(getCount: (entity: Entity) => number): string {
  const phrases = listCountPhrases(getCount);
  const lastPhrase = phrases.pop();
  if (!lastPhrase) return "It is empty.";
  return `It holds ${phrases.length > 0 ? `${phrases.join(", ")} and ` : ""}${lastPhrase}.`;
}
