import { text as readText } from "node:stream/consumers";

import { Option, type Command } from "commander";

import {
  createCompany,
  createUser,
  listUsers,
  resetPassword,
  resolveCompanyId,
  resolveUser,
  setUserDisabled,
} from "../accounts";
import { generatePassword } from "../accounts/passwords";
import type { Database } from "../database/connection";
import {
  createAction,
  createCompanyOption,
  createUserOption,
  type CommandOutput,
} from "./command-helpers";
import { formatTable } from "./format-table";

interface PasswordOptions {
  passwordStdin?: boolean;
}

function createPasswordOption(): Option {
  return new Option("--password-stdin", "read the password from stdin instead of generating one");
}

/** Passes a read or generated password to `operation`, and adds a generated one to its output. */
async function runWithPassword(
  { passwordStdin }: PasswordOptions,
  operation: (password: string) => Promise<{ id: string; text: string }>,
): Promise<CommandOutput> {
  const password = passwordStdin
    ? (await readText(process.stdin)).replace(/\r?\n$/, "")
    : generatePassword();
  const { id, text } = await operation(password);
  if (passwordStdin) return { data: { id }, text };
  return { data: { id, password }, text: `${text}\nPassword (shown once): ${password}` };
}

async function runCreateCompany(
  database: Database,
  options: { name: string },
): Promise<CommandOutput> {
  const { id } = await createCompany(database, options);
  return { data: { id }, text: `Created company ${id}` };
}

async function runCreateUser(
  database: Database,
  options: PasswordOptions & { company: string; name: string; email: string; username: string },
): Promise<CommandOutput> {
  const companyId = await resolveCompanyId(database, options.company);
  return runWithPassword(options, async (password) => {
    const { id } = await createUser(database, { ...options, companyId, password });
    return { id, text: `Created user ${id}` };
  });
}

async function runResetPassword(
  database: Database,
  options: PasswordOptions & { user: string },
): Promise<CommandOutput> {
  const { id, username } = await resolveUser(database, options.user);
  return runWithPassword(options, async (password) => {
    await resetPassword(database, id, password);
    return { id, text: `Reset the password of ${username} and signed out their devices` };
  });
}

async function runSetDisabled(
  database: Database,
  userReference: string,
  isDisabled: boolean,
): Promise<CommandOutput> {
  const { id, username } = await resolveUser(database, userReference);
  await setUserDisabled(database, id, isDisabled);
  return { data: { id, isDisabled }, text: `${isDisabled ? "Disabled" : "Enabled"} ${username}` };
}

async function runListUsers(
  database: Database,
  options: { company: string },
): Promise<CommandOutput> {
  const users = await listUsers(database, await resolveCompanyId(database, options.company));
  const rows = users.map((user) => [
    user.id,
    user.username,
    user.name,
    user.email,
    user.isDisabled ? "disabled" : "active",
  ]);
  return { data: users, text: formatTable(["ID", "USERNAME", "NAME", "EMAIL", "STATUS"], rows) };
}

export function registerAccountCommands(program: Command): void {
  program
    .command("create-company")
    .description("create a company")
    .requiredOption("--name <name>", "company name")
    .action(createAction(runCreateCompany));
  program
    .command("create-user")
    .description("create an account")
    .addOption(createCompanyOption())
    .requiredOption("--name <name>", "full name")
    .requiredOption("--email <email>", "email, unique on this server")
    .requiredOption("--username <username>", "username, unique on this server")
    .addOption(createPasswordOption())
    .action(createAction(runCreateUser));
  program
    .command("disable-user")
    .description("refuse an account's sign-in and sync")
    .addOption(createUserOption())
    .action(
      createAction<{ user: string }>((database, { user }) => runSetDisabled(database, user, true)),
    );
  program
    .command("enable-user")
    .description("enable a disabled account")
    .addOption(createUserOption())
    .action(
      createAction<{ user: string }>((database, { user }) => runSetDisabled(database, user, false)),
    );
  program
    .command("reset-password")
    .description("set a new password and sign out the account's devices")
    .addOption(createUserOption())
    .addOption(createPasswordOption())
    .action(createAction(runResetPassword));
  program
    .command("list-users")
    .description("list a company's accounts")
    .addOption(createCompanyOption())
    .action(createAction(runListUsers));
}
