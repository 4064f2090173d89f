export { createCompany, createUser, setUserDisabled } from "./accounts";
export { buildServer, type ServerOptions } from "./build-server";
export { closeDatabase, openDatabase, type Database } from "./database/connection";
export { migrateDatabase } from "./database/migrate";
export { assignProject, unassignProject } from "./projects/projects";
