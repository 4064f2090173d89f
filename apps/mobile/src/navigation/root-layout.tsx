import { useThemeFonts } from "@rodbook/ui";
import { Stack } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { StartupErrorScreen } from "../features/auth/startup-error-screen";
import { MirrorProvider } from "../features/documents/mirror-context";
import { applyStoredAppearance } from "../features/settings/appearance";
import { useIsSignedIn, useServices, useSession, useSessionState } from "../state/app-context";
import { useForegroundEffect } from "../state/use-foreground-effect";
import { NavigationTheme } from "./navigation-theme";

function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const session = useSession();
  useEffect(() => applyStoredAppearance(session), [session]);
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const services = useServices();
  const session = useSession();
  const state = useSessionState();
  const isReady = useThemeFonts() && state.status !== "loading";

  useEffect(() => void session.restoreSession(), [session]);
  // iOS can launch the app before the first unlock, when secure storage is unreadable.
  useForegroundEffect(() => void session.restoreSession());

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationTheme>
          {state.status === "failed" ? (
            <StartupErrorScreen error={state.error} />
          ) : (
            <MirrorProvider>
              <RootNavigator />
            </MirrorProvider>
          )}
        </NavigationTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
