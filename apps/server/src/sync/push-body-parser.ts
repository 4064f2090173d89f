import type { FastifyInstance } from "fastify";

import { ApiError } from "../api-error";

/** 10 MB of `[[[` or `{},` would parse to several hundred MB. 2,000 rods hold about 40,000. */
const MAX_VALUE_COUNT = 1_000_000;

/** Counts the commas and opening brackets outside strings; about one precedes each value. */
function estimateValueCount(json: string): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === "\\") index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && ",[{".includes(character)) valueCount += 1;
  }
  return valueCount;
}

/** Replaces the JSON parser of `scope` with one that bounds the memory of the parsed body. */
export function registerPushBodyParser(scope: FastifyInstance): void {
  // By default, a `__proto__` or `constructor` key in one item would fail the whole batch.
  const parseJson = scope.getDefaultJsonParser("remove", "ignore");
  scope.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, json, done) => {
      if (json.length > MAX_VALUE_COUNT && estimateValueCount(json) > MAX_VALUE_COUNT) {
        const message = `Request body exceeds ${MAX_VALUE_COUNT} JSON values`;
        done(new ApiError(413, "payload_too_large", message));
      } else {
        parseJson(request, json, done);
      }
    },
  );
}
