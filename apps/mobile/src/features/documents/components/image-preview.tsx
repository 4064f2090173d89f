import { IconButton } from "@rodbook/ui";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { useContainerSize } from "../../../components/use-container-size";
import { useAccount } from "../../../state/account-context";
import { clampZoom, NO_ZOOM, scaleAroundPoint } from "../../photos/pager-geometry";
import { getImageLayoutScale } from "../image-layout";

const BUTTON_SCALE = 3;
const UNMEASURED_SIZE = { width: 1, height: 1 };

export function ImagePreview({
  fileId,
  errorState,
}: {
  fileId: string;
  errorState: ReactNode;
}): ReactNode {
  const { media } = useAccount().store;
  const { size, onLayout } = useContainerSize();
  const [imageSize, setImageSize] = useState(UNMEASURED_SIZE);
  const [hasFailed, setHasFailed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  if (hasFailed) return errorState;

  const viewport = size ?? UNMEASURED_SIZE;
  const layoutScale = getImageLayoutScale(size, PixelRatio.get());
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX: x, focalY: y }) => {
    "worklet";
    zoom.set(
      clampZoom(scaleAroundPoint(zoom.get(), scaleChange, { x, y }, viewport), imageSize, viewport),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, imageSize, viewport));
    });

  return (
    <View className="flex-1" onLayout={onLayout}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[StyleSheet.absoluteFill, styles.centered, animatedStyle]}>
            {/* A disk cache would keep a copy outside the user's media directory. */}
            <Image
              source={{ uri: media.getUri(fileId) }}
              alt="Image preview"
              contentFit="contain"
              cachePolicy="none"
              onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
              onError={() => setHasFailed(true)}
              style={{
                width: `${layoutScale * 100}%`,
                height: `${layoutScale * 100}%`,
                transform: [{ scale: 1 / layoutScale }],
              }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 self-center rounded-full bg-background">
        <IconButton
          icon="magnify"
          label="Zoom in or out"
          onPress={() => zoom.set({ ...NO_ZOOM, scale: zoom.get().scale > 1 ? 1 : BUTTON_SCALE })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
});
