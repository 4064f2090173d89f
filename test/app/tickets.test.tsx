import { TicketRepository } from "@rodbook/client/tickets";
import { addCalendarDays, toCalendarDate } from "@rodbook/domain";
import { screen } from "@testing-library/react-native";

import { expectText, fillField, findControl, pressControls } from "../support/app";
import { createBore } from "../support/app/bore-editor";

describe("811 tickets", () => {
  async function createTicket(daysToExpiry: number) {
    const bore = await createBore();
    const expiryDate = addCalendarDays(toCalendarDate(Date.now()), daysToExpiry);
    const fields = { ticketNumber: "A1", startDate: "2020-01-01", expiryDate };
    new TicketRepository(bore.phone.store).createTicket(bore.projectId, fields);
    return { ...bore, openHome: () => bore.phone.openApp(`/projects/${bore.projectId}`) };
  }

  test("a project with none shows no warning", async () => {
    const { phone, projectId } = await createBore();

    await phone.openApp(`/projects/${projectId}`);

    await findControl("811 Tickets, 0");
    expect(screen.queryByText(/811 ticket /)).toBeNull();
  });

  test("Project Home warns two days before the last one expires", async () => {
    const { openHome } = await createTicket(2);

    await openHome();

    await expectText("811 ticket A1 expires in 2 days.");
  });

  test("the editor says when none is valid", async () => {
    const { openEditor } = await createTicket(-1);

    await openEditor();

    await expectText("No 811 ticket is valid today");
  });

  test("a new one replaces the warning", async () => {
    const { openHome } = await createTicket(-1);
    await openHome();

    await pressControls("Add 811 ticket");
    await fillField("Ticket number", "A2");
    await fillField("Valid through", "2099-03-15");
    await pressControls("Save");

    await expectText("Valid through Mar 15, 2099");
    expect(screen.queryByText(/^No 811 ticket/)).toBeNull();
  });

  test("the warning opens the form for a new one", async () => {
    const { openHome } = await createTicket(-1);
    await openHome();

    await pressControls("Add new ticket");

    expect(await findControl("Ticket number")).toHaveDisplayValue("");
  });

  test("a refused save repeats the field's error under the header", async () => {
    const { openHome } = await createTicket(10);
    await openHome();

    await pressControls("Add 811 ticket", "Save");

    await expectText("Not saved. Enter the ticket number.");
  });

  test("an expiry before the start is refused", async () => {
    const { openHome } = await createTicket(10);
    await openHome();

    await pressControls(/^811 Tickets/, /^A1, Valid/);
    await fillField("Valid through", "2019-12-31");
    await pressControls("Save");

    await expectText("A ticket cannot expire before it starts.");
  });

  test("a deleted one leaves the list", async () => {
    const { openHome } = await createTicket(10);
    await openHome();

    await pressControls(/^811 Tickets/, /^A1, Valid/, "Delete ticket");

    await expectText("No 811 tickets yet");
  });
});
