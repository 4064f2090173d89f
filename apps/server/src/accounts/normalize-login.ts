import { cleanText } from "@rodbook/domain";

/** Returns the form in which an email or username is stored and compared. */
export function normalizeLogin(login: string): string {
  return cleanText(login).trim().toLowerCase().normalize("NFC");
}
