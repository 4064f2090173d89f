import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { findFreePort } from "@rodbook/dev/free-port";

const runProgram = promisify(execFile);

async function runPostgresProgram(name: string, args: string[]): Promise<void> {
  const { stdout: binaryDirectory } = await runProgram("pg_config", ["--bindir"]);
  // PostgreSQL refuses to run as root.
  const prefix = userInfo().uid === 0 ? ["runuser", "-u", "postgres", "--"] : [];
  const [program, ...programArgs] = [...prefix, join(binaryDirectory.trim(), name), ...args];
  await runProgram(program, programArgs, { cwd: tmpdir() });
}

/** Starts a PostgreSQL server that a test may stop, on a free loopback port. */
export async function startTemporaryCluster() {
  const dataDirectory = join(tmpdir(), `rodbook-cluster-${randomUUID()}`);
  const port = await findFreePort();
  const controlCluster = (...args: string[]) =>
    runPostgresProgram("pg_ctl", [
      ...args,
      `--pgdata=${dataDirectory}`,
      `--log=${join(dataDirectory, "server.log")}`,
      `--options=-h 127.0.0.1 -p ${port} -k ''`,
    ]);

  await runPostgresProgram("initdb", [
    `--pgdata=${dataDirectory}`,
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  ]);
  await controlCluster("start");

  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops the server, runs `action` and starts it again. `immediate` acts like a crash. */
    async runWhileStopped<Result>(mode: "fast" | "immediate", action: () => Promise<Result>) {
      await controlCluster("stop", `--mode=${mode}`);
      return action().finally(() => controlCluster("start"));
    },
    async dispose() {
      await controlCluster("stop", "--mode=immediate");
      await rm(dataDirectory, { recursive: true });
    },
  };
}
