import { NO_VALUE } from "@rodbook/domain";

import { sumBy } from "../../collections";
import {
  COLUMN_GAP_PX,
  createParagraph,
  createRow,
  createTextCell,
  stackBlocks,
  type Cell,
} from "./blocks";
import type { Block, Section } from "./page";
import { estimateWidthPx, TEXT_STYLES, type TextStyleName } from "./text";

const ROW_OPTIONS = { paddingTopPx: 2, paddingBottomPx: 2, isJustified: true };
/** Longer text in a row's last cell is printed under the row, across the table. */
const MAX_LAST_CELL_LINE_COUNT = 4;

export interface TableColumn<Row> {
  heading: string;
  /** A column whose text is null or blank in every row is omitted. */
  getText: (row: Row) => string | null;
  /** Aligns the column right, and shows a dash for a missing value. */
  isNumeric?: boolean;
  /** The column's cell in a closing row of totals. */
  total?: string;
}

export interface Table<Row> {
  rows: readonly Row[];
  columns: readonly TableColumn<Row>[];
  isEmphasized?: (row: Row) => boolean;
}

interface SizedColumn extends Omit<TableColumn<never>, "getText"> {
  /** The text of each row. */
  texts: string[];
  widthPx: number;
}

/** Narrows the widest columns to a common width, until all fit in `availablePx`. */
function fitWidths(contentWidthsPx: readonly number[], availablePx: number): readonly number[] {
  if (sumBy(contentWidthsPx, (widthPx) => widthPx) <= availablePx) return contentWidthsPx;

  let remainingPx = availablePx;
  let remainingCount = contentWidthsPx.length;
  for (const widthPx of [...contentWidthsPx].sort((left, right) => left - right)) {
    if (widthPx > remainingPx / remainingCount) break;
    remainingPx -= widthPx;
    remainingCount -= 1;
  }
  return contentWidthsPx.map((widthPx) => Math.min(widthPx, remainingPx / remainingCount));
}

function sizeColumns<Row>(
  { rows, columns, isEmphasized }: Table<Row>,
  widthPx: number,
): SizedColumn[] {
  const filledColumns = columns
    .map((column) => ({ ...column, texts: rows.map((row) => column.getText(row)?.trim() ?? "") }))
    .filter(({ texts }) => texts.some(Boolean));
  const contentWidthsPx = filledColumns.map(({ heading, total = "", texts }) => {
    const widthsPx = texts.map((text, rowIndex) =>
      estimateWidthPx(text, isEmphasized?.(rows[rowIndex]) ? "strong" : "body"),
    );
    widthsPx.push(estimateWidthPx(heading, "strong"), estimateWidthPx(total, "strong"));
    return Math.ceil(widthsPx.reduce((left, right) => Math.max(left, right)));
  });
  const widthsPx = fitWidths(contentWidthsPx, widthPx - COLUMN_GAP_PX * (filledColumns.length - 1));
  return filledColumns.map((column, index) => ({
    ...column,
    widthPx: Math.floor(widthsPx[index]),
  }));
}

function createCell({ widthPx, isNumeric }: SizedColumn, text: string, style: TextStyleName): Cell {
  const { html, heightPx } = createTextCell(text, style, widthPx);
  return { html, heightPx, widthPx, isRightAligned: isNumeric };
}

/** Returns `cells` followed by `text` across the table, which can continue on later pages. */
function createRowWithLongText(
  cells: readonly Cell[],
  text: string,
  style: TextStyleName,
  widthPx: number,
): Block[] {
  const indent = { html: "", heightPx: 0, widthPx: COLUMN_GAP_PX };
  const textWidthPx = widthPx - 2 * COLUMN_GAP_PX;
  const [firstBlock, ...laterBlocks] = createParagraph(text, style, textWidthPx).map(
    (block, index, blocks) =>
      createRow(
        [indent, { ...block, widthPx: textWidthPx }],
        index === blocks.length - 1 ? { paddingBottomPx: 4, rule: "light" } : {},
      ),
  );
  return [stackBlocks([createRow(cells, ROW_OPTIONS), firstBlock]), ...laterBlocks];
}

function createBodyRow(
  columns: readonly SizedColumn[],
  rowIndex: number,
  style: TextStyleName,
  widthPx: number,
): Block[] {
  const cells = columns.map((column) =>
    createCell(column, column.texts[rowIndex] || (column.isNumeric ? NO_VALUE : ""), style),
  );
  const lastIndex = columns.length - 1;
  if (cells[lastIndex].heightPx > MAX_LAST_CELL_LINE_COUNT * TEXT_STYLES[style].lineHeightPx) {
    return createRowWithLongText(
      [...cells.slice(0, -1), createCell(columns[lastIndex], "", style)],
      columns[lastIndex].texts[rowIndex],
      style,
      widthPx,
    );
  }
  return [createRow(cells, { ...ROW_OPTIONS, rule: "light" })];
}

/** Lays out a table whose last column may hold text of any length. With no rows it has no blocks. */
export function createTable<Row>(table: Table<Row>, widthPx: number): Omit<Section, "title"> {
  if (table.rows.length === 0) return { blocks: [] };
  const columns = sizeColumns(table, widthPx);
  const headingCells = columns.map((column) => createCell(column, column.heading, "strong"));
  const blocks = table.rows.flatMap((row, rowIndex) =>
    createBodyRow(columns, rowIndex, table.isEmphasized?.(row) ? "strong" : "body", widthPx),
  );
  if (columns.some(({ total }) => total !== undefined)) {
    const totalCells = columns.map((column) => createCell(column, column.total ?? "", "strong"));
    // The totals stay on the page of the last row.
    blocks.push(
      stackBlocks([...blocks.splice(-1), createRow(totalCells, { ...ROW_OPTIONS, rule: "dark" })]),
    );
  }
  return {
    header: createRow(headingCells, { ...ROW_OPTIONS, paddingTopPx: 4, rule: "light" }),
    blocks,
  };
}
