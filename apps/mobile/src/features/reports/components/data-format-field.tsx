import type { ExportFormat } from "@rodbook/reports";
import {
  ChoiceChips,
  Field,
  listChoices,
  ListRow,
  Message,
  RowGroup,
  type ListRowProps,
} from "@rodbook/ui";
import type { ReactNode } from "react";

export const FORMAT_LABELS: Record<ExportFormat, string> = {
  csv: "CSV",
  kml: "KML",
  geojson: "GeoJSON",
};

const FORMAT_DESCRIPTIONS: Record<ExportFormat, ListRowProps> = {
  csv: {
    icon: "table",
    title: "For spreadsheets",
    description:
      "One ZIP with a file for each kind of record: bores, rods, utilities and the rest.",
  },
  kml: {
    icon: "earth",
    title: "For Google Earth",
    description: "Bore paths, utilities, tie-ins and vaults, in their marking colors.",
  },
  geojson: {
    icon: "vector-polyline",
    title: "For GIS software",
    description: "Bore paths, utilities, tie-ins and vaults, each with its details.",
  },
};

interface DataFormatFieldProps {
  format: ExportFormat;
  hasWaypoints: boolean;
  onChange: (format: ExportFormat) => void;
}

export function DataFormatField({
  format,
  hasWaypoints,
  onChange,
}: DataFormatFieldProps): ReactNode {
  return (
    <>
      <Field label="Format">
        <ChoiceChips
          label="Format"
          choices={listChoices(FORMAT_LABELS)}
          value={format}
          onChange={onChange}
        />
      </Field>
      <RowGroup>
        <ListRow {...FORMAT_DESCRIPTIONS[format]} />
      </RowGroup>
      {format !== "csv" && !hasWaypoints && (
        <Message
          tone="warning"
          text="This project has no GPS points yet, so the map will be empty."
        />
      )}
    </>
  );
}
