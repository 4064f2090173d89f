import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { AppProvider, type AppDependencies } from "./state/app-context";

const routeContext = require.context("../app");

export function App({ services, session }: AppDependencies): ReactNode {
  return (
    <AppProvider services={services} session={session}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
