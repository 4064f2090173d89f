import { ListRow, RowGroup, ScrollScreen, Section } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ScreenHeader } from "../../components/screen-header";
import { useAccount } from "../../state/account-context";
import { useServices } from "../../state/app-context";
import { AppearanceSection } from "./components/appearance-section";
import { SignOutButton } from "./components/sign-out-button";
import { SyncSection } from "./components/sync-section";

export function SettingsScreen(): ReactNode {
  const { user } = useAccount();
  const { appVersion } = useServices();
  return (
    <ScrollScreen>
      <ScreenHeader title="Settings" />
      <RowGroup>
        <ListRow
          icon="account-hard-hat-outline"
          title={user.name}
          description={`${user.email}\n${user.companyName}`}
        />
      </RowGroup>
      <SyncSection />
      <AppearanceSection />
      <Section title="About">
        <RowGroup>
          <ListRow
            icon="shield-lock-outline"
            title="Privacy"
            description="What Rodbook collects"
            onPress={() => router.push("/settings/privacy")}
          />
          <ListRow
            icon="information-outline"
            title="Rodbook"
            description={`Version ${appVersion}`}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
    </ScrollScreen>
  );
}
