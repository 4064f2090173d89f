import type { FastifyInstance } from "fastify";

import { assertValueCount } from "./push-limits";

/** Replaces the JSON parser of `scope` with one that bounds the memory of the parsed body. */
export function registerPushBodyParser(scope: FastifyInstance): void {
  // By default, a `__proto__` or `constructor` key in one item would fail the whole batch.
  const parseJson = scope.getDefaultJsonParser("remove", "ignore");
  scope.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, json, done) => {
      try {
        assertValueCount(json, "the request body");
      } catch (error) {
        return done(error as Error);
      }
      return parseJson(request, json, done);
    },
  );
}
