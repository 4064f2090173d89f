import { BoreLogRepository } from "@rodbook/client/bores";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { DateField } from "../../forms/date-field";
import { FormScreen } from "../../forms/form-screen";
import { LengthField } from "../../forms/length-field";
import { TextField } from "../../forms/text-field";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { boreFormSchema, getBoreFormValues } from "./bore-form";
import { useBoreWithProject, type BoreWithProject } from "./use-bore-logs";

function BoreDetailsForm({ boreLog, project }: BoreWithProject): ReactNode {
  const boreLogRepository = useRepository(BoreLogRepository);
  const form = useDraftForm({
    draftKey: `boreLog:${boreLog.id}`,
    schema: boreFormSchema,
    initialValues: getBoreFormValues(boreLog, project.depthUnit),
    onSave: (_details, changes) => boreLogRepository.updateBoreLog(boreLog.id, changes),
  });
  const { control } = form;
  return (
    <FormScreen title="Bore details" form={form}>
      <TextField
        control={control}
        name="name"
        label="Bore name"
        autoCorrect={false}
        selectTextOnFocus
      />
      <DateField control={control} name="date" label="Date" />
      <LengthField control={control} name="rodLengthFt" label="Rod length" />
      <TextField control={control} name="entryNotes" label="Entry notes" multiline />
      <TextField control={control} name="exitNotes" label="Exit notes" multiline />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

export function BoreDetailsScreen({ boreLogId }: { boreLogId: string }): ReactNode {
  const bore = useBoreWithProject(boreLogId);
  return bore ? <BoreDetailsForm {...bore} /> : <MissingRecordScreen noun="bore" />;
}
