/**
 * Defines `bore`, the live bores of the project in parameter 1. MATERIALIZED makes SQLite parse
 * each bore's payload once, not once per use.
 */
export const WITH_PROJECT_BORES = `
  WITH bore AS MATERIALIZED (
    SELECT id, payload,
      json_extract(payload, '$.date') AS date,
      json_extract(payload, '$.rodLengthFt') AS rodLengthFt,
      coalesce(json_extract(payload, '$.status'), 'drilling') AS status,
      coalesce(json_extract(payload, '$.createdAt'), updated_at) AS createdAt
    FROM records WHERE entity = 'boreLog' AND project_id = ? AND deleted = 0
  )`;

const FROM_ROD_COUNTS = "FROM rod_counts WHERE bore_log_id = bore.id";
const FROM_RODS = "FROM records WHERE entity = 'rod' AND deleted = 0 AND parent_id = bore.id";
/** Matches the expression in the index `rods_by_capture_time`. */
const CAPTURED_AT = "json_extract(payload, '$.capturedAt')";

// Each subquery below gives one value for a row of `bore`.
export const ROD_COUNT = `(SELECT coalesce(sum(rod_count), 0) ${FROM_ROD_COUNTS})`;
export const DRILLED_FT = `(
  SELECT total(rod_count * coalesce(nullif(length_ft, 0), bore.rodLengthFt)) ${FROM_ROD_COUNTS})`;
export const LAST_CAPTURED_AT = `(SELECT max(${CAPTURED_AT}) ${FROM_RODS})`;
/** Takes two parameters: the inclusive start and the exclusive end, as ISO timestamps. */
export const DRILLED_FT_IN_PERIOD = `(
  SELECT total(coalesce(json_extract(payload, '$.lengthFt'), bore.rodLengthFt))
  ${FROM_RODS} AND ${CAPTURED_AT} >= ? AND ${CAPTURED_AT} < ?)`;
