import { refreshResponseSchema } from "@rodbook/domain";
import type { z } from "zod";

import { ApiError, isAccountDisabledError, isRefusal } from "./api-error";
import type { ApiRequest, HttpClient } from "./http-client";

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

export type SessionRefusal = "expired" | "disabled";

export interface SessionCallbacks {
  onTokensRefreshed(tokens: Tokens): void;
  onSessionRefused(refusal: SessionRefusal): void;
}

/** Sends requests as one user, and refreshes the session token once when the server answers 401. */
export class AuthorizedApi {
  private readonly abortController = new AbortController();
  private activeRefresh: Promise<void> | null = null;

  /** With null `tokens`, the instance starts closed. */
  constructor(
    private readonly httpClient: HttpClient,
    private tokens: Tokens | null,
    private readonly callbacks: SessionCallbacks,
  ) {}

  sendRequest<Reply>(request: ApiRequest, replySchema: z.ZodType<Reply>): Promise<Reply> {
    return this.runAuthorized((sessionToken, signal) =>
      this.httpClient.sendRequest({ ...request, sessionToken, signal }, replySchema),
    );
  }

  /** Runs `send`, which must throw an `ApiError` for a non-2xx reply, with a valid session token. */
  async runAuthorized<Result>(
    send: (sessionToken: string, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const sendWithCurrentToken = async (): Promise<Result> =>
      send(this.getTokens().sessionToken, this.abortController.signal);
    try {
      return await sendWithCurrentToken().catch(async (error: unknown) => {
        if (!isRefusal(error, 401)) throw error;
        this.activeRefresh ??= this.refreshSessionToken().finally(() => {
          this.activeRefresh = null;
        });
        await this.activeRefresh;
        return sendWithCurrentToken();
      });
    } catch (error) {
      if (isAccountDisabledError(error)) this.endSession("disabled");
      throw this.isClosed() ? createSessionEndedError() : error;
    }
  }

  isClosed(): boolean {
    return this.tokens === null;
  }

  /** Aborts the requests in flight and fails every later one. */
  close(): void {
    this.tokens = null;
    this.abortController.abort();
  }

  private getTokens(): Tokens {
    if (!this.tokens) throw createSessionEndedError();
    return this.tokens;
  }

  private async refreshSessionToken(): Promise<void> {
    const { refreshToken } = this.getTokens();
    try {
      const { sessionToken } = await this.httpClient.sendRequest(
        {
          method: "POST",
          path: "/auth/refresh",
          body: { refreshToken },
          signal: this.abortController.signal,
        },
        refreshResponseSchema,
      );
      if (this.isClosed()) return;
      this.tokens = { sessionToken, refreshToken };
      this.callbacks.onTokensRefreshed(this.tokens);
    } catch (error) {
      if (isRefusal(error, 401)) this.endSession("expired");
      throw error;
    }
  }

  private endSession(refusal: SessionRefusal): void {
    if (this.isClosed()) return;
    this.close();
    this.callbacks.onSessionRefused(refusal);
  }
}

function createSessionEndedError(): ApiError {
  return new ApiError("sessionEnded", "The session has ended");
}
