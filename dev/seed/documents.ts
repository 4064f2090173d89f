import {
  FileRepository,
  FolderRepository,
  INBOX_ID,
  type FileDestination,
} from "@rodbook/client/documents";
import { encode } from "jpeg-js";

import { drawJobsiteImage } from "../stand-ins/jobsite-images";
import { createSamplePdf } from "../stand-ins/sample-pdf";
import type { SeedContext } from "./seed-context";

const SITE_NOTES = `Maple Street Fiber: site notes

Work hours are 7:00 AM to 6:00 PM. No lane closures before 9:00 AM on school days.

Fill the mud tank at the metered hydrant on Maple and 4th.

Pothole the gas service at 0+45 before drilling past it.
`;

export async function seedDocuments({ account: { store }, projects }: SeedContext): Promise<void> {
  const folderRepository = new FolderRepository(store);
  const fileRepository = new FileRepository(store);

  async function addFile(
    destination: FileDestination,
    name: string,
    mime: string,
    bytes: Uint8Array,
  ): Promise<string> {
    return fileRepository.addFile(await store.media.stageBytes(bytes), { name, mime }, destination)
      .id;
  }

  function addPdf(destination: FileDestination, title: string, lines: string[]): Promise<string> {
    return addFile(destination, `${title}.pdf`, "application/pdf", createSamplePdf(title, lines));
  }

  const { id: projectId, name: projectName } = projects.mapleStreet;
  await addPdf({ projectId }, "Right-of-way permit", [
    "Maple Street, 3rd Avenue to 6th Avenue",
    "Minimum cover under pavement: 48 in",
  ]);
  await addFile({ projectId }, "Site notes.txt", "text/plain", Buffer.from(SITE_NOTES));
  await addFile(
    { projectId },
    "Lane closure.jpg",
    "image/jpeg",
    encode(drawJobsiteImage("laneClosure")).data,
  );

  const plansId = folderRepository.createFolder(
    folderRepository.ensureTopLevelFolder(projectName),
    "Plans",
  );
  const planId = await addPdf({ folderId: plansId }, "Bore plan, sheet 2", [
    "HH-3 to HH-4",
    "2 in HDPE conduit",
  ]);
  fileRepository.attachFiles([planId], projectId);

  const safetyId = folderRepository.createFolder(null, "Safety");
  await addPdf({ folderId: safetyId }, "Frac-out plan", [
    "Stop the pump, contain the fluid and call the inspector.",
  ]);
  await addPdf({ folderId: INBOX_ID }, "Hydrant meter receipt", ["Deposit paid"]);
}
