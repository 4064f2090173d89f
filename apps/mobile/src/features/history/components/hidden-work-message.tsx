import { DeletedRecordRepository } from "@rodbook/client/history";
import { Button, Message } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useLocalWrite } from "../../../state/use-local-write";
import type { HiddenWorkDescription } from "../describe-deletion";
import { useOwnerAdvice } from "../use-record-history";
import { useRestore } from "../use-restore";

function DismissButton({ recordId, label }: { recordId: string; label: string }): ReactNode {
  const repository = useRepository(DeletedRecordRepository);
  const runWrite = useLocalWrite();
  return (
    <Button
      variant="plain"
      label={label}
      onPress={() => runWrite(() => repository.dismissHiddenWork(recordId))}
    />
  );
}

function OwnerRequiredMessage({ recordId, text }: HiddenWorkDescription): ReactNode {
  const ownerAdvice = useOwnerAdvice(recordId);
  return (
    <Message tone="warning" icon="delete-alert-outline" text={`${text} ${ownerAdvice}`}>
      <DismissButton recordId={recordId} label="Got it" />
    </Message>
  );
}

export function HiddenWorkMessage(description: HiddenWorkDescription): ReactNode {
  const { recordId, text, isOwnerRequired } = description;
  const { restoreRecord } = useRestore();
  if (isOwnerRequired) return <OwnerRequiredMessage {...description} />;
  return (
    <Message tone="warning" icon="delete-alert-outline" text={text}>
      <DismissButton recordId={recordId} label="Leave deleted" />
      <Button variant="plain" label="Restore" onPress={() => restoreRecord(recordId)} />
    </Message>
  );
}
