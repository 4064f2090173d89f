import { screen, waitFor } from "@testing-library/react-native";

import { fillField, findControl, pressControls } from "../support/app";
import { fillTimes, openAssignments, TODAY } from "../support/app/assignments";
import {
  buildShift,
  createEntries,
  getEntryRepository,
  listAllEntries,
} from "../support/time-entry-fixture";

const WORK_ROW = /^Work(,| ·) /;
const END_ERROR = "End must be after start.";

async function openNewEntry(storedEntries = []) {
  const phone = await openAssignments(storedEntries);
  await pressControls("Add entry");
  return { phone };
}

async function openStoredShift(fields = {}) {
  const phone = await openAssignments([buildShift(TODAY, fields)]);
  await pressControls(WORK_ROW);
  return { phone, entry: listAllEntries(phone)[0] };
}

function createProject(phone, name) {
  return phone.projects.createProject({ name, depthUnit: "in" }).id;
}

describe("hours", () => {
  test("follow from start and end", async () => {
    await openNewEntry();

    await fillTimes("06:00", "14:30");

    expect(await findControl("Hours")).toHaveDisplayValue("8.5");
  });

  test("can be lowered, with a decimal comma, for an unpaid break", async () => {
    await openStoredShift();

    await fillField("Hours", "7,75");
    await pressControls("Save");

    expect(
      await findControl("Work, 7.75 h, 6:00 AM to 2:30 PM, 45 min unpaid break"),
    ).toBeOnTheScreen();
  });

  test("drop by a chosen break", async () => {
    const { phone } = await openStoredShift();

    await pressControls("30", "Save");

    expect(listAllEntries(phone)).toMatchObject([{ hours: 8 }]);
  });

  test("keep the break when the times change", async () => {
    await openStoredShift({ hours: 8 });

    await fillTimes("14:30", "20:00");

    expect(await findControl("Hours")).toHaveDisplayValue("5");
  });

  test("count the whole shift when left blank", async () => {
    const { phone } = await openStoredShift({ hours: 8 });

    await fillField("Hours", "");
    await pressControls("Save");

    expect(listAllEntries(phone)).toMatchObject([{ hours: 8.5 }]);
  });

  test("cannot exceed the shift", async () => {
    await openStoredShift();

    await fillField("Hours", "9");
    await pressControls("Save");

    expect(
      await screen.findByText("Enter 0 to 8.5 hours, the time from start to end."),
    ).toBeOnTheScreen();
  });

  test("are typed for all-day work, which has no times", async () => {
    const { phone } = await openStoredShift();

    await pressControls("All day");
    await fillField("Hours", "10");
    await pressControls("Save");

    expect(listAllEntries(phone)).toMatchObject([
      { allDay: true, start: null, end: null, hours: 10 },
    ]);
  });

  test("follow the times for part of a day of PTO", async () => {
    await openNewEntry();

    await pressControls("PTO", "All day");
    await fillTimes("12:00", "15:00");
    await pressControls("Save");

    expect(await findControl("PTO: 3 h")).toBeOnTheScreen();
  });
});

describe("midnight", () => {
  test.each(["06:00", "22:00"])("a shift from 22:00 to %s is refused", async (end) => {
    await openNewEntry();

    await fillTimes("22:00", end);
    await pressControls("Save");

    expect(await screen.findByText(END_ERROR)).toBeOnTheScreen();
  });

  test("accepting the split clears the error", async () => {
    await openNewEntry();
    await fillTimes("22:00", "06:00");
    await pressControls("Save");
    await screen.findByText(END_ERROR);

    await pressControls("Split at midnight");

    await waitFor(() => expect(screen.queryByText(END_ERROR)).not.toBeOnTheScreen());
  });

  test.each([
    ["new", openNewEntry],
    ["stored", openStoredShift],
  ])("a %s shift from 22:00 to 06:00 splits into two entries", async (_kind, openForm) => {
    const { phone } = await openForm();

    await fillTimes("22:00", "06:00");
    await pressControls("Split at midnight", "Save");

    expect(listAllEntries(phone)).toMatchObject([
      { date: "2027-01-08", start: "22:00", end: "24:00", hours: 2 },
      { date: "2027-01-09", start: "00:00", end: "06:00", hours: 6 },
    ]);
  });

  test("a picked end of 12:00 AM is the end of the day", async () => {
    await openNewEntry();

    await fillTimes("16:00", "00:00");
    await pressControls("Save");

    expect(await findControl("Work, 8 h, 4:00 PM to midnight")).toBeOnTheScreen();
  });

  test("an entry that ends at 24:00 reopens and saves unchanged", async () => {
    const { phone, entry } = await openStoredShift({ start: "22:00", end: "24:00" });

    await pressControls("Save");

    await findControl("Work, 2 h, 10:00 PM to midnight");
    expect(listAllEntries(phone)).toEqual([entry]);
  });
});

describe("overlap hint", () => {
  test("names the other entry", async () => {
    await openNewEntry([buildShift(TODAY)]);

    await fillTimes("14:00", "16:00");

    expect(await screen.findByText("Overlaps Work, 6:00 AM to 2:30 PM.")).toBeOnTheScreen();
  });

  test("covers the part of a night shift after midnight", async () => {
    await openNewEntry([{ type: "pto", date: "2027-01-09", allDay: true }]);

    await fillTimes("22:00", "06:00");
    await pressControls("Split at midnight");

    expect(await screen.findByText("Overlaps PTO, all day.")).toBeOnTheScreen();
  });

  test("ignores the entry being edited", async () => {
    await openStoredShift();

    await findControl("Hours");

    expect(screen.queryByText(/^Overlaps/)).not.toBeOnTheScreen();
  });
});

describe("project", () => {
  test("that was last worked on is chosen with one tap", async () => {
    const { phone } = await openNewEntry();
    const projectId = createProject(phone, "Maple Street");

    await pressControls("Maple Street", "Save");

    expect(listAllEntries(phone)).toMatchObject([{ projectId }]);
  });

  test("is found by search in a long list", async () => {
    const { phone } = await openNewEntry();
    const projectId = createProject(phone, "Maple Street");
    for (let lotNumber = 1; lotNumber <= 20; lotNumber++) createProject(phone, `Lot ${lotNumber}`);

    await pressControls("Project, No project");
    await fillField("Search name or job number", "maple");
    await pressControls("Maple Street", "Save");

    expect(listAllEntries(phone)).toMatchObject([{ projectId }]);
  });

  test("stays on an edited entry after it is deleted", async () => {
    const phone = await openAssignments();
    const projectId = createProject(phone, "Maple Street");
    createEntries(phone, [buildShift(TODAY, { projectId })]);
    phone.projects.deleteProject(projectId);

    await pressControls(/^Work · Maple Street/);
    await screen.findByText(/^This project was deleted/);
    await pressControls("30", "Save");

    expect(listAllEntries(phone)).toMatchObject([{ projectId, hours: 8 }]);
  });
});

test("a note needs text", async () => {
  await openNewEntry();

  await pressControls("Note", "Save");

  expect(await screen.findByText("Write the note.")).toBeOnTheScreen();
});

test("the error for an empty note clears when the type changes", async () => {
  await openNewEntry();
  await pressControls("Note", "Save");
  await screen.findByText("Write the note.");

  await pressControls("Work");

  await waitFor(() => expect(screen.queryByText("Write the note.")).not.toBeOnTheScreen());
});

test("editing the text keeps times that another phone changed meanwhile", async () => {
  const { phone, entry } = await openStoredShift();
  await fillField("Notes", "Hit rock");

  getEntryRepository(phone).updateEntry(entry.id, { end: "16:00" });
  await pressControls("Save");

  expect(listAllEntries(phone)).toMatchObject([{ end: "16:00", text: "Hit rock" }]);
});

test("an entry of a type from a newer app keeps its type through an edit", async () => {
  const phone = await openAssignments([buildShift(TODAY)]);
  const payload = { ...listAllEntries(phone)[0], type: "training" };
  phone.store.recordTable.putRecord({ entity: "timeEntry", payload });

  await pressControls(/^training, 8.5 h/);
  await fillField("End", "15:00");
  await pressControls("Save");

  expect(listAllEntries(phone)).toMatchObject([{ type: "training", hours: 9 }]);
});

test("moving an entry to another day says where it went", async () => {
  await openStoredShift();

  await fillField("Date", "2027-01-05");
  await pressControls("Save");

  expect(await screen.findByText("Saved to Tuesday, January 5")).toBeOnTheScreen();
});

test("a draft returns after the app is killed", async () => {
  const { phone } = await openNewEntry();
  await fillTimes("06:00", "14:30");
  await pressControls("30");
  await fillField("Notes", "Hit rock");

  await phone.relaunchApp("/assignments");
  await pressControls("Add entry", "Save");

  expect(listAllEntries(phone)).toMatchObject([
    { start: "06:00", end: "14:30", hours: 8, text: "Hit rock" },
  ]);
});

test("a deleted entry returns with Undo", async () => {
  await openStoredShift();
  await pressControls("Delete entry");
  await screen.findByText("Nothing logged");

  await pressControls("Undo");

  expect(await findControl(WORK_ROW)).toBeOnTheScreen();
});
