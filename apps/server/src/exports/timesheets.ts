import { readRecord, type DateRange, type RecordPayload } from "@rodbook/domain";
import type { Timesheet } from "@rodbook/reports";
import { and, between, eq, not, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { companies, records, users } from "../database/schema";

/**
 * Returns a timesheet for each of a company's users who has entries in `dateRange`, by name. Hours
 * of disabled users and on deleted projects are included: they are still owed.
 */
export async function loadTimesheets(
  database: Database,
  companyId: string,
  dateRange: DateRange,
): Promise<Timesheet[]> {
  const userRows = await database
    .select({
      name: users.name,
      email: users.email,
      companyName: companies.name,
      payloads: sql<RecordPayload[]>`json_agg(${records.payload})`,
    })
    .from(records)
    .innerJoin(users, eq(users.id, records.ownerId))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(
        eq(records.companyId, companyId),
        eq(records.entity, "timeEntry"),
        not(records.deleted),
        between(sql`${records.payload} ->> 'date'`, dateRange.firstDate, dateRange.lastDate),
      ),
    )
    .groupBy(users.id, companies.id)
    .orderBy(users.name, users.email);
  const projectRows = await database
    .select({ payload: records.payload })
    .from(records)
    .where(and(eq(records.companyId, companyId), eq(records.entity, "project")));

  const projects = projectRows.map(({ payload }) => readRecord("project", payload));
  return userRows.map(({ payloads, ...user }) => ({
    user,
    dateRange,
    projects,
    entries: payloads.map((payload) => readRecord("timeEntry", payload)),
  }));
}
