import { unparse } from "papaparse";

import { toPrintableText } from "../printable-text";
import { formatBoolean } from "../record-text";

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAK = "\r\n";
/** Papa Parse's default pattern misses a formula that has leading spaces or several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

export type CellValue = string | number | boolean | null;
export type DataColumn<Row> = [header: string, getValue: (row: Row) => CellValue];

/** Returns `value` as it is written in CSV and KML. */
export function formatCell(value: CellValue): string | number | null {
  if (typeof value === "boolean") return formatBoolean(value);
  return typeof value === "string" ? toPrintableText(value) : value;
}

/** Formats a header row and `rows`. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv<Row>(rows: readonly Row[], columns: readonly DataColumn<Row>[]): string {
  const headers = columns.map(([header]) => header);
  const cells = rows.map((row) => columns.map(([, getValue]) => formatCell(getValue(row))));
  const text = unparse([headers, ...cells], {
    escapeFormulae: FORMULA_PATTERN,
    newline: LINE_BREAK,
  });
  return BYTE_ORDER_MARK + text + LINE_BREAK;
}
