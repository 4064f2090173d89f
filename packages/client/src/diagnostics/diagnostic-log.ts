import { MAX_DEVICE_DIAGNOSTIC_COUNT, type Diagnostic } from "@rodbook/domain";

import type { KeyValueTable } from "../storage/key-value-table";
import type { ServerClock } from "../sync/server-clock";
import { extractErrorFacts } from "./error-facts";

const STORAGE_KEY = "diagnostics";

export interface ErrorContext extends Pick<Diagnostic, "route"> {
  source: "render" | "uncaught" | "write" | "sync";
}

interface LogItem {
  /** Equal for the repeats of one error. */
  fingerprint: string;
  entry: Diagnostic;
  isSent: boolean;
}

/** The most recent kinds of error. It is held in memory too, so that it can report a full disk. */
export class DiagnosticLog {
  /** In the order of their last occurrence. */
  private items: LogItem[];

  constructor(
    private readonly syncState: KeyValueTable,
    private readonly clock: ServerClock,
    private readonly generateId: () => string,
    private readonly device: Pick<Diagnostic, "deviceId" | "appVersion" | "platform">,
  ) {
    this.items = syncState.getValue<LogItem[]>(STORAGE_KEY) ?? [];
  }

  /** Adds an entry for `error`, or counts it in the entry of an earlier occurrence. */
  recordError(error: unknown, context: ErrorContext): void {
    const facts = { ...this.device, ...context, ...extractErrorFacts(error) };
    const fingerprint = JSON.stringify(facts);
    const previousEntry = this.items.find((item) => item.fingerprint === fingerprint)?.entry;
    const timestamp = this.clock.getTimestamp();
    const entry: Diagnostic = {
      ...facts,
      id: previousEntry?.id ?? this.generateId(),
      occurrenceCount: (previousEntry?.occurrenceCount ?? 0) + 1,
      firstOccurredAt: previousEntry?.firstOccurredAt ?? timestamp,
      lastOccurredAt: timestamp,
    };
    const otherItems = this.items.filter((item) => item.fingerprint !== fingerprint);
    this.setItems([...otherItems, { fingerprint, entry, isSent: false }]);
  }

  listUnsentEntries(): Diagnostic[] {
    return this.items.filter((item) => !item.isSent).map((item) => item.entry);
  }

  /** Takes a result of `listUnsentEntries`. An error that has recurred since then stays unsent. */
  markSent(entries: readonly Diagnostic[]): void {
    this.setItems(
      this.items.map((item) => (entries.includes(item.entry) ? { ...item, isSent: true } : item)),
    );
  }

  private setItems(items: LogItem[]): void {
    this.items = items.slice(-MAX_DEVICE_DIAGNOSTIC_COUNT);
    try {
      this.syncState.setValue(STORAGE_KEY, this.items);
    } catch {
      // The caller is handling another error. The next call stores these items too.
    }
  }
}
