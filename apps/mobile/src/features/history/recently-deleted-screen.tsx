import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { useProject } from "../projects/use-projects";
import { DeletedRecordList } from "./components/deleted-record-list";
import { useDeletedRecords } from "./use-deleted-records";

export function RecentlyDeletedScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  const records = useDeletedRecords(projectId);
  if (!project) return <MissingRecordScreen noun="project" />;
  return (
    <DeletedRecordList
      records={records}
      emptyDescription="Bores, rods, forms, photos and files deleted from this project can be restored here."
    />
  );
}
