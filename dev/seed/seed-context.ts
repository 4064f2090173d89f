import type { Account } from "@rodbook/client";
import type { Project } from "@rodbook/domain";

export interface SeedProjects {
  mapleStreet: Project;
  countyRoad: Project;
  northgate: Project;
}

/** The foreman's signed-in headless client, and the projects that it created. */
export interface SeedContext {
  account: Account;
  projects: SeedProjects;
}
