import type { SessionManager, SessionState } from "@rodbook/client";
import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useState, useSyncExternalStore, type ReactNode } from "react";

import type { PlatformServices } from "../platform/platform-services";
import { createQueryClient } from "./query-client";

export interface AppDependencies {
  services: PlatformServices;
  session: SessionManager;
}

const AppContext = createContext<AppDependencies | null>(null);

export function AppProvider({
  services,
  session,
  children,
}: AppDependencies & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <AppContext value={{ services, session }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error("This hook requires an AppProvider ancestor");
  return dependencies;
}

export function useServices(): PlatformServices {
  return useAppDependencies().services;
}

export function useSession(): SessionManager {
  return useAppDependencies().session;
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.changes.subscribe, session.getState);
}

/** Returns whether the user may open their data, with or without a live session. */
export function useIsSignedIn(): boolean {
  const { status } = useSessionState();
  return status === "signedIn" || status === "workingOffline";
}
