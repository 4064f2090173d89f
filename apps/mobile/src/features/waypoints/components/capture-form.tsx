import { WaypointRepository } from "@rodbook/client/waypoints";
import type { NumberedRod } from "@rodbook/domain";
import { Button, Input, Text } from "@rodbook/ui";
import { useRef, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { useDraftForm } from "../../../forms/use-draft-form";
import type { LocationFix } from "../../../platform/location/location-services";
import { useRepository } from "../../../state/account-context";
import { useServices } from "../../../state/app-context";
import { isDoubleTap } from "../../../state/double-tap";
import { useCaptureFix } from "../../location/use-capture-fix";
import type { LiveLocation } from "../../location/use-live-location";
import { createWaypointDetailsSchema, getDefaultWaypointDetails } from "../waypoint-form";

interface CaptureFormProps {
  boreLogId: string;
  rods: readonly NumberedRod[];
  location: LiveLocation;
  /** The device time that was last passed to `onCaptured`. */
  lastCaptureTimeMs: number;
  onCaptured: (timeMs: number) => void;
}

/** The optional label and rod of one waypoint, and the button that captures it. */
export function CaptureForm({
  boreLogId,
  rods,
  location,
  lastCaptureTimeMs,
  onCaptured,
}: CaptureFormProps): ReactNode {
  const services = useServices();
  const waypointRepository = useRepository(WaypointRepository);
  const captureFix = useCaptureFix(location);
  const capturedFixRef = useRef<LocationFix | null>(null);
  const { control, saveForm } = useDraftForm({
    draftKey: `capturedWaypoint:${boreLogId}`,
    schema: createWaypointDetailsSchema(rods),
    initialValues: getDefaultWaypointDetails(rods),
    onSave: (details) => {
      if (!capturedFixRef.current) throw new Error("Cannot save a waypoint: no fix was captured");
      waypointRepository.appendWaypoint(boreLogId, capturedFixRef.current, details);
    },
  });
  const { field: labelField, fieldState: labelState } = useController({ control, name: "label" });
  const { field: rodField, fieldState: rodState } = useController({ control, name: "rodId" });
  const errorMessage = labelState.error?.message ?? rodState.error?.message;

  async function handleCapture(): Promise<void> {
    const timeMs = services.getDeviceTimeMs();
    if (isDoubleTap(lastCaptureTimeMs, timeMs)) return;
    capturedFixRef.current = captureFix();
    if (capturedFixRef.current && (await saveForm())) {
      services.playHaptic("success");
      onCaptured(timeMs);
    }
  }

  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-3">
          <Input
            label="Point label"
            placeholder="Add label"
            returnKeyType="done"
            value={labelField.value}
            onChangeText={labelField.onChange}
            isInvalid={labelState.invalid}
          />
        </View>
        <View className="flex-2">
          <Input
            label="Rod number"
            leading={
              <Text color="muted-foreground" isDense>
                Rod
              </Text>
            }
            keyboardType="number-pad"
            selectTextOnFocus
            value={rodField.value}
            onChangeText={rodField.onChange}
            isInvalid={rodState.invalid}
          />
        </View>
      </View>
      {errorMessage ? (
        <Text role="alert" aria-live="polite" color="destructive" isDense className="px-1">
          {errorMessage}
        </Text>
      ) : null}
      <Button label="Capture point" isDense onPress={handleCapture} />
    </>
  );
}
