import { randomUUID } from "node:crypto";

import type { Diagnostic } from "@rodbook/domain";

import { queryTestDatabase } from ".";
import type { ApiSession } from "./api-session";

export function buildDiagnostic(fields = {}): Diagnostic {
  return {
    id: randomUUID(),
    deviceId: "5d1c9a02",
    appVersion: "1.2.3",
    source: "sync",
    errorName: "ApiError",
    errorCode: "timeout",
    stackFrames: [],
    occurrenceCount: 1,
    firstOccurredAt: "2025-06-02T14:00:00.000Z",
    lastOccurredAt: "2025-06-02T14:00:00.000Z",
    ...fields,
  };
}

export function sendDiagnostics(session: ApiSession, entries: unknown[]) {
  return session.sendRequest("POST /diagnostics", { body: { entries } });
}

export async function listTestDiagnostics(userId: string): Promise<Diagnostic[]> {
  const rows = await queryTestDatabase("select entry from diagnostics where user_id = $1", [
    userId,
  ]);
  return rows.map(({ entry }) => entry);
}
