import { IconButton } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function BoreReportButton({ boreLogId }: { boreLogId: string }): ReactNode {
  return (
    <IconButton
      icon="file-export-outline"
      label="Sign and send"
      onPress={() => router.navigate(`/bores/${boreLogId}/report`)}
    />
  );
}
