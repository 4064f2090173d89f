import { splitIntoChunks } from "../../collections";
import {
  COLUMN_GAP_PX,
  computeColumnWidthPx,
  createParagraph,
  createRow,
  createTextCell,
  stackBlocks,
  type Cell,
} from "./blocks";
import type { Block } from "./page";
import type { TextStyleName } from "./text";

const GRID_COLUMN_COUNT = 4;
const NOTE_LABEL_WIDTH_PX = 72;

/** A field whose value is null or blank is omitted. */
export type Field = readonly [label: string, value: string | null];
type FilledField = readonly [label: string, value: string];

function isFilled(field: Field): field is FilledField {
  return Boolean(field[1]?.trim());
}

function createFieldCell([label, value]: FilledField, style: TextStyleName, widthPx: number): Cell {
  const lines = [createTextCell(label, "label", widthPx), createTextCell(value, style, widthPx)];
  return { ...stackBlocks(lines), widthPx };
}

/** Lays out short values in a grid, each under its label. */
export function createFieldGrid(
  fields: readonly Field[],
  widthPx: number,
  style: TextStyleName = "body",
): Block[] {
  const cellWidthPx = computeColumnWidthPx(widthPx, GRID_COLUMN_COUNT);
  const cells = fields.filter(isFilled).map((field) => createFieldCell(field, style, cellWidthPx));
  return splitIntoChunks(cells, GRID_COLUMN_COUNT).map((rowCells) =>
    createRow(rowCells, { paddingTopPx: 6 }),
  );
}

/** Lays out text of any length beside its label. */
export function createNotes(fields: readonly Field[], widthPx: number): Block[] {
  const textWidthPx = widthPx - NOTE_LABEL_WIDTH_PX - COLUMN_GAP_PX;
  return fields.filter(isFilled).flatMap(([label, text]) =>
    createParagraph(text, "body", textWidthPx).map((block, index) => {
      const isFirst = index === 0;
      const labelCell = createTextCell(isFirst ? label : "", "strong", NOTE_LABEL_WIDTH_PX);
      return createRow([labelCell, { ...block, widthPx: textWidthPx }], {
        paddingTopPx: isFirst ? 6 : 0,
      });
    }),
  );
}
