import type { WaypointPosition } from "@rodbook/client/waypoints";
import { Button, Card, Field } from "@rodbook/ui";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "../../../forms/form-field-props";
import { useAccount } from "../../../state/account-context";
import { useServices } from "../../../state/app-context";
import { createCoordinatesInput } from "../coordinates-input";
import type { LocationInput } from "../location-input";
import { useCaptureFix } from "../use-capture-fix";
import { useLiveLocation } from "../use-live-location";
import { AccuracyReadout } from "./accuracy-readout";
import { CoordinatesEditor } from "./coordinates-editor";
import { LocationAccessMessage } from "./location-access-message";
import { LocationCard } from "./location-card";

/** Watches the position while its screen is in front. */
function LocationCapture({
  onCapture,
}: {
  onCapture: (position: WaypointPosition) => void;
}): ReactNode {
  const services = useServices();
  const { clock } = useAccount().store;
  const location = useLiveLocation({ isEnabled: useIsFocused() });
  const captureFix = useCaptureFix(location);

  function handleCapture(): void {
    const fix = captureFix();
    if (!fix) return;
    services.playHaptic("success");
    onCapture({ ...fix, capturedAt: clock.getTimestamp() });
  }

  if (location.access !== "granted") return <LocationAccessMessage access={location.access} />;
  return (
    <Card className="gap-3 px-4 py-3">
      <AccuracyReadout fix={location.fix} />
      <Button
        label="Capture location"
        variant="tinted"
        icon="map-marker-plus-outline"
        onPress={handleCapture}
      />
    </Card>
  );
}

/** Edits the GPS point of a utility, tie-in or vault. Parse it with `locationFieldSchema`. */
export function LocationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, LocationInput>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const input: LocationInput = value;
  const { position, typedCoordinates } = input;

  function replacePosition(newPosition: WaypointPosition | null): void {
    onChange({ position: newPosition, isPositionChanged: true, typedCoordinates: null });
  }

  function openEditor(): void {
    onChange({ ...input, typedCoordinates: createCoordinatesInput(position) });
  }

  if (position && !typedCoordinates) {
    return (
      <Field label={label} hint={hint}>
        <LocationCard
          position={position}
          action={
            <Button
              variant="plain"
              label="Edit"
              accessibilityLabel="Edit location"
              isDense
              onPress={openEditor}
            />
          }
        />
      </Field>
    );
  }

  // Without the suffix, the live readout could be taken for the record's location.
  return (
    <Field label={typedCoordinates ? label : `${label} · not captured yet`} hint={hint}>
      <LocationCapture onCapture={replacePosition} />
      {typedCoordinates ? (
        <>
          <CoordinatesEditor
            ref={ref}
            value={typedCoordinates}
            onChange={(coordinates) => onChange({ ...input, typedCoordinates: coordinates })}
            isInvalid={fieldState.invalid}
          />
          <Button
            label="Cancel"
            accessibilityLabel="Cancel location edit"
            variant="card"
            onPress={() => onChange({ ...input, typedCoordinates: null })}
          />
          {position && (
            <Button
              label="Remove location"
              variant="destructive"
              onPress={() => replacePosition(null)}
            />
          )}
        </>
      ) : (
        <Button label="Enter by hand" variant="card" icon="pencil-outline" onPress={openEditor} />
      )}
    </Field>
  );
}
