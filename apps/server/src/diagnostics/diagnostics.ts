import { MAX_USER_DIAGNOSTIC_COUNT, type Diagnostic } from "@rodbook/domain";
import { and, desc, eq, notInArray, sql } from "drizzle-orm";

import { runTransaction, type Database } from "../database/connection";
import { diagnostics, users } from "../database/schema";

/**
 * Stores `entries` and keeps the user's most recently received `MAX_USER_DIAGNOSTIC_COUNT`. An entry
 * replaces the stored one of its id only if its `occurrenceCount` is higher.
 */
export async function storeDiagnostics(
  database: Database,
  userId: string,
  entries: Diagnostic[],
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // Serializes the user's uploads, which could otherwise exceed the limit together.
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");

    await transaction
      .insert(diagnostics)
      .values(entries.map((entry) => ({ userId, id: entry.id, entry })))
      .onConflictDoUpdate({
        target: [diagnostics.userId, diagnostics.id],
        set: { entry: sql`excluded.entry`, receivedAt: sql`excluded.received_at` },
        setWhere: sql`excluded.entry -> 'occurrenceCount' > ${diagnostics.entry} -> 'occurrenceCount'`,
      });

    const retainedIds = transaction
      .select({ id: diagnostics.id })
      .from(diagnostics)
      .where(eq(diagnostics.userId, userId))
      .orderBy(desc(diagnostics.receivedAt))
      .limit(MAX_USER_DIAGNOSTIC_COUNT);
    await transaction
      .delete(diagnostics)
      .where(and(eq(diagnostics.userId, userId), notInArray(diagnostics.id, retainedIds)));
  });
}

/** Returns the user's entries, the most recent occurrence first. */
export async function listDiagnostics(database: Database, userId: string): Promise<Diagnostic[]> {
  const rows = await database
    .select({ entry: diagnostics.entry })
    .from(diagnostics)
    .where(eq(diagnostics.userId, userId))
    .orderBy(desc(sql`${diagnostics.entry} ->> 'lastOccurredAt'`));
  return rows.map(({ entry }) => entry);
}
