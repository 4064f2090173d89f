import { Button, EmptyState, ScrollScreen } from "@rodbook/ui";
import { router, useNavigation, useSegments, type ErrorBoundaryProps } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { ScreenHeader } from "../../components/screen-header";
import { useSession } from "../../state/app-context";
import { logError } from "./log-error";

function ErrorFallback({
  error,
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }): ReactNode {
  const session = useSession();
  // Segments are the names of route files, such as `[token]`, and hold no parameter values.
  const [route] = useState(`/${useSegments().join("/")}`);
  useEffect(() => logError(session, error, { source: "render", route }), [session, error, route]);

  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      description="Your work is safe on this phone, including what you were typing."
    >
      <Button label="Try again" onPress={retry} />
      {children}
    </EmptyState>
  );
}

/** Replaces one screen that failed to render. The tabs and the other screens stay mounted. */
export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  const hasPreviousScreen = Boolean(useNavigation().getState()?.index);
  return (
    <ScrollScreen>
      <ScreenHeader title="" />
      <ErrorFallback {...props}>
        {hasPreviousScreen && <Button label="Go back" variant="card" onPress={router.back} />}
      </ErrorFallback>
    </ScrollScreen>
  );
}

/** Replaces the whole app after an error outside a screen, such as in a layout or a sheet. */
export function RootErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow">
      <ErrorFallback {...props} />
    </ScrollView>
  );
}
