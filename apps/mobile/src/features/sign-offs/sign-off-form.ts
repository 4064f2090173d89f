import { MAX_STROKE_COUNT, measureStrokes, type Stroke } from "@rodbook/reports";
import type { ParseResult } from "@rodbook/domain";
import { z } from "zod";

import { createParsedFieldSchema, textFieldSchema } from "../../forms/field-schemas";

/** In the pad's units. Anything smaller is a stray touch. */
const MIN_SIGNATURE_EXTENT = 20;

/** Strokes in the pad's coordinates, with the hash of the content that was shown as they were drawn. */
interface DrawnSignature {
  strokes: Stroke[];
  contentHash: string;
}

export interface SignOffValues {
  signerName: string;
  signature: DrawnSignature | null;
}

export interface SignOffOutput extends SignOffValues {
  signature: DrawnSignature;
}

function parseSignature(
  signature: DrawnSignature | null,
  currentHash: string,
): ParseResult<DrawnSignature> {
  if (!signature) return { ok: false, message: "Sign in the box with your finger." };
  if (signature.contentHash !== currentHash) {
    return { ok: false, message: "The log has changed, so it needs a new signature." };
  }
  if (signature.strokes.length > MAX_STROKE_COUNT) {
    return { ok: false, message: "That is too many marks to save. Tap Clear and sign again." };
  }
  const { width, height } = measureStrokes(signature.strokes);
  if (Math.max(width, height) < MIN_SIGNATURE_EXTENT) {
    return { ok: false, message: "That is too small for a signature. Sign across the box." };
  }
  return { ok: true, value: signature };
}

export function createSignOffSchema(currentHash: string): z.ZodType<SignOffOutput, SignOffValues> {
  return z.object({
    signerName: textFieldSchema.min(1, "Enter the name of the person signing."),
    signature: createParsedFieldSchema((signature: DrawnSignature | null) =>
      parseSignature(signature, currentHash),
    ),
  });
}
