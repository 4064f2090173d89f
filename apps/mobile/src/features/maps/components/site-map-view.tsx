import type { CurrentPosition, PlanSite } from "@rodbook/reports";
import { Card, listChoices, SegmentedControl } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useServices } from "../../../state/app-context";
import { useSyncStatus } from "../../sync/use-sync-status";
import { listMapLines, listMapMarkers } from "../map-overlays";
import { computeMapRegion } from "../map-region";
import type { MapTarget } from "../map-target";
import { PlanView } from "./plan-view";

const MAP_TYPE_LABELS = { standard: "Map", satellite: "Satellite", plan: "Plan" };
type MapType = keyof typeof MAP_TYPE_LABELS;

interface SiteMapViewProps {
  site: PlanSite;
  /** Separate from `site`, so that a new fix does not rebuild the map's markers. */
  currentPosition: CurrentPosition | null;
  /** The map's share of the window's height. */
  heightFraction: number;
  onPressTarget: (target: MapTarget) => void;
}

/** The device's map or the plan view. It starts on the plan view offline, where tiles cannot load. */
export function SiteMapView({
  site,
  currentPosition,
  heightFraction,
  onPressTarget,
}: SiteMapViewProps): ReactNode {
  const { WaypointMap } = useServices();
  const { height } = useWindowDimensions();
  const { isOnline } = useSyncStatus();
  const [mapType, setMapType] = useState<MapType>(isOnline ? "standard" : "plan");
  const lines = listMapLines(site, onPressTarget);
  const markers = listMapMarkers(site, onPressTarget);
  return (
    <View className="gap-2">
      {WaypointMap && (
        <SegmentedControl
          label="Map type"
          choices={listChoices(MAP_TYPE_LABELS)}
          value={mapType}
          onChange={setMapType}
        />
      )}
      <Card style={{ height: Math.round(height * heightFraction) }}>
        {WaypointMap && mapType !== "plan" ? (
          <WaypointMap
            region={computeMapRegion(site, currentPosition)}
            lines={lines}
            markers={markers}
            isSatellite={mapType === "satellite"}
            isCurrentPositionShown={currentPosition !== null}
          />
        ) : (
          <PlanView site={{ ...site, currentPosition }} onPressTarget={onPressTarget} />
        )}
      </Card>
    </View>
  );
}
