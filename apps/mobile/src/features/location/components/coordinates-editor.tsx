import { parseCoordinate, type CoordinateAxis } from "@rodbook/domain";
import { Field, Input, listChoices, SegmentedControl } from "@rodbook/ui";
import type { ReactNode, Ref } from "react";
import { View, type TextInput } from "react-native";

import { SignedNumberInput } from "../../../forms/signed-number-input";
import {
  convertInputMode,
  coordinatesInputSchema,
  splitCoordinatePair,
  type CoordinatesInput,
} from "../coordinates-input";

const MODE_LABELS = { fields: "Two fields", pair: "One line" };
const AXIS_LABELS = {
  lat: { name: "Latitude", positive: "North", negative: "South" },
  lng: { name: "Longitude", positive: "East", negative: "West" },
};

/** Names the hemisphere of `text`, which makes a missing minus visible. */
function describeHemisphere(text: string, axis: CoordinateAxis): string | undefined {
  const result = parseCoordinate(text, axis);
  if (!result.ok) return undefined;
  return result.value < 0 ? AXIS_LABELS[axis].negative : AXIS_LABELS[axis].positive;
}

interface CoordinatesEditorProps {
  value: CoordinatesInput;
  onChange: (value: CoordinatesInput) => void;
  /** Whether to show each input's error; false until the form has been validated. */
  isInvalid: boolean;
  /** The first input. */
  ref?: Ref<TextInput>;
}

export function CoordinatesEditor({
  value,
  onChange,
  isInvalid,
  ref,
}: CoordinatesEditorProps): ReactNode {
  const issues = isInvalid ? coordinatesInputSchema.safeParse(value).error?.issues : undefined;

  function findErrorMessage(key: CoordinateAxis | "pair"): string | undefined {
    return issues?.find(({ path }) => path[0] === key)?.message;
  }

  function handleChangeAxis(axis: CoordinateAxis, previousText: string, text: string): void {
    // A pair that is typed key by key would split before its longitude is complete.
    const isPaste = Math.abs(text.length - previousText.length) !== 1;
    const pastedInput = isPaste ? splitCoordinatePair(text) : null;
    onChange(pastedInput ?? { ...value, [axis]: text });
  }

  return (
    <View className="gap-2">
      <SegmentedControl
        label="Coordinate format"
        choices={listChoices(MODE_LABELS)}
        value={value.mode}
        onChange={(mode) => onChange(convertInputMode(value, mode))}
      />
      {value.mode === "pair" ? (
        <Field
          label="Coordinates"
          hint="Paste 41.5871, -93.6250, or type it as a GPS unit shows it: N41 35.226 W93 37.500."
          errorMessage={findErrorMessage("pair")}
        >
          <Input
            ref={ref}
            label="Coordinates"
            value={value.pair}
            onChangeText={(pair) => onChange({ mode: "pair", pair })}
            isInvalid={findErrorMessage("pair") !== undefined}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Field>
      ) : (
        (["lat", "lng"] as const).map((axis) => (
          <Field key={axis} label={AXIS_LABELS[axis].name} errorMessage={findErrorMessage(axis)}>
            <SignedNumberInput
              ref={axis === "lat" ? ref : undefined}
              label={AXIS_LABELS[axis].name}
              suffix={describeHemisphere(value[axis], axis)}
              value={value[axis]}
              onChangeText={(text) => handleChangeAxis(axis, value[axis], text)}
              isInvalid={findErrorMessage(axis) !== undefined}
            />
          </Field>
        ))
      )}
    </View>
  );
}
