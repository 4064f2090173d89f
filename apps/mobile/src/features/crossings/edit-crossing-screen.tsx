import { CrossingRepository, type BoreCrossing } from "@rodbook/client/crossings";
import { describeCrossing, formatLengthInput, type DepthUnit } from "@rodbook/domain";
import { RowGroup, Section } from "@rodbook/ui";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { FormDeleteButton } from "../../forms/form-delete-button";
import { FormScreen } from "../../forms/form-screen";
import { createStationInput } from "../../forms/station-input";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { useProject } from "../projects/use-projects";
import { CrossingFields } from "./components/crossing-fields";
import { CrossingRow } from "./components/crossing-row";
import { createCrossingFormSchema } from "./crossing-form";
import { useCrossing } from "./use-crossings";

interface EditCrossingFormProps {
  boreCrossing: BoreCrossing;
  unit: DepthUnit;
}

function EditCrossingForm({ boreCrossing, unit }: EditCrossingFormProps): ReactNode {
  const { crossing, boreLog, utility, stationFt } = boreCrossing;
  const crossingRepository = useRepository(CrossingRepository);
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
      <FormDeleteButton
        label="Delete crossing"
        form={form}
        deletedMessage="Crossing deleted"
        onDelete={() => crossingRepository.deleteCrossing(crossing.id)}
        onRestore={() => crossingRepository.restoreCrossing(crossing.id)}
      />
    </FormScreen>
  );
}

export function EditCrossingScreen({ crossingId }: { crossingId: string }): ReactNode {
  const boreCrossing = useCrossing(crossingId);
  const project = useProject(boreCrossing?.crossing.projectId ?? "");
  if (!boreCrossing || !project) return <MissingRecordScreen noun="crossing" />;
  return <EditCrossingForm boreCrossing={boreCrossing} unit={project.depthUnit} />;
}
