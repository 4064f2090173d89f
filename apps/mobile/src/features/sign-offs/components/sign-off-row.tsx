import { SIGN_OFF_ROLE_LABELS } from "@rodbook/domain";
import { SIGN_OFF_STATUS_LABELS, type SignOffState } from "@rodbook/reports";
import { Button, Icon, ListRow } from "@rodbook/ui";
import type { ReactNode } from "react";

interface SignOffRowProps {
  state: SignOffState;
  isReadOnly: boolean;
  onSign: () => void;
  onOpen: () => void;
}

export function SignOffRow({
  state: { role, status, signOff },
  isReadOnly,
  onSign,
  onOpen,
}: SignOffRowProps): ReactNode {
  const title = SIGN_OFF_ROLE_LABELS[role];
  if (signOff && status === "signed") {
    return (
      <ListRow
        title={title}
        description={`Signed by ${signOff.signerName}`}
        leading={<Icon name="check-circle" color="success" />}

        onPress={onOpen}
      />
    );
  }

  const rowProps = {
    title,
    description: SIGN_OFF_STATUS_LABELS[status],
    action: !isReadOnly && (
      <Button
        variant="plain"
        label="Sign"
        accessibilityLabel={`Sign as ${role}`}
        isDense
        onPress={onSign}
      />
    ),
  };
  return signOff ? (
    <ListRow
      {...rowProps}
      descriptionColor="warning"
      leading={<Icon name="alert-outline" color="warning" />}
      onPress={onOpen}
    />
  ) : (
    <ListRow {...rowProps} icon="draw-pen" onPress={isReadOnly ? undefined : onSign} />
  );
}
