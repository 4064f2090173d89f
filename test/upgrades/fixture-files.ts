import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

export const FIXTURES_DIRECTORY = join(__dirname, "fixtures");
export const CURRENT_VERSION: string = JSON.parse(
  readFileSync(join(__dirname, "../../package.json"), "utf8"),
).version;

export function getFixturePaths(version: string) {
  const directory = join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    phoneDirectory: join(directory, "phone"),
    serverSqlPath: join(directory, "server/database.sql"),
    serverMediaDirectory: join(directory, "server/media"),
    manifestPath: join(directory, "manifest.json"),
  };
}

function hashBytes(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Returns the hash of each file by its path, except SQLite's `-shm` files, which readers update. */
export function hashFiles(directory: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((path) => statSync(join(directory, path)).isFile() && !path.endsWith("-shm"))
      .map((path) => [path, hashBytes(readFileSync(join(directory, path)))]),
  );
}
