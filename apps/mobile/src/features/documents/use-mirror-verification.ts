import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useForegroundEffect } from "../../state/use-foreground-effect";
import { useMirror } from "./mirror-context";

/**
 * Verifies the mirror once after each return to the app, when the calling screen has focus.
 * Android lists a directory synchronously, which would block input on other screens.
 */
export function useMirrorVerification(): void {
  const mirror = useMirror();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) void mirror.verifyStaleCopies();
  }, [isFocused, mirror]);
  useForegroundEffect(() => {
    if (isFocused) void mirror.verifyCopies();
  });
}
