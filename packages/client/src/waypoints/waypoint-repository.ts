import {
  compareBySortKey,
  createAppendSortKey,
  numberRods,
  numberWaypoints,
  PARENT_ENTITIES,
  type NumberedWaypoint,
  type Rod,
  type Waypoint,
  type WaypointParentType,
} from "@rodbook/domain";

import { Repository } from "../records/repository";

export interface WaypointPosition extends Pick<Waypoint, "lat" | "lng" | "accuracyM"> {
  /** If omitted, a new waypoint gets the current time and a stored one keeps its own. */
  capturedAt?: string;
}

export type WaypointDetails = Partial<Pick<Waypoint, "label" | "rodId">>;

/** A new position, null to remove the stored one, or undefined to leave it unchanged. */
export type LocationChange = WaypointPosition | null | undefined;

/** Drops the other fields of a `position` that is a GPS fix or a whole record. */
function pickPosition({ lat, lng, accuracyM, capturedAt }: WaypointPosition): WaypointPosition {
  return { lat, lng, accuracyM, capturedAt };
}

/** A bore has a path of waypoints. A utility, tie-in or vault has one, which is its location. */
export class WaypointRepository extends Repository {
  /** Returns the bore's visible waypoints, numbered 1..n. */
  listWaypoints(boreLogId: string): NumberedWaypoint[] {
    const { records } = this.store;
    return numberWaypoints(
      records.listByParent("waypoint", boreLogId),
      numberRods(records.listByParent("rod", boreLogId)),
    );
  }

  appendWaypoint(
    boreLogId: string,
    position: WaypointPosition,
    details: WaypointDetails = {},
  ): Waypoint {
    return this.createWaypoint("bore", boreLogId, position, details);
  }

  /** Appends a waypoint that is hidden while `rod` is deleted. */
  appendAutomaticWaypoint(rod: Rod, position: WaypointPosition): Waypoint {
    return this.createWaypoint("bore", rod.boreLogId, position, {
      rodId: rod.id,
      isAutomatic: true,
    });
  }

  /** Also restores the waypoint if a teammate deleted it during the edit. */
  updateWaypoint(
    waypointId: string,
    { position, ...details }: WaypointDetails & { position?: WaypointPosition },
  ): void {
    this.store.database.runInTransaction(() => {
      this.store.records.updateRecord("waypoint", waypointId, {
        ...details,
        ...(position && pickPosition(position)),
      });
      this.restoreWaypoint(waypointId);
    });
  }

  deleteWaypoint(waypointId: string): void {
    this.store.records.deleteRecords("waypoint", [waypointId]);
  }

  restoreWaypoint(waypointId: string): void {
    this.store.records.restoreRecords("waypoint", [waypointId]);
  }

  /** Returns the location of a utility, tie-in or vault: the later one if two phones added one. */
  getLocation(parentId: string): WaypointPosition | null {
    const waypoint = this.listSortedWaypoints(parentId).at(-1);
    return waypoint ? pickPosition(waypoint) : null;
  }

  /** Applies `change` to the location of the stored record `parentId`. */
  saveLocation(
    parentType: Exclude<WaypointParentType, "bore">,
    parentId: string,
    change: LocationChange,
  ): void {
    if (change === undefined) return;
    const waypointIds = this.listSortedWaypoints(parentId).map(({ id }) => id);
    const lastWaypointId = waypointIds.at(-1);
    if (change === null) this.store.records.deleteRecords("waypoint", waypointIds);
    else if (lastWaypointId) this.updateWaypoint(lastWaypointId, { position: change });
    else this.createWaypoint(parentType, parentId, change, {});
  }

  private listSortedWaypoints(parentId: string): Waypoint[] {
    return this.store.records.listByParent("waypoint", parentId).sort(compareBySortKey);
  }

  private createWaypoint(
    parentType: WaypointParentType,
    parentId: string,
    position: WaypointPosition,
    details: WaypointDetails & { isAutomatic?: boolean },
  ): Waypoint {
    const { records, clock, generateId } = this.store;
    const parent = records.getRecord(PARENT_ENTITIES[parentType], parentId);
    if (!parent)
      throw new Error(`Cannot add a waypoint to ${parentType} ${parentId}: no such record`);

    const waypointId = generateId();
    const lastSortKey = records.getLastSortKey("waypoint", parentId);
    return records.createRecord("waypoint", waypointId, {
      projectId: parent.projectId,
      parentType,
      parentId,
      sortKey: createAppendSortKey(lastSortKey, clock.getTimeMs(), waypointId),
      ...pickPosition(position),
      capturedAt: position.capturedAt ?? clock.getTimestamp(),
      ...details,
    });
  }
}
