import type { Drawing, DrawingPalette, Point, Shape } from "@rodbook/reports";
import { FONT_FAMILIES, useThemeColor } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Text } from "react-native-svg";

/** Each weight of a bundled font is a family of its own. */
const FONT_FAMILIES_BY_WEIGHT = { "400": FONT_FAMILIES.body, "600": FONT_FAMILIES.bodySemibold };

/** Returns the current theme's colors, for a drawing on a card. */
export function useDrawingPalette(): DrawingPalette {
  return {
    card: useThemeColor("card"),
    foreground: useThemeColor("foreground"),
    mutedForeground: useThemeColor("muted-foreground"),
    border: useThemeColor("border"),
    primary: useThemeColor("primary"),
    warning: useThemeColor("warning"),
  };
}

function renderShape(shape: Shape, index: number): ReactNode {
  switch (shape.kind) {
    case "path": {
      const { kind, ...props } = shape;
      return <Path key={index} {...props} />;
    }
    case "circle": {
      const { kind, ...props } = shape;
      return <Circle key={index} {...props} />;
    }
    case "text": {
      const { kind, text, fontWeight, ...props } = shape;
      return (
        <Text key={index} {...props} fontFamily={FONT_FAMILIES_BY_WEIGHT[fontWeight]}>
          {text}
        </Text>
      );
    }
  }
}

interface DrawingViewProps {
  drawing: Drawing;
  /** The accessible name. */
  label: string;
  /** Receives the tapped point, in the drawing's coordinates. */
  onPress?: (point: Point) => void;
}

/** Fills its parent without affecting the parent's size, which `useContainerSize` measures. */
export function DrawingView({ drawing, label, onPress }: DrawingViewProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="absolute inset-0"
      // A touch's location is relative to the view that it hits, so no shape may be hit.
      style={{ pointerEvents: "box-only" }}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        onPress?.({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
    >
      <Svg width={drawing.width} height={drawing.height}>
        {drawing.shapes.map(renderShape)}
      </Svg>
    </View>
  );
}
