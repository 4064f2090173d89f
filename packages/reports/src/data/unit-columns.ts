import {
  convertFromInches,
  getDistanceUnit,
  INCHES_PER_FOOT,
  roundTo,
  type DepthUnit,
} from "@rodbook/domain";

import type { DataColumn } from "./csv";

/** An inch is exactly 0.0254 m, so whole inches convert without loss. */
export const FRACTION_DIGITS = 4;

/** Returns a column of plain numbers in `unit`, or in inches if `unit` is feet and inches. */
export function createLengthColumn<Row>(
  name: string,
  unit: DepthUnit,
  getLengthIn: (row: Row) => number | null,
): DataColumn<Row> {
  const decimalUnit = unit === "ft_in" ? "in" : unit;
  return [
    `${name} (${decimalUnit})`,
    (row) => {
      const lengthIn = getLengthIn(row);
      if (lengthIn === null) return null;
      return roundTo(convertFromInches(lengthIn, decimalUnit), FRACTION_DIGITS);
    },
  ];
}

/** Returns a column of distances along a bore, in feet or meters. */
export function createDistanceColumn<Row>(
  name: string,
  unit: DepthUnit,
  getDistanceFt: (row: Row) => number | null,
): DataColumn<Row> {
  return createLengthColumn(name, getDistanceUnit(unit), (row) => {
    const distanceFt = getDistanceFt(row);
    return distanceFt === null ? null : distanceFt * INCHES_PER_FOOT;
  });
}
