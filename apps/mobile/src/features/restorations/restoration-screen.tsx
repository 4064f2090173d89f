import {
  formatLength,
  getLabel,
  NO_VALUE,
  RESTORATION_STATUS_LABELS,
  SURFACE_TYPE_LABELS,
} from "@rodbook/domain";
import { Card, listChoices, RowGroup, ValueRow } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChoiceField } from "../../forms/choice-field";
import { LengthField } from "../../forms/length-field";
import { TextField } from "../../forms/text-field";
import { PhotosField } from "../photos/photos-field";
import { SiteFormScreen } from "../site-records/components/site-form-screen";
import {
  SiteRecordScreen,
  type SiteRecordDetailsProps,
  type SiteRecordTarget,
} from "../site-records/site-record-screen";
import { useSiteRecordForm, type SiteRecordFormProps } from "../site-records/use-site-record-form";
import { formatArea } from "./format-area";
import { getRestorationFormValues, resolveSides, restorationFormSchema } from "./restoration-form";
import { RESTORATION_KIND } from "./restoration-kind";

function RestorationForm({ kind, project, record }: SiteRecordFormProps<"restoration">): ReactNode {
  const { depthUnit } = project;
  const form = useSiteRecordForm({
    kind,
    project,
    record,
    schema: restorationFormSchema,
    initialValues: getRestorationFormValues(record, depthUnit),
  });
  const { control, draftKey } = form;
  const [lengthIn, widthIn] = useWatch({ control, name: ["lengthIn", "widthIn"] });
  const sides = resolveSides({ lengthIn, widthIn }, record);
  return (
    <SiteFormScreen kind={kind} record={record} form={form}>
      <ChoiceField
        control={control}
        name="surfaceType"
        label="Surface type"
        choices={listChoices(SURFACE_TYPE_LABELS)}
      />
      <LengthField control={control} name="lengthIn" label="Length" />
      <LengthField control={control} name="widthIn" label="Width" />
      <Card className="bg-accent">
        <ValueRow label="Area" value={sides ? formatArea(sides, depthUnit) : NO_VALUE} />
      </Card>
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        choices={listChoices(RESTORATION_STATUS_LABELS)}
      />
      <PhotosField control={control} name="photos" draftKey={draftKey} parentId={record?.id} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </SiteFormScreen>
  );
}

function RestorationDetails({
  project: { depthUnit },
  record,
}: SiteRecordDetailsProps<"restoration">): ReactNode {
  return (
    <RowGroup>
      <ValueRow label="Surface type" value={getLabel(SURFACE_TYPE_LABELS, record.surfaceType)} />
      <ValueRow label="Length" value={formatLength(record.lengthIn, depthUnit)} />
      <ValueRow label="Width" value={formatLength(record.widthIn, depthUnit)} />
      <ValueRow label="Area" value={formatArea(record, depthUnit)} />
      <ValueRow label="Status" value={getLabel(RESTORATION_STATUS_LABELS, record.status)} />
    </RowGroup>
  );
}

export function RestorationScreen(target: SiteRecordTarget): ReactNode {
  return (
    <SiteRecordScreen
      kind={RESTORATION_KIND}
      target={target}
      Form={RestorationForm}
      Details={RestorationDetails}
    />
  );
}
