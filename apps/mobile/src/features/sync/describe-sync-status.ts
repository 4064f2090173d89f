import type { SyncProblem, SyncStatus } from "@rodbook/client";
import { formatCount } from "@rodbook/domain";
import type { IconName, Tone } from "@rodbook/ui";

interface SyncSummary {
  text: string;
  icon: IconName;
  tone: Tone;
}

const OFFLINE_SUMMARY: SyncSummary = {
  text: "No signal.",
  icon: "cloud-off-outline",
  tone: "info",
};

const PROBLEM_SUMMARIES: Record<SyncProblem, SyncSummary> = {
  unreachable: { text: "Can't reach the office.", icon: "cloud-off-outline", tone: "info" },
  serverError: {
    text: "The office server has a problem.",
    icon: "cloud-alert-outline",
    tone: "warning",
  },
  storageFull: {
    text: "This phone is out of storage. Free some space to sync.",
    icon: "alert-circle-outline",
    tone: "error",
  },
  unexpected: {
    text: "The last sync didn't finish.",
    icon: "cloud-alert-outline",
    tone: "warning",
  },
};

export function appendPendingCount(text: string, pendingCount: number): string {
  return pendingCount > 0
    ? `${text} ${formatCount(pendingCount, "change")} saved on this phone.`
    : text;
}

/** Returns what keeps the phone from syncing, or null if nothing does. */
export function describeSyncProblem({
  isOnline,
  problem,
  pendingCount,
}: SyncStatus): SyncSummary | null {
  const summary = isOnline ? problem && PROBLEM_SUMMARIES[problem] : OFFLINE_SUMMARY;
  return summary && { ...summary, text: appendPendingCount(summary.text, pendingCount) };
}
