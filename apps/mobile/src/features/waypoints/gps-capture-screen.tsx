import { formatCount, type NumberedWaypoint } from "@rodbook/domain";
import { IconButton, ListScreen, Text } from "@rodbook/ui";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useBoreWithProject, type BoreWithProject } from "../bores/use-bore-logs";
import { LocationAccessMessage } from "../location/components/location-access-message";
import { useLiveLocation } from "../location/use-live-location";
import { SiteMapView } from "../maps/components/site-map-view";
import type { MapTarget } from "../maps/map-target";
import { ReadOnlyMessage } from "../projects/components/read-only-message";
import { useRods } from "../rods/use-rods";
import { CapturePanel } from "./components/capture-panel";
import { WaypointRow } from "./components/waypoint-row";
import { WaypointSheet } from "./components/waypoint-sheet";
import { useWaypoints } from "./use-waypoints";

function GpsCapture({ boreLog, project }: BoreWithProject): ReactNode {
  const isWritable = project.role !== "unassigned";
  const isFocused = useIsFocused();
  const location = useLiveLocation({ isEnabled: isFocused });
  const rods = useRods(boreLog.id);
  const waypoints = useWaypoints(boreLog.id);
  const [openSheet, setOpenSheet] = useState<{ waypoint: NumberedWaypoint | null } | null>(null);
  const site = {
    unit: project.depthUnit,
    paths: [{ id: boreLog.id, label: "", waypoints }],
    features: [],
  };

  function openManualEntry(): void {
    setOpenSheet({ waypoint: null });
  }

  function handlePressTarget({ waypointId }: MapTarget): void {
    const waypoint = waypoints.find(({ id }) => id === waypointId);
    if (waypoint && isWritable) setOpenSheet({ waypoint });
  }

  return (
    <View className="flex-1">
      <ScreenHeader title="GPS Capture">
        {isWritable && (
          <IconButton
            icon="pencil-plus-outline"
            label="Enter a point by hand"
            onPress={openManualEntry}
          />
        )}
      </ScreenHeader>
      <ListScreen
        items={[...waypoints].reverse()}
        renderItem={(waypoint) => (
          <WaypointRow
            waypoint={waypoint}
            isWritable={isWritable}
            onEdit={() => setOpenSheet({ waypoint })}
          />
        )}
        header={
          <>
            <ReadOnlyMessage project={project} />
            {isWritable && <LocationAccessMessage access={location.access} />}
            <SiteMapView
              site={site}
              currentPosition={location.fix}
              heightFraction={0.32}
              onPressTarget={handlePressTarget}
            />
            <Text
              role="heading"
              aria-live="polite"
              variant="label"
              isDense
              color="muted-foreground"
              className="px-1"
            >
              {`${boreLog.name} · ${formatCount(waypoints.length, "point")}`}
            </Text>
          </>
        }
        emptyState={
          <View className="px-5">
            <Text color="muted-foreground">
              {isWritable
                ? "No points yet. Start at the entry pit, then follow the bore path."
                : "No points."}
            </Text>
          </View>
        }
      />
      {isWritable && (
        <CapturePanel
          boreLogId={boreLog.id}
          rods={rods}
          location={location}
          onEnterByHand={openManualEntry}
        />
      )}
      {openSheet && (
        <WaypointSheet
          boreLogId={boreLog.id}
          rods={rods}
          waypoint={openSheet.waypoint}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

export function GpsCaptureScreen({ boreLogId }: { boreLogId: string }): ReactNode {
  const bore = useBoreWithProject(boreLogId);
  return bore ? <GpsCapture key={boreLogId} {...bore} /> : <MissingRecordScreen noun="bore" />;
}
