import type { Command } from "commander";

import { resolveCompanyId, resolveUser } from "../accounts";
import type { Database } from "../database/connection";
import { assignProject, listProjects, unassignProject } from "../projects/projects";
import {
  createAction,
  createCompanyOption,
  createProjectOption,
  createUserOption,
  type CommandOutput,
} from "./command-helpers";
import { formatTable } from "./format-table";

interface AssignmentOptions {
  project: string;
  user: string;
}

async function runListProjects(
  database: Database,
  options: { company: string },
): Promise<CommandOutput> {
  const projects = await listProjects(database, await resolveCompanyId(database, options.company));
  const rows = projects.map((project) => [
    project.id,
    project.name,
    project.jobNumber ?? "",
    project.owner,
    project.members.join(","),
    project.deleted ? "deleted" : "active",
  ]);
  return {
    data: projects,
    text: formatTable(["ID", "NAME", "JOB", "OWNER", "MEMBERS", "STATUS"], rows),
  };
}

async function runAssignProject(
  database: Database,
  { project: projectId, user }: AssignmentOptions,
): Promise<CommandOutput> {
  const { id: userId, username } = await resolveUser(database, user);
  await assignProject(database, { projectId, userId });
  return { data: { projectId, userId }, text: `Assigned ${username} to project ${projectId}` };
}

async function runUnassignProject(
  database: Database,
  { project: projectId, user }: AssignmentOptions,
): Promise<CommandOutput> {
  const { id: userId, username } = await resolveUser(database, user);
  await unassignProject(database, { projectId, userId });
  return { data: { projectId, userId }, text: `Unassigned ${username} from project ${projectId}` };
}

export function registerProjectCommands(program: Command): void {
  program
    .command("list-projects")
    .description("list a company's projects")
    .addOption(createCompanyOption())
    .action(createAction(runListProjects));
  program
    .command("assign-project")
    .description("let a user read and write a project")
    .addOption(createProjectOption())
    .addOption(createUserOption())
    .action(createAction(runAssignProject));
  program
    .command("unassign-project")
    .description("remove a user from a project")
    .addOption(createProjectOption())
    .addOption(createUserOption())
    .action(createAction(runUnassignProject));
}
