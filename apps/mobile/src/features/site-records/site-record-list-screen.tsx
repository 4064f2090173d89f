import { SITE_PARENT_TYPES, type SiteEntity } from "@rodbook/client/site-records";
import { Button, EmptyState, IconButton, ListScreen, SwipeToDelete } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { RowThumbnail } from "../photos/row-thumbnail";
import { useFirstPhotos } from "../photos/use-photos";
import { ReadOnlyMessage } from "../projects/components/read-only-message";
import { useProject } from "../projects/use-projects";
import { SiteRecordRow } from "./components/site-record-row";
import { getNewRecordRoute, type SiteRecordKind } from "./site-record-kind";
import { useDeleteSiteRecord, useSiteRecords } from "./use-site-records";

export function SiteRecordListScreen<E extends SiteEntity>({
  kind,
  projectId,
}: {
  kind: SiteRecordKind<E>;
  projectId: string;
}): ReactNode {
  const project = useProject(projectId);
  const records = useSiteRecords(kind.entity, projectId);
  const firstPhotos = useFirstPhotos(projectId, SITE_PARENT_TYPES[kind.entity]);
  const deleteRecord = useDeleteSiteRecord(kind);
  if (!project) return <MissingRecordScreen noun="project" />;

  const isWritable = project.role !== "unassigned";
  const addButtonProps = {
    label: `Add ${kind.noun}`,
    onPress: () => router.navigate(getNewRecordRoute(kind, projectId)),
  };
  return (
    <>
      <ScreenHeader title={kind.listTitle}>
        {isWritable && <IconButton icon="plus" {...addButtonProps} />}
      </ScreenHeader>
      <ListScreen
        items={records}
        header={!isWritable && <ReadOnlyMessage project={project} />}
        renderItem={(record) => (
          <SwipeToDelete isEnabled={isWritable} onDelete={() => deleteRecord(record.id)}>
            <SiteRecordRow
              summary={kind.summarizeRecord(record, project.depthUnit)}
              thumbnail={<RowThumbnail photo={firstPhotos[record.id]} icon={kind.icon} />}
              onPress={() => router.navigate(`/${kind.routeSegment}/${record.id}`)}
            />
          </SwipeToDelete>
        )}
        emptyState={
          <EmptyState icon={kind.icon} title={kind.emptyTitle} description={kind.emptyDescription}>
            {isWritable && <Button icon="plus" {...addButtonProps} />}
          </EmptyState>
        }
      />
    </>
  );
}
