import { MAX_USER_DIAGNOSTIC_COUNT, type Diagnostic } from "@rodbook/domain";

export class FakeDiagnostics {
  private readonly entriesByUserId = new Map<string, Diagnostic[]>();

  listEntries(userId: string): Diagnostic[] {
    return this.entriesByUserId.get(userId) ?? [];
  }

  storeEntries(userId: string, entries: Diagnostic[]): void {
    for (const entry of entries) {
      const storedEntries = this.listEntries(userId);
      const storedEntry = storedEntries.find(({ id }) => id === entry.id);
      if (storedEntry && storedEntry.occurrenceCount >= entry.occurrenceCount) continue;
      const otherEntries = storedEntries.filter(({ id }) => id !== entry.id);
      this.entriesByUserId.set(userId, [...otherEntries, entry].slice(-MAX_USER_DIAGNOSTIC_COUNT));
    }
  }
}
