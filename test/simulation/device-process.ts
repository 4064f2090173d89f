import { join, posix } from "node:path";

import type { SqlConnection, TokenStore } from "@rodbook/client";
import type { FileStore } from "@rodbook/client/media";
import SqliteDatabase from "better-sqlite3";

/** Unwinds the code of a killed process. Each of its later storage calls throws this too. */
export class ProcessKilledError extends Error {}

/** What a device keeps across a kill. Media is in memory, so that no I/O decides an order. */
export interface DeviceStorage {
  databaseDirectory: string;
  filesByPath: Map<string, Uint8Array>;
  serializedTokens: string | null;
  isFull: boolean;
}

/** One run of the app's access to `storage`. It calls `beforeWrite` ahead of every single write. */
export class DeviceProcess {
  isKilled = false;
  private readonly databases: SqliteDatabase.Database[] = [];

  constructor(
    private readonly storage: DeviceStorage,
    private readonly beforeWrite: () => void,
  ) {}

  /** Closing a connection discards its open transaction. */
  kill(): void {
    this.isKilled = true;
    for (const database of this.databases) database.close();
  }

  assertAlive(): void {
    if (this.isKilled) throw new ProcessKilledError();
  }

  openDatabase(fileName: string): SqlConnection {
    this.assertAlive();
    const database = new SqliteDatabase(join(this.storage.databaseDirectory, fileName));
    this.databases.push(database);
    const statementsBySql = {};
    const prepareStatement = (sql) => (statementsBySql[sql] ??= database.prepare(sql));
    const executeScript = (sql) => void database.exec(sql);
    return {
      executeScript: (sql) =>
        sql === "COMMIT"
          ? this.guardAllocation(executeScript)(sql)
          : this.guardWrite(executeScript)(sql),
      runStatement: this.guardAllocation((sql, values) => void prepareStatement(sql).run(values)),
      selectRows: this.guardRead((sql, values) => prepareStatement(sql).all(values)),
    };
  }

  createFileStore(): FileStore {
    const { filesByPath } = this.storage;
    const readFile = this.guardRead((path) => filesByPath.get(path));
    const writeFile = this.guardAllocation((path, bytes) => void filesByPath.set(path, bytes));
    const deleteFile = this.guardWrite((path) => void filesByPath.delete(path));
    const moveFile = this.guardWrite((sourcePath, path) => {
      if (!filesByPath.has(sourcePath)) throw new Error(`ENOENT: ${sourcePath}`);
      filesByPath.set(path, filesByPath.get(sourcePath));
      filesByPath.delete(sourcePath);
    });
    return {
      getUri: (path) => path,
      getSizeBytes: async (path) => readFile(path)?.length ?? null,
      listFileNames: async (directoryPath) =>
        [...filesByPath.keys()]
          .filter((path) => posix.dirname(path) === directoryPath)
          .map((path) => posix.basename(path)),
      readBytes: async (path) => readFile(path),
      writeBytes: async (path, bytes) => writeFile(path, bytes),
      copyFile: async (sourcePath, path) => writeFile(path, readFile(sourcePath)),
      moveFile: async (sourcePath, path) => moveFile(sourcePath, path),
      deleteFile: async (path) => deleteFile(path),
    };
  }

  createTokenStore(): TokenStore {
    const writeTokens = this.guardWrite((value) => {
      this.storage.serializedTokens = value;
    });
    return {
      read: async () => this.storage.serializedTokens,
      write: async (value) => writeTokens(value),
      clear: async () => writeTokens(null),
    };
  }

  private guardRead(read) {
    return (...parameters) => {
      this.assertAlive();
      return read(...parameters);
    };
  }

  private guardWrite(write) {
    return this.guardRead((...parameters) => {
      this.beforeWrite();
      this.assertAlive();
      return write(...parameters);
    });
  }

  /** Guards a write that needs free space. */
  private guardAllocation(write) {
    return this.guardWrite((...parameters) => {
      if (this.storage.isFull) throw new Error("database or disk is full");
      return write(...parameters);
    });
  }
}
