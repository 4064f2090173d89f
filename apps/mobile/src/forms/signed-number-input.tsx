import { MINUS_SIGN } from "@rodbook/domain";
import { IconButton, Input, type InputProps } from "@rodbook/ui";
import type { ReactNode } from "react";

function toggleSign(text: string): string {
  const unsignedText = text.replace(/^\s*[-−–+]?\s*/, "");
  return /^\s*[-−–]/.test(text) ? unsignedText : MINUS_SIGN + unsignedText;
}

interface SignedNumberInputProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A decimal input with a ± button, because the iOS number pads have no minus key. */
export function SignedNumberInput(props: SignedNumberInputProps): ReactNode {
  const { label, value, onChangeText } = props;
  return (
    <Input
      {...props}
      keyboardType="decimal-pad"
      trailing={
        <IconButton
          icon="plus-minus-variant"
          label={`${label}, change sign`}
          onPress={() => onChangeText(toggleSign(value))}
        />
      }
    />
  );
}
