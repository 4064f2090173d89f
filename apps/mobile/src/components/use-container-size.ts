import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface ContainerSize {
  /** Null until the first layout. */
  size: { width: number; height: number } | null;
  /** Pass this to the view to measure. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useContainerSize(): ContainerSize {
  const [size, setSize] = useState<ContainerSize["size"]>(null);
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}
