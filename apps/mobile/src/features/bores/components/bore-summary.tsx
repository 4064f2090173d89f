import { ListRow, RowGroup, ValueRow } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { listBoreDetails } from "../describe-bore";
import type { BoreWithProject } from "../use-bore-logs";

export function BoreSummary({ boreLog, project }: BoreWithProject): ReactNode {
  return (
    <RowGroup>
      {project.role !== "unassigned" && (
        <ListRow
          icon="pencil-outline"
          title="Edit details"
          color="primary"
          onPress={() => router.navigate(`/bores/${boreLog.id}/details`)}
        />
      )}
      {listBoreDetails(boreLog, project.depthUnit).map(([label, text]) => (
        <ValueRow key={label} label={label} value={text} />
      ))}
    </RowGroup>
  );
}
