import {
  formatNumber,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  parseLengthInput,
  type LengthInput,
  type LengthRange,
  type ParseResult,
} from "@rodbook/domain";
import { z } from "zod";

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`);
}

export const textFieldSchema = createTextSchema(MAX_NAME_LENGTH);
export const notesFieldSchema = createTextSchema(MAX_NOTES_LENGTH);
/** Blank text becomes null. */
export const nullableTextFieldSchema = textFieldSchema.transform((text) => text || null);

/** Wraps a domain parser, so that its message appears under the field. */
export function createParsedFieldSchema<Input, Value>(
  parseInput: (input: Input) => ParseResult<Value>,
): z.ZodType<Value, Input> {
  return z.custom<Input>().transform((input, context) => {
    const result = parseInput(input);
    if (result.ok) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

/** Requires a selection in a `ChoiceField`. A stored value that this version does not know passes. */
export function createChoiceFieldSchema<Value extends string>(
  missingMessage: string,
): z.ZodType<Value, Value | null> {
  return createParsedFieldSchema<Value | null, Value>((value) =>
    value === null ? { ok: false, message: missingMessage } : { ok: true, value },
  );
}

/** Parses a `LengthField` to inches. Blank is null. */
export function createLengthFieldSchema(range: LengthRange): z.ZodType<number | null, LengthInput> {
  return createParsedFieldSchema((input: LengthInput) => parseLengthInput(input, range));
}

export function createRequiredLengthFieldSchema(
  range: LengthRange,
): z.ZodType<number, LengthInput> {
  return createLengthFieldSchema(range).pipe(z.number(`Enter the ${range.label.toLowerCase()}.`));
}
