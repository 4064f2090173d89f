import {
  normalizeIP,
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
  type RateLimitOptions,
} from "@fastify/rate-limit";
import type { LoginRequest } from "@rodbook/domain";
import { lte, sql } from "drizzle-orm";

import { normalizeLogin } from "../accounts/normalize-login";
import { ApiError } from "../api-error";
import type { Database } from "../database/connection";
import { loginAttempts } from "../database/schema";
import { hashToken } from "./tokens";

const MAX_ATTEMPT_COUNT = 10;
const WINDOW_MS = 60_000;

/** The attempt count and the remaining milliseconds, under @fastify/rate-limit's names. */
interface AttemptWindow {
  current: number;
  ttl: number;
}

export const LOGIN_RATE_LIMIT: RateLimitOptions = {
  max: MAX_ATTEMPT_COUNT,
  timeWindow: WINDOW_MS,
  // The key needs the validated body.
  hook: "preHandler",
  keyGenerator: ({ ip, body }) =>
    `${normalizeIP(ip)} ${normalizeLogin((body as LoginRequest).login)}`,
  errorResponseBuilder: (_request, { after }) =>
    new ApiError(429, "too_many_requests", `Too many sign-in attempts; retry in ${after}`),
};

async function countAttempt(database: Database, key: string): Promise<AttemptWindow> {
  const { keyHash, attemptCount, expiresAt } = loginAttempts;
  await database.delete(loginAttempts).where(lte(expiresAt, sql`now()`));
  const [attemptWindow] = await database
    .insert(loginAttempts)
    .values({
      keyHash: hashToken(key),
      attemptCount: 1,
      expiresAt: sql`now() + ${WINDOW_MS} * interval '1 ms'`,
    })
    .onConflictDoUpdate({ target: keyHash, set: { attemptCount: sql`${attemptCount} + 1` } })
    .returning({
      current: attemptCount,
      ttl: sql`extract(epoch from ${expiresAt} - now()) * 1000`.mapWith(Number),
    });
  return attemptWindow;
}

/** Returns a store that counts in PostgreSQL, so that the limit holds across server processes. */
export function createAttemptStore(database: Database): FastifyRateLimitStoreCtor {
  return class AttemptStore implements FastifyRateLimitStore {
    incr(key: string, callback: (error: Error | null, result?: AttemptWindow) => void): void {
      countAttempt(database, key).then((attemptWindow) => callback(null, attemptWindow), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}
