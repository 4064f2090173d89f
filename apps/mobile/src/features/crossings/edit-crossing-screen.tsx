import { CrossingRepository, type BoreCrossing } from "@rodbook/client/crossings";
import { describeCrossing, formatLengthInput, type DepthUnit } from "@rodbook/domain";
import { RowGroup, Section } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { FormDeleteButton } from "../../forms/form-delete-button";
import { FormScreen } from "../../forms/form-screen";
import { createStationInput } from "../../forms/station-input";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { useUndoableWrite } from "../../state/use-local-write";
import { HistoryButton } from "../history/components/history-button";
import { useProject } from "../projects/use-projects";
import { CrossingFields } from "./components/crossing-fields";
import { CrossingRow } from "./components/crossing-row";
import { createCrossingFormSchema } from "./crossing-form";
import { useCrossing } from "./use-crossings";

interface EditCrossingFormProps {
  boreCrossing: BoreCrossing;
  unit: DepthUnit;
  onRecordChanged: () => void;
}

function EditCrossingForm({
  boreCrossing,
  unit,
  onRecordChanged,
}: EditCrossingFormProps): ReactNode {
  const { crossing, boreLog, utility, stationFt } = boreCrossing;
  const crossingRepository = useRepository(CrossingRepository);
  const runUndoableWrite = useUndoableWrite();
  const form = useDraftForm({
    draftKey: `crossing:${crossing.id}`,
    schema: createCrossingFormSchema({ boreLogs: [boreLog], utilities: [utility] }, unit),
    initialValues: {
      boreLogId: boreLog.id,
      utilityId: utility.id,
      distanceFt: createStationInput(stationFt, unit),
      depthIn: formatLengthInput(crossing.depthIn, unit),
      potholed: crossing.potholed,
    },
    onSave: (_fields, changes) => crossingRepository.updateCrossing(crossing.id, changes),
  });

  function deleteCrossing(): boolean {
    return runUndoableWrite({
      write: () => crossingRepository.deleteCrossing(crossing.id),
      undo: () => crossingRepository.restoreCrossing(crossing.id),
      message: "Crossing deleted",
    });
  }

  return (
    <FormScreen title="Crossing" form={form}>
      <Section title={`As saved on ${boreLog.name}`}>
        <RowGroup>
          <CrossingRow
            title={describeCrossing(boreCrossing, unit)}
            analyzedCrossing={boreCrossing}
            unit={unit}
            isEditable={false}
          />
        </RowGroup>
      </Section>
      <CrossingFields control={form.control} utilities={[utility]} unit={unit} />
      <HistoryButton
        entity="crossing"
        recordId={crossing.id}
        unit={unit}
        onRecordChanged={onRecordChanged}
      />
      <FormDeleteButton label="Delete crossing" form={form} onDelete={deleteCrossing} />
    </FormScreen>
  );
}

export function EditCrossingScreen({ crossingId }: { crossingId: string }): ReactNode {
  // The form reads its record once, so a restore mounts it again.
  const [reloadCount, setReloadCount] = useState(0);
  const boreCrossing = useCrossing(crossingId, reloadCount);
  const project = useProject(boreCrossing?.crossing.projectId ?? "");
  if (!boreCrossing || !project) return <MissingRecordScreen noun="crossing" />;
  return (
    <EditCrossingForm
      key={reloadCount}
      boreCrossing={boreCrossing}
      unit={project.depthUnit}
      onRecordChanged={() => setReloadCount((count) => count + 1)}
    />
  );
}
