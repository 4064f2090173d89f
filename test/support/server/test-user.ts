import { randomBytes } from "node:crypto";

export interface TestUser {
  id: string;
  companyId: string;
  name: string;
  email: string;
  username: string;
  password: string;
}

export interface TestUserOptions {
  /** Defaults to a new company. */
  companyId?: string;
  name?: string;
}

export const TEST_COMPANY_NAME = "Prairie Boring";

/** Returns a name with unique credentials, so that tests can share one server. */
export function generateUserFields(name = "Crew Foreman"): Omit<TestUser, "id" | "companyId"> {
  const username = `crew-${randomBytes(6).toString("hex")}`;
  return {
    name,
    username,
    email: `${username}@example.com`,
    password: randomBytes(9).toString("hex"),
  };
}
