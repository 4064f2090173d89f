export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_SORT_KEY_LENGTH = 1_000;

export const MAX_DEPTH_IN = 1_200;
export const MAX_PITCH_PCT = 100;
export const MAX_ROD_LENGTH_FT = 100;
export const MAX_DIAMETER_IN = 240;
/** Upper bound for tie-in lengths, restoration sides and offsets: 10,000 ft. */
export const MAX_LENGTH_IN = 120_000;
export const MAX_STATION_FT = 10_000_000;

export const MAX_PHOTOS_PER_RECORD = 10;
export const MAX_PHOTO_EDGE_PX = 1_920;
export const MAX_MEDIA_BYTES = 52_428_800;

export const MAX_PUSH_ITEM_COUNT = 2_000;
export const MAX_PUSH_BYTES = 10 * 1024 * 1024;
export const MAX_PULL_RECORD_COUNT = 5_000;
export const MAX_PULL_BYTES = 10 * 1024 * 1024;
export const VERSION_PAGE_SIZE = 100;
export const MAX_RECORD_BYTES = 128 * 1024;
export const MAX_RECORD_NESTING_DEPTH = 16;
export const MAX_ITEM_ID_LENGTH = 64;
export const MAX_CLOCK_LEAD_MS = 5 * 60_000;
