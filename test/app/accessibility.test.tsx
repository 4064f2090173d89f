import { isHiddenFromAccessibility, render, screen, waitFor } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";
import { Pressable, View } from "react-native";

import { createFullProject } from "../acceptance/create-full-project";
import { createSignedInPhone, pressControls, ROUTES_DIRECTORY, TestPhone } from "../support/app";

const UNKNOWN_TOKEN = "V1StGXR8aZ5jdHi6BxmyT";

/** For each route, a label or text that appears once its screen has loaded. */
const CONTENT_BY_ROUTE = {
  "/accept-share/[token]": "Go back",
  "/assignments": "Next month",
  "/attach-files/[projectId]": "Attach",
  "/bores/[boreLogId]": /^Rod 1,/,
  "/bores/[boreLogId]/details": "Bore name",
  "/bores/[boreLogId]/gps": /^Point 1,/,
  "/bores/[boreLogId]/report": "Send PDF",
  "/bores/[boreLogId]/sign/[role]": "Signature box",
  "/crossings/[crossingId]": "Delete crossing",
  "/crossings/new": "Station",
  "/documents": /^Inbox/,
  "/documents/[folderId]": /^Options for/,
  "/failed-changes": "Nothing to review",
  "/project-export/[projectId]": "Send PDF",
  "/project-map/[projectId]": /^Bore 1/,
  "/project-settings/[projectId]": "Delete project",
  "/project-share/[projectId]": "Create link",
  "/projects": /^Maple Street/,
  "/projects/[projectId]": "Add bore",
  "/projects/[projectId]/bores": /^Bore 1/,
  "/projects/[projectId]/deleted": "Nothing deleted",
  "/projects/[projectId]/files": /^Options for/,
  "/projects/[projectId]/restorations": "Add restoration",
  "/projects/[projectId]/tickets": "Add 811 ticket",
  "/projects/[projectId]/tie-ins": "Add tie-in",
  "/projects/[projectId]/traffic-plans": "Add traffic control plan",
  "/projects/[projectId]/utilities": /^Gas,/,
  "/projects/[projectId]/vaults": "Add vault inspection",
  "/projects/deleted": "Nothing deleted",
  "/projects/new": "Project name",
  "/replaced-changes": "Nothing to review",
  "/restorations/[restorationId]": "Delete restoration",
  "/restorations/new": "Asphalt",
  "/settings": "Sign out",
  "/settings/privacy": "Diagnostics",
  "/tickets/[ticketId]": "Delete ticket",
  "/tickets/new": "Ticket number",
  "/tie-ins/[tieInId]": "Delete tie-in",
  "/tie-ins/new": "Orange",
  "/time-entries/[entryId]": "Delete entry",
  "/time-entries/new": "All day",
  "/traffic-plans/[planId]": "Delete traffic control plan",
  "/traffic-plans/new": "Plan type",
  "/utilities/[utilityId]": "Delete utility",
  "/utilities/new": "Potholed",
  "/vaults/[inspectionId]": "Delete vault inspection",
  "/vaults/new": "Vault ID",
};
const SIGN_IN_ROUTE = "/sign-in";
const REDIRECT_ROUTES = ["", "/s/[token]"];

function listRoutes(): string[] {
  return getMockContext(ROUTES_DIRECTORY)
    .keys()
    .filter((filePath) => !/\/[_+]/.test(filePath))
    .map((filePath) => filePath.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, ""));
}

/** Opens `route` on a project that has one record of every entity. */
async function openRoute(route: string) {
  const { phone } = await createSignedInPhone();
  const { projectId } = await createFullProject(phone);
  const getRecordId = (entity) => phone.store.records.listRecords(entity)[0].id;
  const parameters = {
    projectId,
    boreLogId: getRecordId("boreLog"),
    crossingId: getRecordId("crossing"),
    entryId: getRecordId("timeEntry"),
    folderId: getRecordId("folder"),
    inspectionId: getRecordId("vaultInspection"),
    planId: getRecordId("trafficPlan"),
    restorationId: getRecordId("restoration"),
    ticketId: getRecordId("locateTicket"),
    tieInId: getRecordId("tieIn"),
    utilityId: getRecordId("utility"),
    role: "foreman",
    token: UNKNOWN_TOKEN,
  };
  const path = route.replace(/\[(\w+)\]/g, (_match, name) => parameters[name]);
  await phone.openApp(path.endsWith("/new") ? `${path}?projectId=${projectId}` : path);
}

async function waitForContent(content: string | RegExp) {
  await waitFor(() =>
    expect(
      [...screen.queryAllByLabelText(content), ...screen.queryAllByText(content)].length,
    ).toBeGreaterThan(0),
  );
}

/** `Pressable` gives its host view an `onClick`. A text input has its role from the platform. */
function isControl({ type, props }): boolean {
  return type === "TextInput" || (typeof type === "string" && props.onClick !== undefined);
}

/** Returns the role and label of each control that a screen reader reaches and that lacks one. */
function listIncompleteControls() {
  return screen.root
    .findAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map(({ type, props }) => ({
      role: type === "TextInput" ? "textbox" : (props.role ?? props.accessibilityRole),
      label: props["aria-label"] ?? props.accessibilityLabel,
    }))
    .filter(({ role, label }) => !role || !label);
}

test("the check reports a control with no role and one with no label", () => {
  render(
    <View>
      <Pressable aria-label="Save" />
      <Pressable role="button" />
    </View>,
  );

  expect(listIncompleteControls()).toEqual([{ label: "Save" }, { role: "button" }]);
});

test("every route is checked", () => {
  const expectedRoutes = [...Object.keys(CONTENT_BY_ROUTE), SIGN_IN_ROUTE, ...REDIRECT_ROUTES];

  expect(listRoutes().sort()).toEqual(expectedRoutes.sort());
});

describe("every control has a role and a label", () => {
  test.each(Object.entries(CONTENT_BY_ROUTE))("at %s", async (route, content) => {
    await openRoute(route);
    await waitForContent(content);

    expect(listIncompleteControls()).toEqual([]);
  });

  test(`at ${SIGN_IN_ROUTE}`, async () => {
    await new TestPhone().openApp(SIGN_IN_ROUTE);
    await waitForContent("Password");

    expect(listIncompleteControls()).toEqual([]);
  });

  test.each([
    ["Profile", ["Profile"], "Place a utility"],
    ["Details", ["Details"], "Edit details"],
    ["rod actions", [/^Rod 1,/], "Insert above"],
    ["Note sheet", [/^Rod 1,/, "Note"], "Save note"],
  ])("in the bore editor's %s", async (_name, pressedLabels, content) => {
    await openRoute("/bores/[boreLogId]");
    await pressControls(...pressedLabels);
    await waitForContent(content);

    expect(listIncompleteControls()).toEqual([]);
  });
});
