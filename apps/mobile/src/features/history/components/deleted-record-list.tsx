import { EmptyState, ListScreen } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ScreenHeader } from "../../../components/screen-header";
import { DeletedRecordRow } from "./deleted-record-row";

interface DeletedRecordListProps {
  records: readonly { id: string }[];
  emptyDescription: string;
}

export function DeletedRecordList({
  records,
  emptyDescription,
}: DeletedRecordListProps): ReactNode {
  return (
    <>
      <ScreenHeader title="Recently Deleted" />
      <ListScreen
        items={records}
        renderItem={({ id }) => <DeletedRecordRow recordId={id} />}
        emptyState={
          <EmptyState
            icon="delete-restore"
            title="Nothing deleted"
            description={emptyDescription}
          />
        }
      />
    </>
  );
}
