import type { WaypointPosition } from "@rodbook/client/waypoints";
import { formatCoordinatePair } from "@rodbook/domain";
import { Card, ListRow } from "@rodbook/ui";
import type { ReactNode } from "react";

import { describeAccuracy, isWeakAccuracy } from "../accuracy";

export function LocationCard({
  position,
  action,
}: {
  position: WaypointPosition;
  action?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <ListRow
        icon="map-marker-outline"
        title={formatCoordinatePair(position)}
        description={describeAccuracy(position.accuracyM)}
        descriptionColor={isWeakAccuracy(position.accuracyM) ? "warning" : undefined}
        action={action}
      />
    </Card>
  );
}
