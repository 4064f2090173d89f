import { isEntity, type Entity } from "@rodbook/domain";
import type { IconName } from "@rodbook/ui";

import { RESTORATION_KIND } from "../restorations/restoration-kind";
import { TIE_IN_KIND } from "../tie-ins/tie-in-kind";
import { TRAFFIC_PLAN_KIND } from "../traffic-plans/traffic-plan-kind";
import { UTILITY_KIND } from "../utilities/utility-kind";
import { VAULT_KIND } from "../vaults/vault-kind";

interface EntityName {
  /** As it reads inside a sentence. */
  noun: string;
  /** Set if it is not `noun` with an s. */
  pluralNoun?: string;
  icon: IconName;
}

const ENTITY_NAMES: Record<Entity, EntityName> = {
  project: { noun: "project", icon: "hard-hat" },
  projectMember: { noun: "project assignment", icon: "account-outline" },
  locateTicket: { noun: "locate ticket", icon: "ticket-confirmation-outline" },
  boreLog: { noun: "bore", icon: "chart-timeline-variant" },
  rod: { noun: "rod", icon: "ray-start-end" },
  crossing: { noun: "crossing", icon: "vector-intersection" },
  signOff: { noun: "signature", icon: "draw" },
  utility: { ...UTILITY_KIND, pluralNoun: "utilities" },
  tieIn: TIE_IN_KIND,
  vaultInspection: VAULT_KIND,
  trafficPlan: TRAFFIC_PLAN_KIND,
  restoration: RESTORATION_KIND,
  waypoint: { noun: "GPS point", icon: "map-marker-outline" },
  photo: { noun: "photo", icon: "image-outline" },
  folder: { noun: "folder", icon: "folder-outline" },
  fileItem: { noun: "file", icon: "file-document-outline" },
  timeEntry: { noun: "time entry", icon: "clock-outline" },
};

/** An entity of a newer app version gets a generic name. */
export function getEntityName(entity: string): EntityName {
  return isEntity(entity) ? ENTITY_NAMES[entity] : { noun: "item", icon: "file-outline" };
}
