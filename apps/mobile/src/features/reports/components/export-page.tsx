import { ScrollScreen } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Exporter } from "../use-exporter";
import { ExportStatus } from "./export-status";

interface ExportPageProps {
  exporter: Exporter;
  /** Shown above `buttons` while there is no progress or error to show. */
  notice: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

/** A scrolling page, with the export's status and `buttons` docked under it. */
export function ExportPage({ exporter, notice, buttons, children }: ExportPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <View className="flex-1">
        <ScrollScreen>{children}</ScrollScreen>
      </View>
      <View
        className="gap-3 border-t border-border bg-card px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <ExportStatus exporter={exporter} />
        {!exporter.progress && !exporter.error && notice}
        {buttons}
      </View>
    </View>
  );
}
