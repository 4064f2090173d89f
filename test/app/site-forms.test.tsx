import { WaypointRepository } from "@rodbook/client/waypoints";
import { act, screen } from "@testing-library/react-native";

import { createSignedInPhone, fillField, findControl, pressControls } from "../support/app";
import { createSiteRecordFixture } from "../support/site-record-fixture";
import { writeUnvalidated } from "../support/unvalidated-write";

let phone, projectId;

function createRecord(entity, fields = {}) {
  return createSiteRecordFixture(phone, projectId, entity, fields);
}

function listRecords(entity) {
  return phone.store.records.listRecords(entity);
}

function setDepthUnit(depthUnit) {
  phone.store.records.updateRecord("project", projectId, { depthUnit });
}

/** Opens Project Home, then presses the controls named `labels`. */
async function openProject(...labels) {
  await phone.openApp(`/projects/${projectId}`);
  await pressControls(...labels);
}

async function relaunchProject(...labels) {
  await phone.relaunchApp(`/projects/${projectId}`);
  await pressControls(...labels);
}

async function saveNotes() {
  await fillField("Notes", "Checked");
  await pressControls("Save");
}

beforeEach(async () => {
  ({ phone } = await createSignedInPhone());
  phone.network.setOnline(false);
  projectId = phone.projects.createProject({ name: "Maple Street", depthUnit: "ft_in" }).id;
});

describe("a new record", () => {
  test("saves every field of a utility", async () => {
    await openProject("Add utility", "Water", "Existing", "Affected", "Identified", "Parallel");
    await fillField("Depth, feet", "4");
    await fillField("Depth, inches", "6");
    await fillField("Size", "8");
    await fillField("Owner", " Lakeside Water ");

    await saveNotes();

    expect(listRecords("utility")).toMatchObject([
      {
        type: "water",
        exists: true,
        affected: true,
        identified: true,
        potholed: false,
        alignment: "parallel",
        depthIn: 54,
        diameterIn: 8,
        owner: "Lakeside Water",
        notes: "Checked",
      },
    ]);
  });

  test("saves every field of a tie-in", async () => {
    await openProject("Add tie-in", "Orange");
    await fillField("Label", "Cabinet");
    await fillField("Length, feet", "14");
    await screen.findByText("Within 4 m");
    await pressControls("Capture location");

    await saveNotes();

    const [tieIn] = listRecords("tieIn");
    expect(tieIn).toMatchObject({
      label: "Cabinet",
      lengthIn: 168,
      color: "#FF7900",
      notes: "Checked",
    });
    expect(new WaypointRepository(phone.store).getLocation(tieIn.id).lat).toBe(41.5871);
  });

  test("saves every field of a vault inspection", async () => {
    await openProject("Add vault inspection", "Fair");
    await fillField("Vault ID", "HH-3");
    await fillField("Size", "24 x 36");
    await fillField("Lid type", "Steel");
    await screen.findByText("Within 4 m");
    await pressControls("Capture location");

    await saveNotes();

    expect(listRecords("vaultInspection")).toMatchObject([
      { vaultId: "HH-3", condition: "fair", size: "24 x 36", lidType: "Steel", notes: "Checked" },
    ]);
    expect(listRecords("waypoint")).toMatchObject([{ parentType: "vault", lat: 41.5871 }]);
  });

  test("saves every field of a traffic control plan", async () => {
    await openProject(
      "Add traffic control plan",
      "Detour",
      "No",
      "Cones",
      "Signs",
      "Drums",
      "Signs",
    );
    await fillField("Other devices", "Pilot car, cones,");

    await saveNotes();

    expect(listRecords("trafficPlan")).toMatchObject([
      {
        planType: "Detour",
        laneClosure: false,
        devices: ["Cones", "Drums", "Pilot car"],
        notes: "Checked",
      },
    ]);
  });

  test("saves every field of a restoration", async () => {
    await openProject("Add restoration", "Grass", "Complete");
    await fillField("Length, feet", "6");
    await fillField("Width, inches", "9");

    await saveNotes();

    expect(listRecords("restoration")).toMatchObject([
      { surfaceType: "grass", lengthIn: 72, widthIn: 9, status: "complete", notes: "Checked" },
    ]);
  });

  test.each([
    ["Add utility", "Choose the type of utility."],
    ["Add tie-in", "Choose a color."],
    ["Add vault inspection", "Choose the vault's condition."],
    ["Add traffic control plan", "Choose whether a lane is closed."],
    ["Add restoration", "Choose the surface type."],
  ])("%s preselects no finding", async (addLabel, expectedMessage) => {
    await openProject(addLabel, "Save");
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("repeats the first remaining error under the header", async () => {
    await openProject("Add restoration", "Save");
    await screen.findByText("Not saved. Choose the surface type.");

    await pressControls("Grass");

    expect(await screen.findByText("Not saved. Enter the length.")).toBeOnTheScreen();
  });

  test("names the depth range in the project's unit", async () => {
    setDepthUnit("m");
    await openProject("Add utility", "Gas");
    await fillField("Depth", "31");
    await pressControls("Save");
    expect(await screen.findByText("Depth must be between 0 m and 30.48 m.")).toBeOnTheScreen();
  });

  test("reads 1,5 ft as 18 in", async () => {
    setDepthUnit("ft");
    await openProject("Add utility", "Gas");
    await fillField("Depth", "1,5");
    await pressControls("Save");
    expect(listRecords("utility")).toMatchObject([{ depthIn: 18 }]);
  });

  test.each([
    ["utility", { owner: "Heartland" }, "Add utility", "Owner"],
    ["vaultInspection", { size: "24 x 36" }, "Add vault inspection", "Size"],
    ["vaultInspection", { lidType: "Steel" }, "Add vault inspection", "Lid type"],
  ])("suggests the %s value %j", async (entity, fields, addLabel, fieldLabel) => {
    const [usedValue] = Object.values(fields);
    createRecord(entity, fields);
    await openProject(addLabel, usedValue);
    expect(await findControl(fieldLabel)).toHaveDisplayValue(usedValue);
  });
});

describe("a restoration's area", () => {
  test.each([
    ["in", "36", "24", "6 sq ft"],
    ["m", "2", "1,5", "3 sq m"],
  ])("in %s, %s × %s shows %s", async (depthUnit, length, width, expectedArea) => {
    setDepthUnit(depthUnit);
    await openProject("Add restoration");
    await fillField("Length", length);
    await fillField("Width", width);
    expect(await screen.findByText(expectedArea)).toBeOnTheScreen();
  });

  test("comes from the stored sides, not from their rounded text", async () => {
    setDepthUnit("m");
    createRecord("restoration", { lengthIn: 1200, widthIn: 30 });
    await openProject(/^Restorations/, /^Asphalt,/);
    expect(await screen.findByText("23.23 sq m")).toBeOnTheScreen();
  });
});

describe("an edit", () => {
  test("keeps a 30 in depth that was opened in meters", async () => {
    setDepthUnit("m");
    createRecord("utility", { depthIn: 30 });
    await openProject(/^Utilities/, /^Gas,/);
    await saveNotes();
    expect(listRecords("utility")).toMatchObject([{ depthIn: 30, notes: "Checked" }]);
  });

  test.each([
    ["utility", "type", "steam", /^Utilities/],
    ["tieIn", "color", "#123456", /^Tie-ins/],
    ["vaultInspection", "condition", "flooded", /^Vaults/],
    ["restoration", "status", "accepted", /^Restorations/],
  ])("shows and keeps a newer app's %s %s", async (entity, field, value, sectionLabel) => {
    const newerFields = { [field]: value, material: "steel" };
    writeUnvalidated(phone, entity, createRecord(entity), newerFields);
    await openProject(sectionLabel, new RegExp(value));
    expect(await findControl(value)).toBeChecked();

    await saveNotes();

    expect(listRecords(entity)).toMatchObject([{ ...newerFields, notes: "Checked" }]);
  });

  test("keeps a field that a teammate changed meanwhile", async () => {
    const utilityId = createRecord("utility");
    await openProject(/^Utilities/, /^Gas,/);
    await act(async () => phone.store.records.updateRecord("utility", utilityId, { depthIn: 40 }));
    await saveNotes();
    expect(listRecords("utility")).toMatchObject([{ depthIn: 40, notes: "Checked" }]);
  });

  test("restores a record that a teammate deleted meanwhile", async () => {
    const utilityId = createRecord("utility");
    await openProject(/^Utilities/, /^Gas,/);
    await act(async () => phone.store.records.deleteRecords("utility", [utilityId]));
    await screen.findByText("This utility was deleted. Saving brings it back.");
    await saveNotes();
    expect(listRecords("utility")).toMatchObject([{ notes: "Checked" }]);
  });
});

describe("after a kill", () => {
  test("every field of a new record returns", async () => {
    await openProject("Add utility", "Fiber", "Potholed");
    await fillField("Depth, feet", "3");
    await fillField("Owner", "Prairie");

    await relaunchProject("Add utility", "Save");

    expect(listRecords("utility")).toMatchObject([
      { type: "fiber", potholed: true, depthIn: 36, owner: "Prairie" },
    ]);
  });

  test("a draft does not appear in another record's form", async () => {
    createRecord("utility");
    createRecord("utility", { type: "water" });
    await openProject(/^Utilities/, /^Gas,/);
    await fillField("Notes", "Steel main");

    await relaunchProject(/^Utilities/, /^Water,/);

    expect(await findControl("Notes")).toHaveDisplayValue("");
  });

  test("a traffic plan's draft keeps the date on which it was started", async () => {
    jest.spyOn(phone.store.clock, "getTimeMs").mockReturnValue(new Date(2020, 2, 14, 12).getTime());
    await openProject("Add traffic control plan", "Yes");

    await relaunchProject("Add traffic control plan", "Save");

    expect(listRecords("trafficPlan")).toMatchObject([{ date: "2020-03-14", laneClosure: true }]);
  });
});
