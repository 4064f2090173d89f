import { dirname, join } from "node:path";

import { AppProvider } from "@rodbook/mobile/src/state/app-context";
import { render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { createTestUser, getTestServerUrl, type TestUser } from "../server";
import { TestDevice } from "../test-device";
import { createTestCoreServices } from "./core-services";
import { createTestPhotoServices } from "./photo-services";
import { createTestLocationServices } from "./location-services";
import { createTestDocumentServices } from "./document-services";
import { createTestLinkServices } from "./link-services";
import { createTestReportServices } from "./report-services";

export const ROUTES_DIRECTORY = join(
  dirname(require.resolve("@rodbook/mobile/package.json")),
  "app",
);

/** A `TestDevice` that also runs the app's real routes, against the real test server by default. */
export class TestPhone extends TestDevice {
  readonly platformServices = {
    ...createTestCoreServices(this),
    ...createTestReportServices(this),
    ...createTestLinkServices(),
    ...createTestDocumentServices(this),
    ...createTestLocationServices(this),
    ...createTestPhotoServices(this),
  };

  constructor(apiUrl = getTestServerUrl()) {
    super(apiUrl);
  }

  /** Renders the app at `path`. `renderRouter` is not used, because it forces fake timers. */
  async openApp(path = "/"): Promise<void> {
    const { hideSplashScreen } = this.platformServices;
    hideSplashScreen.mockClear();
    render(
      <AppProvider services={this.platformServices} session={this.session}>
        <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={path} />
      </AppProvider>,
    );
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  }

  /** Kills the app and starts it again on the same storage. */
  async relaunchApp(path = "/"): Promise<void> {
    screen.unmount();
    this.kill();
    await this.openApp(path);
  }
}

/** Returns a phone on which `user`, or a new user, is signed in. The app is not open yet. */
export async function createSignedInPhone(
  user?: TestUser,
): Promise<{ phone: TestPhone; user: TestUser }> {
  const signedInUser = user ?? (await createTestUser());
  const phone = new TestPhone();
  await phone.signIn(signedInUser);
  return { phone, user: signedInUser };
}
