import { loginResponseSchema, type User } from "@rodbook/domain";
import { z } from "zod";

import { openAccountStore, type AccountStore } from "../account-store";
import { AuthorizedApi, type SessionRefusal, type Tokens } from "../api/authorized-api";
import { HttpClient } from "../api/http-client";
import type { ClientServices } from "../client-services";
import { Emitter } from "../emitter";
import { KeyValueTable } from "../storage/key-value-table";
import { LocalDatabase } from "../storage/local-database";
import { DEVICE_MIGRATIONS } from "../storage/migrations";
import { openAccount, type Account } from "./account";
import { SessionStorage } from "./session-storage";

/**
 * - `failed`: local storage could not be opened. This is not a sign-out.
 * - `expired`: the server refused the refresh token; the user has yet to choose what to do.
 * - `workingOffline`: after `expired`, the user chose to keep working without sync.
 */
export type SessionState =
  | { status: "loading" | "signedOut" | "disabled" }
  | { status: "failed"; error: unknown }
  | { status: "signedIn" | "expired" | "workingOffline"; account: Account };

/** The client's root object: it owns the sign-in and the signed-in user's `Account`. */
export class SessionManager {
  readonly changes = new Emitter();

  private readonly httpClient: HttpClient;
  /** A database is opened once per process: on Android a second open can close both handles. */
  private readonly storesByUserId = new Map<string, AccountStore>();
  private deviceDatabase: LocalDatabase | null = null;
  private sessionStorage: SessionStorage | null = null;
  private state: SessionState = { status: "loading" };
  private tokens: Tokens | null = null;
  private activeRestore: Promise<void> | null = null;

  constructor(private readonly services: ClientServices) {
    this.httpClient = new HttpClient(services);
  }

  readonly getState = (): SessionState => this.state;

  getAccount(): Account | null {
    return "account" in this.state ? this.state.account : null;
  }

  /** Returns the database of what belongs to this device and not to an account. */
  getDeviceDatabase(): LocalDatabase {
    this.deviceDatabase ??= new LocalDatabase(
      this.services.openDatabase("device.db"),
      DEVICE_MIGRATIONS,
    );
    return this.deviceDatabase;
  }

  /** Returns the settings that apply to every user of this device. */
  getDevicePreferences(): KeyValueTable {
    return new KeyValueTable(this.getDeviceDatabase(), "preferences");
  }

  /** Opens the stored sign-in, with no network. Repeated calls do nothing unless it failed. */
  restoreSession(): Promise<void> {
    this.activeRestore ??= this.openStoredSession().catch((error: unknown) => {
      this.activeRestore = null;
      this.setState({ status: "failed", error });
    });
    return this.activeRestore;
  }

  /** Rejects with an `ApiError` if the server refuses the credentials or cannot be reached. */
  async signIn(login: string, password: string): Promise<Account> {
    const { user, ...tokens } = await this.httpClient.sendRequest(
      { method: "POST", path: "/auth/login", body: { login, password } },
      loginResponseSchema,
    );
    await this.getSessionStorage().writeTokens(user.id, tokens);
    this.getSessionStorage().setUser(user);
    return this.openSession(user, tokens);
  }

  /** Removes the tokens. The user's data, unsent work included, stays for their next sign-in. */
  async signOut(): Promise<void> {
    const { tokens } = this;
    this.getSessionStorage().setUser(null);
    this.closeSession();
    this.setState({ status: "signedOut" });
    if (tokens) void this.revokeTokens(tokens);
    await this.getSessionStorage().clearTokens();
  }

  /** Moves from `expired` to `workingOffline`. */
  continueOffline(): void {
    if (this.state.status === "expired") this.setState({ ...this.state, status: "workingOffline" });
  }

  /** Moves from `workingOffline` back to `expired`, which asks for the password. */
  requestSignIn(): void {
    if (this.state.status === "workingOffline") this.setState({ ...this.state, status: "expired" });
  }

  private getSessionStorage(): SessionStorage {
    this.sessionStorage ??= new SessionStorage(
      this.getDevicePreferences(),
      this.services.tokenStore,
    );
    return this.sessionStorage;
  }

  private async openStoredSession(): Promise<void> {
    const user = this.getSessionStorage().getUser();
    if (user) this.openSession(user, await this.getSessionStorage().readTokens(user.id));
    else this.setState({ status: "signedOut" });
  }

  private openSession(user: User, tokens: Tokens | null): Account {
    const store = this.storesByUserId.get(user.id) ?? openAccountStore(this.services, user.id);
    this.storesByUserId.set(user.id, store);
    this.closeSession();
    this.tokens = tokens;

    const api = new AuthorizedApi(this.httpClient, tokens, {
      onTokensRefreshed: (refreshedTokens) => {
        this.tokens = refreshedTokens;
        // If this write fails, the stored refresh token still works at the next start.
        this.getSessionStorage()
          .writeTokens(user.id, refreshedTokens)
          .catch(() => undefined);
      },
      // If the cleanup fails, the server refuses the stored tokens again at the next start.
      onSessionRefused: (refusal) =>
        void this.handleRefusal(account, refusal).catch(() => undefined),
    });
    const account = openAccount(this.services, user, store, api);
    this.setState({ status: tokens ? "signedIn" : "expired", account });
    return account;
  }

  private async handleRefusal(account: Account, refusal: SessionRefusal): Promise<void> {
    this.closeSession();
    if (refusal === "expired") {
      this.setState({ status: "expired", account });
    } else {
      this.setState({ status: "disabled" });
      this.getSessionStorage().setUser(null);
    }
    await this.getSessionStorage().clearTokens();
  }

  private async revokeTokens({ sessionToken, refreshToken }: Tokens): Promise<void> {
    try {
      await this.httpClient.sendRequest(
        { method: "POST", path: "/auth/logout", sessionToken, body: { refreshToken } },
        z.undefined(),
      );
    } catch {
      // Sign-out works offline. The device's only copy of the tokens is erased either way.
    }
  }

  private closeSession(): void {
    this.getAccount()?.close();
    this.tokens = null;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }
}
