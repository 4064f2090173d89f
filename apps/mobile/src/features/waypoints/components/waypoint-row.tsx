import { formatCoordinatePair, type NumberedWaypoint } from "@rodbook/domain";
import { Icon, ListRow, SwipeToDelete } from "@rodbook/ui";
import type { ReactNode } from "react";

import { describeAccuracy, isWeakAccuracy } from "../../location/accuracy";
import { useDeleteWaypoint } from "../use-waypoints";

interface WaypointRowProps {
  waypoint: NumberedWaypoint;
  isWritable: boolean;
  onEdit: () => void;
}

export function WaypointRow({ waypoint, isWritable, onEdit }: WaypointRowProps): ReactNode {
  const deleteWaypoint = useDeleteWaypoint();
  const { seq, label, rodNumber, accuracyM } = waypoint;
  const rodPrefix = rodNumber === null ? "" : `Rod ${rodNumber} · `;
  return (
    <SwipeToDelete isEnabled={isWritable} onDelete={() => deleteWaypoint(waypoint)}>
      <ListRow
        leading={
          isWeakAccuracy(accuracyM) ? (
            <Icon name="alert-outline" color="warning" />
          ) : (
            <Icon name="map-marker-outline" />
          )
        }
        title={`Point ${seq}`}
        titleSuffix={label ?? undefined}
        description={`${formatCoordinatePair(waypoint)}\n${rodPrefix}${describeAccuracy(accuracyM)}`}
        onPress={isWritable ? onEdit : undefined}
      />
    </SwipeToDelete>
  );
}
