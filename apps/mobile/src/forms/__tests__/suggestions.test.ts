import { selectSuggestions } from "../suggestions";

test("drops blank and repeated candidates", () => {
  expect(selectSuggestions(["City Water", "", "city  water", "Énergie"], "")).toEqual([
    "City Water",
    "Énergie",
  ]);
});

test("matches the typed text in any letter case and without accents", () => {
  expect(selectSuggestions(["City Water", "Énergie"], "ENER")).toEqual(["Énergie"]);
});

test("does not offer the text that is already typed", () => {
  expect(selectSuggestions(["Steel"], "Steel ")).toEqual([]);
});

test("offers the first five candidates", () => {
  expect(selectSuggestions([..."abcdefg"], "")).toEqual(["a", "b", "c", "d", "e"]);
});
