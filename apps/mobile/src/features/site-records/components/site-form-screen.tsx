import type { SiteEntity } from "@rodbook/client/site-records";
import { Message } from "@rodbook/ui";
import { use, type ReactNode } from "react";

import { FormDeleteButton } from "../../../forms/form-delete-button";
import { FormScreen } from "../../../forms/form-screen";
import { HistorySlotContext } from "../history-slot-context";
import type { SiteRecordForm, SiteRecordFormProps } from "../use-site-record-form";
import { useDeleteSiteRecord } from "../use-site-records";

interface SiteFormScreenProps<E extends SiteEntity, Values extends object, Output> extends Pick<
  SiteRecordFormProps<E>,
  "kind" | "record"
> {
  form: SiteRecordForm<Values, Output>;
  children: ReactNode;
}

/** The page around a site form's fields, with History and Delete for a stored record. */
export function SiteFormScreen<E extends SiteEntity, Values extends object, Output>({
  kind,
  record,
  form,
  children,
}: SiteFormScreenProps<E, Values, Output>): ReactNode {
  const deleteRecord = useDeleteSiteRecord(kind);
  const historyButton = use(HistorySlotContext);

  return (
    <FormScreen title={kind.formTitle} form={form}>
      {record?.deleted && (
        <Message tone="warning" text={`This ${kind.noun} was deleted. Saving brings it back.`} />
      )}
      {children}
      {historyButton}
      {record && !record.deleted && (
        <FormDeleteButton
          label={`Delete ${kind.noun}`}
          form={form}
          onDelete={() => deleteRecord(record.id)}
        />
      )}
    </FormScreen>
  );
}
