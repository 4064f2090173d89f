import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { fillField, findControl, pressControls } from "../support/app";
import { fillTimes, openAssignments, setLocalTime, TODAY } from "../support/app/assignments";
import { buildShift, listAllEntries } from "../support/time-entry-fixture";
import { setTimeZone } from "../support/time-zone";

const SHIFT_ROW = "Work, 8.5 h, 6:00 AM to 2:30 PM";
const SICK_ROW = "Sick, 8 h, All day";

describe("calendar", () => {
  test("a day names each of its entry types once", async () => {
    const date = "2027-01-05";
    await openAssignments([{ type: "note", date }, buildShift(date), buildShift(date)]);

    expect(await findControl("Tuesday, January 5, Work, Note")).not.toBeSelected();
  });

  test("another month opens on its first day", async () => {
    await openAssignments([buildShift("2026-12-01")]);

    await pressControls("Previous month");

    expect(await findControl("Tuesday, December 1, Work")).toBeSelected();
  });

  test("Today returns from another month", async () => {
    await openAssignments();

    await pressControls("Next month", "Today");

    expect(await findControl("Friday, January 8, today")).toBeSelected();
  });

  test("a new entry is on the selected day", async () => {
    const phone = await openAssignments();

    await pressControls("Tuesday, January 5", "Add entry", "Save");

    expect(listAllEntries(phone)).toMatchObject([{ date: "2027-01-05" }]);
  });
});

describe("week totals", () => {
  test("run from Sunday to Saturday", async () => {
    await openAssignments([
      buildShift("2027-01-02", { hours: 1 }),
      buildShift("2027-01-03", { hours: 2 }),
      buildShift("2027-01-09", { hours: 4 }),
      buildShift("2027-01-10", { hours: 8 }),
    ]);

    expect(await findControl("Work this week: 6 h")).toBeOnTheScreen();
  });

  test("include the week's days in the previous month", async () => {
    await openAssignments([{ type: "pto", date: "2026-12-31", allDay: true }]);

    await pressControls("Friday, January 1");

    expect(await findControl("PTO: 8 h")).toBeOnTheScreen();
  });
});

describe("day list", () => {
  test("hints at each of two overlapping entries", async () => {
    await openAssignments([
      buildShift(TODAY),
      buildShift(TODAY, { start: "14:00", end: "16:00" }),
      buildShift(TODAY, { start: "16:00", end: "17:00" }),
    ]);

    expect(await screen.findAllByText("Overlaps another entry")).toHaveLength(2);
  });

  test("deletes a swiped entry", async () => {
    const phone = await openAssignments([buildShift(TODAY)]);

    fireEvent(await findControl(SHIFT_ROW), "swipeableOpen");

    expect(listAllEntries(phone)).toEqual([]);
  });

  test("shows an entry whose project never reached this phone", async () => {
    await openAssignments([
      buildShift(TODAY, { projectId: "00000000-0000-4000-8000-000000000001" }),
    ]);

    expect(await screen.findByText("Work · Former project")).toBeOnTheScreen();
  });
});

describe("Same as last workday", () => {
  test("fills a day in two taps", async () => {
    await openAssignments([buildShift("2027-01-04")]);

    await pressControls("Tuesday, January 5", /^Same as last workday/);

    expect(await findControl(SHIFT_ROW)).toBeOnTheScreen();
  });

  test("copies once on a double tap", async () => {
    const phone = await openAssignments([buildShift("2027-01-04")]);
    const button = await findControl(/^Same as last workday/);

    fireEvent.press(button);
    fireEvent.press(button);

    expect(listAllEntries(phone)).toHaveLength(2);
  });

  test("can be undone", async () => {
    const phone = await openAssignments([buildShift("2027-01-04")]);

    await pressControls(/^Same as last workday/, "Undo");

    expect(listAllEntries(phone)).toMatchObject([{ date: "2027-01-04" }]);
  });
});

describe("after midnight", () => {
  beforeEach(() => AppState.addEventListener.mockClear());
  afterEach(() => jest.useRealTimers());

  async function resumeAppNextMorning(phone) {
    setLocalTime(phone, "2027-01-09T06:00");
    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
    });
  }

  test("the open screen moves to the new day", async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] });
    const phone = await openAssignments();
    await findControl("Friday, January 8, today");
    setLocalTime(phone, `${TODAY}T23:59:50`);

    await act(async () => jest.advanceTimersByTime(30_000));

    expect(await findControl("Saturday, January 9, today")).toBeSelected();
  });

  test("a resumed app moves to the new day at once", async () => {
    const phone = await openAssignments();
    await findControl("Friday, January 8, today");

    await resumeAppNextMorning(phone);

    expect(screen.getByLabelText("Saturday, January 9, today")).toBeSelected();
  });

  test("a day that the user picked stays selected", async () => {
    const phone = await openAssignments();
    await pressControls("Tuesday, January 5");

    await resumeAppNextMorning(phone);

    expect(await findControl("Tuesday, January 5")).toBeSelected();
  });
});

// Chicago's clocks change on both dates.
describe.each([
  ["2027-03-14", "Sunday, March 14, Work, Sick"],
  ["2027-11-07", "Sunday, November 7, Work, Sick"],
])("a shift and a sick day logged in Chicago on %s", (date, expectedDayLabel) => {
  test.each(["America/Chicago", "Pacific/Honolulu", "Pacific/Auckland"])(
    "keep their date and hours in %s",
    async (timeZone) => {
      setTimeZone("America/Chicago");
      const phone = await openAssignments();
      await pressControls("Add entry");
      await fillField("Date", date);
      await fillTimes("06:00", "14:30");
      await pressControls("Save", "Add entry", "Sick");
      await fillField("Date", date);
      await pressControls("Save");

      setTimeZone(timeZone);
      setLocalTime(phone, `${date.slice(0, 7)}-01T12:00`);
      await phone.relaunchApp("/assignments");
      await pressControls(expectedDayLabel);

      expect(await findControl(new RegExp(`^${SHIFT_ROW}`))).toBeOnTheScreen();
      expect(await findControl(new RegExp(`^${SICK_ROW}`))).toBeOnTheScreen();
      expect(await findControl("Work that week: 8.5 h")).toBeOnTheScreen();
    },
  );
});

test.each([
  ["Pacific/Honolulu", "23:30"],
  ["Pacific/Auckland", "00:30"],
])("today is the local date in %s at %s", async (timeZone, time) => {
  setTimeZone(timeZone);
  const phone = await openAssignments();

  setLocalTime(phone, `${TODAY}T${time}`);
  await phone.relaunchApp("/assignments");

  expect(await findControl("Friday, January 8, today")).toBeSelected();
});
