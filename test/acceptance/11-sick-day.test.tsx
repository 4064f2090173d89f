import { screen, within } from "@testing-library/react-native";

import { createSignedInPhone, findControl, pressControls } from "../support/app";

test("an all-day sick entry shows a calendar dot and counts 8 h", async () => {
  const { phone } = await createSignedInPhone();
  await phone.openApp();
  await pressControls(/^Assignments tab/);
  await screen.findByText("Nothing logged");

  await pressControls("Add entry", "Sick", "Save");

  const calendarDay = await findControl(/, today, Sick$/);
  expect(within(calendarDay).getByTestId("sick-dot")).toBeOnTheScreen();
  expect(await findControl("Sick, 8 h, All day")).toBeOnTheScreen();
  expect(await findControl("Sick: 8 h")).toBeOnTheScreen();
});
