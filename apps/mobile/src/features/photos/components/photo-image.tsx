import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** Fills its parent with a local image file. */
export function PhotoImage({
  uri,
  contentFit,
}: {
  uri: string;
  contentFit: "cover" | "contain";
}): ReactNode {
  // A disk cache would keep a second copy, outside the user's media directory.
  // A contained image can be zoomed, so it keeps its resolution of at most MAX_PHOTO_EDGE_PX.
  return (
    <Image
      source={{ uri }}
      alt=""
      contentFit={contentFit}
      cachePolicy="memory"
      allowDownscaling={contentFit === "cover"}
      style={StyleSheet.absoluteFill}
    />
  );
}
