import type { AccountStore } from "@rodbook/client";
import { BoreLogRepository } from "@rodbook/client/bores";
import { CrossingRepository, type CrossingChanges } from "@rodbook/client/crossings";
import { SiteRecordRepository } from "@rodbook/client/site-records";
import { TicketRepository } from "@rodbook/client/tickets";
import { addCalendarDays, toCalendarDate, type BoreLog, type UtilityType } from "@rodbook/domain";

import { getRoutePosition } from "../stand-ins/sample-route";
import type { SeedContext } from "./seed-context";

// prettier-ignore
const ROAD_UTILITIES = [
  { distanceFt: 32, type: "fiber", owner: "Prairie Telecom", depthIn: 36, diameterIn: 2, potholed: true },
  { distanceFt: 58, type: "gas", owner: "Heartland Energy", depthIn: 48, diameterIn: 6, potholed: true },
  { distanceFt: 104, type: "electric", owner: "Heartland Energy", depthIn: 42, diameterIn: 4, potholed: false },
] as const;

/** Adds a crossing of the project's utility of `type`, potholed unless `fields` says otherwise. */
function seedCrossing(
  store: AccountStore,
  { id: boreLogId, projectId }: BoreLog,
  type: UtilityType,
  fields: CrossingChanges & { distanceFt: number },
): void {
  const utilities = new SiteRecordRepository(store).listRecords("utility", projectId);
  const utilityId = utilities.find((utility) => utility.type === type)?.id;
  if (!utilityId) throw new Error(`Seed project ${projectId} has no utility of type ${type}`);
  new CrossingRepository(store).createCrossing({
    projectId,
    boreLogId,
    utilityId,
    potholed: true,
    ...fields,
  });
}

function seedCountyRoad({ account: { store }, projects }: SeedContext): void {
  const [boreLog] = new BoreLogRepository(store).listBoreLogs(projects.countyRoad.id);
  for (const { distanceFt, ...utility } of ROAD_UTILITIES) {
    new SiteRecordRepository(store).createRecord("utility", boreLog.projectId, {
      ...utility,
      alignment: "crossing",
      exists: true,
      affected: false,
      identified: true,
      // The bore's waypoints end at route distance 0.
      location: { ...getRoutePosition(distanceFt - boreLog.drilledFt), accuracyM: 3.5 },
    });
    seedCrossing(store, boreLog, utility.type, { distanceFt, potholed: utility.potholed });
  }
}

function seedMapleStreet({ account: { store }, projects }: SeedContext): void {
  const [thirdBore, secondBore, firstBore] = new BoreLogRepository(store).listBoreLogs(
    projects.mapleStreet.id,
  );
  seedCrossing(store, firstBore, "sewer", { distanceFt: 50, potholed: false });
  seedCrossing(store, secondBore, "electric", { distanceFt: 50 });
  seedCrossing(store, secondBore, "storm", { distanceFt: 100 });
  seedCrossing(store, thirdBore, "gas", { distanceFt: 45 });
  seedCrossing(store, thirdBore, "water", { distanceFt: 92 });
  seedCrossing(store, thirdBore, "electric", { distanceFt: 140, depthIn: 36, potholed: false });
}

function seedTickets({ account: { store }, projects }: SeedContext): void {
  const today = toCalendarDate(Date.now());
  const tickets = [
    { project: projects.countyRoad, ticketNumber: "263480117", daysToExpiry: -4 },
    { project: projects.countyRoad, ticketNumber: "270020458", daysToExpiry: 15 },
    { project: projects.mapleStreet, ticketNumber: "263550962", daysToExpiry: 2 },
  ];
  for (const { project, ticketNumber, daysToExpiry } of tickets) {
    const expiryDate = addCalendarDays(today, daysToExpiry);
    const startDate = addCalendarDays(expiryDate, -20);
    new TicketRepository(store).createTicket(project.id, { ticketNumber, startDate, expiryDate });
  }
}

export function seedCrossings(context: SeedContext): void {
  seedCountyRoad(context);
  seedTickets(context);
  seedMapleStreet(context);
}
