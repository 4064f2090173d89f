import {
  formatCalendarDate,
  formatDistance,
  formatLength,
  formatNumber,
  getLabel,
  GROUND_TYPE_LABELS,
  groupBy,
  SURFACE_TYPE_LABELS,
  type Restoration,
} from "@rodbook/domain";

import { sumBy } from "../collections";
import { computeArea, describeBoreStatus, getAreaUnit } from "../record-text";
import type { SiteRecords } from "../site-records";
import { isAbandoned, sumDrilledFt, type BoreExcerpt } from "./bore-excerpt";
import { createFieldGrid, createTable, type Field, type Section, type TableColumn } from "./layout";
import type { ReportContext } from "./report-context";

/** The work within a report's date range. */
export interface DatedWork {
  bores: BoreExcerpt[];
  site: SiteRecords;
  potholeCount: number;
}

function formatFootage(bores: readonly BoreExcerpt[], { unit }: ReportContext): string {
  return formatDistance(sumBy(bores, sumDrilledFt), unit);
}

function formatRodCount(bores: readonly BoreExcerpt[]): string {
  return formatNumber(sumBy(bores, ({ rods }) => rods.length));
}

function formatArea(restorations: readonly Restoration[], { unit }: ReportContext): string {
  const area = sumBy(restorations, (restoration) => computeArea(restoration, unit));
  return `${formatNumber(area)} ${getAreaUnit(unit)}`;
}

function listTotals({ bores, site, potholeCount }: DatedWork, context: ReportContext): Field[] {
  const { tieIn, vaultInspection, restoration } = site;
  const tieInLengthIn = sumBy(tieIn, ({ lengthIn }) => lengthIn);
  return [
    ["Total drilled", formatFootage(bores, context)],
    ["Bores", formatNumber(bores.length)],
    ["Potholes", formatNumber(potholeCount)],
    ["Tie-ins", formatNumber(tieIn.length)],
    ["Tie-in length", tieIn.length > 0 ? formatLength(tieInLengthIn, context.unit) : null],
    ["Vaults inspected", vaultInspection.length > 0 ? formatNumber(vaultInspection.length) : null],
    ["Restoration area", restoration.length > 0 ? formatArea(restoration, context) : null],
  ];
}

function createBoreTable(
  title: string,
  bores: readonly BoreExcerpt[],
  totalLabel: string,
  context: ReportContext,
): Section {
  const columns: TableColumn<BoreExcerpt>[] = [
    { heading: "Bore", getText: ({ boreLog }) => boreLog.name, total: totalLabel },
    { heading: "Date", getText: ({ boreLog }) => formatCalendarDate(boreLog.date) },
    { heading: "Product", getText: ({ boreLog }) => boreLog.product },
    { heading: "Status", getText: ({ boreLog }) => describeBoreStatus(boreLog) },
    {
      heading: "Rods",
      isNumeric: true,
      getText: (bore) => formatRodCount([bore]),
      total: formatRodCount(bores),
    },
    {
      heading: "Drilled",
      isNumeric: true,
      getText: (bore) => formatFootage([bore], context),
      total: formatFootage(bores, context),
    },
  ];
  return { title, ...createTable({ rows: bores, columns }, context.widthPx) };
}

function createGroundTable(bores: readonly BoreExcerpt[], context: ReportContext): Section {
  const stretches = bores.flatMap((bore) =>
    [...groupBy(bore.rods, (rod) => rod.groundType)].map(([groundType, rods]) => ({
      ...bore,
      groundType,
      rods,
    })),
  );
  if (stretches.every(({ groundType }) => groundType === null)) return { blocks: [] };

  const rows = [...groupBy(stretches, ({ groundType }) => groundType)];
  const columns: TableColumn<(typeof rows)[number]>[] = [
    {
      heading: "Ground",
      getText: ([groundType]) =>
        groundType ? getLabel(GROUND_TYPE_LABELS, groundType) : "Not recorded",
      total: "Total",
    },
    {
      heading: "Rods",
      isNumeric: true,
      getText: ([, group]) => formatRodCount(group),
      total: formatRodCount(bores),
    },
    {
      heading: "Drilled",
      isNumeric: true,
      getText: ([, group]) => formatFootage(group, context),
      total: formatFootage(bores, context),
    },
  ];
  return { title: "Footage by ground type", ...createTable({ rows, columns }, context.widthPx) };
}

function createRestorationTable(
  restorations: readonly Restoration[],
  context: ReportContext,
): Section {
  function createAreaColumn(
    heading: string,
    isCounted: (restoration: Restoration) => boolean,
  ): TableColumn<Restoration[]> {
    return {
      heading,
      isNumeric: true,
      getText: (group) =>
        group.some(isCounted) ? formatArea(group.filter(isCounted), context) : null,
      total: formatArea(restorations.filter(isCounted), context),
    };
  }

  const rows = [...groupBy(restorations, ({ surfaceType }) => surfaceType).values()];
  const columns: TableColumn<Restoration[]>[] = [
    {
      heading: "Surface",
      getText: (group) => getLabel(SURFACE_TYPE_LABELS, group[0].surfaceType),
      total: "Total",
    },
    createAreaColumn("Complete", ({ status }) => status === "complete"),
    createAreaColumn("Pending", ({ status }) => status !== "complete"),
    createAreaColumn("Area", () => true),
  ];
  return { title: "Restoration by surface", ...createTable({ rows, columns }, context.widthPx) };
}

/** Returns the pay quantities. Abandoned bores are listed separately and count toward no total. */
export function createQuantitySections(work: DatedWork, context: ReportContext): Section[] {
  const countedBores = work.bores.filter((bore) => !isAbandoned(bore));
  const abandonedBores = work.bores.filter(isAbandoned);
  const totals = listTotals({ ...work, bores: countedBores }, context);
  return [
    {
      title: "Quantities",
      blocks: createFieldGrid(totals, context.widthPx, "total"),
    },
    createBoreTable("Footage by bore", countedBores, "Total", context),
    createGroundTable(countedBores, context),
    createBoreTable("Abandoned bores (not in the totals)", abandonedBores, "Not counted", context),
    createRestorationTable(work.site.restoration, context),
  ];
}
