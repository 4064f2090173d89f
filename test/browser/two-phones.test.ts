import { launchChromium } from "@rodbook/dev/chromium";
import { PreviewPage } from "@rodbook/dev/preview-page";
import { startPreviewServer } from "@rodbook/dev/preview-server";
import { DEV_USERS } from "@rodbook/dev/seed/logins";

// The first page load bundles the app.
jest.setTimeout(600_000);

/** The space between the column titles and the keypad's title that holds no rows. */
const TABLE_MARGINS_PX = 22;

let browser;
let preview;

beforeAll(async () => {
  browser = await launchChromium();
  preview = await startPreviewServer();
});

afterAll(async () => {
  await browser?.close();
  await preview?.stop();
});

async function openPhone(user, viewport = { width: 390, height: 844 }) {
  const phone = await PreviewPage.open(browser, preview.url, { viewport });
  await phone.signIn(user.username);
  await phone.waitForText("Maple Street Fiber");
  return phone;
}

test("a rod logged in airplane mode in one browser profile reaches another", async () => {
  const firstPhone = await openPhone(DEV_USERS.foreman);
  await firstPhone.pressDeviceControl("Airplane mode");
  await firstPhone.pressControls(
    /^County Road/,
    "Add bore",
    "5",
    "4",
    "Plus or minus",
    "2",
    "Add rod",
    /back$/,
  );

  await firstPhone.pressDeviceControl("Airplane mode");
  await firstPhone.getControl("Settings tab").waitFor();

  const secondPhone = await openPhone(DEV_USERS.locator);
  await secondPhone.pressControls(/^County Road/, /^Bores/, /^Bore \d/);
  expect(await secondPhone.getControl(/^Rod 1,/).textContent()).toContain("54″");
});

test("two rows stay visible above the keypad at 360×640, with a ticket warning and the next crossing", async () => {
  const phone = await openPhone(DEV_USERS.foreman, { width: 360, height: 640 });

  await phone.pressControls(/^Maple Street/, /^Bores/, /^HH-3 to HH-4/);
  await phone.waitForText("811 ticket expires in 2 days");
  await phone.waitForText(/^Electric in \d+ ft/);

  const rowBox = await phone.getControl(/^Rod 12,/).boundingBox();
  const headerBox = await phone.page.getByText("#", { exact: true }).boundingBox();
  const keypadBox = await phone.page.getByText("Rod 13", { exact: true }).boundingBox();
  const tableHeight = keypadBox.y - (headerBox.y + headerBox.height);
  expect(tableHeight - TABLE_MARGINS_PX).toBeGreaterThanOrEqual(2 * rowBox.height);
});

test("the keypad stays on a 360×640 screen with large text", async () => {
  const phone = await openPhone(DEV_USERS.foreman, { width: 360, height: 640 });
  await phone.pressControls(/^Maple Street/, "Continue HH-3 to HH-4");

  await phone.pressDeviceControl("Large text");

  const buttonBox = await phone.getControl("Add rod").boundingBox();
  expect(buttonBox.y + buttonBox.height).toBeLessThanOrEqual(640);
});
