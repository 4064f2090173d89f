import { spawn } from "node:child_process";
import { join } from "node:path";
import { text } from "node:stream/consumers";

/** The simulation replaces process-wide globals, so it runs in a process of its own. */
async function runSimulation(firstSeed: number, seedCount: number): Promise<string> {
  const options = `--first-seed ${firstSeed} --seeds ${seedCount} --steps 400`.split(" ");
  const child = spawn(process.execPath, [
    "--import",
    "tsx",
    join(__dirname, "main.ts"),
    ...options,
  ]);
  return (await Promise.all([text(child.stdout), text(child.stderr)])).join("");
}

let output: string;

beforeAll(async () => {
  output = await runSimulation(1, 6);
});

test("every check holds for the fixed seeds", () => {
  expect(output).toContain("6 of 6 seeds passed");
});

test.each([
  "editRecord",
  "create:photo",
  "cloneProject",
  "signOut",
  "unassignProject",
  "expireSessionTokens",
  "loseRequest",
  "loseReply",
  "duplicateRequest",
  "deliverLateRequest",
  "sendProxyPage",
  "omitPushResult",
  "crashServerDuringRequest",
  "restoreBackup",
  "killBetweenWrites",
  "fillDisk",
  "skewClock",
  "version:superseded",
])("the fixed seeds include the event %s", (eventName) => {
  expect(output).toMatch(new RegExp(`^ +\\d+ ${eventName}$`, "m"));
});

test("a seed replays with the same trace when it runs alone", async () => {
  const [expectedLine] = /^Seed 6 .*$/m.exec(output);

  expect(await runSimulation(6, 1)).toContain(expectedLine);
});
