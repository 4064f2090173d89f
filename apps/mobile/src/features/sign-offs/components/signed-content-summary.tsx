import type { BoreContent } from "@rodbook/client/sign-offs";
import {
  analyzeBore,
  BORE_STATUS_LABELS,
  describeClearance,
  describeCrossing,
  formatCalendarDate,
  formatCount,
  formatDistance,
  getLabel,
  type Project,
} from "@rodbook/domain";
import { Badge, ListRow, RowGroup, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

interface SignedContentSummaryProps {
  content: BoreContent;
  project: Project;
  /** More rows for the same card. */
  children?: ReactNode;
}

/** Says which log is being signed, with each crossing that breaks the project's clearance. */
export function SignedContentSummary({
  content,
  project,
  children,
}: SignedContentSummaryProps): ReactNode {
  const { name, date, status } = content.boreLog;
  const { summary, rods, crossings, unit } = analyzeBore({ ...content, project });
  const totals = [
    formatDistance(summary.drilledFt, unit),
    formatCount(rods.length, "rod"),
    formatCount(crossings.length, "crossing"),
  ];
  return (
    <RowGroup>
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title" className="shrink">
            {name}
          </Text>
          <Badge
            label={getLabel(BORE_STATUS_LABELS, status ?? "drilling")}
            tone={status === "complete" ? "success" : "info"}
          />
        </View>
        <Text color="muted-foreground">{`${project.name} · ${formatCalendarDate(date)}`}</Text>
        <Text variant="strong">{totals.join(" · ")}</Text>
      </View>
      {crossings
        .filter(({ isViolation }) => isViolation)
        .map((crossing) => (
          <ListRow
            key={crossing.crossing.id}
            icon="alert-outline"
            color="warning"
            title={describeCrossing(crossing, unit)}
            description={describeClearance(crossing, unit)}
          />
        ))}
      {children}
    </RowGroup>
  );
}
