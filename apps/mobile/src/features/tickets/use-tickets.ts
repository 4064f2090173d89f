import { TicketRepository } from "@rodbook/client/tickets";
import { getLocateTicketStatus, type LocateTicket, type LocateTicketStatus } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useToday } from "../../state/use-today";

export function useTickets(projectId: string): LocateTicket[] {
  const ticketRepository = useRepository(TicketRepository);
  return useLocalQuery({
    queryKey: ["locateTickets", projectId],
    topics: ["locateTicket"],
    readData: () => ticketRepository.listTickets(projectId),
  });
}

/** A new `reloadCount` reads the ticket in the same render. */
export function useTicket(ticketId: string, reloadCount: number): LocateTicket | null {
  const ticketRepository = useRepository(TicketRepository);
  return useLocalQuery({
    queryKey: ["locateTicket", ticketId, reloadCount],
    topics: ["locateTicket"],
    readData: () => ticketRepository.getTicket(ticketId),
  });
}

/** Returns today's status, or null for a project with no tickets. */
export function useTicketStatus(projectId: string): LocateTicketStatus | null {
  return getLocateTicketStatus(useTickets(projectId), useToday());
}
