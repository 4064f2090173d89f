import type { NumberedRod } from "@rodbook/domain";
import { Button } from "@rodbook/ui";
import { useFocusEffect } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../../state/app-context";
import { AccuracyReadout } from "../../location/components/accuracy-readout";
import type { LiveLocation } from "../../location/use-live-location";
import { useLocationPrompt } from "../../location/use-location-access";
import { CaptureForm } from "./capture-form";

interface CapturePanelProps {
  boreLogId: string;
  rods: readonly NumberedRod[];
  location: LiveLocation;
  onEnterByHand: () => void;
}

/** The controls docked under the list. Without location access, they offer manual entry. */
export function CapturePanel({
  boreLogId,
  rods,
  location,
  onEnterByHand,
}: CapturePanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [lastCaptureTimeMs, setLastCaptureTimeMs] = useState(0);
  useLocationPrompt(location.access);
  useFocusEffect(useServices().keepScreenAwake);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-2 border-t border-border bg-background px-4 pt-2"
        style={{ paddingBottom: insets.bottom + 8 }}
      >
        {location.access === null || location.access === "granted" ? (
          <>
            <View className="px-1">
              <AccuracyReadout fix={location.fix} />
            </View>
            {/* A form saves once and reads its default rod once, so each needs a new instance. */}
            <CaptureForm
              key={`${lastCaptureTimeMs}:${rods.length}`}
              boreLogId={boreLogId}
              rods={rods}
              location={location}
              lastCaptureTimeMs={lastCaptureTimeMs}
              onCaptured={setLastCaptureTimeMs}
            />
          </>
        ) : (
          <Button label="Enter by hand" icon="pencil-outline" isDense onPress={onEnterByHand} />
        )}
      </View>
    </KeyboardStickyView>
  );
}
