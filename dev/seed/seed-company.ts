import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { SessionManager, type Account } from "@rodbook/client";
import { assignProject, createCompany, createUser, type Database } from "@rodbook/server";

import { createNodeClientServices } from "../stand-ins/node-client-services";
import { seedBores } from "./bores";
import { DEV_PASSWORD, DEV_USERS } from "./logins";
import { seedProjects } from "./projects";
import type { SeedProjects } from "./seed-context";
import { seedWaypoints } from "./waypoints";
import { seedTimeEntries } from "./time-entries";
import { seedPhotos } from "./photos";
import { seedSiteRecords } from "./site-records";
import { seedCrossings } from "./crossings";
import { seedDocuments } from "./documents";

const COMPANY_NAME = "Prairie Directional Boring";
const ASSIGNED_PROJECT_KEYS = ["mapleStreet", "countyRoad"] as const;

async function seedJobs(account: Account): Promise<SeedProjects> {
  const context = { account, projects: seedProjects(account.store) };
  seedBores(context);
  seedWaypoints(context);
  seedTimeEntries(context);
  await seedSiteRecords(context);
  seedCrossings(context);
  await seedDocuments(context);
  await seedPhotos(context);

  await account.sync.syncNow();
  const { pendingCount } = account.sync.getStatus();
  if (pendingCount > 0) throw new Error(`Seeding left ${pendingCount} changes unsent`);
  return context.projects;
}

/** Throws if the sample company exists without the assignments, which are seeded last. */
async function assertSeedComplete(database: Database): Promise<void> {
  const { rows } = await database.$client.query<{ databaseName: string }>(
    `select current_database() as "databaseName" from companies
     where name = $1 and (select count(*) from records where entity = 'projectMember') < $2`,
    [COMPANY_NAME, ASSIGNED_PROJECT_KEYS.length],
  );
  if (rows.length === 0) return;
  throw new Error(
    `An interrupted run left the sample data incomplete; drop the database ${rows[0].databaseName} and run "npm run dev" again.`,
  );
}

/** Creates the sample company and its jobs, through a real client, unless a company exists. */
export async function seedCompany(database: Database, apiUrl: string): Promise<void> {
  const { rowCount } = await database.$client.query("select from companies limit 1");
  if (rowCount) return assertSeedComplete(database);

  const company = await createCompany(database, { name: COMPANY_NAME });
  const userFields = { companyId: company.id, password: DEV_PASSWORD };
  await createUser(database, { ...userFields, ...DEV_USERS.foreman });
  await createUser(database, { ...userFields, ...DEV_USERS.newHire });
  const locator = await createUser(database, { ...userFields, ...DEV_USERS.locator });

  const dataDirectory = await mkdtemp(join(tmpdir(), "rodbook-seed-"));
  const session = new SessionManager(createNodeClientServices(apiUrl, dataDirectory));
  try {
    const projects = await seedJobs(await session.signIn(DEV_USERS.foreman.username, DEV_PASSWORD));
    for (const projectKey of ASSIGNED_PROJECT_KEYS) {
      await assignProject(database, { projectId: projects[projectKey].id, userId: locator.id });
    }
  } finally {
    await session.signOut();
    await rm(dataDirectory, { recursive: true });
  }
}
