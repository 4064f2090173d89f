import { MAX_PULL_RECORD_COUNT } from "@rodbook/domain";
import { sql } from "drizzle-orm";

import type { SessionUser } from "../auth/sessions";
import type { Database } from "../database/connection";
import { records } from "../database/schema";
import { buildVisibilityFilter } from "../records/access";
import { formatCursor } from "./cursor";
import { MAX_RECORD_LIST_BYTES, RECORD_ENVELOPE_BYTES } from "./page-size";
import { resolveCursor } from "./position";

type PageRow = { sequence: string; entity: string; payload: string; isInPage: boolean };

/** Returns the rows that fit in the page, followed by the first row that does not, if any. */
async function selectPageRows(
  database: Database,
  user: SessionUser,
  range: { afterSequence: number; lastSequence: number; limit: number },
): Promise<PageRow[]> {
  const maxRowCount = Math.min(range.limit, MAX_PULL_RECORD_COUNT);
  const { rows } = await database.execute<PageRow>(sql`
    select sequence, entity, payload::text,
      ordinal <= ${maxRowCount} and total_bytes <= ${MAX_RECORD_LIST_BYTES} as "isInPage"
    from (
      select sequence, entity, payload, payload_bytes, row_number() over running as ordinal,
        sum(payload_bytes + ${RECORD_ENVELOPE_BYTES}) over running as total_bytes
      from records
      where sequence > ${range.afterSequence} and sequence <= ${range.lastSequence}
        and ${buildVisibilityFilter(records, user)}
      window running as (order by sequence rows unbounded preceding)
      order by sequence limit ${maxRowCount + 1}
    ) as candidates
    where total_bytes - payload_bytes - ${RECORD_ENVELOPE_BYTES} <= ${MAX_RECORD_LIST_BYTES}
    order by sequence`);
  return rows;
}

/** Returns one `PullResponse` as JSON. Payloads pass from PostgreSQL to the reply unparsed. */
export async function pullPageJson(
  database: Database,
  user: SessionUser,
  { since, limit }: { since?: string; limit: number },
): Promise<string> {
  const { afterSequence, isReset, head } = await resolveCursor(database, user.companyId, since);
  const lastSequence = head.sequence;
  const rows =
    afterSequence < lastSequence
      ? await selectPageRows(database, user, { afterSequence, lastSequence, limit })
      : [];

  const pageRows = rows.filter((row) => row.isInPage);
  const hasMore = pageRows.length < rows.length;
  const cursor = formatCursor({
    ...head,
    sequence: hasMore ? Number(pageRows[pageRows.length - 1].sequence) : lastSequence,
  });
  const recordsJson = pageRows
    .map(({ entity, payload }) => `{"entity":${JSON.stringify(entity)},"payload":${payload}}`)
    .join(",");
  const serverTime = new Date().toISOString();
  return `{"records":[${recordsJson}],"cursor":"${cursor}","hasMore":${hasMore},"isReset":${isReset},"serverTime":"${serverTime}"}`;
}
