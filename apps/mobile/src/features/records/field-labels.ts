const FIELD_LABELS = new Map(
  Object.entries({
    name: "Name",
    jobNumber: "Job number",
    client: "Client",
    depthUnit: "Depth unit",
    date: "Date",
    rodLengthFt: "Rod length",
    entryNotes: "Entry notes",
    exitNotes: "Exit notes",
    notes: "Notes",
    depthIn: "Depth",
    pitchPct: "Pitch",
  }),
);

/** Returns the user-facing name of a record field, or null for a field that users never see. */
export function getFieldLabel(field: string): string | null {
  return FIELD_LABELS.get(field) ?? null;
}
