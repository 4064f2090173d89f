import type { ReactNode } from "react";

import { DeletedRecordList } from "./components/deleted-record-list";
import { useDeletedProjects } from "./use-deleted-records";

export function DeletedProjectsScreen(): ReactNode {
  const projects = useDeletedProjects();
  return (
    <DeletedRecordList
      records={projects}
      emptyDescription="Projects that you delete can be restored here, with everything in them."
    />
  );
}
