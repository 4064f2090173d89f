import { BoreLogRepository } from "@rodbook/client/bores";
import { BORE_STATUS_LABELS } from "@rodbook/domain";
import { FieldGroup, listChoices } from "@rodbook/ui";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ChoiceField } from "../../forms/choice-field";
import { DateField } from "../../forms/date-field";
import { FormScreen } from "../../forms/form-screen";
import { LengthField } from "../../forms/length-field";
import { PitchField } from "../../forms/pitch-field";
import { StationField } from "../../forms/station-field";
import { TextField } from "../../forms/text-field";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { createBoreFormSchema, getBoreFormValues } from "./bore-form";
import { CrossingAnchorField } from "./components/crossing-anchor-field";
import { useBoreAnalysis, useBoreWithProject, type AnalyzedBore } from "./use-bore-logs";

function BoreDetailsForm({ boreLog, project, analysis }: AnalyzedBore): ReactNode {
  const boreLogRepository = useRepository(BoreLogRepository);
  const form = useDraftForm({
    draftKey: `boreLog:${boreLog.id}`,
    schema: createBoreFormSchema(analysis),
    initialValues: getBoreFormValues(boreLog, project.depthUnit),
    onSave: (_details, { crossingAnchor, ...changes }) =>
      boreLogRepository.updateBoreLog(boreLog.id, changes, crossingAnchor ?? "distance"),
  });
  const { control } = form;
  return (
    <FormScreen title="Bore Details" form={form}>
      <TextField
        control={control}
        name="name"
        label="Bore name"
        autoCorrect={false}
        selectTextOnFocus
      />
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        choices={listChoices(BORE_STATUS_LABELS)}
        hint="An abandoned bore stays on record, outside the totals."
      />
      <DateField control={control} name="date" label="Date" />
      <LengthField control={control} name="rodLengthFt" label="Rod length" />
      <FieldGroup title="Route" description="Optional.">
        <TextField control={control} name="street" label="Street" autoCapitalize="words" />
        <StationField control={control} name="startStationFt" label="Start station" />
        <CrossingAnchorField control={control} analysis={analysis} />
        <LengthField
          control={control}
          name="plannedLengthFt"
          label="Planned length"
          hint="The keypad then shows the distance to go."
        />
        <PitchField
          control={control}
          name="entryPitchPct"
          label="Entry pitch"
          hint="Negative going down."
        />
        <TextField
          control={control}
          name="offsetReference"
          label="Offsets from"
          placeholder="Such as back of curb"
          autoCapitalize="none"
        />
      </FieldGroup>
      <FieldGroup
        title="Equipment and crew"
        description="Optional. These carry over to the project's next bore."
      >
        <LengthField
          control={control}
          name="holeDiameterIn"
          label="Hole diameter"
          hint="After reaming. Clearances are measured from its edge."
        />
        <TextField control={control} name="product" label="Product" autoCorrect={false} />
        <TextField control={control} name="rig" label="Rig" autoCorrect={false} />
        <TextField control={control} name="operatorName" label="Operator" autoCapitalize="words" />
        <TextField control={control} name="locatorName" label="Locator" autoCapitalize="words" />
      </FieldGroup>
      <FieldGroup title="Field notes">
        <TextField control={control} name="entryNotes" label="Entry notes" multiline />
        <TextField control={control} name="exitNotes" label="Exit notes" multiline />
        <TextField control={control} name="notes" label="Notes" multiline />
      </FieldGroup>
    </FormScreen>
  );
}

export function BoreDetailsScreen({ boreLogId }: { boreLogId: string }): ReactNode {
  const bore = useBoreWithProject(boreLogId);
  const analysis = useBoreAnalysis(boreLogId);
  if (!bore || !analysis) return <MissingRecordScreen noun="bore" />;
  return <BoreDetailsForm {...bore} analysis={analysis} />;
}
