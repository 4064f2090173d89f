import { z } from "zod";

import { notesFieldSchema, textFieldSchema } from "../../forms/field-schemas";

export const ticketFormSchema = z
  .object({
    ticketNumber: textFieldSchema.min(1, "Enter the ticket number."),
    startDate: z.string(),
    expiryDate: z.string(),
    notes: notesFieldSchema,
  })
  .refine(({ startDate, expiryDate }) => expiryDate >= startDate, {
    path: ["expiryDate"],
    message: "A ticket cannot expire before it starts.",
  });

export type TicketFormValues = z.output<typeof ticketFormSchema>;

/** Saves both dates if either changed, so that a teammate's edit cannot leave them out of order. */
export function completeDateChanges(
  { startDate, expiryDate }: TicketFormValues,
  changes: Partial<TicketFormValues>,
): Partial<TicketFormValues> {
  return changes.startDate || changes.expiryDate ? { ...changes, startDate, expiryDate } : changes;
}
