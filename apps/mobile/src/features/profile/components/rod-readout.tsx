import {
  formatLength,
  formatPitch,
  formatStation,
  type AnalyzedRod,
  type DepthUnit,
} from "@rodbook/domain";
import { Button, Divider, ListRow, Message } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { listRodDetails } from "../../rods/describe-rod";

interface RodReadoutProps {
  analyzedRod: AnalyzedRod;
  unit: DepthUnit;
  /** Null hides the Edit button. */
  onEdit: (() => void) | null;
}

export function RodReadout({ analyzedRod, unit, onEdit }: RodReadoutProps): ReactNode {
  const { rod, point, groundType, hints } = analyzedRod;
  const readingText = [
    rod.depthIn === null ? "No depth" : `${formatLength(rod.depthIn, unit)} deep`,
    rod.pitchPct === null ? "no pitch" : `pitch ${formatPitch(rod.pitchPct)}%`,
    ...listRodDetails({ ...rod, groundType }, unit),
  ].join(" · ");
  return (
    <View aria-live="polite">
      <Divider />
      <ListRow
        title={`Rod ${rod.number} at ${formatStation(point.stationFt, unit)}`}
        description={rod.notes === "" ? readingText : `${readingText}\n${rod.notes}`}
        action={
          onEdit && (
            <Button
              variant="plain"
              label="Edit"
              accessibilityLabel={`Edit rod ${rod.number}`}
              isDense
              onPress={onEdit}
            />
          )
        }
      />
      {hints.map(({ message }, index) => (
        <View key={index} className="px-3 pb-3">
          <Message tone="warning" text={message} />
        </View>
      ))}
    </View>
  );
}
