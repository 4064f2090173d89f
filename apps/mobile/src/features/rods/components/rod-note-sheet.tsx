import { RodRepository } from "@rodbook/client/bores";
import { getLabel, GROUND_TYPE_LABELS, type AnalyzedRod, type DepthUnit } from "@rodbook/domain";
import { Button, listChoices } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ChoiceField } from "../../../forms/choice-field";
import { FormSheet } from "../../../forms/form-sheet";
import { LengthField } from "../../../forms/length-field";
import { TextField } from "../../../forms/text-field";
import { useDraftForm } from "../../../forms/use-draft-form";
import { useRepository } from "../../../state/account-context";
import { getRodChanges, getRodNoteValues, rodNoteSchema, UNCHANGED_GROUND } from "../rod-note-form";

const GROUND_CHOICES = listChoices({ [UNCHANGED_GROUND]: "No change", ...GROUND_TYPE_LABELS });
const SIDE_CHOICES = listChoices({ left: "Left", right: "Right" });

function describeGroundCarry({ rod, groundType }: AnalyzedRod): string {
  return groundType !== null && rod.groundType === null
    ? `${getLabel(GROUND_TYPE_LABELS, groundType)} carries forward from an earlier rod.`
    : "Carries forward until you change it.";
}

interface RodNoteSheetProps {
  analyzedRod: AnalyzedRod;
  unit: DepthUnit;
  offsetReference: string;
  onOpenHistory: () => void;
  onClose: () => void;
}

export function RodNoteSheet({
  analyzedRod,
  unit,
  offsetReference,
  onOpenHistory,
  onClose,
}: RodNoteSheetProps): ReactNode {
  const { rod } = analyzedRod;
  const rodRepository = useRepository(RodRepository);
  const form = useDraftForm({
    draftKey: `rod:${rod.id}`,
    schema: rodNoteSchema,
    initialValues: getRodNoteValues(rod, unit),
    onSave: (output, changes) =>
      rodRepository.updateRod(rod.id, getRodChanges(rod, output, changes)),
  });
  const { control } = form;

  return (
    <FormSheet title={`Rod ${rod.number}`} form={form} saveLabel="Save note" onClose={onClose}>
      <TextField control={control} name="notes" label="Note" multiline />
      <ChoiceField
        control={control}
        name="groundType"
        label="Ground"
        choices={GROUND_CHOICES}
        hint={describeGroundCarry(analyzedRod)}
      />
      <ChoiceField
        control={control}
        name="offsetSide"
        label="Offset side, facing the exit"
        choices={SIDE_CHOICES}
      />
      <LengthField
        control={control}
        name="offsetMagnitudeIn"
        label="Offset"
        hint={
          offsetReference
            ? `From ${offsetReference}.`
            : "Name what it is measured from in the bore's details."
        }
      />
      <LengthField
        control={control}
        name="lengthFt"
        label="Length of this rod"
        hint="Leave blank for a full rod."
      />
      <Button label="History" icon="history" variant="card" onPress={onOpenHistory} />
    </FormSheet>
  );
}
