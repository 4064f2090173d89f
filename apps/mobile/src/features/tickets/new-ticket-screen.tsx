import { TicketRepository } from "@rodbook/client/tickets";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { FormScreen } from "../../forms/form-screen";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { useToday } from "../../state/use-today";
import { useProject } from "../projects/use-projects";
import { TicketFields } from "./components/ticket-fields";
import { ticketFormSchema } from "./ticket-form";

export function NewTicketScreen({ projectId }: { projectId: string }): ReactNode {
  const ticketRepository = useRepository(TicketRepository);
  const project = useProject(projectId);
  const today = useToday();
  const form = useDraftForm({
    draftKey: `newLocateTicket:${projectId}`,
    schema: ticketFormSchema,
    // No duration is assumed: a guessed expiry date could show a lapsed ticket as valid.
    initialValues: { ticketNumber: "", startDate: today, expiryDate: today, notes: "" },
    volatileFields: ["startDate", "expiryDate"],
    onSave: (fields) => ticketRepository.createTicket(projectId, fields),
  });
  if (!project) return <MissingRecordScreen noun="project" />;
  return (
    <FormScreen title="New 811 Ticket" form={form}>
      <TicketFields control={form.control} />
    </FormScreen>
  );
}
