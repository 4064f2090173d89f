import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "./icon";
import { Text } from "./text";

const DELETE_THRESHOLD = 96;

function renderDeleteAction(): ReactNode {
  return (
    <View aria-hidden className="w-32 flex-row items-center justify-center gap-1 bg-destructive">
      <Icon name="trash-can-outline" color="primary-foreground" />
      <Text variant="heading" color="primary-foreground" isDense>
        Delete
      </Text>
    </View>
  );
}

interface SwipeToDeleteProps {
  onDelete: () => void;
  isEnabled?: boolean;
  children: ReactNode;
}

/** Calls `onDelete` after a swipe to the left. The screen must also offer a button for it. */
export function SwipeToDelete({
  onDelete,
  isEnabled = true,
  children,
}: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    // The row stays mounted if the delete fails.
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}
