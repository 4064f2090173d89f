import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { DateField } from "../../../forms/date-field";
import { TextField } from "../../../forms/text-field";
import type { TicketFormValues } from "../ticket-form";

export function TicketFields({ control }: { control: Control<TicketFormValues> }): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="ticketNumber"
        label="Ticket number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="startDate" label="Valid from" />
      <DateField
        control={control}
        name="expiryDate"
        label="Valid through"
        hint="Copy both dates from the ticket. How long one lasts differs by state."
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
