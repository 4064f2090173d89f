import assert from "node:assert/strict";

import { AxiosError } from "axios";

import type { EventLog } from "./event-log";
import type { HttpReply, HttpRequest, SimulatedServer } from "./simulated-server";

/** A request in flight or, once it has a `reply`, that reply in flight. */
export interface Exchange {
  deviceName: string;
  request: HttpRequest;
  reply?: HttpReply;
  resolve(reply: HttpReply): void;
  reject(error: Error): void;
}

export function describeExchange({ deviceName, request }: Exchange): string {
  return `${deviceName} ${request.method} ${request.path.replace(/(?<=^\/shares\/)[^/]+/, ":token")}`;
}

/** Holds every request and reply until the simulation delivers it, one at a time. */
export class SimulatedNetwork {
  readonly exchanges = new Set<Exchange>();
  /** The requests that can still reach the server although no client waits for their replies. */
  readonly lateExchanges = new Set<Exchange>();

  constructor(
    private readonly server: SimulatedServer,
    private readonly log: EventLog,
  ) {}

  sendRequest(deviceName: string, request: HttpRequest, signal?: AbortSignal): Promise<HttpReply> {
    let abortExchange: () => void;
    return new Promise<HttpReply>((resolve, reject) => {
      const exchange = { deviceName, request, resolve, reject };
      this.exchanges.add(exchange);
      abortExchange = () => this.abandonExchange(exchange);
      signal?.addEventListener("abort", abortExchange);
    }).finally(() => signal?.removeEventListener("abort", abortExchange));
  }

  /** Delivers the request to the server or, if that is done, the reply to the client. */
  async advanceExchange(exchange: Exchange): Promise<void> {
    if (exchange.reply) this.deliverReply(exchange, exchange.reply);
    else await this.deliverRequest(exchange);
  }

  async deliverRequest(exchange: Exchange): Promise<void> {
    // The rate limit runs on PostgreSQL's clock, which the simulation does not control.
    if (exchange.request.path === "/auth/login") {
      await this.server.runQuery("delete from login_attempts");
    }
    exchange.reply = await this.server.sendRequest(exchange.request);
    const { status, body } = exchange.reply;
    const description = `${describeExchange(exchange)} ${status}`;
    this.log.addEvent("deliverRequest", description);
    assert(status < 500 && status !== 400, `Unexpected status of ${description}: ${body}`);
  }

  deliverReply(exchange: Exchange, reply: HttpReply): void {
    this.log.addEvent("deliverReply", `${describeExchange(exchange)} ${reply.status}`);
    this.exchanges.delete(exchange);
    exchange.resolve(reply);
  }

  failExchange(exchange: Exchange, errorCode: string): void {
    this.exchanges.delete(exchange);
    exchange.reject(new AxiosError("Simulated network failure", errorCode));
  }

  /** Times the client out. An undelivered request stays in flight. */
  abandonExchange(exchange: Exchange): void {
    if (!exchange.reply) this.lateExchanges.add(exchange);
    this.failExchange(exchange, AxiosError.ETIMEDOUT);
  }
}
