import { hash, verify } from "@node-rs/argon2";
import { customAlphabet } from "nanoid";

/** Returns 16 characters (79 bits), without those that are easily confused: 0, 1, i, l and o. */
export const generatePassword: () => string = customAlphabet("23456789abcdefghjkmnpqrstuvwxyz", 16);

/** Hashes with Argon2id. NFC makes an accented letter match however a keyboard encodes it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFC"));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which logins exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize("NFC"));
  await hashPassword(password);
  return false;
}
