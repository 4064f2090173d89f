import { SignOffRepository } from "@rodbook/client/sign-offs";
import { formatTimestamp, SIGN_OFF_ROLE_LABELS, type SignOff } from "@rodbook/domain";
import { SIGN_OFF_STATUS_LABELS, type SignOffStatus } from "@rodbook/reports";
import { Button, Message, RowGroup, Sheet, ValueRow } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useRepository } from "../../../state/account-context";
import { useUndoableWrite } from "../../../state/use-local-write";
import { SignatureImage } from "./signature-image";

interface SignOffSheetProps {
  signOff: SignOff;
  status: SignOffStatus;
  isReadOnly: boolean;
  onSignAgain: () => void;
  onClose: () => void;
}

export function SignOffSheet({
  signOff,
  status,
  isReadOnly,
  onSignAgain,
  onClose,
}: SignOffSheetProps): ReactNode {
  const repository = useRepository(SignOffRepository);
  const runUndoableWrite = useUndoableWrite();

  function removeSignature(): void {
    const signOffIds = repository.listSignOffIds(signOff.boreLogId, signOff.role);
    onClose();
    runUndoableWrite({
      write: () => repository.deleteSignOffs(signOffIds),
      undo: () => repository.restoreSignOffs(signOffIds),
      message: "Signature removed",
    });
  }

  return (
    <Sheet title={`${SIGN_OFF_ROLE_LABELS[signOff.role]} sign-off`} onClose={onClose}>
      {status !== "signed" && <Message tone="warning" text={SIGN_OFF_STATUS_LABELS[status]} />}
      <RowGroup>
        {status === "signed" && (
          <View
            accessible
            role="img"
            aria-label={`Signature of ${signOff.signerName}`}
            className="m-4 h-24"
          >
            <SignatureImage strokes={signOff.strokes} />
          </View>
        )}
        <ValueRow label="Name" value={signOff.signerName} />
        <ValueRow label="Signed" value={formatTimestamp(signOff.signedAt)} />
      </RowGroup>
      {!isReadOnly && (
        <>
          <Button
            label="Sign again"
            variant={status === "signed" ? "card" : "primary"}
            onPress={onSignAgain}
          />
          <Button label="Remove signature" variant="destructive" onPress={removeSignature} />
        </>
      )}
    </Sheet>
  );
}
