import {
  addCalendarDays,
  buildProjectSnapshot,
  listPotholeSites,
  parseCalendarDate,
  readRecord,
  type EntityFields,
  type Project,
  type ProjectSnapshot,
} from "@rodbook/domain";

import { DRILLED_FT, DRILLED_FT_IN_PERIOD, WITH_PROJECT_BORES } from "../bores/footage-sql";
import { listCountedCrossings } from "../crossings/counted-crossings";
import { Repository } from "../records/repository";

export type ProjectSettings = Omit<
  EntityFields<"project">,
  "ownerId" | "createdAt" | "clonedFromId"
>;

/** `unassigned` projects are read-only, and are shown only while they have unsent changes. */
export type ProjectRole = "owner" | "member" | "unassigned";

export type ProjectWithRole = Project & { role: ProjectRole };

export interface ProjectSummary extends ProjectWithRole {
  /** The latest `updatedAt` of the project and its records. */
  lastActivityAt: string;
  pendingCount: number;
}

/** Every total excludes abandoned bores. */
export interface ProjectTotals {
  drilledFt: number;
  todayDrilledFt: number;
  utilityCount: number;
  /** The utilities that are marked as potholed, themselves or at a crossing. */
  potholedCount: number;
}

export class ProjectRepository extends Repository {
  /** Returns the projects to show, most recently active first. */
  listProjects(): ProjectSummary[] {
    return this.store.database
      .selectRows<{ payload: string; lastActivityAt: string; pendingCount: number }>(
        `SELECT payload,
           (SELECT max(updated_at) FROM records WHERE project_id = project.id AND entity <> 'timeEntry')
             AS lastActivityAt,
           (SELECT count(*) FROM outbox WHERE project_id = project.id AND entity <> 'timeEntry')
             + coalesce(uploadCount, 0) AS pendingCount
         FROM records AS project
         LEFT JOIN (SELECT project_id, count(*) AS uploadCount FROM waiting_uploads GROUP BY project_id)
           USING (project_id)
         WHERE entity = 'project' AND deleted = 0
         ORDER BY lastActivityAt DESC, id`,
      )
      .map(({ payload, ...activity }) => ({
        ...this.addRole(readRecord("project", JSON.parse(payload))),
        ...activity,
      }))
      .filter((project) => project.role !== "unassigned" || project.pendingCount > 0);
  }

  getProject(projectId: string): ProjectWithRole | null {
    const project = this.store.records.getLiveRecord("project", projectId);
    return project && this.addRole(project);
  }

  /** Returns the project with every record that it shows, or null if it is missing or deleted. */
  getProjectSnapshot(projectId: string): ProjectSnapshot | null {
    const project = this.store.records.getLiveRecord("project", projectId);
    if (!project) return null;
    const records = this.store.database
      .selectRows<{ entity: string; payload: string }>(
        "SELECT entity, payload FROM records WHERE project_id = ? AND deleted = 0",
        [projectId],
      )
      .map(({ entity, payload }) => ({ entity, payload: JSON.parse(payload) }));
    return buildProjectSnapshot(project, records);
  }

  /** `today` is a local date. Rods that were cloned with the project never count toward it. */
  getProjectTotals(project: Project, today: string): ProjectTotals {
    const { database, records } = this.store;
    const cloneTimeMs = project.clonedFromId ? Date.parse(project.createdAt) : 0;
    const startTime = new Date(Math.max(parseCalendarDate(today).getTime(), cloneTimeMs));
    const endTime = parseCalendarDate(addCalendarDays(today, 1));
    const [footage] = database.selectRows<{ drilledFt: number; todayDrilledFt: number }>(
      `${WITH_PROJECT_BORES}
       SELECT total(${DRILLED_FT}) AS drilledFt, total(${DRILLED_FT_IN_PERIOD}) AS todayDrilledFt
       FROM bore WHERE status <> 'abandoned'`,
      [project.id, startTime.toISOString(), endTime.toISOString()],
    );
    const utilities = records.listByProject("utility", project.id);
    const sites = listPotholeSites(utilities, listCountedCrossings(records, project.id));
    const potholes = sites.filter(({ potholedAt }) => potholedAt !== null);
    return {
      ...footage,
      utilityCount: utilities.length,
      potholedCount: new Set(potholes.map(({ utilityId }) => utilityId)).size,
    };
  }

  createProject(settings: ProjectSettings): Project {
    const { records, clock, userId, generateId } = this.store;
    return records.createRecord("project", generateId(), {
      ...settings,
      ownerId: userId,
      createdAt: clock.getTimestamp(),
    });
  }

  updateProject(projectId: string, changes: Partial<ProjectSettings>): void {
    this.store.records.updateRecord("project", projectId, changes);
  }

  deleteProject(projectId: string): void {
    this.store.records.deleteRecords("project", [projectId]);
  }

  private addRole(project: Project): ProjectWithRole {
    if (project.ownerId === this.store.userId) return { ...project, role: "owner" };
    return {
      ...project,
      role: this.store.records.isUnassigned(project.id) ? "unassigned" : "member",
    };
  }
}
