import type { EntityFields, LocateTicket } from "@rodbook/domain";

import { Repository } from "../records/repository";

export type TicketFields = Omit<EntityFields<"locateTicket">, "projectId">;

export class TicketRepository extends Repository {
  /** Returns the project's locate tickets, latest expiry first. */
  listTickets(projectId: string): LocateTicket[] {
    return this.store.records
      .listByProject("locateTicket", projectId)
      .sort((left, right) => (left.expiryDate + left.id < right.expiryDate + right.id ? 1 : -1));
  }

  getTicket(ticketId: string): LocateTicket | null {
    return this.store.records.getLiveRecord("locateTicket", ticketId);
  }

  createTicket(projectId: string, fields: TicketFields): LocateTicket {
    const { records, generateId } = this.store;
    return records.createRecord("locateTicket", generateId(), { ...fields, projectId });
  }

  updateTicket(ticketId: string, changes: Partial<TicketFields>): void {
    this.store.records.updateRecord("locateTicket", ticketId, changes);
  }

  deleteTicket(ticketId: string): void {
    this.store.records.deleteRecords("locateTicket", [ticketId]);
  }

  restoreTicket(ticketId: string): void {
    this.store.records.restoreRecords("locateTicket", [ticketId]);
  }
}
