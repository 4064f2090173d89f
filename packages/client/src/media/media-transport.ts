export interface MediaRequest {
  url: string;
  headers: Record<string, string>;
  /** The `FileStore` path to read or write. */
  path: string;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

/** Streams files over HTTP. Both methods resolve for every status, and reject without a reply. */
export interface MediaTransport {
  uploadFile(request: MediaRequest): Promise<{ status: number; body: string }>;
  /** Writes the body of a 2xx reply. The native downloaders expose no headers and no error body. */
  downloadFile(request: MediaRequest): Promise<{ status: number }>;
}
