import type { ReactNode, RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, IconButton } from "./button";
import { Modal } from "./modal";
import { SheetBody } from "./sheet-body";
import { Text } from "./text";

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view under `children`, which scroll. */
  footer?: ReactNode;
  /** Focused on open. `autoFocus` has no effect, because opening a sheet dismisses the keyboard. */
  initialFocusRef?: RefObject<{ focus(): void }>;
  children: ReactNode;
}

/** Renders inside the portal, where the insets are the window's and not a tab's. */
function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + 16;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + 16 }]}
    >
      <Animated.View entering={FadeInDown.duration(160)} style={styles.panel}>
        <Modal.Content aria-label={title} className="shrink rounded-t-3xl bg-background">
          <View className="flex-row items-center gap-2 pt-3 pr-2 pl-5">
            <Text role="heading" variant="title" isDense numberOfLines={3} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="muted-foreground" onPress={onClose} />
          </View>
          <SheetBody paddingBottom={footer ? 0 : paddingBottom}>{children}</SheetBody>
          {footer ? (
            <View className="gap-3 px-4 pt-3" style={{ paddingBottom }}>
              {footer}
            </View>
          ) : null}
        </Modal.Content>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet that is open while it is mounted. `children` render through a portal, one update
 * late, so keep the state of a text input in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Modal
      isOpen
      onClose={props.onClose}
      initialFocusRef={props.initialFocusRef}
      className="size-full"
    >
      <Modal.Backdrop aria-hidden className="absolute inset-0 bg-black/60" />
      <SheetPanel {...props} />
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {" "}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            isDense
            onPress={handleConfirm}
          />
          <Button label="Cancel" variant="card" isDense onPress={onClose} />
        </>
      }
    >
      <Text className="px-1 pb-1">{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1 },
});
