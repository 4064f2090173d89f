import { concatBytes } from "@noble/hashes/utils.js";
import { strToU8 } from "fflate";
import { unparse } from "papaparse";

import { splitIntoChunks } from "../collections";
import { toPrintableText } from "../printable-text";
import { formatBoolean } from "../record-text";

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = Uint8Array.of(0xef, 0xbb, 0xbf);
const LINE_BREAK = "\r\n";
/** Encoding in batches lets the strings of earlier rows be collected early. */
const ROWS_PER_BATCH = 500;
/** Papa Parse's default pattern misses a formula that has leading spaces or several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
/** Matches text that needs no cleaning, quotes or apostrophe, such as an id or a timestamp. */
const PLAIN_TEXT_PATTERN = /^(\w[\w .:-]*\w)?$/;

export type CellValue = string | number | boolean | null;
export type DataColumn<Row> = [header: string, getValue: (row: Row) => CellValue];

/** Returns `value` as it is written in CSV and KML. */
export function formatCell(value: CellValue): string | number | null {
  if (typeof value === "boolean") return formatBoolean(value);
  return typeof value === "string" ? toPrintableText(value) : value;
}

/** Papa Parse scans a cell eight times, so it gets only the cells that may need escaping. */
function encodeCell(value: CellValue): string | number {
  if (value === null) return "";
  if (typeof value === "number") return value;
  if (typeof value === "string" && PLAIN_TEXT_PATTERN.test(value)) return value;
  return unparse([[formatCell(value)]], { escapeFormulae: FORMULA_PATTERN });
}

function encodeLines(lines: readonly string[]): Uint8Array {
  return strToU8(lines.join(LINE_BREAK) + LINE_BREAK);
}

/** Encodes a header row and `rows`. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function encodeCsv<Row>(
  rows: readonly Row[],
  columns: readonly DataColumn<Row>[],
): Uint8Array {
  const headerBytes = encodeLines([columns.map(([header]) => encodeCell(header)).join(",")]);
  const batches = splitIntoChunks(rows, ROWS_PER_BATCH).map((batch) =>
    encodeLines(
      batch.map((row) => columns.map(([, getValue]) => encodeCell(getValue(row))).join(",")),
    ),
  );
  return concatBytes(BYTE_ORDER_MARK, headerBytes, ...batches);
}
