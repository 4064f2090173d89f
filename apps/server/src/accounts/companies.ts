import { nameSchema } from "@rodbook/domain";
import { sql } from "drizzle-orm";
import { z } from "zod";

import { ApiError, parseInput } from "../api-error";
import type { Database } from "../database/connection";
import { companies } from "../database/schema";

const newCompanySchema = z.object({ name: z.string().trim().pipe(nameSchema) });

export async function createCompany(
  database: Database,
  newCompany: { name: string },
): Promise<{ id: string }> {
  const [company] = await database
    .insert(companies)
    .values(parseInput(newCompanySchema, newCompany))
    .returning({ id: companies.id });
  return company;
}

/** Returns the id of the one company whose id or name is `reference`, in any letter case. */
export async function resolveCompanyId(database: Database, reference: string): Promise<string> {
  const matches = await database
    .select({ id: companies.id })
    .from(companies)
    .where(sql`lower(${reference.trim()}) in (${companies.id}::text, lower(${companies.name}))`);
  const quotedReference = JSON.stringify(reference);
  if (matches.length === 0) {
    throw new ApiError(404, "not_found", `No company has the id or name ${quotedReference}`);
  }
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(", ");
    throw new ApiError(409, "conflict", `Several companies are named ${quotedReference}: ${ids}`);
  }
  return matches[0].id;
}
