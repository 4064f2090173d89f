import { describeCrossing } from "@rodbook/domain";
import { ListRow, RowGroup, Section } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { AnalyzedBore } from "../../bores/use-bore-logs";
import { CrossingRow } from "./crossing-row";

export function BoreCrossingsSection({ boreLog, project, analysis }: AnalyzedBore): ReactNode {
  const { crossings, unit } = analysis;
  const isWritable = project.role !== "unassigned";
  if (!isWritable && crossings.length === 0) return null;
  return (
    <Section title="Crossings">
      <RowGroup>
        {crossings.map((analyzedCrossing) => (
          <CrossingRow
            key={analyzedCrossing.crossing.id}
            title={describeCrossing(analyzedCrossing, unit)}
            analyzedCrossing={analyzedCrossing}
            unit={unit}
            isEditable={isWritable}
          />
        ))}
        {isWritable && (
          <ListRow
            icon="plus"
            title="Place a utility"
            color="primary"
            hasChevron={false}
            onPress={() =>
              router.navigate(`/crossings/new?projectId=${project.id}&boreLogId=${boreLog.id}`)
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
