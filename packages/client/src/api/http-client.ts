import { apiErrorSchema } from "@rodbook/domain";
import {
  AxiosError,
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from "axios";
import type { z } from "zod";

import type { ClientServices } from "../client-services";
import { ApiError } from "./api-error";

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiRequest {
  method: "GET" | "POST" | "DELETE";
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
  /** A serialized body that is sent gzipped, in place of `body`. */
  compressedJson?: string;
  sessionToken?: string;
  signal?: AbortSignal;
}

/** Converts a reply with a non-2xx `status` to an error; `body` is its parsed JSON or its text. */
export function createReplyError(status: number, body: unknown): ApiError {
  const errorBody = apiErrorSchema.safeParse(body).data;
  return errorBody
    ? new ApiError("refused", errorBody.message, status, errorBody.code)
    : new ApiError("invalidReply", `HTTP ${status} without an API error body`, status);
}

/** Sends JSON requests and validates each reply. Every failure is an `ApiError`. */
export class HttpClient {
  private readonly axiosInstance: AxiosInstance;

  constructor({ apiUrl, httpAdapter }: Pick<ClientServices, "apiUrl" | "httpAdapter">) {
    this.axiosInstance = createAxios({
      baseURL: apiUrl,
      adapter: httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      // The default transform parses a string body again to check that it is JSON.
      transformRequest: [],
      validateStatus: null,
    });
  }

  async sendRequest<Reply>(request: ApiRequest, replySchema: z.ZodType<Reply>): Promise<Reply> {
    const { status, data } = await this.fetchResponse(request);
    if (status < 200 || status >= 300) throw createReplyError(status, data);

    const reply = replySchema.safeParse(status === 204 ? undefined : data);
    if (!reply.success)
      throw new ApiError("invalidReply", `HTTP ${status} reply failed its schema`, status);
    return reply.data;
  }

  private async fetchResponse(request: ApiRequest): Promise<AxiosResponse<unknown>> {
    const data = request.compressedJson ?? (request.body && JSON.stringify(request.body));
    try {
      return await this.axiosInstance.request({
        method: request.method,
        url: request.path,
        params: request.query,
        data,
        signal: request.signal,
        // axios omits a header whose value is false.
        headers: {
          Authorization: request.sessionToken ? `Bearer ${request.sessionToken}` : false,
          "Content-Type": data ? "application/json" : false,
          "Content-Encoding": request.compressedJson ? "gzip" : false,
        },
      });
    } catch (error) {
      const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
      throw new ApiError(isTimeout ? "timeout" : "network", String(error));
    }
  }
}
