import { MAX_PUSH_BYTES } from "@rodbook/domain";

import { ApiError } from "../api-error";

/** 10 MB of `[[[` or `{},` would parse to several hundred MB. 2,000 rods hold about 40,000. */
const MAX_VALUE_COUNT = 1_000_000;

/** A small item can name a 128 KB record, which is then read, merged, written and sent back. */
export const MAX_STORED_BYTES = 2 * MAX_PUSH_BYTES;

/** Counts the commas and opening brackets outside strings; about one precedes each value. */
function hasTooManyValues(json: string): boolean {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= MAX_VALUE_COUNT; index += 1) {
    const character = json[index];
    const precedesValue = character === "," || character === "[" || character === "{";
    if (character === "\\") index += 1;
    else if (character === '"') isInString = !isInString;
    else if (precedesValue && !isInString) valueCount += 1;
  }
  return valueCount > MAX_VALUE_COUNT;
}

/** Throws a 413 if parsing `json` would take too much memory. `subject` names it in the message. */
export function assertValueCount(json: string, subject: string): void {
  if (json.length > MAX_VALUE_COUNT && hasTooManyValues(json)) {
    throw new ApiError(
      413,
      "payload_too_large",
      `Expected at most ${MAX_VALUE_COUNT} JSON values in ${subject}`,
    );
  }
}

/** Throws a 413 if the stored records that a push names total more than `MAX_STORED_BYTES`. */
export function assertStoredSize(storedBytes: number): void {
  if (storedBytes > MAX_STORED_BYTES) {
    const message = `The items name more than ${MAX_STORED_BYTES} bytes of stored records; send fewer items`;
    throw new ApiError(413, "payload_too_large", message);
  }
}
