import { TicketRepository } from "@rodbook/client/tickets";
import type { DepthUnit, LocateTicket } from "@rodbook/domain";
import { useState, type ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { FormDeleteButton } from "../../forms/form-delete-button";
import { FormScreen } from "../../forms/form-screen";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { useUndoableWrite } from "../../state/use-local-write";
import { HistoryButton } from "../history/components/history-button";
import { useProject } from "../projects/use-projects";
import { TicketFields } from "./components/ticket-fields";
import { completeDateChanges, ticketFormSchema } from "./ticket-form";
import { useTicket } from "./use-tickets";

interface EditTicketFormProps {
  ticket: LocateTicket;
  unit: DepthUnit;
  onRecordChanged: () => void;
}

function EditTicketForm({ ticket, unit, onRecordChanged }: EditTicketFormProps): ReactNode {
  const { id: ticketId, ticketNumber, startDate, expiryDate, notes } = ticket;
  const ticketRepository = useRepository(TicketRepository);
  const runUndoableWrite = useUndoableWrite();
  const form = useDraftForm({
    draftKey: `locateTicket:${ticketId}`,
    schema: ticketFormSchema,
    initialValues: { ticketNumber, startDate, expiryDate, notes },
    onSave: (fields, changes) =>
      ticketRepository.updateTicket(ticketId, completeDateChanges(fields, changes)),
  });

  function deleteTicket(): boolean {
    return runUndoableWrite({
      write: () => ticketRepository.deleteTicket(ticketId),
      undo: () => ticketRepository.restoreTicket(ticketId),
      message: "Ticket deleted",
    });
  }

  return (
    <FormScreen title="811 Ticket" form={form}>
      <TicketFields control={form.control} />
      <HistoryButton
        entity="locateTicket"
        recordId={ticketId}
        unit={unit}
        onRecordChanged={onRecordChanged}
      />
      <FormDeleteButton label="Delete ticket" form={form} onDelete={deleteTicket} />
    </FormScreen>
  );
}

export function EditTicketScreen({ ticketId }: { ticketId: string }): ReactNode {
  // The form reads its record once, so a restore mounts it again.
  const [reloadCount, setReloadCount] = useState(0);
  const ticket = useTicket(ticketId, reloadCount);
  const project = useProject(ticket?.projectId ?? "");
  if (!ticket || !project) return <MissingRecordScreen noun="ticket" />;
  return (
    <EditTicketForm
      key={reloadCount}
      ticket={ticket}
      unit={project.depthUnit}
      onRecordChanged={() => setReloadCount((count) => count + 1)}
    />
  );
}
