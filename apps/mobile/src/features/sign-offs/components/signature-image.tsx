import { buildSignaturePath, SIGNATURE_SIZE, type Stroke } from "@rodbook/reports";
import { useThemeColor } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

interface SignatureImageProps {
  strokes: Stroke[];
  /** The coordinate space of `strokes`. */
  size?: { width: number; height: number };
}

/** Draws `strokes` over the whole of its parent. */
export function SignatureImage({ strokes, size = SIGNATURE_SIZE }: SignatureImageProps): ReactNode {
  const color = useThemeColor("foreground");
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <Path
          d={buildSignaturePath(strokes)}
          fill="none"
          stroke={color}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
