import { FailedChangeRepository } from "@rodbook/client";
import { RodRepository } from "@rodbook/client/bores";
import { FileRepository, INBOX_ID } from "@rodbook/client/documents";
import { PhotoRepository } from "@rodbook/client/photos";
import type { RecordPayload, SyncRecord } from "@rodbook/domain";

import { buildRecord } from "../support/server/record-builders";
import { getMarker, MARKER_FIELDS } from "./model";
import type { SimulatedDevice } from "./simulated-device";
import type { Action, Simulation } from "./simulation";

/** More than the client stores in one chunk. */
const LONG_BORE_ROD_COUNT = 110;
const MIN_MEDIA_BYTES = 200;
const RECENT_SAVE_COUNT = 4;

/** The entities without an operation of their own, with the entity that each reference names. */
const REFERENCES_BY_ENTITY = {
  project: {},
  folder: {},
  timeEntry: { projectId: "project" },
  locateTicket: { projectId: "project" },
  boreLog: { projectId: "project" },
  utility: { projectId: "project" },
  tieIn: { projectId: "project" },
  vaultInspection: { projectId: "project" },
  trafficPlan: { projectId: "project" },
  restoration: { projectId: "project" },
  signOff: { boreLogId: "boreLog" },
  crossing: { boreLogId: "boreLog", utilityId: "utility" },
  waypoint: { parentId: "boreLog" },
};
const OWNER_FIELDS = { project: "ownerId", folder: "userId", timeEntry: "userId" };

/** The saves of the user who is signed in on `device`. Each confirmed one is added to the model. */
export class RecordOperations {
  constructor(
    private readonly simulation: Simulation,
    private readonly device: SimulatedDevice,
    private readonly store = device.account.store,
    private readonly random = simulation.random,
    private readonly model = simulation.model,
  ) {}

  createRecord(entity = this.random.pickItem(Object.keys(REFERENCES_BY_ENTITY))): void {
    const references = OWNER_FIELDS[entity] ? { [OWNER_FIELDS[entity]]: this.store.userId } : {};
    for (const [field, parentEntity] of Object.entries(REFERENCES_BY_ENTITY[entity])) {
      const parent = this.pickLiveRecord(parentEntity, references.projectId);
      if (!parent) return;
      Object.assign(references, { projectId: parent.projectId }, { [field]: parent.id });
    }
    const { id, updatedAt, ...values } = buildRecord(entity, references).payload;
    this.runSave("create", entity, values, (fields) => {
      return this.store.records.createRecord(entity, id, fields).id;
    });
  }

  /** Appends a rod or, in `insertPercent` of the calls, inserts one. */
  addRod(boreLog = this.pickLiveRecord("boreLog"), insertPercent = 30): void {
    if (!boreLog) return;
    const repository = new RodRepository(this.store);
    const rodIds = repository.listRods(boreLog.id).map((rod) => rod.id);
    const nextRodId = this.random.generateBoolean(insertPercent) && this.random.pickItem(rodIds);
    const values = { depthIn: this.random.generateInteger(0, 1200) };
    this.runSave(nextRodId ? "insert" : "create", "rod", values, (fields) => {
      const { id } = nextRodId
        ? repository.insertRodBefore(nextRodId, fields)
        : repository.appendRod(boreLog.id, fields);
      rodIds.splice(nextRodId ? rodIds.indexOf(nextRodId) : rodIds.length, 0, id);
      this.model.rodOrders.push(rodIds);
      return id;
    });
  }

  addLongBore(): void {
    const boreLog = this.pickLiveRecord("boreLog");
    if (!boreLog) return;
    const repository = new RodRepository(this.store);
    for (let rodIndex = 0; rodIndex < LONG_BORE_ROD_COUNT; rodIndex++) {
      this.runSave("create", "rod", {}, (fields) => repository.appendRod(boreLog.id, fields).id);
    }
  }

  async addPhoto(): Promise<void> {
    const utility = this.pickLiveRecord("utility");
    if (!utility) return;
    const parent = { projectId: utility.projectId, parentType: "utility", parentId: utility.id };
    const stagedFile = await this.stageFile();
    const values = { width: 1920, height: 1080, takenAt: new Date().toISOString() };
    this.runSave("create", "photo", values, (fields) => {
      new PhotoRepository(this.store).addPhoto(parent, { ...stagedFile, ...fields });
      return stagedFile.id;
    });
  }

  async addFile(): Promise<void> {
    const project = this.random.generateBoolean() && this.pickLiveRecord("project");
    const destination = project
      ? { projectId: project.id }
      : { folderId: this.pickLiveRecord("folder")?.id ?? INBOX_ID };
    const stagedFile = await this.stageFile();
    this.runSave("create", "fileItem", { mime: "application/pdf" }, (fields) => {
      return new FileRepository(this.store).addFile(stagedFile, fields, destination).id;
    });
  }

  attachFile(): void {
    const file = this.pickRecord("entity = 'fileItem' AND project_id IS NULL");
    const project = this.pickLiveRecord("project");
    if (file && project) this.updateRecord("attach", file, { projectId: project.id });
  }

  editRecord(): void {
    const record = this.pickEditedRecord();
    if (!record || record.entity === "signOff") return;
    // A field that the other versions omit makes the server merge them.
    const hasNewField = record.entity === "rod" && this.random.generateBoolean(30);
    const values = hasNewField ? { pitchPct: this.random.generateInteger(-100, 100) } : {};
    this.updateRecord("edit", record, values);
  }

  deleteRecord(): void {
    const record = this.pickEditedRecord();
    if (record?.payload.deleted === false) this.updateRecord("delete", record, { deleted: true });
  }

  restoreRecord(): void {
    const record = this.pickRecord("deleted = 1");
    if (record) this.updateRecord("restore", record, { deleted: false });
  }

  resolveRejectedChange(): void {
    const repository = new FailedChangeRepository(this.store);
    const change = this.random.pickItem(
      repository.listFailedChanges(100).filter(({ rejectionCode }) => rejectionCode),
    );
    if (!change) return;
    const recordId = change.payload.id;
    if (this.random.generateBoolean()) {
      repository.retryChanges([change.id]);
      this.simulation.log.addEvent("retryChange", `${this.device.name} ${recordId}`);
      return;
    }
    // The user has given the change up, even if a fault interrupts the discard.
    const { userId } = this.store;
    this.model.removeRequiredSave({ deviceName: this.device.name, userId, recordId });
    this.model.discardedRecordIds.add(recordId);
    repository.discardChange(change.id);
    this.simulation.log.addEvent("discardChange", `${this.device.name} ${recordId}`);
  }

  private pickRecord(condition: string, parameters = []): SyncRecord | undefined {
    const row = this.random.pickItem(
      this.store.database.selectRows(
        `SELECT entity, payload FROM records
         WHERE entity <> 'projectMember' AND ${condition} ORDER BY id`,
        parameters,
      ),
    );
    return row && { entity: row.entity, payload: JSON.parse(row.payload) };
  }

  private pickLiveRecord(entity: string, projectId = null): RecordPayload | undefined {
    const condition = "entity = ? AND deleted = 0 AND project_id IS coalesce(?, project_id)";
    return this.pickRecord(condition, [entity, projectId])?.payload;
  }

  /** Prefers the records that any device edited last, which makes concurrent edits frequent. */
  private pickEditedRecord(): SyncRecord | undefined {
    const recentEdits = this.model.saves
      .filter((save) => save.baseMarker)
      .slice(-RECENT_SAVE_COUNT);
    const recentEdit = this.random.generateBoolean(65) && this.random.pickItem(recentEdits);
    return (recentEdit && this.pickRecord("id = ?", [recentEdit.recordId])) || this.pickRecord("1");
  }

  private async stageFile() {
    const bytes = this.random.generateBytes(MIN_MEDIA_BYTES + this.model.mediaBySize.size);
    const stagedFile = await this.store.media.stageBytes(bytes);
    this.model.mediaBySize.set(bytes.length, { recordId: stagedFile.id, bytes });
    return stagedFile;
  }

  private updateRecord(verb: string, record: SyncRecord, values: object): void {
    const { entity, payload } = record;
    const writeFields = (fields) => this.store.records.updateRecord(entity, payload.id, fields).id;
    this.runSave(verb, entity, values, writeFields, getMarker(record));
  }

  /** Calls `writeFields`, which returns the record's id, with `values` and a new marker. */
  private runSave(verb, entity, values, writeFields, baseMarker?: string): void {
    // No field of a sign-off can change.
    const isMarkerKept = entity === "signOff" && baseMarker !== undefined;
    const marker = isMarkerKept ? baseMarker : this.model.createMarker();
    const fields = { ...values, [MARKER_FIELDS[entity]]: marker };
    let recordId: string;
    try {
      recordId = writeFields(fields);
    } catch (error) {
      if (!isMarkerKept) this.model.failedMarkers.add(marker);
      this.simulation.log.addEvent("failSave", `${this.device.name} ${marker}`);
      throw error;
    }
    const { userId, records } = this.store;
    const { updatedAt } = records.getRecord(entity, recordId);
    const deviceName = this.device.name;
    this.model.addSave({ deviceName, userId, recordId, marker, baseMarker, fields, updatedAt });
    this.simulation.log.addEvent(
      verb === "create" ? `create:${entity}` : `${verb}Record`,
      `${deviceName} ${entity} ${recordId} ${marker} on ${baseMarker ?? "nothing"} at ${updatedAt}`,
    );
  }
}

function defineAction(weight: number, run: (operations: RecordOperations) => unknown): Action {
  return {
    weight,
    run: (simulation, device) => device.account && run(new RecordOperations(simulation, device)),
  };
}

export const RECORD_ACTIONS: Record<string, Action> = {
  createRecord: defineAction(20, (operations) => operations.createRecord()),
  addRod: defineAction(12, (operations) => operations.addRod()),
  addPhoto: defineAction(3, (operations) => operations.addPhoto()),
  addFile: defineAction(3, (operations) => operations.addFile()),
  attachFile: defineAction(6, (operations) => operations.attachFile()),
  editRecord: defineAction(32, (operations) => operations.editRecord()),
  deleteRecord: defineAction(5, (operations) => operations.deleteRecord()),
  restoreRecord: defineAction(6, (operations) => operations.restoreRecord()),
  resolveRejectedChange: defineAction(8, (operations) => operations.resolveRejectedChange()),
};

export const LONG_BORE_ACTIONS: Record<string, Action> = {
  addLongBore: defineAction(1, (operations) => operations.addLongBore()),
};
