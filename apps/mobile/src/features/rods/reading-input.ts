import {
  DEPTH_RANGE,
  formatLengthInput,
  formatNumberInput,
  MINUS_SIGN,
  parseLengthInput,
  parsePitch,
  type DepthUnit,
  type Rod,
} from "@rodbook/domain";

const MAX_FIELD_LENGTH = 7;

export type Reading = Pick<Rod, "depthIn" | "pitchPct">;
export type ReadingField = "primary" | "inches" | "pitch";

/** A reading as it is typed on the keypad. */
export interface ReadingInput extends Record<ReadingField, string> {
  unit: DepthUnit;
  activeField: ReadingField;
  /**
   * Non-null while the active field's text is selected: the next digit then replaces the text
   * with this prefix, which is empty or a minus sign, and that digit.
   */
  replacementPrefix: string | null;
  /** The exact values that the text was loaded from. Unedited text stands for them, unrounded. */
  loadedReading: Reading;
}

export interface ReadingError {
  /** Omitted if no field is at fault. */
  quantity?: "depth" | "pitch";
  message: string;
}

export const BLANK_READING: Reading = { depthIn: null, pitchPct: null };

export function createReadingInput({ depthIn, pitchPct }: Reading, unit: DepthUnit): ReadingInput {
  return {
    ...formatLengthInput(depthIn, unit),
    pitch: formatNumberInput(pitchPct),
    activeField: "primary",
    replacementPrefix: "",
    loadedReading: { depthIn, pitchPct },
  };
}

export function listReadingFields(unit: DepthUnit): ReadingField[] {
  return unit === "ft_in" ? ["primary", "inches", "pitch"] : ["primary", "pitch"];
}

export function isBlankInput({ primary, inches, pitch }: ReadingInput): boolean {
  return primary + inches + pitch === "";
}

export function focusField(input: ReadingInput, activeField: ReadingField): ReadingInput {
  return { ...input, activeField, replacementPrefix: "" };
}

export function focusNextField(input: ReadingInput): ReadingInput {
  const fields = listReadingFields(input.unit);
  return focusField(input, fields[(fields.indexOf(input.activeField) + 1) % fields.length]);
}

function setActiveText(input: ReadingInput, text: string): ReadingInput {
  return { ...input, [input.activeField]: text, replacementPrefix: null };
}

/** Types `character`, a digit or the decimal point, into the active field. */
export function typeCharacter(input: ReadingInput, character: string): ReadingInput {
  const fieldText = input[input.activeField];
  // A minus sign that was typed ahead of its digits is never replaced.
  const text = fieldText === MINUS_SIGN ? fieldText : (input.replacementPrefix ?? fieldText);
  if (text.length >= MAX_FIELD_LENGTH || (character === "." && text.includes("."))) return input;
  const isLeadingPoint = character === "." && !/\d/.test(text);
  return setActiveText(input, text + (isLeadingPoint ? "0." : character));
}

export function deleteCharacter(input: ReadingInput): ReadingInput {
  return setActiveText(input, input[input.activeField].slice(0, -1));
}

function toggleSign(text: string): string {
  return text.startsWith(MINUS_SIGN) ? text.slice(1) : MINUS_SIGN + text;
}

/** Only the pitch has a sign, so this also moves the focus to it. */
export function togglePitchSign(input: ReadingInput): ReadingInput {
  const { replacementPrefix } = input.activeField === "pitch" ? input : focusField(input, "pitch");
  return {
    ...input,
    activeField: "pitch",
    pitch: toggleSign(input.pitch),
    replacementPrefix: replacementPrefix === null ? null : toggleSign(replacementPrefix),
  };
}

export function parseReadingInput(
  input: ReadingInput,
): { reading: Reading } | { error: ReadingError } {
  const depth = parseLengthInput(input, DEPTH_RANGE);
  if (!depth.ok) return { error: { quantity: "depth", message: depth.message } };
  const pitch = parsePitch(input.pitch);
  if (!pitch.ok) return { error: { quantity: "pitch", message: pitch.message } };

  const loadedInput = createReadingInput(input.loadedReading, input.unit);
  const isDepthEdited =
    input.primary !== loadedInput.primary || input.inches !== loadedInput.inches;
  return {
    reading: {
      depthIn: isDepthEdited ? depth.value : input.loadedReading.depthIn,
      pitchPct: input.pitch !== loadedInput.pitch ? pitch.value : input.loadedReading.pitchPct,
    },
  };
}
