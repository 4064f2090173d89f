import { SignOffRepository } from "@rodbook/client/sign-offs";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createSignedInPhone, fillField, findControl, pressControls } from "../support/app";
import { shareExport } from "../support/app/exports";
import { createBoreFixture } from "../support/bore-fixture";

const STROKE = [
  [100, 200],
  [200, 100],
  [300, 200],
];
const STORED_STROKE = [
  [6, 194],
  [106, 94],
  [206, 194],
];
const PRINTED_STROKE = "M6 194L106 94L206 194";
const CHANGE_WARNING = "This log changed after you opened it. Check it again before you sign.";

let phone, user, projectId, boreLogId, rodIds;

beforeEach(async () => {
  ({ phone, user } = await createSignedInPhone());
  ({ projectId, boreLogId, rodIds } = createBoreFixture(phone, { depthsIn: [30, 42] }));
});

async function drawStroke(points = STROKE) {
  await findControl("Signature box");
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId("signature-stroke"),
      points.map(([x, y]) => ({ x, y })),
    ),
  );
}

async function fillForm(name = "Inés Ortega") {
  await fillField("Name", name);
  await drawStroke();
}

async function submitSignature(name = "Inés Ortega") {
  await fillForm(name);
  await pressControls("Sign bore log");
  await screen.findByText(`Signed by ${name}`);
}

function listSignOffs() {
  return new SignOffRepository(phone.store).listSignOffs(boreLogId);
}

async function openOnSecondPhone() {
  await phone.syncNow();
  screen.unmount();
  const { phone: secondPhone } = await createSignedInPhone(user);
  await secondPhone.openApp(`/bores/${boreLogId}/report`);
}

async function syncRodFromSecondPhone() {
  await phone.syncNow();
  const { phone: secondPhone } = await createSignedInPhone(user);
  secondPhone.rods.appendRod(boreLogId, { depthIn: 50, pitchPct: 0 });
  await secondPhone.syncNow();
  await phone.syncNow();
}

describe("a bore that is still drilling", () => {
  beforeEach(async () => {
    phone.network.setOnline(false);
    await phone.openApp(`/bores/${boreLogId}`);
    await pressControls("Sign and send", "Sign as foreman");
  });

  test("goes from the editor to a signed PDF with no signal", async () => {
    await pressControls("Mark complete and sign");
    await submitSignature();

    const { text } = await shareExport(phone, "Send PDF");

    expect(text).toContain("Foreman: Inés Ortega");
    expect(text).toContain(PRINTED_STROKE);
    expect(text).toContain(">Complete<");
  });

  test("offers the signed-in user's name to the foreman", async () => {
    await pressControls("Sign while still drilling");

    expect(await findControl("Name")).toHaveDisplayValue(user.name);
  });

  test("stays drilling for the inspector once the foreman has signed it that way", async () => {
    await pressControls("Sign while still drilling");
    await submitSignature();

    await pressControls("Sign as inspector");

    expect(await findControl("Signature box")).toBeOnTheScreen();
    expect(screen.getByText("Drilling")).toBeOnTheScreen();
  });
});

describe("a complete bore", () => {
  beforeEach(async () => {
    phone.boreLogs.updateBoreLog(boreLogId, { status: "complete" });
    await phone.openApp(`/bores/${boreLogId}/report`);
    await pressControls("Sign as inspector");
  });

  test("asks for a name and a signature", async () => {
    await pressControls("Sign bore log");

    expect(await screen.findByText("Enter the name of the person signing.")).toBeOnTheScreen();
    expect(screen.getByText("Sign in the box with your finger.")).toBeOnTheScreen();
  });

  test("does not take a stray touch as a signature", async () => {
    await drawStroke([[100, 100]]);

    await pressControls("Sign bore log");

    expect(await screen.findByText(/too small for a signature/)).toBeOnTheScreen();
  });

  test("keeps the dot of an i", async () => {
    await drawStroke([[200, 150]]);

    await submitSignature();

    expect(listSignOffs()[0].strokes).toEqual([[[106, 144]], STORED_STROKE]);
  });

  test("drops the strokes drawn before Clear", async () => {
    await drawStroke([
      [10, 10],
      [500, 300],
    ]);
    await pressControls("Clear signature");

    await submitSignature();

    expect(listSignOffs()[0].strokes).toEqual([STORED_STROKE]);
  });

  test("lets the signer read the full log", async () => {
    await pressControls("Read the full log");

    await waitFor(() =>
      expect(phone.platformServices.openedFiles).toMatchObject([
        { fileName: "Maple Street - Bore 1 - Bore log.pdf" },
      ]),
    );
  });

  test("restores the name and the strokes after a kill", async () => {
    await fillForm();

    await phone.relaunchApp(`/bores/${boreLogId}/report`);
    await pressControls("Sign as inspector", "Sign bore log");

    await screen.findByText("Signed by Inés Ortega");
    expect(listSignOffs()[0].strokes).toEqual([STORED_STROKE]);
  });

  test("does not apply a restored signature to a log that has since changed", async () => {
    await fillForm();
    await phone.relaunchApp(`/bores/${boreLogId}/report`);
    phone.rods.appendRod(boreLogId, { depthIn: 50, pitchPct: 0 });

    await pressControls("Sign as inspector", "Sign bore log");

    await screen.findByText("The log has changed, so it needs a new signature.");
    expect(listSignOffs()).toEqual([]);
  });

  test("tells the signer when a sync changes the log before the first stroke", async () => {
    await syncRodFromSecondPhone();

    expect(await screen.findByText(CHANGE_WARNING)).toBeOnTheScreen();
    expect(screen.getByText("30 ft · 3 rods · 0 crossings")).toBeOnTheScreen();
  });

  test("takes a new signature for a log that a sync changed after the first one", async () => {
    await drawStroke([
      [10, 10],
      [500, 300],
    ]);
    await syncRodFromSecondPhone();

    await pressControls("Sign the updated log");
    await submitSignature();

    expect(listSignOffs()[0].strokes).toEqual([STORED_STROKE]);
  });

  test("keeps the signature for another try when the disk is full", async () => {
    await fillForm();
    phone.isDiskFull = true;
    await pressControls("Sign bore log");
    await screen.findByText(/out of storage/);

    phone.isDiskFull = false;
    await pressControls("Sign bore log");

    expect(await screen.findByText("Signed by Inés Ortega")).toBeOnTheScreen();
  });

  describe("once signed", () => {
    beforeEach(() => submitSignature());

    test("says that it changed after a rod is edited", async () => {
      phone.store.records.updateRecord("rod", rodIds[0], { depthIn: 31 });

      expect(await screen.findByText("Changed after signing")).toBeOnTheScreen();
    });

    test("prints no signature after an edit", async () => {
      phone.boreLogs.updateBoreLog(boreLogId, { exitNotes: "Moved the pit" });

      const { text } = await shareExport(phone, "Send PDF");

      expect(text).toContain("Changed after signing");
      expect(text).not.toContain(PRINTED_STROKE);
    });

    test("stays signed after a unit change", async () => {
      phone.projects.updateProject(projectId, { depthUnit: "m" });

      const { text } = await shareExport(phone, "Send PDF");

      expect(text).toContain(PRINTED_STROKE);
      expect(screen.getByText("Signed by Inés Ortega")).toBeOnTheScreen();
    });

    test("is signed on a second device after a sync", async () => {
      await openOnSecondPhone();

      expect(await screen.findByText("Signed by Inés Ortega")).toBeOnTheScreen();
    });

    test("replaces the signature when the role signs again", async () => {
      await pressControls(/^Inspector, Signed/, "Sign again");

      await submitSignature("Crew Locator");

      expect(listSignOffs()).toMatchObject([{ signerName: "Crew Locator" }]);
    });

    test("removes the signature", async () => {
      await pressControls(/^Inspector, Signed/, "Remove signature");

      expect(await findControl("Inspector, Not signed")).toBeOnTheScreen();
    });

    test("syncs the Undo of a removal that was already sent", async () => {
      await pressControls(/^Inspector, Signed/, "Remove signature");
      await phone.syncNow();

      await pressControls("Undo");
      await openOnSecondPhone();

      expect(await screen.findByText("Signed by Inés Ortega")).toBeOnTheScreen();
    });
  });
});
