import {
  formatLength,
  formatStation,
  type BoreAnalysis,
  type DepthUnit,
  type Utility,
} from "@rodbook/domain";
import { RowGroup } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import { LengthField } from "../../../forms/length-field";
import { StationField } from "../../../forms/station-field";
import { SwitchField } from "../../../forms/switch-field";
import { useBoreAnalysis } from "../../bores/use-bore-logs";
import type { CrossingFormOutput, CrossingFormValues } from "../crossing-form";

function describeBoreExtent({ startStationFt, rods, unit }: BoreAnalysis): string {
  const startText = `The bore starts at ${formatStation(startStationFt, unit)}`;
  const lastRod = rods.at(-1);
  if (!lastRod) return `${startText}.`;
  return `${startText}, and the head is at ${formatStation(lastRod.point.stationFt, unit)}.`;
}

interface CrossingFieldsProps {
  control: Control<CrossingFormValues, unknown, CrossingFormOutput>;
  utilities: readonly Utility[];
  unit: DepthUnit;
}

export function CrossingFields({ control, utilities, unit }: CrossingFieldsProps): ReactNode {
  const analysis = useBoreAnalysis(useWatch({ control, name: "boreLogId" }));
  const utilityId = useWatch({ control, name: "utilityId" });
  const utilityDepthIn = utilities.find(({ id }) => id === utilityId)?.depthIn ?? null;
  const blankDepthText =
    utilityDepthIn === null
      ? "Leave blank if unknown."
      : `Leave blank to use the utility's ${formatLength(utilityDepthIn, unit)}.`;
  return (
    <>
      <StationField
        control={control}
        name="distanceFt"
        label="Station"
        hint={analysis ? describeBoreExtent(analysis) : undefined}
      />
      <LengthField
        control={control}
        name="depthIn"
        label="Depth here"
        hint={`To the top of the line. ${blankDepthText}`}
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="potholed"
          label="Potholed here"
          hint="If not, the crossing is marked unverified."
        />
      </RowGroup>
    </>
  );
}
