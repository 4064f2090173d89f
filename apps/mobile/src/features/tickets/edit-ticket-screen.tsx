import { TicketRepository } from "@rodbook/client/tickets";
import type { LocateTicket } from "@rodbook/domain";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { FormDeleteButton } from "../../forms/form-delete-button";
import { FormScreen } from "../../forms/form-screen";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { TicketFields } from "./components/ticket-fields";
import { completeDateChanges, ticketFormSchema } from "./ticket-form";
import { useTicket } from "./use-tickets";

function EditTicketForm({ ticket }: { ticket: LocateTicket }): ReactNode {
  const { id: ticketId, ticketNumber, startDate, expiryDate, notes } = ticket;
  const ticketRepository = useRepository(TicketRepository);
  const form = useDraftForm({
    draftKey: `locateTicket:${ticketId}`,
    schema: ticketFormSchema,
    initialValues: { ticketNumber, startDate, expiryDate, notes },
    onSave: (fields, changes) =>
      ticketRepository.updateTicket(ticketId, completeDateChanges(fields, changes)),
  });
  return (
    <FormScreen title="811 ticket" form={form}>
      <TicketFields control={form.control} />
      <FormDeleteButton
        label="Delete ticket"
        form={form}
        deletedMessage="Ticket deleted"
        onDelete={() => ticketRepository.deleteTicket(ticketId)}
        onRestore={() => ticketRepository.restoreTicket(ticketId)}
      />
    </FormScreen>
  );
}

export function EditTicketScreen({ ticketId }: { ticketId: string }): ReactNode {
  const ticket = useTicket(ticketId);
  return ticket ? <EditTicketForm ticket={ticket} /> : <MissingRecordScreen noun="ticket" />;
}
