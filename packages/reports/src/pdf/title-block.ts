import type { DateRange, LocateTicket } from "@rodbook/domain";

import { sortBy } from "../collections";
import { formatDateRange } from "../date-range";
import {
  COLUMN_GAP_PX,
  createFieldGrid,
  createNotes,
  createRow,
  createSpacer,
  createTextCell,
  stackBlocks,
  type Block,
} from "./layout";
import type { ReportContext } from "./report-context";

const DATE_WIDTH_PX = 220;

interface Letterhead {
  companyName: string;
  /** The kind of document, such as "Bore log". */
  documentName: string;
  /** The bore, project or person that the document is about. */
  subject: string;
  dateText: string;
}

export function createLetterhead(
  { companyName, documentName, subject, dateText }: Letterhead,
  widthPx: number,
): Block {
  return stackBlocks([
    createRow([
      createTextCell(companyName, "heading", widthPx - DATE_WIDTH_PX - COLUMN_GAP_PX),
      { ...createTextCell(dateText, "heading", DATE_WIDTH_PX), isRightAligned: true },
    ]),
    createSpacer(4),
    createRow([createTextCell(`${documentName}: ${subject}`, "title", widthPx)], {
      paddingBottomPx: 5,
      rule: "dark",
    }),
  ]);
}

function describeTicket({ ticketNumber, startDate, expiryDate }: LocateTicket): string {
  return `${ticketNumber} (valid ${formatDateRange({ firstDate: startDate, lastDate: expiryDate })})`;
}

/** Lays out the project's identifiers, and the 811 tickets that are valid on any day of `dateRange`. */
export function createProjectBlocks(
  { snapshot: { project, records }, widthPx }: ReportContext,
  dateRange: DateRange | null,
): Block[] {
  const tickets = sortBy(records.locateTicket, ({ startDate, id }) => `${startDate} ${id}`).filter(
    ({ startDate, expiryDate }) =>
      !dateRange || (startDate <= dateRange.lastDate && dateRange.firstDate <= expiryDate),
  );
  return [
    ...createFieldGrid(
      [
        ["Project", project.name],
        ["Job number", project.jobNumber],
        ["Client", project.client],
        ["Permit", project.permitNumber],
      ],
      widthPx,
    ),
    ...createNotes([["811 tickets", tickets.map(describeTicket).join("; ")]], widthPx),
  ];
}
