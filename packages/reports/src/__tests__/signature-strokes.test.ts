import { normalizeSignature, simplifyStroke } from "../sign-off";

/** Returns a stroke of loops, in which no three consecutive points are on a line. */
function createScribble(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => [
    300 + 290 * Math.sin(index * 0.31),
    160 + 150 * Math.cos(index * 0.47),
  ]);
}

describe("simplifyStroke", () => {
  test("keeps only the corners of straight lines", () => {
    expect(
      simplifyStroke([
        [0, 0],
        [5, 0.1],
        [10, 0],
        [10, 5],
        [10, 10],
      ]),
    ).toEqual([
      [0, 0],
      [10, 0],
      [10, 10],
    ]);
  });

  test("keeps the far end of a line that doubles back", () => {
    expect(
      simplifyStroke([
        [0, 0],
        [50, 0],
        [0, 0],
      ]),
    ).toHaveLength(3);
  });
});

describe("normalizeSignature", () => {
  test("scales a tall signature into the box without distorting it", () => {
    expect(
      normalizeSignature([
        [
          [100, 0],
          [476, 376],
        ],
      ]),
    ).toEqual([
      [
        [6, 6],
        [194, 194],
      ],
    ]);
  });

  test("puts a flat signature on the bottom line at its own size", () => {
    expect(
      normalizeSignature([
        [
          [100, 50],
          [200, 50],
        ],
      ]),
    ).toEqual([
      [
        [6, 194],
        [106, 194],
      ],
    ]);
  });

  test.each([
    [1, 7_200],
    [500, 40],
  ])("stores %i strokes of %i points in under 32 KB", (strokeCount, pointCount) => {
    const strokes = Array.from({ length: strokeCount }, () => createScribble(pointCount));

    expect(JSON.stringify(normalizeSignature(strokes)).length).toBeLessThan(32_000);
  });

  test("rejects more strokes than it can bound", () => {
    const strokes = Array.from({ length: 501 }, () => createScribble(2));

    expect(() => normalizeSignature(strokes)).toThrow("expected at most 500");
  });
});
