import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium, type Browser } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? "")
      .split(delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find((path) => existsSync(path));
  if (!executablePath)
    throw new Error("Chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable.");
  return chromium.launch({ executablePath });
}
