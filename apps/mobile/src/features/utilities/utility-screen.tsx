import {
  formatLength,
  getLabel,
  getUtilityColorHex,
  NO_VALUE,
  UTILITY_ALIGNMENT_LABELS,
  UTILITY_TYPE_LABELS,
  type Utility,
  type UtilityType,
} from "@rodbook/domain";
import { formatBoolean, formatDiameter } from "@rodbook/reports";
import { listChoices, RowGroup, Section, ValueRow } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChoiceField } from "../../forms/choice-field";
import { LengthField } from "../../forms/length-field";
import { SwitchField } from "../../forms/switch-field";
import { TextField } from "../../forms/text-field";
import { UtilityCrossingsSection } from "../crossings/components/utility-crossings-section";
import { LocationField } from "../location/components/location-field";
import { PhotosField } from "../photos/photos-field";
import { SiteFormScreen } from "../site-records/components/site-form-screen";
import {
  SiteRecordScreen,
  type SiteRecordDetailsProps,
  type SiteRecordTarget,
} from "../site-records/site-record-screen";
import { useSiteRecordForm, type SiteRecordFormProps } from "../site-records/use-site-record-form";
import { useSiteRecords } from "../site-records/use-site-records";
import { getUtilityFormValues, utilityFormSchema } from "./utility-form";
import { UTILITY_KIND } from "./utility-kind";

const TYPE_CHOICES = listChoices(UTILITY_TYPE_LABELS).map((choice) => ({
  ...choice,
  colorHex: getUtilityColorHex(choice.value),
}));

/** Returns the owners of `utilities`, starting with those that own one of `type`. */
function listOwners(utilities: readonly Utility[], type: UtilityType | null): string[] {
  const sameTypeUtilities = utilities.filter((utility) => utility.type === type);
  return [...sameTypeUtilities, ...utilities].map(({ owner }) => owner);
}

function UtilityForm({
  kind,
  project,
  record,
  location,
}: SiteRecordFormProps<"utility">): ReactNode {
  const utilities = useSiteRecords("utility", project.id);
  const form = useSiteRecordForm({
    kind,
    project,
    record,
    schema: utilityFormSchema,
    initialValues: getUtilityFormValues(record, location, project.depthUnit),
  });
  const { control, draftKey } = form;
  const type = useWatch({ control, name: "type" });
  return (
    <SiteFormScreen kind={kind} record={record} form={form}>
      <ChoiceField control={control} name="type" label="Type" choices={TYPE_CHOICES} />
      <Section title="Markers">
        <RowGroup>
          <SwitchField control={control} name="exists" label="Existing" />
          <SwitchField control={control} name="affected" label="Affected" />
          <SwitchField control={control} name="identified" label="Identified" />
          <SwitchField control={control} name="potholed" label="Potholed" />
        </RowGroup>
      </Section>
      <LocationField control={control} name="location" label="Location" />
      <PhotosField control={control} name="photos" draftKey={draftKey} parentId={record?.id} />
      <LengthField
        control={control}
        name="depthIn"
        label="Depth"
        hint="To the top of the line. Leave blank if unknown."
      />
      <LengthField control={control} name="diameterIn" label="Size" hint="Outside diameter." />
      <ChoiceField
        control={control}
        name="alignment"
        label="Alignment"
        choices={listChoices(UTILITY_ALIGNMENT_LABELS)}
      />
      <TextField
        control={control}
        name="owner"
        label="Owner"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={listOwners(utilities, type)}
      />
      <TextField control={control} name="notes" label="Notes" multiline />
      {record && <UtilityCrossingsSection project={project} utilityId={record.id} />}
    </SiteFormScreen>
  );
}

function UtilityDetails({ project, record }: SiteRecordDetailsProps<"utility">): ReactNode {
  const { depthUnit } = project;
  return (
    <>
      <RowGroup>
        <ValueRow label="Type" value={getLabel(UTILITY_TYPE_LABELS, record.type)} />
        <ValueRow label="Owner" value={record.owner || NO_VALUE} />
        <ValueRow label="Depth" value={formatLength(record.depthIn, depthUnit)} />
        <ValueRow label="Size" value={formatDiameter(record.diameterIn, depthUnit) ?? NO_VALUE} />
        <ValueRow label="Alignment" value={getLabel(UTILITY_ALIGNMENT_LABELS, record.alignment)} />
        <ValueRow label="Existing" value={formatBoolean(record.exists)} />
        <ValueRow label="Affected" value={formatBoolean(record.affected)} />
        <ValueRow label="Identified" value={formatBoolean(record.identified)} />
        <ValueRow label="Potholed" value={formatBoolean(record.potholed)} />
      </RowGroup>
      <UtilityCrossingsSection project={project} utilityId={record.id} />
    </>
  );
}

export function UtilityScreen(target: SiteRecordTarget): ReactNode {
  return (
    <SiteRecordScreen
      kind={UTILITY_KIND}
      target={target}
      Form={UtilityForm}
      Details={UtilityDetails}
    />
  );
}
