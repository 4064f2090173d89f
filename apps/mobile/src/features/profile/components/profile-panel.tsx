import {
  formatDistance,
  formatLength,
  formatNumber,
  NO_VALUE,
  type BoreAnalysis,
  type Rod,
} from "@rodbook/domain";
import { Card, EmptyState, ScrollScreen, StatCard, type Stat } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import type { AnalyzedBore } from "../../bores/use-bore-logs";
import { BoreCrossingsSection } from "../../crossings/components/bore-crossings-section";
import { UnplacedUtilitiesMessage } from "../../crossings/components/unplaced-utilities-message";
import { ProfileChart } from "./profile-chart";
import { RodReadout } from "./rod-readout";

function listStats({ summary, unit }: BoreAnalysis): Stat[] {
  const { drilledFt, maxDepthIn, maxPitchChangePct } = summary;
  return [
    { label: "Drilled", value: formatDistance(drilledFt, unit) },
    { label: "Deepest", value: formatLength(maxDepthIn, unit) },
    {
      label: "Max bend",
      value: maxPitchChangePct === null ? NO_VALUE : `${formatNumber(maxPitchChangePct)}%`,
    },
  ];
}

export function ProfilePanel({
  boreLog,
  project,
  analysis,
  onEditRod,
}: AnalyzedBore & { onEditRod: (rod: Rod) => void }): ReactNode {
  const [selectedRodId, setSelectedRodId] = useState<string | null>(null);
  const selectedRod = analysis.rods.find(({ rod }) => rod.id === selectedRodId);
  const isEmpty = analysis.rods.length === 0 && analysis.crossings.length === 0;
  const readout = selectedRod && (
    <RodReadout
      analyzedRod={selectedRod}
      unit={analysis.unit}
      onEdit={project.role === "unassigned" ? null : () => onEditRod(selectedRod.rod)}
    />
  );
  return (
    <ScrollScreen>
      <StatCard stats={listStats(analysis)} />
      <UnplacedUtilitiesMessage utilityCount={analysis.omittedUtilities.length} />
      {isEmpty ? (
        <Card>
          <EmptyState
            icon="chart-timeline-variant"
            title="No profile yet"
            description="It is drawn here as you add rods."
          />
        </Card>
      ) : (
        <ProfileChart
          analysis={analysis}
          selectedRodId={selectedRodId}
          onSelectRod={setSelectedRodId}
          readout={readout}
        />
      )}
      <BoreCrossingsSection boreLog={boreLog} project={project} analysis={analysis} />
    </ScrollScreen>
  );
}
