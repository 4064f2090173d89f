import crypto from "node:crypto";

import { install, type InstalledClock } from "@sinonjs/fake-timers";

import type { Random } from "./random";

const START_TIME = new Date("2027-03-01T14:00:00.000Z");
/** Exceeds the client's transaction budget, so that it yields between any two chunks of a reply. */
const PERFORMANCE_STEP_MS = 100;

/**
 * Replaces this process's timers, date and UUID source for the clients and the server alike. Tokens
 * and commit ids stay random: they are only compared for equality.
 */
export function installDeterministicGlobals(random: Random): InstalledClock {
  let performanceTimeMs = 0;
  performance.now = () => (performanceTimeMs += PERFORMANCE_STEP_MS);
  crypto.randomUUID = () => random.generateUuid();
  return install({
    now: START_TIME,
    toFake: ["Date", "setTimeout", "clearTimeout", "setInterval", "clearInterval"],
  });
}
