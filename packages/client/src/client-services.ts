import type { AxiosAdapter } from "axios";

import type { FileStore } from "./media/file-store";
import type { MediaTransport } from "./media/media-transport";
import type { SqlConnection } from "./storage/sql-connection";

/** Secure storage for one string: the serialized sign-in. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** Calls `listener` when connectivity may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** Everything that the client needs from its host. Each entry point supplies its own. */
export interface ClientServices {
  apiUrl: string;
  appVersion?: string;
  /** The operating system, such as `ios`, for diagnostics. */
  platform?: string;
  /**
   * Must gzip a string body whose request has `Content-Encoding: gzip`. React Native's
   * XMLHttpRequest does so natively, and on Android drops that header from a binary body.
   */
  httpAdapter: AxiosAdapter | "xhr";
  openDatabase(fileName: string): SqlConnection;
  fileStore: FileStore;
  mediaTransport: MediaTransport;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  /** Returns a random lower-case UUID. */
  generateId(): string;
  getDeviceTimeMs(): number;
}
