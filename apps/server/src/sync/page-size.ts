import { MAX_PULL_BYTES } from "@rodbook/domain";

/** Upper bounds on the JSON around one payload, and around the list of records. */
export const RECORD_ENVELOPE_BYTES = 48;
const PAGE_ENVELOPE_BYTES = 256;
export const MAX_RECORD_LIST_BYTES = MAX_PULL_BYTES - PAGE_ENVELOPE_BYTES;
