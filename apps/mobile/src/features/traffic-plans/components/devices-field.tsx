import { normalizeSearchText } from "@rodbook/domain";
import { Chip, Field, Input } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import type { FormFieldProps } from "../../../forms/form-field-props";
import { listDistinctTexts } from "../../../forms/suggestions";
import type { DevicesInput } from "../devices-input";

const COMMON_DEVICES = [
  "Signs",
  "Cones",
  "Drums",
  "Barricades",
  "Flaggers",
  "Arrow board",
  "Message board",
  "Crash truck",
];

function isSameDevice(left: string, right: string): boolean {
  return normalizeSearchText(left) === normalizeSearchText(right);
}

/** A multi-select of the common devices and `usedDevices`, with an input for any other. */
export function DevicesField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  usedDevices,
}: FormFieldProps<Values, Output, DevicesInput> & { usedDevices: readonly string[] }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const input: DevicesInput = value;
  const { selectedDevices } = input;
  const devices = listDistinctTexts([...COMMON_DEVICES, ...usedDevices, ...selectedDevices]);

  function isSelected(device: string): boolean {
    return selectedDevices.some((selectedDevice) => isSameDevice(selectedDevice, device));
  }

  function toggleDevice(device: string): void {
    onChange({
      ...input,
      selectedDevices: isSelected(device)
        ? selectedDevices.filter((selectedDevice) => !isSameDevice(selectedDevice, device))
        : [...selectedDevices, device],
    });
  }

  return (
    <>
      <Field label={label}>
        <View className="flex-row flex-wrap gap-2">
          {devices.map((device) => (
            <Chip
              key={device}
              role="checkbox"
              label={device}
              isSelected={isSelected(device)}
              onPress={() => toggleDevice(device)}
            />
          ))}
        </View>
      </Field>
      <Field
        label="Other devices"
        hint="Separate them with commas."
        errorMessage={fieldState.error?.message}
      >
        <Input
          ref={ref}
          label="Other devices"
          value={input.otherText}
          onChangeText={(otherText) => onChange({ ...input, otherText })}
          isInvalid={fieldState.invalid}
        />
      </Field>
    </>
  );
}
