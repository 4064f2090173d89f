import { concatBytes } from "@noble/hashes/utils.js";
import { strToU8 } from "fflate";
import { unparse } from "papaparse";

import { chunk } from "../collections";
import { toPrintableText } from "../printable-text";
import { formatBoolean } from "../record-text";

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = Uint8Array.of(0xef, 0xbb, 0xbf);
const LINE_BREAK = "\r\n";
/** Papa Parse concatenates a string per cell; encoding in batches lets those be collected early. */
const ROWS_PER_BATCH = 500;
/** Papa Parse's default pattern misses a formula that has leading spaces or several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export type CellValue = string | number | boolean | null;
export type DataColumn<Row> = [header: string, getValue: (row: Row) => CellValue];

/** Returns `value` as it is written in CSV and KML. */
export function formatCell(value: CellValue): string | number | null {
  if (typeof value === "boolean") return formatBoolean(value);
  return typeof value === "string" ? toPrintableText(value) : value;
}

function encodeLines(lines: CellValue[][]): Uint8Array {
  return strToU8(
    unparse(lines, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK }) + LINE_BREAK,
  );
}

/** Encodes a header row and `rows`. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function encodeCsv<Row>(
  rows: readonly Row[],
  columns: readonly DataColumn<Row>[],
): Uint8Array {
  const headerBytes = encodeLines([columns.map(([header]) => header)]);
  const batches = chunk(rows, ROWS_PER_BATCH).map((batch) =>
    encodeLines(batch.map((row) => columns.map(([, getValue]) => formatCell(getValue(row))))),
  );
  return concatBytes(BYTE_ORDER_MARK, headerBytes, ...batches);
}
