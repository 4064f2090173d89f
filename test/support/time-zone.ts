import { runInThisContext } from "node:vm";

// Jest gives tests a copy of `process.env`. Node changes its time zone only through the original.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext("process.env");
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(originalTimeZone));

/** Changes the time zone of the process until the test ends. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
  const actualTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actualTimeZone !== timeZone) {
    throw new Error(`Expected time zone ${timeZone}; the process uses ${actualTimeZone}`);
  }
}
