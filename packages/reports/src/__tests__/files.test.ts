import fc from "fast-check";

import { buildFileName } from "../files";

test.each([
  [["Peña Rd", "Bore 1"], "Peña Rd - Bore 1.pdf"],
  [["Elm / 4th: [east] #2 50%?"], "Elm 4th east 2 50.pdf"],
  [["../../plans"], "plans.pdf"],
  [["Line 1\nLine 2"], "Line 1 Line 2.pdf"],
  [["???", "Bore log"], "Bore log.pdf"],
  [["CON"], "Export.pdf"],
])("names %j as %s", (nameParts, expectedName) => {
  expect(buildFileName(nameParts, "pdf")).toBe(expectedName);
});

test("shortens a long part and keeps the later ones", () => {
  expect(buildFileName(["道".repeat(120), "Bore 7"], "pdf")).toBe(
    `${"道".repeat(24)} - Bore 7.pdf`,
  );
});

test("keeps any three parts within 255 bytes", () => {
  const part = fc.string({ unit: "binary", minLength: 100, maxLength: 120 });

  fc.assert(
    fc.property(fc.tuple(part, part, part), (nameParts) => {
      expect(Buffer.byteLength(buildFileName(nameParts, "geojson"))).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
