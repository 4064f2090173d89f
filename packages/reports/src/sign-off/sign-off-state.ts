import { SIGN_OFF_ROLES, type SignOff, type SignOffRole } from "@rodbook/domain";

import { sortBy } from "../collections";
import { computeContentHash, HASH_VERSION_PREFIX, type SignedContent } from "./content-hash";

/** `unverifiable` means that a newer app signed with a hash version that this one lacks. */
export type SignOffStatus = "unsigned" | "signed" | "changed" | "unverifiable";

export const SIGN_OFF_STATUS_LABELS: Record<SignOffStatus, string> = {
  unsigned: "Not signed",
  signed: "Signed",
  changed: "Changed after signing",
  unverifiable: "Update Rodbook to check this signature",
};

export interface SignOffState {
  role: SignOffRole;
  status: SignOffStatus;
  /** Null when `status` is `unsigned`. */
  signOff: SignOff | null;
}

function compareHashes(storedHash: string, currentHash: string | null): SignOffStatus {
  if (storedHash === currentHash) return "signed";
  const hasOtherVersion = /^v\d+:/.test(storedHash) && !storedHash.startsWith(HASH_VERSION_PREFIX);
  return hasOtherVersion ? "unverifiable" : "changed";
}

/**
 * Returns the state of each role, foreman first. `signOffs` are the bore's live ones. Of several for
 * one role, the latest that matches `content` applies, or else the latest.
 */
export function listSignOffStates(
  content: SignedContent,
  signOffs: readonly SignOff[],
): SignOffState[] {
  const currentHash = signOffs.length > 0 ? computeContentHash(content) : null;
  const latestFirst = sortBy(signOffs, ({ signedAt, id }) => `${signedAt} ${id}`).reverse();

  return SIGN_OFF_ROLES.map((role) => {
    const candidates = latestFirst.filter((signOff) => signOff.role === role);
    const signOff =
      candidates.find(({ contentHash }) => contentHash === currentHash) ?? candidates.at(0);
    if (!signOff) return { role, status: "unsigned", signOff: null };
    return { role, status: compareHashes(signOff.contentHash, currentHash), signOff };
  });
}
