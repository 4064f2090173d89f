import { createTemporaryDatabase } from "@rodbook/dev/database";
import { seedCompany } from "@rodbook/dev/seed/seed-company";
import { closeDatabase, createCompany, migrateDatabase, openDatabase } from "@rodbook/server";

const UNUSED_API_URL = "";

let temporaryDatabase;
let database;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = openDatabase(temporaryDatabase.url);
  await migrateDatabase(database);
});

afterEach(async () => {
  await closeDatabase(database);
  await temporaryDatabase.drop();
});

test("a partly seeded database is reported with the remedy", async () => {
  await createCompany(database, { name: "Prairie Directional Boring" });

  await expect(seedCompany(database, UNUSED_API_URL)).rejects.toThrow(
    /sample data incomplete; drop the database rodbook_temporary_\w+ and run "npm run dev" again/,
  );
});

test("a database with another company is accepted without seeding", async () => {
  await createCompany(database, { name: "Other Boring" });

  await expect(seedCompany(database, UNUSED_API_URL)).resolves.toBeUndefined();
});
