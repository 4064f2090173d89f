import { spawn } from "node:child_process";
import path from "node:path";

const REPOSITORY_DIRECTORY = path.join(__dirname, "../../..");
const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;
const MAX_OUTPUT_LENGTH = 100_000;

export interface ServerProcessOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** Defaults to a free port. */
  port?: number;
  /** Arguments for Node, such as `--max-old-space-size=256`. */
  nodeOptions?: string[];
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Returns the end of the process's stdout and stderr. */
  getOutput(): string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<number | null>;
}

/** Starts the production entry point on loopback, and resolves once it listens. */
export async function startServerProcess({
  databaseUrl,
  mediaDirectory,
  port = 0,
  nodeOptions = [],
}: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    [...nodeOptions, "--import", "tsx", "apps/server/src/main.ts"],
    {
      cwd: REPOSITORY_DIRECTORY,
      stdio: ["ignore", "pipe", "pipe"],
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
        PUBLIC_URL: "https://rodbook.test",
        HOST: "127.0.0.1",
        PORT: String(port),
        LOG_LEVEL: "info",
      },
    },
  );
  const killChild = (): boolean => child.kill("SIGKILL");
  process.once("exit", killChild);
  child.once("close", () => process.off("exit", killChild));
  const exitCode = new Promise<number | null>((resolve) => child.once("close", resolve));

  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => {
      output = (output + text).slice(-MAX_OUTPUT_LENGTH);
    });
  }

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", function findUrl() {
      const match = LISTENING_PATTERN.exec(output);
      if (!match) return;
      child.stdout.off("data", findUrl);
      resolve(match[1]);
    });
    child.once("error", reject);
    child.once("close", (code) =>
      reject(new Error(`The server exited with code ${code}: ${output}`)),
    );
  });

  function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return {
    url,
    pid: child.pid as number,
    getOutput: () => output,
    stop: () => sendSignal("SIGTERM"),
    kill: () => sendSignal("SIGKILL"),
  };
}
