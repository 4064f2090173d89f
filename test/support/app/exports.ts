import { screen, waitFor } from "@testing-library/react-native";

import { pressControls } from "./actions";
import type { TestPhone } from "./test-phone";

export async function waitForExportEnd(): Promise<void> {
  await waitFor(() => expect(screen.queryAllByLabelText("Cancel export")).toHaveLength(0));
}

/** Presses the controls named `labels`, and returns the file that then reaches the share sheet. */
export async function shareExport(phone: TestPhone, ...labels: (string | RegExp)[]) {
  const { sharedFiles } = phone.platformServices;
  const expectedCount = sharedFiles.length + 1;
  await pressControls(...labels);
  await waitFor(() => expect(sharedFiles).toHaveLength(expectedCount));
  await waitForExportEnd();
  const file = sharedFiles.at(-1);
  return { ...file, text: file.bytes.toString() };
}
