import type { User } from "@rodbook/domain";

import type { Tokens } from "../api/authorized-api";
import type { TokenStore } from "../client-services";
import type { KeyValueTable } from "../storage/key-value-table";

const USER_KEY = "signedInUser";

/**
 * Persists the sign-in: the user in the device database, the tokens in secure storage. The
 * database decides who is signed in, because iOS keeps secure storage across a reinstall.
 */
export class SessionStorage {
  private lastTokenWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly devicePreferences: KeyValueTable,
    private readonly tokenStore: TokenStore,
  ) {}

  getUser(): User | null {
    return this.devicePreferences.getValue<User>(USER_KEY);
  }

  setUser(user: User | null): void {
    this.devicePreferences.setValue(USER_KEY, user);
  }

  /** Returns the tokens of `userId`, or null if none are stored for that user. */
  async readTokens(userId: string): Promise<Tokens | null> {
    const json = await this.tokenStore.read();
    const stored: { userId: string; tokens: Tokens } | null = json ? JSON.parse(json) : null;
    return stored?.userId === userId ? stored.tokens : null;
  }

  writeTokens(userId: string, tokens: Tokens): Promise<void> {
    return this.enqueueTokenWrite(() => this.tokenStore.write(JSON.stringify({ userId, tokens })));
  }

  clearTokens(): Promise<void> {
    return this.enqueueTokenWrite(() => this.tokenStore.clear());
  }

  /** Serializes writes, so that a slow refresh write cannot land after a sign-out. */
  private enqueueTokenWrite(write: () => Promise<void>): Promise<void> {
    const tokenWrite = this.lastTokenWrite.then(write, write);
    this.lastTokenWrite = tokenWrite;
    return tokenWrite;
  }
}
