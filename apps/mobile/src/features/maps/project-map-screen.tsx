import { ProjectRepository } from "@rodbook/client/projects";
import { formatCoordinatePair, formatCount } from "@rodbook/domain";
import { buildSiteMap, type SiteFeature, type SiteMap, type SitePath } from "@rodbook/reports";
import { ColorDot, EmptyState, ListRow, ListScreen } from "@rodbook/ui";
import { router, useIsFocused, type Href } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useRepository } from "../../state/account-context";
import { useFocusedQuery } from "../../state/use-focused-query";
import { useLiveLocation } from "../location/use-live-location";
import { SiteMapView } from "./components/site-map-view";
import type { MapTarget } from "./map-target";

const ROUTE_PREFIXES = {
  boreLog: "/bores",
  utility: "/utilities",
  tieIn: "/tie-ins",
  vaultInspection: "/vaults",
};
const SITE_MAP_TOPICS = [...Object.keys(ROUTE_PREFIXES), "project", "waypoint", "rod"];

type SiteItem = SitePath | SiteFeature;

function useSiteMap(projectId: string): SiteMap | null {
  const projectRepository = useRepository(ProjectRepository);
  return useFocusedQuery({
    queryKey: ["siteMap", projectId],
    topics: SITE_MAP_TOPICS,
    readData: () => {
      const snapshot = projectRepository.getProjectSnapshot(projectId);
      return snapshot && buildSiteMap(snapshot);
    },
  });
}

function openRecord({ entity, id }: SiteItem): void {
  router.navigate(`${ROUTE_PREFIXES[entity]}/${id}` as Href);
}

function renderSiteItem(item: SiteItem): ReactNode {
  const rowProps = { title: item.label, onPress: () => openRecord(item) };
  return item.entity === "boreLog" ? (
    <ListRow
      {...rowProps}
      icon="chart-timeline-variant"
      description={formatCount(item.waypoints.length, "GPS point")}
    />
  ) : (
    <ListRow
      {...rowProps}
      leading={
        <View className="w-6 items-center">
          <ColorDot colorHex={item.colorHex} />
        </View>
      }
      description={formatCoordinatePair(item)}
    />
  );
}

export function ProjectMapScreen({ projectId }: { projectId: string }): ReactNode {
  const site = useSiteMap(projectId);
  const { fix } = useLiveLocation({ isEnabled: useIsFocused() });
  if (!site) return <MissingRecordScreen noun="project" />;

  const items: SiteItem[] = [...site.paths, ...site.features];

  function handlePressTarget(target: MapTarget): void {
    const item = items.find(({ id }) => id === target.id);
    if (item) openRecord(item);
  }

  return (
    <>
      <ScreenHeader title="Project Map" />
      <ListScreen
        items={items}
        renderItem={renderSiteItem}
        header={
          items.length > 0 && (
            <SiteMapView
              site={site}
              currentPosition={fix}
              heightFraction={0.52}
              onPressTarget={handlePressTarget}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="map-outline"
            title="Nothing on the map yet"
            description="Capture GPS points along a bore, or add a location to a utility, tie-in or vault."
          />
        }
      />
    </>
  );
}
