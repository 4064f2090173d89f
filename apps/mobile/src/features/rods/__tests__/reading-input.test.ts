import {
  BLANK_READING,
  createReadingInput,
  deleteCharacter,
  focusNextField,
  parseReadingInput,
  togglePitchSign,
  typeCharacter,
} from "../reading-input";

const COMMANDS = { ">": focusNextField, "±": togglePitchSign, "<": deleteCharacter };

/** Presses `keys`, where `>` is Next and `<` is Backspace, and parses the result. */
function enterReading(keys, initialReading = BLANK_READING) {
  let input = createReadingInput(initialReading, "ft_in");
  for (const key of keys) input = COMMANDS[key]?.(input) ?? typeCharacter(input, key);
  return parseReadingInput(input);
}

test.each([
  ["4>6>±2", 54, -2],
  ["4>6±2", 54, -2],
  ["4>6>2±", 54, -2],
  ["4>>±±2", 48, 2],
  ["45<>.5.", 48.5, null],
  [">>±4.5", null, -4.5],
])("the keys %s on a blank reading give %p in at %p%%", (keys, depthIn, pitchPct) => {
  expect(enterReading(keys)).toEqual({ reading: { depthIn, pitchPct } });
});

test.each([
  ["5", 66, -4],
  [">>3", 54, 3],
  ["±3", 54, -3],
  ["±", 54, 4],
  [">><<", 54, null],
])("the keys %s on 4′ 6″ at −4%% give %p in at %p%%", (keys, depthIn, pitchPct) => {
  expect(enterReading(keys, { depthIn: 54, pitchPct: -4 })).toEqual({
    reading: { depthIn, pitchPct },
  });
});

test("a sign with no digits is an error, not a blank pitch", () => {
  expect(enterReading("4±")).toMatchObject({ error: { quantity: "pitch" } });
});
