import type { Stroke } from "@rodbook/reports";
import { Button, Field, Message } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import type { DraftForm } from "../../../forms/use-draft-form";
import type { SignOffOutput, SignOffValues } from "../sign-off-form";
import { SignaturePad } from "./signature-pad";

interface SignatureFieldProps {
  form: DraftForm<SignOffValues, SignOffOutput>;
  /** The hash of the content on screen. */
  contentHash: string;
}

/** The pad, or a warning in its place once the log differs from the one that the signer was shown. */
export function SignatureField({ form, contentHash }: SignatureFieldProps): ReactNode {
  const {
    field: { value: signature, onChange },
    fieldState,
  } = useController({ control: form.control, name: "signature" });
  const [reviewedHash, setReviewedHash] = useState(contentHash);
  const isOutdated = (signature?.contentHash ?? reviewedHash) !== contentHash;

  function addStroke(stroke: Stroke): void {
    const strokes = form.getValues("signature")?.strokes ?? [];
    onChange({ strokes: [...strokes, stroke], contentHash });
  }

  function clearSignature(): void {
    onChange(null);
    setReviewedHash(contentHash);
  }

  return (
    <Field label="Signature" errorMessage={fieldState.error?.message}>
      {isOutdated ? (
        <Message
          tone="warning"
          text="This log changed after you opened it. Check it again before you sign."
        >
          <Button variant="plain" label="Sign the updated log" onPress={clearSignature} />
        </Message>
      ) : (
        <View>
          <SignaturePad strokes={signature?.strokes ?? []} onAddStroke={addStroke} />
          {signature && (
            <Button
              variant="plain"
              label="Clear"
              accessibilityLabel="Clear signature"
              isDense
              className="absolute right-3 bottom-0"
              onPress={clearSignature}
            />
          )}
        </View>
      )}
    </Field>
  );
}
