import { randomUUID } from "node:crypto";

import type { LoginRequest, LoginResponse } from "@rodbook/domain";
import {
  assertEnabledAccount,
  createCredentialsError,
  createTokenError,
  generateToken,
  normalizeLogin,
} from "@rodbook/server/protocol";

import {
  generateUserFields,
  TEST_COMPANY_NAME,
  type TestUser,
  type TestUserOptions,
} from "../support/server/test-user";

interface Account extends TestUser {
  isDisabled: boolean;
}

interface Session {
  account: Account;
  isRevoked: boolean;
}

type TokenKind = "session" | "refresh";

/** Users and their tokens, in memory. Tokens expire only through `expireTokens`. */
export class FakeAccounts {
  private readonly accountsById = new Map<string, Account>();
  private readonly tokens = new Map<
    string,
    { kind: TokenKind; session: Session; isExpired: boolean }
  >();

  addUser({ companyId = randomUUID(), name }: TestUserOptions = {}): TestUser {
    const user = { id: randomUUID(), companyId, ...generateUserFields(name) };
    this.accountsById.set(user.id, { ...user, isDisabled: false });
    return user;
  }

  getAccount(userId: string): Account {
    const account = this.accountsById.get(userId);
    if (!account) throw new Error(`No user has the id ${userId}`);
    return account;
  }

  disableUser(userId: string): void {
    this.getAccount(userId).isDisabled = true;
  }

  expireTokens(userId: string, kind: TokenKind): void {
    for (const token of this.tokens.values()) {
      if (token.kind === kind && token.session.account.id === userId) token.isExpired = true;
    }
  }

  createSession({ login, password }: LoginRequest): LoginResponse {
    const account = [...this.accountsById.values()].find(({ email, username }) =>
      [email, username].includes(normalizeLogin(login)),
    );
    if (account?.password !== password) throw createCredentialsError();
    assertEnabledAccount(account);

    const session = { account, isRevoked: false };
    const { id, name, email, companyId } = account;
    return {
      sessionToken: this.issueToken("session", session),
      refreshToken: this.issueToken("refresh", session),
      user: { id, name, email, companyId, companyName: TEST_COMPANY_NAME },
    };
  }

  refreshSession(refreshToken: string): string {
    return this.issueToken("session", this.getSession("refresh", refreshToken));
  }

  authenticateUser(sessionToken = ""): TestUser {
    return this.getSession("session", sessionToken).account;
  }

  revokeSession(sessionToken = "", refreshToken = ""): void {
    if (!sessionToken && !refreshToken) throw createTokenError();
    for (const token of [this.tokens.get(sessionToken), this.tokens.get(refreshToken)]) {
      if (token) token.session.isRevoked = true;
    }
  }

  private issueToken(kind: TokenKind, session: Session): string {
    const value = generateToken();
    this.tokens.set(value, { kind, session, isExpired: false });
    return value;
  }

  private getSession(kind: TokenKind, value: string): Session {
    const token = this.tokens.get(value);
    if (token?.kind !== kind || token.isExpired || token.session.isRevoked)
      throw createTokenError();
    assertEnabledAccount(token.session.account);
    return token.session;
  }
}
