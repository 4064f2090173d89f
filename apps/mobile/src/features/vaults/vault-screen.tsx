import { getLabel, NO_VALUE, VAULT_CONDITION_LABELS } from "@rodbook/domain";
import { listChoices, RowGroup, ValueRow } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ChoiceField } from "../../forms/choice-field";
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
import { useSiteRecords } from "../site-records/use-site-records";
import { getVaultFormValues, vaultFormSchema } from "./vault-form";
import { VAULT_KIND } from "./vault-kind";

function VaultForm({
  kind,
  project,
  record,
  location,
}: SiteRecordFormProps<"vaultInspection">): ReactNode {
  const vaults = useSiteRecords("vaultInspection", project.id);
  const form = useSiteRecordForm({
    kind,
    project,
    record,
    schema: vaultFormSchema,
    initialValues: getVaultFormValues(record, location),
  });
  const { control, draftKey } = form;
  return (
    <SiteFormScreen kind={kind} record={record} form={form}>
      <TextField
        control={control}
        name="vaultId"
        label="Vault ID"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="condition"
        label="Condition"
        choices={listChoices(VAULT_CONDITION_LABELS)}
      />
      <TextField
        control={control}
        name="size"
        label="Size"
        autoCorrect={false}
        suggestions={vaults.map(({ size }) => size)}
      />
      <TextField
        control={control}
        name="lidType"
        label="Lid type"
        suggestions={vaults.map(({ lidType }) => lidType)}
      />
      <LocationField control={control} name="location" label="Location" />
      <PhotosField control={control} name="photos" draftKey={draftKey} parentId={record?.id} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </SiteFormScreen>
  );
}

function VaultDetails({ record }: SiteRecordDetailsProps<"vaultInspection">): ReactNode {
  return (
    <RowGroup>
      <ValueRow label="Vault ID" value={record.vaultId || NO_VALUE} />
      <ValueRow label="Condition" value={getLabel(VAULT_CONDITION_LABELS, record.condition)} />
      <ValueRow label="Size" value={record.size || NO_VALUE} />
      <ValueRow label="Lid type" value={record.lidType || NO_VALUE} />
    </RowGroup>
  );
}

export function VaultScreen(target: SiteRecordTarget): ReactNode {
  return (
    <SiteRecordScreen kind={VAULT_KIND} target={target} Form={VaultForm} Details={VaultDetails} />
  );
}
