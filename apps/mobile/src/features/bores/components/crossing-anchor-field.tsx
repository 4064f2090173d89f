import type { CrossingAnchor } from "@rodbook/client/bores";
import { describeCrossing, formatStation, type BoreAnalysis } from "@rodbook/domain";
import { listChoices } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import { ChoiceField } from "../../../forms/choice-field";
import { stationFieldSchema } from "../../../forms/station-input";
import { isCrossingAnchorRequired, type BoreFormOutput, type BoreFormValues } from "../bore-form";

const ANCHOR_LABELS: Record<CrossingAnchor, string> = {
  station: "Keep their stations",
  distance: "Keep their distances from entry",
};

interface CrossingAnchorFieldProps {
  control: Control<BoreFormValues, unknown, BoreFormOutput>;
  analysis: BoreAnalysis;
}

/** Appears once the start station of a bore with crossings is changed. */
export function CrossingAnchorField({ control, analysis }: CrossingAnchorFieldProps): ReactNode {
  const startStation = stationFieldSchema.safeParse(useWatch({ control, name: "startStationFt" }));
  if (!startStation.success || !isCrossingAnchorRequired(analysis, startStation.data)) return null;

  const { crossings, unit } = analysis;
  const movedStationFt = (startStation.data ?? 0) + crossings[0].crossing.distanceFt;
  return (
    <ChoiceField
      control={control}
      name="crossingAnchor"
      label="Crossings on this bore"
      choices={listChoices(ANCHOR_LABELS)}
      hint={`${describeCrossing(crossings[0], unit)} becomes ${formatStation(movedStationFt, unit)} if it keeps its distance.`}
    />
  );
}
