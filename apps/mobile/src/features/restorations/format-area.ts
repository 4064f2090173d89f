import { formatNumber, type DepthUnit, type Restoration } from "@rodbook/domain";
import { computeArea, getAreaUnit } from "@rodbook/reports";

/** Formats `24 sq ft` or, in a metric project, `2.23 sq m`. */
export function formatArea(
  sides: Pick<Restoration, "lengthIn" | "widthIn">,
  unit: DepthUnit,
): string {
  return `${formatNumber(computeArea(sides, unit))} ${getAreaUnit(unit)}`;
}
