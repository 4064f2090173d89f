import { readdir } from "node:fs/promises";
import { join } from "node:path";

import { program } from "commander";
import type { Browser } from "playwright-core";

import { launchChromium } from "../chromium";
import { PreviewPage } from "../preview-page";
import { startPreviewServer } from "../preview-server";
import { DEV_USERS } from "../seed/logins";
import type { Scene } from "./scene";

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LAYOUT_DELAY_MS = 500;
/** A scene mostly waits for layout and the server, so several run at once. */
const WORKER_COUNT = 3;

const VARIANTS = [
  { name: "light", viewport: REGULAR_VIEWPORT, colorScheme: "light" },
  { name: "dark", viewport: REGULAR_VIEWPORT, colorScheme: "dark" },
  { name: "small-dark", viewport: SMALL_VIEWPORT, colorScheme: "dark" },
  { name: "small-light", viewport: SMALL_VIEWPORT, colorScheme: "light" },
] as const;

const options = program
  .option("--filter <pattern>", "render the scenes whose name matches this regular expression", "")
  .option("--output-directory <directory>", "where the PNG files are written", "screenshots")
  .parse()
  .opts<{ filter: string; outputDirectory: string }>();

async function listScenes(): Promise<Scene[]> {
  const fileNames = await readdir(join(__dirname, "scenes"));
  const sceneModules: { default: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./scenes/${fileName}`)),
  );
  return sceneModules
    .flatMap((sceneModule) => sceneModule.default)
    .filter((scene) => new RegExp(options.filter).test(scene.name));
}

async function captureScene(browser: Browser, previewUrl: string, scene: Scene): Promise<void> {
  const phone = await PreviewPage.open(browser, previewUrl, { viewport: REGULAR_VIEWPORT });
  const { page } = phone;

  async function captureVariant(variantName: string): Promise<void> {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: join(options.outputDirectory, `${scene.name}.${variantName}.png`),
    });
  }

  try {
    if (scene.username !== null) await phone.signIn(scene.username ?? DEV_USERS.foreman.username);
    await scene.prepareScreen(phone);
    for (const { name, viewport, colorScheme } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await captureVariant(name);
    }
    await phone.pressDeviceControl("Large text");
    await captureVariant("small-large-text");
    console.log(scene.name);
  } catch (error) {
    await captureVariant("failure");
    console.error(`${scene.name} failed: ${error}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function captureScenes(): Promise<void> {
  const scenes = await listScenes();
  const browser = await launchChromium();
  const preview = await startPreviewServer();

  async function captureQueuedScenes(): Promise<void> {
    for (let scene = scenes.shift(); scene; scene = scenes.shift()) {
      await preview.clearSignInAttempts();
      await captureScene(browser, preview.url, scene);
    }
  }

  try {
    await Promise.all(Array.from({ length: WORKER_COUNT }, captureQueuedScenes));
  } finally {
    await browser.close();
    await preview.stop();
  }
}

captureScenes().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
