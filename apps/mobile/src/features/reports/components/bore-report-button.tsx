import { IconButton } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { BoreWithProject } from "../../bores/use-bore-logs";

export function BoreReportButton({ boreLog }: BoreWithProject): ReactNode {
  return (
    <IconButton
      icon="file-export-outline"
      label="Sign and send"
      onPress={() => router.navigate(`/bores/${boreLog.id}/report`)}
    />
  );
}
