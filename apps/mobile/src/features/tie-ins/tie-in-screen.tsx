import { findMarkingColor, formatLength, MARKING_COLORS, NO_VALUE } from "@rodbook/domain";
import { describeColor } from "@rodbook/reports";
import { RowGroup, ValueRow, type Choice } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ChoiceField } from "../../forms/choice-field";
import { LengthField } from "../../forms/length-field";
import { TextField } from "../../forms/text-field";
import { LocationField } from "../location/components/location-field";
import { PhotosField } from "../photos/photos-field";
import { SiteFormScreen } from "../site-records/components/site-form-screen";
import {
  SiteRecordScreen,
  type SiteRecordDetailsProps,
  type SiteRecordTarget,
} from "../site-records/site-record-screen";
import { useSiteRecordForm, type SiteRecordFormProps } from "../site-records/use-site-record-form";
import { getTieInFormValues, tieInFormSchema } from "./tie-in-form";
import { TIE_IN_KIND } from "./tie-in-kind";

/** Returns the APWA palette, followed by `storedHex` if it is another color. */
function listColorChoices(storedHex: string | null): Choice<string>[] {
  const hexes: string[] = Object.values(MARKING_COLORS).map(({ hex }) => hex);
  if (storedHex && !findMarkingColor(storedHex)) hexes.push(storedHex);
  return hexes.map((hex) => ({ value: hex, label: describeColor(hex), colorHex: hex }));
}

function TieInForm({ kind, project, record, location }: SiteRecordFormProps<"tieIn">): ReactNode {
  const initialValues = getTieInFormValues(record, location, project.depthUnit);
  const form = useSiteRecordForm({ kind, project, record, schema: tieInFormSchema, initialValues });
  const { control, draftKey } = form;
  return (
    <SiteFormScreen kind={kind} record={record} form={form}>
      <TextField control={control} name="label" label="Label" autoCorrect={false} />
      <LocationField control={control} name="location" label="Location" />
      <LengthField control={control} name="lengthIn" label="Length" />
      <ChoiceField
        control={control}
        name="color"
        label="Color"
        choices={listColorChoices(initialValues.color)}
      />
      <PhotosField control={control} name="photos" draftKey={draftKey} parentId={record?.id} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </SiteFormScreen>
  );
}

function TieInDetails({ project, record }: SiteRecordDetailsProps<"tieIn">): ReactNode {
  return (
    <RowGroup>
      <ValueRow label="Label" value={record.label || NO_VALUE} />
      <ValueRow label="Length" value={formatLength(record.lengthIn, project.depthUnit)} />
      <ValueRow label="Color" value={describeColor(record.color)} />
    </RowGroup>
  );
}

export function TieInScreen(target: SiteRecordTarget): ReactNode {
  return (
    <SiteRecordScreen kind={TIE_IN_KIND} target={target} Form={TieInForm} Details={TieInDetails} />
  );
}
