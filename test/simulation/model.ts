// The model records what users and the administrator did. It imports no rule from the product.
import type { SyncRecord } from "@rodbook/domain";

/** The text field in which each save writes a unique marker, which identifies its version. */
export const MARKER_FIELDS = {
  project: "name",
  locateTicket: "notes",
  boreLog: "name",
  rod: "notes",
  // A crossing has no text field, so this one also tests that unknown fields are kept.
  crossing: "futureField",
  signOff: "signerName",
  utility: "notes",
  tieIn: "label",
  vaultInspection: "notes",
  trafficPlan: "notes",
  restoration: "notes",
  waypoint: "label",
  photo: "caption",
  folder: "name",
  fileItem: "name",
  timeEntry: "text",
};

export interface Save {
  deviceName: string;
  userId: string;
  recordId: string;
  marker: string;
  /** The marker of the version that the user edited. */
  baseMarker?: string;
  /** The values that the user entered. */
  fields: Record<string, unknown>;
  updatedAt: string;
}

export function getMarker({ entity, payload }: SyncRecord): string {
  return payload[MARKER_FIELDS[entity]];
}

/** Returns the project through which `record` is shared, or null if it is private to its user. */
export function getSharingProjectId({ entity, payload }: SyncRecord): string | null {
  if (entity === "project") return payload.id;
  if (["projectMember", "folder", "timeEntry"].includes(entity)) return null;
  return payload.projectId ?? null;
}

function getSaveKey({ deviceName, userId, recordId }: Partial<Save>): string {
  return `${deviceName} ${userId} ${recordId}`;
}

export class Model {
  /** Every confirmed save, in order. */
  readonly saves: Save[] = [];
  /** The markers of the saves that threw. */
  readonly failedMarkers = new Set<string>();
  /** Each file has a size of its own, which also identifies the source of a cloned record. */
  readonly mediaBySize = new Map<number, { recordId: string; bytes: Buffer }>();
  /** The records for which a user discarded a rejected change. */
  readonly discardedRecordIds = new Set<string>();
  /** Lists of rod ids, each in the order that a user gave them. */
  readonly rodOrders: string[][] = [];
  /** With two users, a project's only possible member is the one who does not own it. */
  readonly assignedProjectIds = new Set<string>();
  /** The length of `saves` when each formerly assigned project was unassigned. */
  readonly saveCountsAtUnassignment = new Map<string, number>();
  assignedProjectIdsInBackup = new Set<string>();
  hasRestoredBackup = false;

  private readonly requiredSavesByKey = new Map<string, Save>();
  private markerCount = 0;

  createMarker(): string {
    this.markerCount += 1;
    return `save-${this.markerCount}`;
  }

  addSave(save: Save): void {
    this.saves.push(save);
    this.requiredSavesByKey.set(getSaveKey(save), save);
  }

  /** Returns the saves that must reach the server: the last of each record on each replica. */
  listRequiredSaves(): Save[] {
    return [...this.requiredSavesByKey.values()];
  }

  removeRequiredSave(save: Pick<Save, "deviceName" | "userId" | "recordId">): void {
    this.requiredSavesByKey.delete(getSaveKey(save));
  }

  /** Returns undefined for a version that the product wrote, such as a clone's first. */
  findSave(record: SyncRecord): Save | undefined {
    const marker = getMarker(record);
    return this.saves.find((save) => save.marker === marker && save.recordId === record.payload.id);
  }

  /** Returns whether the version `marker` is `ancestorMarker` or results from edits of it. */
  isDescendant(marker: string, ancestorMarker: string): boolean {
    if (marker === ancestorMarker) return true;
    const baseMarker = this.saves.find((save) => save.marker === marker)?.baseMarker;
    return baseMarker !== undefined && this.isDescendant(baseMarker, ancestorMarker);
  }

  setAssigned(projectId: string, isAssigned: boolean): void {
    if (isAssigned) {
      this.assignedProjectIds.add(projectId);
      this.saveCountsAtUnassignment.delete(projectId);
    } else {
      this.assignedProjectIds.delete(projectId);
      this.saveCountsAtUnassignment.set(projectId, this.saves.length);
    }
  }

  /** Returns a predicate for the records that `userId` may see now, given the existing `records`. */
  createVisibilityFilter(userId: string, records: SyncRecord[]): (record: SyncRecord) => boolean {
    const ownedProjectIds = records
      .filter(({ entity, payload }) => entity === "project" && payload.ownerId === userId)
      .map(({ payload }) => payload.id);
    return (record) => {
      const projectId = getSharingProjectId(record);
      if (projectId === null) return record.payload.userId === userId;
      return ownedProjectIds.includes(projectId) || this.assignedProjectIds.has(projectId);
    };
  }
}
