import type { LoginRequest, LoginResponse, User } from "@rodbook/domain";
import { and, eq, gt, inArray, lt, sql } from "drizzle-orm";

import { verifyPassword } from "../accounts/passwords";
import { findUserByLogin } from "../accounts/users";
import { runTransaction, type Database, type Queryable } from "../database/connection";
import { companies, sessions, sessionTokens, users } from "../database/schema";
import { assertEnabledAccount, createCredentialsError } from "./auth-errors";
import { generateToken, hashToken } from "./tokens";

export type SessionUser = Pick<User, "id" | "companyId">;

const NOW = sql`now()`;
const SESSION_TOKEN_EXPIRY = sql`now() + interval '1 hour'`;
const REFRESH_TOKEN_EXPIRY = sql`now() + interval '90 days'`;

async function issueSessionToken(transaction: Queryable, sessionId: string): Promise<string> {
  const sessionToken = generateToken();
  await transaction
    .insert(sessionTokens)
    .values({ tokenHash: hashToken(sessionToken), sessionId, expiresAt: SESSION_TOKEN_EXPIRY });
  return sessionToken;
}

export async function createSession(
  database: Database,
  { login, password }: LoginRequest,
): Promise<LoginResponse> {
  const account = await findUserByLogin(database, login);
  const isPasswordCorrect = await verifyPassword(password, account?.passwordHash);
  if (!account || !isPasswordCorrect) throw createCredentialsError();
  assertEnabledAccount(account);

  return runTransaction(database, async (transaction) => {
    // With the row locked, a concurrent password reset either fails this login or revokes it.
    const { id, name, email, companyId } = users;
    const [user] = await transaction
      .select({ id, name, email, companyId, companyName: companies.name })
      .from(users)
      .innerJoin(companies, eq(companies.id, companyId))
      .where(and(eq(id, account.id), eq(users.passwordHash, account.passwordHash)))
      .for("share", { of: users });
    if (!user) throw createCredentialsError();

    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), lt(sessions.expiresAt, NOW)));
    const refreshToken = generateToken();
    const [session] = await transaction
      .insert(sessions)
      .values({
        userId: user.id,
        refreshTokenHash: hashToken(refreshToken),
        expiresAt: REFRESH_TOKEN_EXPIRY,
      })
      .returning({ id: sessions.id });
    return { sessionToken: await issueSessionToken(transaction, session.id), refreshToken, user };
  });
}

/** Extends the lifetime of `refreshToken` and returns a new session token. */
export function refreshSession(database: Database, refreshToken: string): Promise<string> {
  return runTransaction(database, async (transaction) => {
    const [session] = await transaction
      .update(sessions)
      .set({ expiresAt: REFRESH_TOKEN_EXPIRY })
      .from(users)
      .where(
        and(
          eq(users.id, sessions.userId),
          eq(sessions.refreshTokenHash, hashToken(refreshToken)),
          gt(sessions.expiresAt, NOW),
        ),
      )
      .returning({ id: sessions.id, isDisabled: users.isDisabled });
    assertEnabledAccount(session);

    await transaction
      .delete(sessionTokens)
      .where(and(eq(sessionTokens.sessionId, session.id), lt(sessionTokens.expiresAt, NOW)));
    return issueSessionToken(transaction, session.id);
  });
}

export async function authenticateUser(
  database: Database,
  sessionToken: string,
): Promise<SessionUser> {
  const [user] = await database
    .select({ id: users.id, companyId: users.companyId, isDisabled: users.isDisabled })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessionTokens.tokenHash, hashToken(sessionToken)), gt(sessionTokens.expiresAt, NOW)),
    );
  assertEnabledAccount(user);
  return user;
}

/** Deletes the session of each given token, whether or not the token has expired. */
export async function revokeSession(
  database: Database,
  { sessionToken, refreshToken }: { sessionToken?: string; refreshToken?: string },
): Promise<void> {
  if (refreshToken) {
    await database.delete(sessions).where(eq(sessions.refreshTokenHash, hashToken(refreshToken)));
  }
  if (sessionToken) {
    const sessionIds = database
      .select({ id: sessionTokens.sessionId })
      .from(sessionTokens)
      .where(eq(sessionTokens.tokenHash, hashToken(sessionToken)));
    await database.delete(sessions).where(inArray(sessions.id, sessionIds));
  }
}
