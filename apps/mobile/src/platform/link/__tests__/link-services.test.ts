import { getStringAsync, setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import { createLinkServices } from "../create-link-services";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test("writes the clipboard", async () => {
  await createLinkServices().copyText("link");

  expect(setStringAsync).toHaveBeenCalledWith("link");
});

test("reads the clipboard", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("link");

  expect(await createLinkServices().readClipboardText()).toBe("link");
});

test("passes the subject under the name that each platform reads", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await createLinkServices().shareText({ subject: "Maple Street", message: "link" });

  expect(share).toHaveBeenCalledWith(
    { title: "Maple Street", message: "link" },
    { subject: "Maple Street" },
  );
});
