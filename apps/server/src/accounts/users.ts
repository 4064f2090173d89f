import { createHash } from "node:crypto";

import { idSchema, loginRequestSchema, MAX_NAME_LENGTH, nameSchema } from "@rodbook/domain";
import { eq, or } from "drizzle-orm";
import { z } from "zod";

import { ApiError, parseInput } from "../api-error";
import { runTransaction, type Database } from "../database/connection";
import { sessions, users } from "../database/schema";
import { normalizeLogin } from "./normalize-login";
import { hashPassword } from "./passwords";

export type UserRow = typeof users.$inferSelect;
export type UserSummary = Omit<UserRow, "companyId" | "passwordHash">;

const MIN_PASSWORD_LENGTH = 8;

function isId(text: string): boolean {
  return idSchema.safeParse(text).success;
}

const loginSchema = z.string().overwrite(normalizeLogin);

const newUserSchema = z.object({
  companyId: idSchema,
  name: z.string().trim().pipe(nameSchema),
  email: loginSchema.pipe(z.email({ pattern: z.regexes.unicodeEmail }).max(254)),
  // A username can equal no email and no id, so any of the three identifies one user.
  username: loginSchema
    .max(MAX_NAME_LENGTH)
    .regex(/^[^@\s]+$/, "Expected a non-empty string without spaces or @")
    .refine((username) => !isId(username), "Expected a string that is not a UUID"),
  password: z.string().min(MIN_PASSWORD_LENGTH).pipe(loginRequestSchema.shape.password),
});
export type NewUser = z.input<typeof newUserSchema>;

export async function findUserByLogin(
  database: Database,
  login: string,
): Promise<UserRow | undefined> {
  const normalizedLogin = normalizeLogin(login);
  const [user] = await database
    .select()
    .from(users)
    .where(or(eq(users.email, normalizedLogin), eq(users.username, normalizedLogin)));
  return user;
}

/** Returns the user whose id, email or username is `reference`, in any letter case. */
export async function resolveUser(database: Database, reference: string): Promise<UserRow> {
  const normalizedReference = normalizeLogin(reference);
  const user = isId(normalizedReference)
    ? (await database.select().from(users).where(eq(users.id, normalizedReference))).at(0)
    : await findUserByLogin(database, reference);
  if (!user) {
    throw new ApiError(
      404,
      "not_found",
      `No user has the id, email or username ${JSON.stringify(reference)}`,
    );
  }
  return user;
}

/**
 * Returns a name-based UUID (version 8). Phones store their data by user id, so an account that is
 * created again after a restore from backup must get the id that it had.
 */
function deriveUserId(companyId: string, email: string): string {
  const digest = createHash("sha256").update(`${companyId} ${email}`).digest("hex");
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

export async function createUser(database: Database, newUser: NewUser): Promise<{ id: string }> {
  const { password, ...fields } = parseInput(newUserSchema, newUser);
  const [user] = await database
    .insert(users)
    .values({
      ...fields,
      id: deriveUserId(fields.companyId, fields.email),
      passwordHash: await hashPassword(password),
    })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (user) return user;

  const field = (await findUserByLogin(database, fields.email)) ? "email" : "username";
  throw new ApiError(409, "conflict", `A user with the ${field} "${fields[field]}" already exists`);
}

export function listUsers(database: Database, companyId: string): Promise<UserSummary[]> {
  const { id, name, email, username, isDisabled } = users;
  return database
    .select({ id, name, email, username, isDisabled })
    .from(users)
    .where(eq(users.companyId, companyId))
    .orderBy(username);
}

/** Keeps the user's sessions, so that their devices receive `account_disabled` and not a 401. */
export async function setUserDisabled(
  database: Database,
  userId: string,
  isDisabled: boolean,
): Promise<void> {
  await database.update(users).set({ isDisabled }).where(eq(users.id, userId));
}

/** Sets the password and revokes every session of the user. */
export async function resetPassword(
  database: Database,
  userId: string,
  password: string,
): Promise<void> {
  parseInput(newUserSchema.pick({ password: true }), { password });
  const passwordHash = await hashPassword(password);
  await runTransaction(database, async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
  });
}
