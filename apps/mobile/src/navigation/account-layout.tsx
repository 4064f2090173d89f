import { OverlayHost } from "@rodbook/ui";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { DocumentTasks } from "../features/documents/components/document-tasks";
import { CaptureRecovery } from "../features/photos/components/capture-recovery";
import { PendingLinkOpener } from "../features/shares/components/pending-link-opener";
import { AccountProvider } from "../state/account-context";
import { useSessionState } from "../state/app-context";
import { useHeaderOptions } from "./use-header-options";

/** Holds the tabs and the screens that cover them. */
export function AccountLayout(): ReactNode {
  const state = useSessionState();
  const headerOptions = useHeaderOptions();
  if (!("account" in state)) return null;

  return (
    <AccountProvider key={state.account.user.id} account={state.account}>
      <OverlayHost>
        <Stack screenOptions={headerOptions}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Back" }} />
        </Stack>
        <CaptureRecovery />
        <DocumentTasks />
        <PendingLinkOpener />
      </OverlayHost>
    </AccountProvider>
  );
}
