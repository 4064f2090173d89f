import {
  clampValue,
  simplifyStroke,
  type Point,
  type Stroke,
  type StrokePoint,
} from "@rodbook/reports";
import { Text } from "@rodbook/ui";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useContainerSize } from "../../../components/use-container-size";
import { SignatureImage } from "./signature-image";

/** The pad's coordinate space: taller than a stored signature's, to give a finger room. */
const PAD_SIZE = { width: 600, height: 320 };

interface SignaturePadProps {
  strokes: Stroke[];
  onAddStroke: (stroke: Stroke) => void;
}

function convertToPadPoint({ x, y }: Point, viewWidth: number): StrokePoint {
  const scale = PAD_SIZE.width / viewWidth;
  return [clampValue(x * scale, 0, PAD_SIZE.width), clampValue(y * scale, 0, PAD_SIZE.height)];
}

interface StrokeDetectorProps {
  onPoint: (point: Point) => void;
  onEnd: () => void;
  children: ReactNode;
}

/** With no minimum distance, the gesture takes a touch before the page's scroll view can. */
function StrokeDetector({ onPoint, onEnd, children }: StrokeDetectorProps): ReactNode {
  const gesture = Gesture.Pan()
    .withTestId("signature-stroke")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(onPoint)
    .onUpdate(onPoint)
    .onFinalize(onEnd);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

export function SignaturePad({ strokes, onAddStroke }: SignaturePadProps): ReactNode {
  const { size, onLayout } = useContainerSize();
  // Several touch events can arrive between two renders, so the ref holds the points.
  const strokeRef = useRef<Stroke>([]);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  const viewWidth = size?.width ?? PAD_SIZE.width;

  function updateStroke(stroke: Stroke): void {
    strokeRef.current = stroke;
    setActiveStroke(stroke);
  }

  function addPoint(point: Point): void {
    updateStroke([...strokeRef.current, convertToPadPoint(point, viewWidth)]);
  }

  function finishStroke(): void {
    if (strokeRef.current.length > 0) onAddStroke(simplifyStroke(strokeRef.current));
    updateStroke([]);
  }

  return (
    <StrokeDetector onPoint={addPoint} onEnd={finishStroke}>
      <View
        accessible
        aria-label="Signature box"
        accessibilityHint="Double tap and hold, then draw your signature."
        collapsable={false}
        onLayout={onLayout}
        className="justify-end overflow-hidden rounded-2xl bg-card px-6 pb-3"
        style={{ aspectRatio: PAD_SIZE.width / PAD_SIZE.height }}
      >
        <View className="pointer-events-none border-t border-muted-foreground pt-1">
          <Text color="muted-foreground" isDense>
            Sign with your finger
          </Text>
        </View>
        <SignatureImage strokes={strokes} size={PAD_SIZE} />
        <SignatureImage strokes={[activeStroke]} size={PAD_SIZE} />
      </View>
    </StrokeDetector>
  );
}
