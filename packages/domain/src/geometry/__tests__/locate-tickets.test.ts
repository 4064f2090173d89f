import { getLocateTicketStatus } from "../locate-tickets";

const TICKET = { ticketNumber: "A1", startDate: "2027-03-01", expiryDate: "2027-03-15" };

test("has no status with no tickets", () => {
  expect(getLocateTicketStatus([], "2027-03-01")).toBeNull();
});

test.each([
  ["2027-02-28", "noneValid", "No 811 ticket is valid today. The next one starts Mar 1, 2027."],
  ["2027-03-01", "valid", "811 ticket valid through Mar 15, 2027."],
  ["2027-03-12", "valid", "811 ticket valid through Mar 15, 2027."],
  ["2027-03-13", "expiring", "811 ticket A1 expires in 2 days."],
  ["2027-03-14", "expiring", "811 ticket A1 expires tomorrow."],
  ["2027-03-15", "expiring", "811 ticket A1 expires today."],
  ["2027-03-16", "noneValid", "No 811 ticket is valid today. The last one expired Mar 15, 2027."],
])("reports a ticket for March 1 to 15 on %s as %s", (today, kind, message) => {
  expect(getLocateTicketStatus([TICKET], today)).toMatchObject({ kind, message });
});

test.each([
  ["2027-03-12", "Valid through Mar 15, 2027"],
  ["2027-03-14", "811 ticket expires tomorrow"],
  ["2027-03-16", "No 811 ticket is valid today"],
])("summarizes a ticket for March 1 to 15 on %s as %s", (today, expectedSummary) => {
  expect(getLocateTicketStatus([TICKET], today).summary).toBe(expectedSummary);
});

test("does not warn when a renewal starts the day after the expiry", () => {
  const renewal = { ticketNumber: "A2", startDate: "2027-03-16", expiryDate: "2027-03-30" };

  expect(getLocateTicketStatus([renewal, TICKET], "2027-03-15").kind).toBe("valid");
});

test("warns when a renewal leaves a day uncovered", () => {
  const renewal = { ticketNumber: "A2", startDate: "2027-03-17", expiryDate: "2027-03-30" };

  expect(getLocateTicketStatus([renewal, TICKET], "2027-03-15").kind).toBe("expiring");
});
