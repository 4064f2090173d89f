import {
  computeEntryHours,
  formatHours,
  getLabel,
  TIME_ENTRY_TYPE_LABELS,
  type TimeEntry,
  type TimeEntryType,
} from "@rodbook/domain";
import { Icon, SwipeToDelete, Text, type IconName } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { describeBreak, describeEntryTime, describeProject } from "../describe-entry";
import { useDeleteEntry, useEntryProject } from "../use-time-entries";

const OVERLAP_HINT = "Overlaps another entry";

const TYPE_ICONS: Record<TimeEntryType, IconName> = {
  work: "hard-hat",
  pto: "beach",
  sick: "medical-bag",
  note: "note-text-outline",
};
/** For a type that a newer app version wrote. */
const UNKNOWN_TYPE_ICON = "clock-outline";

export function EntryRow({
  entry,
  hasOverlap,
}: {
  entry: TimeEntry;
  hasOverlap: boolean;
}): ReactNode {
  const project = useEntryProject(entry.projectId);
  const deleteEntry = useDeleteEntry();
  const typeLabel = getLabel(TIME_ENTRY_TYPE_LABELS, entry.type);
  const title = project ? `${typeLabel} · ${describeProject(project)}` : typeLabel;
  const hoursText = entry.type === "note" ? null : formatHours(computeEntryHours(entry));
  const detailLines = [describeEntryTime(entry), describeBreak(entry), entry.text].filter(Boolean);
  const labelParts = [title, hoursText, ...detailLines, hasOverlap && OVERLAP_HINT];
  return (
    <SwipeToDelete onDelete={() => deleteEntry(entry.id)}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => router.navigate(`/time-entries/${entry.id}`)}
        className="min-h-16 flex-row items-center gap-3 bg-card px-4 py-2.5 active:bg-accent"
      >
        <Icon name={TYPE_ICONS[entry.type] ?? UNKNOWN_TYPE_ICON} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {detailLines.map((line, lineIndex) => (
            <Text key={lineIndex} color="muted-foreground" numberOfLines={3}>
              {line}
            </Text>
          ))}
          {hasOverlap && (
            <View className="flex-row items-center gap-1">
              <Icon name="alert-outline" color="warning" size={18} />
              <Text color="warning" className="shrink">
                {OVERLAP_HINT}
              </Text>
            </View>
          )}
        </View>
        {hoursText && (
          <Text variant="heading" isDense>
            {hoursText}
          </Text>
        )}
      </Pressable>
    </SwipeToDelete>
  );
}
