import { formatCoordinatePair } from "@rodbook/domain";
import { Icon, Spinner, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { LocationFix } from "../../../platform/location/location-services";
import { describeAccuracy, isWeakAccuracy, WEAK_ACCURACY_THRESHOLD_M } from "../accuracy";

interface Readout {
  title: string;
  detail: string;
  color: "foreground" | "success" | "warning";
}

function describeFix(fix: LocationFix | null): Readout {
  if (!fix) {
    return {
      title: "Waiting for GPS",
      detail: "A clear view of the sky helps.",
      color: "foreground",
    };
  }
  const title = describeAccuracy(fix.accuracyM);
  if (isWeakAccuracy(fix.accuracyM)) {
    const detail = `Accuracy is worse than ${WEAK_ACCURACY_THRESHOLD_M} m.`;
    return { title, detail, color: "warning" };
  }
  const color = fix.accuracyM === null ? "warning" : "success";
  return { title, detail: formatCoordinatePair(fix), color };
}

export function AccuracyReadout({ fix }: { fix: LocationFix | null }): ReactNode {
  const { title, detail, color } = describeFix(fix);
  const iconName = color === "warning" ? "alert-outline" : "crosshairs-gps";
  return (
    <View accessible className="flex-row items-center gap-3">
      {fix ? <Icon name={iconName} color={color} /> : <Spinner />}
      <View className="flex-1">
        <Text variant="heading" color={color} isDense>
          {title}
        </Text>
        <Text color="muted-foreground" isDense>
          {detail}
        </Text>
      </View>
    </View>
  );
}
