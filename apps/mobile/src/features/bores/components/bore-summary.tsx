import { formatCalendarDate, formatDistance, NO_VALUE } from "@rodbook/domain";
import { ListRow, RowGroup, ValueRow } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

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
      <ValueRow label="Bore name" value={boreLog.name} />
      <ValueRow label="Date" value={formatCalendarDate(boreLog.date)} />
      <ValueRow label="Rod length" value={formatDistance(boreLog.rodLengthFt, project.depthUnit)} />
      <ValueRow label="Entry notes" value={boreLog.entryNotes || NO_VALUE} />
      <ValueRow label="Exit notes" value={boreLog.exitNotes || NO_VALUE} />
      {boreLog.notes !== "" && <ValueRow label="Notes" value={boreLog.notes} />}
    </RowGroup>
  );
}
