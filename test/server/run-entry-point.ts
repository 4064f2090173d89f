import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";

/** Runs a module of apps/server/src with only the variables in `env`, until it exits. */
export async function runEntryPoint(
  modulePath: string,
  { args = [], env, stdin = "" }: { args?: string[]; env: NodeJS.ProcessEnv; stdin?: string },
) {
  const child = spawn(process.execPath, ["--import", "tsx", modulePath, ...args], {
    cwd: path.join(__dirname, "../../apps/server/src"),
    env,
  });
  child.stdin.end(stdin);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "close"),
  ]);
  return { stdout, stderr, exitCode };
}
