/** Aligns `rows` under `headings`, without control characters, which a terminal would interpret. */
export function formatTable(headings: string[], rows: string[][]): string {
  const lines = [headings, ...rows].map((cells) =>
    cells.map((cell) => cell.replace(/\p{Cc}/gu, " ")),
  );
  const widths = headings.map((_, columnIndex) =>
    lines.reduce((width, cells) => Math.max(width, cells[columnIndex].length), 0),
  );
  return lines
    .map((cells) => cells.map((cell, columnIndex) => cell.padEnd(widths[columnIndex])))
    .map((cells) => cells.join("  ").trimEnd())
    .join("\n");
}
