import type { Browser, BrowserContextOptions, Locator, Page } from "playwright-core";

import { DEV_PASSWORD } from "./seed/logins";

const ACTION_TIMEOUT_MS = 30_000;
/** The first load waits for the bundler. */
const LOAD_TIMEOUT_MS = 600_000;

/** Operates the preview in one browser profile, which is one simulated phone. */
export class PreviewPage {
  private constructor(readonly page: Page) {}

  static async open(
    browser: Browser,
    previewUrl: string,
    options: BrowserContextOptions = {},
  ): Promise<PreviewPage> {
    const page = await browser.newPage({
      baseURL: previewUrl,
      reducedMotion: "reduce",
      ...options,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on("pageerror", (error) => console.error(error));
    await page.goto("/", { timeout: LOAD_TIMEOUT_MS });
    return new PreviewPage(page);
  }

  /** Returns the topmost visible control whose accessible name is `label`. */
  getControl(label: string | RegExp): Locator {
    return this.page
      .locator("#root")
      .getByLabel(label, { exact: true })
      .and(this.page.locator(":visible:not([aria-hidden=true] *)"))
      .last();
  }

  /** Presses the controls named `labels`, in order. */
  async pressControls(...labels: (string | RegExp)[]): Promise<void> {
    for (const label of labels) await this.getControl(label).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label).fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Clicks a control of the simulated phone, such as "Airplane mode", even where it is hidden. */
  async pressDeviceControl(label: string): Promise<void> {
    await this.page.locator("#controls").getByText(label, { exact: true }).dispatchEvent("click");
  }

  async signIn(username: string): Promise<void> {
    await this.fillField("Email or username", username);
    await this.fillField("Password", DEV_PASSWORD);
    const firstPull = this.page.waitForResponse(/\/sync\/pull/);
    await this.pressControls("Sign in");
    await firstPull;
  }
}
