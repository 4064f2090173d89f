import type { BoreLogSummary } from "@rodbook/client/bores";
import {
  formatCalendarDate,
  formatCount,
  formatDistance,
  type BoreStatus,
  type DepthUnit,
} from "@rodbook/domain";
import { Icon, IconButton, ListRow, type IconName, type ThemeColor } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { describeStatus } from "../describe-bore";

const STATUS_ICONS: Record<BoreStatus, { name: IconName; color: ThemeColor }> = {
  drilling: { name: "progress-clock", color: "primary" },
  complete: { name: "check-circle-outline", color: "success" },
  abandoned: { name: "cancel", color: "muted-foreground" },
};

interface BoreRowProps {
  boreLog: BoreLogSummary;
  unit: DepthUnit;
  /** Null hides the delete button. */
  onDelete: (() => void) | null;
}

export function BoreRow({ boreLog, unit, onDelete }: BoreRowProps): ReactNode {
  // A newer app version may have written a status that has no icon.
  const icon = STATUS_ICONS[boreLog.status ?? "drilling"] ?? STATUS_ICONS.drilling;
  const summaryLine = [
    formatDistance(boreLog.drilledFt, unit),
    formatCount(boreLog.rodCount, "rod"),
    formatCalendarDate(boreLog.date),
  ].join(" · ");
  return (
    <ListRow
      leading={<Icon {...icon} />}
      title={boreLog.name}
      description={`${summaryLine}\n${describeStatus(boreLog)}`}
      onPress={() => router.navigate(`/bores/${boreLog.id}`)}
      action={
        onDelete && (
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${boreLog.name}`}
            color="muted-foreground"
            onPress={onDelete}
          />
        )
      }
    />
  );
}
