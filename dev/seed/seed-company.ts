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

/** Creates the sample company and its jobs, through a real client, unless a company exists. */
export async function seedCompany(database: Database, apiUrl: string): Promise<void> {
  const { rowCount } = await database.$client.query("select from companies limit 1");
  if (rowCount) return;

  const company = await createCompany(database, { name: "Prairie Directional Boring" });
  const userFields = { companyId: company.id, password: DEV_PASSWORD };
  await createUser(database, { ...userFields, ...DEV_USERS.foreman });
  await createUser(database, { ...userFields, ...DEV_USERS.newHire });
  const locator = await createUser(database, { ...userFields, ...DEV_USERS.locator });

  const dataDirectory = await mkdtemp(join(tmpdir(), "rodbook-seed-"));
  const session = new SessionManager(createNodeClientServices(apiUrl, dataDirectory));
  try {
    const projects = await seedJobs(await session.signIn(DEV_USERS.foreman.username, DEV_PASSWORD));
    for (const project of [projects.mapleStreet, projects.countyRoad]) {
      await assignProject(database, { projectId: project.id, userId: locator.id });
    }
  } finally {
    await session.signOut();
    await rm(dataDirectory, { recursive: true });
  }
}
