import type { ProjectWithRole } from "@rodbook/client/projects";
import { formatStation } from "@rodbook/domain";
import { ListRow, RowGroup, Section } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUtilityCrossings } from "../use-crossings";
import { CrossingRow } from "./crossing-row";

interface UtilityCrossingsSectionProps {
  project: ProjectWithRole;
  utilityId: string;
}

export function UtilityCrossingsSection({
  project,
  utilityId,
}: UtilityCrossingsSectionProps): ReactNode {
  const crossings = useUtilityCrossings(project.id, utilityId);
  const unit = project.depthUnit;
  const isWritable = project.role !== "unassigned";
  if (!isWritable && crossings.length === 0) return null;
  return (
    <Section title="Crossings">
      <RowGroup>
        {crossings.map((boreCrossing) => (
          <CrossingRow
            key={boreCrossing.crossing.id}
            title={`${boreCrossing.boreLog.name} at ${formatStation(boreCrossing.stationFt, unit)}`}
            analyzedCrossing={boreCrossing}
            unit={unit}
            isEditable={isWritable}
          />
        ))}
        {isWritable && (
          <ListRow
            icon="plus"
            title="Place on a bore"
            color="primary"
            hasChevron={false}
            onPress={() =>
              router.navigate(`/crossings/new?projectId=${project.id}&utilityId=${utilityId}`)
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
