import { randomUUID } from "node:crypto";

import {
  LINK_INVALID_MESSAGE,
  SHARE_LIFETIME_DAYS,
  SHARE_TOKEN_LENGTH,
  type CreatedShare,
  type Share,
  type SyncRecord,
  type User,
} from "@rodbook/domain";
import { millisecondsInDay } from "date-fns/constants";
import { customAlphabet } from "nanoid";

import { ApiError } from "../api-error";
import { hashToken } from "../auth/tokens";

export interface ShareLink {
  id: string;
  companyId: string;
  projectId: string;
  createdBy: string;
  tokenHash: string;
  expiresAt: Date;
  isRevoked: boolean;
}

/** A link in any state, with the `project` record that it names. */
export interface SharedProject {
  link: ShareLink;
  project: SyncRecord;
}

// No `-` or `_`: messaging apps can take them for punctuation or markup.
const generateShareToken = customAlphabet(
  "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz",
  SHARE_TOKEN_LENGTH,
);

export function createLinkInvalidError(): ApiError {
  return new ApiError(410, "link_invalid", LINK_INVALID_MESSAGE);
}

export function createUnknownShareError(shareId: string): ApiError {
  return new ApiError(404, "not_found", `The user has no share link with the id ${shareId}`);
}

export function createIdConflictError(projectId: string): ApiError {
  return new ApiError(409, "conflict", `projectId: Another record has the id ${projectId}`);
}

export function assertOwnedProject(userId: string, record: SyncRecord | undefined): void {
  if (record?.entity !== "project" || record.payload.ownerId !== userId || record.payload.deleted) {
    throw new ApiError(404, "not_found", "The user owns no live project with this id");
  }
}

function isLinkActive(link: ShareLink): boolean {
  return !link.isRevoked && link.expiresAt.getTime() > Date.now();
}

export function assertActiveShare({ link, project }: SharedProject): void {
  if (!isLinkActive(link) || project.payload.deleted) throw createLinkInvalidError();
}

/** Returns whether `record` is a copy that `userId` already made of the project of `link`. */
export function isOwnClone(userId: string, link: ShareLink, record: SyncRecord): boolean {
  const { ownerId, clonedFromId } = record.payload;
  return record.entity === "project" && ownerId === userId && clonedFromId === link.projectId;
}

function toShare({ id, expiresAt }: ShareLink): Share {
  return { id, expiresAt: expiresAt.toISOString() };
}

/** Returns the active ones of `links`, newest first. */
export function selectActiveShares(links: readonly ShareLink[]): Share[] {
  return links
    .filter(isLinkActive)
    .sort((left, right) => right.expiresAt.getTime() - left.expiresAt.getTime())
    .map(toShare);
}

/** Returns a new `link` to store, and the `share` to reply with. */
export function buildShareLink(
  user: Pick<User, "id" | "companyId">,
  projectId: string,
  publicUrl: string,
): { link: ShareLink; share: CreatedShare } {
  const token = generateShareToken();
  const link = {
    id: randomUUID(),
    companyId: user.companyId,
    projectId,
    createdBy: user.id,
    tokenHash: hashToken(token),
    expiresAt: new Date(Date.now() + SHARE_LIFETIME_DAYS * millisecondsInDay),
    isRevoked: false,
  };
  return { link, share: { ...toShare(link), token, url: `${publicUrl}/s/${token}` } };
}
