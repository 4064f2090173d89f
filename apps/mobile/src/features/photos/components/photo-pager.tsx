import { EmptyState, IconButton, type IconName } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { PHOTO_STATE_STYLES } from "../describe-photos";
import { NO_ZOOM, type Zoom } from "../pager-geometry";
import { usePagerGestures, type PagerOptions } from "../use-pager-gestures";
import { PhotoImage } from "./photo-image";

interface PageProps {
  uri: string | null;
  pageIndex: number;
  pageWidth: number;
  pagePosition: SharedValue<number>;
  /** Null for a page other than the current one. */
  zoom: SharedValue<Zoom> | null;
}

function Page({ uri, pageIndex, pageWidth, pagePosition, zoom }: PageProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom && uri ? zoom.get() : NO_ZOOM;
    const pageOffset = (pageIndex - pagePosition.get()) * pageWidth;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View
      testID={`photo-page-${pageIndex}`}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      {uri ? (
        <PhotoImage uri={uri} contentFit="contain" />
      ) : (
        <View aria-hidden={!zoom} className="flex-1 justify-center pb-12">
          <EmptyState
            icon={PHOTO_STATE_STYLES.absent.icon}
            title="Not here yet"
            description="Both phones need signal."
          />
        </View>
      )}
    </Animated.View>
  );
}

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  className: string;
  onPress: () => void;
}

function OverlayButton({ className, ...buttonProps }: OverlayButtonProps): ReactNode {
  return (
    <View className={`absolute bottom-3 rounded-full bg-background ${className}`}>
      <IconButton {...buttonProps} />
    </View>
  );
}

/** Shows `photos[index]`, with a button for each gesture, since gloves defeat a pinch. */
export function PhotoPager(options: PagerOptions): ReactNode {
  const { photos, index, onIndexChange } = options;
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height });
  const { gesture, pagePosition, zoom, toggleZoom } = usePagerGestures(options, viewport);
  return (
    <View
      className="flex-1 overflow-hidden bg-card"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          {photos.map(
            (photo, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <Page
                  key={photo.id}
                  uri={photo.file.uri}
                  pageIndex={pageIndex}
                  pageWidth={viewport.width}
                  pagePosition={pagePosition}
                  zoom={pageIndex === index ? zoom : null}
                />
              ),
          )}
        </View>
      </GestureDetector>
      {index > 0 && (
        <OverlayButton
          icon="chevron-left"
          label="Previous photo"
          className="left-3"
          onPress={() => onIndexChange(index - 1)}
        />
      )}
      {photos[index].file.uri !== null && (
        <OverlayButton
          icon="magnify"
          label="Zoom in or out"
          className="self-center"
          onPress={() => toggleZoom({ x: viewport.width / 2, y: viewport.height / 2 })}
        />
      )}
      {index < photos.length - 1 && (
        <OverlayButton
          icon="chevron-right"
          label="Next photo"
          className="right-3"
          onPress={() => onIndexChange(index + 1)}
        />
      )}
    </View>
  );
}
