import { useRef, type ReactNode } from "react";
import { ScrollView, View, type HostInstance, type LayoutChangeEvent } from "react-native";

/** Leaves room under the focused field for its hint or error. */
const FOCUS_MARGIN = 40;

interface SheetBodyProps {
  paddingBottom: number;
  children: ReactNode;
}

/** The scrolling part of a sheet. It keeps the focused field in view when the keyboard shrinks it. */
export function SheetBody({ paddingBottom, children }: SheetBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedElementRef = useRef<HostInstance | null>(null);

  function revealFocusedElement({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedElementRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + FOCUS_MARGIN - layout.height);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedElement}
    >
      <View
        ref={contentRef}
        className="gap-3 px-4 pt-2"
        style={{ paddingBottom }}
        onFocus={({ target }) => {
          focusedElementRef.current = target;
        }}
        onBlur={() => {
          focusedElementRef.current = null;
        }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
