import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { link, mkdir, open, readdir, rm, stat, writeFile } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import path from "node:path";
import { Readable } from "node:stream";
import { finished } from "node:stream/promises";

import type { MediaUploadResponse } from "@rodbook/domain";

import { ApiError } from "../api-error";
import { assertUploadAllowed, readSizedBody, type MediaTarget } from "./media-rules";

/** A younger partial file may belong to an upload that another process is receiving. */
const MAX_PARTIAL_FILE_AGE_MS = 60 * 60_000;

/** Returns a rejection handler that resolves to undefined for the error code `ignoredCode`. */
function ignoreErrorCode(ignoredCode: string): (error: NodeJS.ErrnoException) => undefined {
  return (error) => {
    if (error.code !== ignoredCode) throw error;
  };
}

async function flushToDisk(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath);
  await handle.sync().finally(() => handle.close());
}

/** Immutable files by record id. A file that exists is complete; the database holds no copy of that state. */
export class MediaStorage {
  private readonly partialDirectory: string;

  constructor(private readonly mediaDirectory: string) {
    this.partialDirectory = path.join(mediaDirectory, "partial");
  }

  /** Streams the body of `request` to disk, unless the target already has its bytes. */
  async receiveUpload(target: MediaTarget, request: IncomingMessage): Promise<MediaUploadResponse> {
    assertUploadAllowed(target, request.headers["content-length"]);
    const chunks = readSizedBody(request.iterator({ destroyOnReturn: false }), target);
    try {
      if (await this.hasFile(target)) await finished(Readable.from(chunks).resume());
      else await this.writeNewFile(this.getFilePath(target), chunks);
    } catch (error) {
      if (!request.errored) throw error;
      throw new ApiError(400, "invalid_request", "The connection closed before the body ended");
    } finally {
      // Native HTTP clients read the reply only after they have sent the whole body.
      request.resume();
    }
    return { key: target.key, sizeBytes: target.sizeBytes };
  }

  async openDownload(target: MediaTarget): Promise<Readable> {
    if (await this.hasFile(target)) return createReadStream(this.getFilePath(target));
    throw new ApiError(404, "media_pending", `The bytes of ${target.key} are not uploaded yet`);
  }

  async hasFile(target: Pick<MediaTarget, "storageId">): Promise<boolean> {
    return (await stat(this.getFilePath(target)).catch(ignoreErrorCode("ENOENT"))) !== undefined;
  }

  /** Deletes the partial files that a killed process left. */
  async deleteStalePartialFiles(): Promise<void> {
    await mkdir(this.partialDirectory, { recursive: true });
    for (const fileName of await readdir(this.partialDirectory)) {
      const filePath = path.join(this.partialDirectory, fileName);
      const stats = await stat(filePath).catch(ignoreErrorCode("ENOENT"));
      if (stats && Date.now() - stats.mtimeMs > MAX_PARTIAL_FILE_AGE_MS) {
        await rm(filePath, { force: true });
      }
    }
  }

  private getFilePath({ storageId }: Pick<MediaTarget, "storageId">): string {
    return path.join(this.mediaDirectory, storageId.slice(0, 2), storageId);
  }

  private async writeNewFile(filePath: string, chunks: AsyncIterable<Uint8Array>): Promise<void> {
    const partialPath = path.join(this.partialDirectory, randomUUID());
    await mkdir(this.partialDirectory, { recursive: true });
    try {
      await writeFile(partialPath, chunks);
      await flushToDisk(partialPath);
      const createdDirectory = await mkdir(path.dirname(filePath), { recursive: true });
      if (createdDirectory) await flushToDisk(this.mediaDirectory);
      // Unlike `rename`, `link` never replaces the file of a concurrent upload that finished first.
      await link(partialPath, filePath).catch(ignoreErrorCode("EEXIST"));
      await flushToDisk(path.dirname(filePath));
    } finally {
      await rm(partialPath, { force: true });
    }
  }
}
