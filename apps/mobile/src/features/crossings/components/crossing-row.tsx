import {
  describeClearance,
  getUtilityColorHex,
  type AnalyzedCrossing,
  type DepthUnit,
} from "@rodbook/domain";
import { ColorDot, Icon, ListRow } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

interface CrossingRowProps {
  title: string;
  analyzedCrossing: AnalyzedCrossing;
  unit: DepthUnit;
  isEditable: boolean;
}

export function CrossingRow({
  title,
  analyzedCrossing,
  unit,
  isEditable,
}: CrossingRowProps): ReactNode {
  const { crossing, utility, isViolation } = analyzedCrossing;
  return (
    <ListRow
      leading={<ColorDot colorHex={getUtilityColorHex(utility.type)} />}
      title={title}
      description={describeClearance(analyzedCrossing, unit)}
      descriptionColor={isViolation ? "warning" : "muted-foreground"}
      trailing={isViolation && <Icon name="alert-outline" color="warning" />}
      hasChevron={!isViolation}
      onPress={isEditable ? () => router.navigate(`/crossings/${crossing.id}`) : undefined}
    />
  );
}
