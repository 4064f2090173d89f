import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ExportFile } from "@rodbook/reports";

/** Throws if a directory would make a rename fail after other files were already replaced. */
async function assertReplaceable(outputDirectory: string, fileNames: string[]): Promise<void> {
  const entries = await readdir(outputDirectory, { withFileTypes: true });
  const conflict = entries.find((entry) => entry.isDirectory() && fileNames.includes(entry.name));
  if (conflict) throw new Error(`${conflict.name} is a directory`);
}

/**
 * Writes `files` into `outputDirectory`, which it creates, and returns their paths. Files of the same
 * names are replaced only after every new one is complete.
 */
export async function writeExportFiles(
  outputDirectory: string,
  files: readonly ExportFile[],
): Promise<string[]> {
  const fileNames = files.map(({ fileName }) => fileName);
  await mkdir(outputDirectory, { recursive: true });
  await assertReplaceable(outputDirectory, fileNames);

  const stagingDirectory = await mkdtemp(path.join(outputDirectory, ".export-"));
  try {
    for (const { fileName, bytes } of files) {
      await writeFile(path.join(stagingDirectory, fileName), bytes);
    }
    for (const fileName of fileNames) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
  return fileNames.map((fileName) => path.join(outputDirectory, fileName));
}
