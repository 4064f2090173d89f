import { randomUUID } from "node:crypto";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";

import { createSignedInPhone, fillField, findControl, goBack, pressControls } from "../support/app";
import { shareExport, waitForExportEnd } from "../support/app/exports";
import { writeCacheFile } from "../support/app/photo-services";
import { createBoreFixture } from "../support/bore-fixture";
import { addPhoto, addPhotos } from "../support/photo-fixture";
import { buildShift, createEntries } from "../support/time-entry-fixture";

const DAY_MS = 24 * 60 * 60_000;

let phone, services, projectId, boreLogId, photoParent;

beforeEach(async () => {
  ({ phone } = await createSignedInPhone());
  phone.network.setOnline(false);
  phone.clockOffsetMs = new Date(2027, 2, 10, 12).getTime() - Date.now();
  services = phone.platformServices;
  ({ projectId, boreLogId } = createBoreFixture(phone, { depthsIn: [30, 42] }));
  photoParent = { projectId, parentType: "bore", parentId: boreLogId };
});

function listTemporaryFiles() {
  return phone.services.fileStore.listFileNames("cache");
}

/** Adds a photo record whose bytes have not reached the phone. */
function addAbsentPhoto() {
  const id = randomUUID();
  phone.store.records.createRecord("photo", id, {
    ...photoParent,
    remoteKey: `${projectId}/${id}`,
    width: 1920,
    height: 1440,
    sizeBytes: 10,
    takenAt: "2027-03-10T12:00:00.000Z",
  });
}

/** Holds the result of `mock`'s next call until the returned function is called. */
function deferNextResult(mock) {
  const runCall = mock.getMockImplementation();
  let releaseResult;
  const released = new Promise((resolve) => (releaseResult = resolve));
  mock.mockImplementationOnce(
    async (...parameters) => (await Promise.all([runCall(...parameters), released]))[0],
  );
  return async () => {
    await waitFor(async () => expect(await listTemporaryFiles()).toHaveLength(1));
    releaseResult();
    await waitFor(async () => expect(await listTemporaryFiles()).toEqual([]));
  };
}

describe("the bore log", () => {
  beforeEach(async () => {
    await phone.openApp(`/bores/${boreLogId}`);
    await pressControls("Sign and send");
  });

  test("previews on the second tap from the editor", async () => {
    await pressControls("Preview PDF");

    await waitFor(() =>
      expect(services.openedFiles).toMatchObject([
        { fileName: "Maple Street - Bore 1 - Bore log.pdf", mimeType: "application/pdf" },
      ]),
    );
  });

  test("prints a metric project on A4, with no margins option", async () => {
    phone.projects.updateProject(projectId, { depthUnit: "m" });

    await shareExport(phone, "Send PDF");

    expect(services.renderPdf).toHaveBeenCalledWith({
      html: expect.any(String),
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test("embeds a photo scaled for print", async () => {
    await addPhoto(phone, photoParent, Buffer.from("pit"));

    const { text } = await shareExport(phone, "Send PDF");

    expect(text).toContain('src="data:image/jpeg;base64,cGl0"');
    expect(services.compressImage.mock.lastCall[1]).toEqual({ maxEdgePx: 1000, quality: 0.6 });
  });

  test("says what to do when the markup is over 15 MB", async () => {
    await addPhoto(phone, photoParent, Buffer.from("pit"));
    const uri = await writeCacheFile(phone, Buffer.alloc(11_250_000));
    services.compressImage.mockResolvedValueOnce({ uri, width: 32, height: 24 });

    await pressControls("Send PDF");

    expect(await screen.findByText(/^This report is too large for one PDF/)).toBeOnTheScreen();
    expect(services.renderPdf).not.toHaveBeenCalled();
  });

  test("shrinks a JPEG that is over its byte limit", async () => {
    await addPhotos(phone, photoParent, 10);
    const uri = await writeCacheFile(phone, Buffer.alloc(900_001));
    services.compressImage.mockResolvedValueOnce({ uri, width: 1000, height: 750 });

    const { bytes } = await shareExport(phone, "Send PDF");

    expect(services.compressImage.mock.calls[1][1].maxEdgePx).toBe(750);
    expect(bytes.length).toBeLessThan(100_000);
  });

  test("leaves no temporary file after sending", async () => {
    await addPhotos(phone, photoParent, 2);

    await shareExport(phone, "Send PDF");

    expect(await listTemporaryFiles()).toEqual([]);
  });

  test("asks before printing a gap for a photo that cannot be decoded", async () => {
    await addPhoto(phone, photoParent);
    services.compressImage.mockRejectedValue(new Error("Could not load the image"));
    await pressControls("Send PDF");
    await screen.findByText(/^1 photo could not be read/);

    const { text } = await shareExport(phone, "Export anyway");

    expect(text).toContain("Photo not on this phone");
    expect(services.sharedFiles).toHaveLength(1);
  });

  test("exports once on a double tap", async () => {
    const button = await findControl("Send PDF");

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitForExportEnd();

    expect(services.renderPdf).toHaveBeenCalledTimes(1);
  });

  test("sends nothing after the user leaves during rendering", async () => {
    const finishRendering = deferNextResult(services.renderPdf);
    await pressControls("Send PDF");
    await findControl("Making the PDF");

    await goBack();
    await finishRendering();

    expect(services.sharedFiles).toEqual([]);
  });

  test("prepares no further photo after Cancel", async () => {
    await addPhotos(phone, photoParent, 3);
    const finishPhoto = deferNextResult(services.compressImage);
    await pressControls("Send PDF");
    await findControl("Preparing photo 1 of 3");

    await pressControls("Cancel export");
    await finishPhoto();

    expect(services.compressImage).toHaveBeenCalledTimes(1);
    expect(screen.queryAllByRole("alert")).toHaveLength(0);
  });

  test.each([
    ["renderPdf", /could not make the PDF/],
    ["shareFile", /share sheet did not open/],
  ])("says why, and leaves no file, when %s fails", async (serviceName, expectedMessage) => {
    await addPhoto(phone, photoParent);
    services[serviceName].mockRejectedValueOnce(new Error("Native failure"));

    await pressControls("Send PDF");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await listTemporaryFiles()).toEqual([]);
  });

  test("exports after a full disk is cleared", async () => {
    phone.isDiskFull = true;
    await pressControls("Send PDF");
    await screen.findByText(/out of storage/);

    phone.isDiskFull = false;
    await shareExport(phone, "Send PDF");

    expect(screen.queryAllByText(/out of storage/)).toHaveLength(0);
  });
});

describe("the project", () => {
  beforeEach(() => phone.openApp(`/project-export/${projectId}`));

  test("makes the daily report from today's rods only", async () => {
    phone.clockOffsetMs -= DAY_MS;
    const earlierBoreId = phone.boreLogs.createBoreLog(projectId, { name: "Earlier bore" }).id;
    phone.rods.appendRod(earlierBoreId, { depthIn: 20, pitchPct: 0 });
    phone.clockOffsetMs += DAY_MS;

    const { fileName, text } = await shareExport(phone, "Today", "Send PDF");

    expect(fileName).toBe("Maple Street - Daily report - 2027-03-10.pdf");
    expect(text).toContain("Bore 1");
    expect(text).not.toContain("Earlier bore");
  });

  test("makes a close-out for the picked dates", async () => {
    await pressControls("Pick dates");
    await fillField("First day", "2027-03-01");

    const { fileName } = await shareExport(phone, "Send PDF");

    expect(fileName).toBe("Maple Street - Close-out - 2027-03-01 to 2027-03-10.pdf");
  });

  test("refuses a last day before the first", async () => {
    await pressControls("Pick dates");

    await fillField("Last day", "2027-03-09");

    expect(screen.getByText("Pick a day on or after the first day.")).toBeOnTheScreen();
    expect(await findControl("Send PDF")).toBeDisabled();
  });

  test("leaves out a section that is turned off", async () => {
    const { text } = await shareExport(phone, "Bores", "Send PDF");

    expect(text).not.toContain("Bore log");
  });

  test("refuses a report with no sections", async () => {
    await pressControls(
      "Quantities",
      "Bores",
      "Plan view",
      "Utilities",
      "Tie-ins",
      "Vaults",
      "Traffic control",
      "Restorations",
    );

    expect(await findControl("Send PDF")).toBeDisabled();
  });

  test("counts the missing photos before the export", async () => {
    await addPhoto(phone, photoParent);
    addAbsentPhoto();
    addAbsentPhoto();

    expect(await screen.findByText(/^2 photos are not on this phone yet/)).toBeOnTheScreen();
  });

  test("prints a missing photo as a labeled gap", async () => {
    addAbsentPhoto();

    const { text } = await shareExport(phone, "Send PDF");

    expect(text).toContain("Photo not on this phone");
  });

  test("sends the CSV files as one ZIP", async () => {
    const { bytes } = await shareExport(phone, "Data files", "Send CSV");

    expect(strFromU8(unzipSync(bytes)["rods.csv"])).toContain("Bore 1,2,10,20,42,0,");
  });
});

test.each([
  ["Empty - Close-out.pdf", ["Send PDF"]],
  ["Empty - CSV.zip", ["Data files", "Send CSV"]],
  ["Empty.kml", ["Data files", "KML", "Send KML"]],
  ["Empty.geojson", ["Data files", "GeoJSON", "Send GeoJSON"]],
])("an empty project exports %s", async (expectedFileName, labels) => {
  const { id } = phone.projects.createProject({ name: "Empty", depthUnit: "ft" });
  await phone.openApp(`/projects/${id}`);

  const { fileName } = await shareExport(phone, "Export project", ...labels);

  expect(fileName).toBe(expectedFileName);
});

describe("the timesheet", () => {
  beforeEach(async () => {
    createEntries(phone, [buildShift("2027-03-03"), buildShift("2027-03-09", { projectId })]);
    await phone.openApp("/assignments");
  });

  test("prints this week's hours", async () => {
    const { fileName, text } = await shareExport(phone, "Export timesheet", "Send PDF");

    expect(fileName).toMatch(/ - Timesheet - 2027-03-07 to 2027-03-13\.pdf$/);
    expect(text).toContain(">8.50<");
  });

  test("lists the week of the selected day only", async () => {
    const { text } = await shareExport(phone, /March 3\b/, "Export timesheet", "Send CSV");

    expect(text.match(/2027-03-\d\d/g)).toEqual(["2027-03-03"]);
  });

  test("still names a project that was deleted", async () => {
    phone.projects.deleteProject(projectId);

    const { text } = await shareExport(phone, "Export timesheet", "Send CSV");

    expect(text).toContain("2027-03-09,Work,Maple Street,");
  });
});
