import { AxiosError } from "axios";

import type { Exchange } from "./simulated-network";
import type { Simulation } from "./simulation";

interface NetworkFault {
  weight: number;
  isApplicable(exchange: Exchange): boolean;
  inject(simulation: Simulation, exchange: Exchange): unknown;
}

const PROXY_PAGE = Buffer.from("<html><body>Sign in to this network</body></html>");
const PROXY_STATUSES = [200, 200, 400, 401, 403, 404, 413, 413, 429, 502];
/** More than a push runs, so that a crash can also follow the commit. */
const MAX_STATEMENTS_BEFORE_CRASH = 16;

const isRequest = (exchange: Exchange) => !exchange.reply;
const isSuccessfulReply = (exchange: Exchange) => exchange.reply?.status === 200;

function truncateReply({ network, random }: Simulation, exchange: Exchange): void {
  const { body } = exchange.reply;
  const byteCount = random.pickItem([0, Math.floor(body.length / 2)]);
  network.deliverReply(exchange, { status: 200, body: body.subarray(0, byteCount) });
}

export const NETWORK_FAULTS: Record<string, NetworkFault> = {
  loseRequest: {
    weight: 4,
    isApplicable: isRequest,
    inject: ({ network }, exchange) => network.failExchange(exchange, AxiosError.ERR_NETWORK),
  },
  loseReply: {
    weight: 8,
    isApplicable: (exchange) => !isRequest(exchange),
    inject: ({ network }, exchange) => network.failExchange(exchange, AxiosError.ETIMEDOUT),
  },
  delayRequestPastTimeout: {
    weight: 5,
    isApplicable: isRequest,
    inject: ({ network }, exchange) => network.abandonExchange(exchange),
  },
  duplicateRequest: {
    weight: 6,
    isApplicable: ({ request }) => request.method !== "GET",
    inject: ({ network }, exchange) => network.lateExchanges.add({ ...exchange }),
  },
  sendProxyPage: {
    weight: 4,
    isApplicable: () => true,
    inject: ({ network, random }, exchange) =>
      network.deliverReply(exchange, { status: random.pickItem(PROXY_STATUSES), body: PROXY_PAGE }),
  },
  truncateReply: {
    weight: 3,
    isApplicable: isSuccessfulReply,
    inject: truncateReply,
  },
  truncateDownload: {
    weight: 15,
    isApplicable: (exchange) =>
      isSuccessfulReply(exchange) &&
      exchange.request.method === "GET" &&
      exchange.request.path.startsWith("/media/"),
    inject: truncateReply,
  },
  omitPushResult: {
    weight: 4,
    isApplicable: (exchange) =>
      isSuccessfulReply(exchange) && exchange.request.path === "/sync/push",
    inject: ({ network }, exchange) => {
      const reply = JSON.parse(String(exchange.reply.body));
      reply.results.pop();
      network.deliverReply(exchange, { status: 200, body: Buffer.from(JSON.stringify(reply)) });
    },
  },
  // Has the effect of the byte limit on a page of large records.
  shortenPullPage: {
    weight: 12,
    isApplicable: (exchange) => isRequest(exchange) && exchange.request.path === "/sync/pull",
    inject: ({ random }, { request }) => {
      request.query = { ...request.query, limit: random.generateInteger(1, 3) };
    },
  },
  crashServerDuringRequest: {
    weight: 2,
    isApplicable: (exchange) => isRequest(exchange) && exchange.request.method !== "GET",
    inject: async ({ network, server, random }, exchange) => {
      server.remainingStatementCount = random.generateInteger(0, MAX_STATEMENTS_BEFORE_CRASH);
      await server.sendRequest(exchange.request);
      await server.stop();
      await server.start();
      network.failExchange(exchange, AxiosError.ERR_NETWORK);
    },
  },
};
