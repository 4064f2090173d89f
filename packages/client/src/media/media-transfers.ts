import { mediaUploadResponseSchema } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { ApiError, isRefusal } from "../api/api-error";
import type { AuthorizedApi } from "../api/authorized-api";
import { createReplyError } from "../api/http-client";
import type { ClientServices } from "../client-services";
import { DamagedFileError, FILE_DAMAGED_CODE } from "./media-errors";
import type { MediaItem } from "./media-table";
import type { MediaRequest } from "./media-transport";
import { runWithStallTimeout } from "./stall-timeout";

function parseReplyBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Returns the code of a failure that a retry alone does not fix, or null for a transient one. */
function getRejectionCode(error: unknown): string | null {
  if (error instanceof DamagedFileError) return FILE_DAMAGED_CODE;
  // The server confirmed the record, so a 404 means that the user has lost access to it.
  return isRefusal(error, 404) ? "forbidden" : null;
}

/** Uploads or downloads one file, verifies the result and stores it. Each method throws on failure. */
export class MediaTransfers {
  constructor(
    private readonly store: AccountStore,
    private readonly api: AuthorizedApi,
    private readonly services: ClientServices,
  ) {}

  async uploadItem(item: MediaItem): Promise<void> {
    const { mediaTable } = this.store;
    try {
      await this.sendFile(item);
    } catch (error) {
      if (!this.api.isClosed()) mediaTable.recordFailedUpload(item.id, getRejectionCode(error));
      throw error;
    }
    mediaTable.markUploaded(item.id);
  }

  async downloadItem(item: MediaItem): Promise<void> {
    const { media, mediaTable } = this.store;
    const stagedFile = await media.stageFile((path) => this.receiveFile(item, path));
    await this.services.fileStore.moveFile(media.getUri(stagedFile.id), media.getPath(item.id));
    mediaTable.addDownloadedFile(item.id);
  }

  private async sendFile(item: MediaItem): Promise<void> {
    const { fileStore, mediaTransport } = this.services;
    const path = this.store.media.getPath(item.id);
    if ((await fileStore.getSizeBytes(path)) !== item.sizeBytes) {
      throw new DamagedFileError(path, item.sizeBytes);
    }
    await this.runRequest(item, path, async (request) => {
      const reply = await mediaTransport.uploadFile(request);
      const body = parseReplyBody(reply.body);
      if (reply.status !== 200) throw createReplyError(reply.status, body);

      const stored = mediaUploadResponseSchema.safeParse(body).data;
      if (stored?.key !== item.remoteKey || stored.sizeBytes !== item.sizeBytes) {
        throw new ApiError(
          "invalidReply",
          `HTTP 200 reply does not confirm ${item.remoteKey}`,
          200,
        );
      }
    });
  }

  private async receiveFile(item: MediaItem, path: string): Promise<void> {
    const { fileStore, mediaTransport } = this.services;
    await this.runRequest(item, path, async (request) => {
      const { status } = await mediaTransport.downloadFile(request);
      // A proxy's 401 costs one refresh request. Only a refused refresh ends the session.
      if (status === 401) throw new ApiError("refused", "HTTP 401", status, "unauthorized");
      if (status !== 200) throw createReplyError(status, undefined);
    });

    const sizeBytes = await fileStore.getSizeBytes(path);
    if (sizeBytes !== item.sizeBytes) {
      throw new ApiError("invalidReply", `Expected ${item.sizeBytes} bytes, received ${sizeBytes}`);
    }
  }

  private async runRequest(
    item: MediaItem,
    path: string,
    sendRequest: (request: MediaRequest) => Promise<void>,
  ): Promise<void> {
    const { progress } = this.store.media;
    const url = `${this.services.apiUrl}/media/${item.remoteKey}`;
    const onProgress = (transferredBytes: number): void =>
      progress.setTransferredBytes(item.id, transferredBytes, item.sizeBytes);
    try {
      await this.api.runAuthorized((sessionToken, signal) => {
        const headers = { Authorization: `Bearer ${sessionToken}` };
        return runWithStallTimeout({ signal, onProgress }, (controls) =>
          sendRequest({ url, headers, path, ...controls }),
        );
      });
    } finally {
      progress.clearFraction(item.id);
    }
  }
}
