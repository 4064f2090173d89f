import { createHash } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { createTemporaryDatabase } from "@rodbook/dev/database";
import { closeDatabase, migrateDatabase } from "@rodbook/server";

import { EventLog } from "./event-log";
import { runSeed } from "./run-seed";
import { SimulatedServer } from "./simulated-server";
import { Simulation } from "./simulation";

function parsePositiveInteger(optionName: string, text: string): number {
  if (/^[1-9]\d{0,14}$/.test(text)) return Number(text);
  throw new Error(`--${optionName}: Expected a positive integer, received "${text}"`);
}

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seeds: { type: "string", default: "20" },
      "first-seed": { type: "string", default: "1" },
      steps: { type: "string", default: "200" },
      trace: { type: "boolean", default: false },
    },
  });
  return {
    seedCount: parsePositiveInteger("seeds", values.seeds),
    firstSeed: parsePositiveInteger("first-seed", values["first-seed"]),
    stepCount: parsePositiveInteger("steps", values.steps),
    isTraced: values.trace,
  };
}

/** Prints a line for each seed and the count of each event. Returns the seeds that failed. */
async function runSeeds({ seedCount, firstSeed, stepCount, isTraced }, server, dataDirectory) {
  const countsByEvent = new Map<string, number>();
  const failedSeeds: number[] = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const log = new EventLog();
    const simulation = new Simulation(seed, server, dataDirectory, log);
    const [result] = await Promise.allSettled([runSeed(simulation, stepCount)]);
    await simulation.dispose();

    if (isTraced) console.log(log.lines.join("\n"));
    for (const name of log.names) countsByEvent.set(name, (countsByEvent.get(name) ?? 0) + 1);
    const digest = createHash("sha256").update(log.lines.join("\n")).digest("hex").slice(0, 12);
    if (result.status === "fulfilled") {
      console.log(`Seed ${seed} passed (trace ${digest})`);
    } else {
      failedSeeds.push(seed);
      console.log(`Seed ${seed} FAILED (trace ${digest}) ${result.reason.stack}`);
      console.log(
        `Replay: npm run test:simulation -- --seeds 1 --first-seed ${seed} --steps ${stepCount} --trace`,
      );
    }
  }
  console.log("\nEvents");
  for (const name of [...countsByEvent.keys()].sort()) {
    console.log(`${String(countsByEvent.get(name)).padStart(9)} ${name}`);
  }
  return failedSeeds;
}

async function runSimulation(): Promise<void> {
  const options = parseOptions();
  const database = await createTemporaryDatabase();
  const dataDirectory = mkdtempSync(join(tmpdir(), "rodbook-simulation-"));
  const server = new SimulatedServer(database.url, dataDirectory);
  try {
    await migrateDatabase(server.database);
    await server.start();
    const failedSeeds = await runSeeds(options, server, dataDirectory).finally(() => server.stop());
    console.log(`\n${options.seedCount - failedSeeds.length} of ${options.seedCount} seeds passed`);
    if (failedSeeds.length > 0) throw new Error(`Failed seeds: ${failedSeeds.join(", ")}`);
  } finally {
    await closeDatabase(server.database);
    await database.drop();
    rmSync(dataDirectory, { recursive: true });
  }
}

runSimulation().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
