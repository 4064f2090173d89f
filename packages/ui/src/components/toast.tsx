import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./button";
import { Text } from "./text";

const TOAST_DURATION_MS = 5_000;
const UNDO_TOAST_DURATION_MS = 10_000;

interface Toast {
  message: string;
  onUndo?: () => void;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useShowToast requires a ToastProvider ancestor");
  return showToast;
}

/** Shows one toast at a time, under the header, where it covers neither the keypad nor the tabs. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleUndo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          className="absolute inset-x-4 z-[10000] flex-row items-center rounded-2xl bg-foreground pr-1 pl-4"
          style={{ top: insets.top + 60 }}
        >
          <Text color="background" isDense className="flex-1 py-3.5">
            {toast.message}
          </Text>
          {toast.onUndo && (
            <Pressable
              role="button"
              aria-label="Undo"
              onPress={handleUndo}
              className="min-h-12 justify-center px-3 active:opacity-70"
            >
              <Text variant="heading" color="background" isDense>
                Undo
              </Text>
            </Pressable>
          )}
          <IconButton
            icon="close"
            label="Dismiss"
            color="background"
            onPress={() => setToast(null)}
          />
        </View>
      )}
    </ToastContext>
  );
}
