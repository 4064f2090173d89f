import type { ReactNode } from "react";

import { useSyncStatus } from "../features/sync/use-sync-status";
import { useServices } from "../state/app-context";

export function TabsLayout(): ReactNode {
  const { TabNavigator } = useServices();
  const { pendingCount } = useSyncStatus();
  const badgeText = pendingCount > 0 ? String(pendingCount) : undefined;
  return (
    <TabNavigator
      tabs={[
        { name: "projects", label: "Projects", icon: "hard-hat" },
        { name: "documents", label: "Documents", icon: "folder-outline" },
        { name: "assignments", label: "Assignments", icon: "calendar-month-outline" },
        { name: "settings", label: "Settings", icon: "cog-outline", badgeText },
      ]}
    />
  );
}
