import { Emitter } from "../../emitter";
import type { FileStore } from "../../media/file-store";
import type { SessionManager } from "../../session/session-manager";
import { isStorageFullError } from "../../storage/storage-errors";
import { SerialTaskRunner } from "../serial-task";
import { MirrorManifest } from "./mirror-manifest";
import { MirrorPass } from "./mirror-pass";
import { planMirror, type PlannedEntry } from "./mirror-plan";
import type { MirrorStorage } from "./mirror-storage";

const ROOT_ID_KEY = "mirrorRootId";

export type MirrorProblem = "rootNotPicked" | "rootUnavailable" | "storageFull" | "failed";

/** Keeps copies of the signed-in user's documents, and of nobody else's, in `storage`. */
export class DocumentMirror {
  readonly changes = new Emitter();

  private readonly taskRunner = new SerialTaskRunner();
  private problem: MirrorProblem | null = null;
  /** The plan that the storage is assumed to match. Null forces a comparison. */
  private appliedPlanJson: string | null = null;
  private isStale = false;

  constructor(
    private readonly session: SessionManager,
    private readonly storage: MirrorStorage,
    private readonly fileStore: FileStore,
  ) {}

  readonly getProblem = (): MirrorProblem | null => this.problem;

  /** Applies changes to the documents or the sign-in. With none, it reads no directory. Never rejects. */
  updateCopies(): Promise<void> {
    return this.taskRunner.runTask(async () => {
      try {
        this.problem = await this.applyCurrentPlan();
      } catch (error) {
        this.problem = isStorageFullError(error) ? "storageFull" : "failed";
      }
      this.changes.emit();
    });
  }

  /** Like `updateCopies`, and also retries failures and restores the copies that the user deleted. */
  verifyCopies(): Promise<void> {
    this.appliedPlanJson = null;
    return this.updateCopies();
  }

  /** Records that the user may have changed the copies. It reads no directory. */
  markStale(): void {
    this.isStale = true;
  }

  /** Runs `verifyCopies` if no pass has started since `markStale`. */
  async verifyStaleCopies(): Promise<void> {
    if (this.isStale) await this.verifyCopies();
  }

  /** Moves the mirror to the directory that the user picked. */
  async setRoot(rootId: string): Promise<void> {
    this.session.getDevicePreferences().setValue(ROOT_ID_KEY, rootId);
    await this.verifyCopies();
  }

  private async applyCurrentPlan(): Promise<MirrorProblem | null> {
    // In these states it is not known who is signed in.
    const { status } = this.session.getState();
    if (status === "loading" || status === "failed") return null;

    const store = this.session.getAccount()?.store;
    const plan = store ? planMirror(store) : [];
    const planJson = JSON.stringify(plan);
    if (planJson === this.appliedPlanJson) return this.problem;
    this.appliedPlanJson = planJson;
    this.isStale = false;

    const rootId =
      this.storage.fixedRootId ?? this.session.getDevicePreferences().getValue<string>(ROOT_ID_KEY);
    if (rootId === null) return "rootNotPicked";

    const isCancelled = (): boolean => this.session.getAccount()?.store !== store;
    // A former root that fails keeps its rows for the next pass, and must not block this one.
    await Promise.allSettled(
      MirrorManifest.listRootIds(this.session.getDeviceDatabase())
        .filter((formerRootId) => formerRootId !== rootId)
        .map((formerRootId) => this.applyPlan(formerRootId, [], isCancelled)),
    );
    return this.applyPlan(rootId, plan, isCancelled);
  }

  private async applyPlan(
    rootId: string,
    plan: readonly PlannedEntry[],
    isCancelled: () => boolean,
  ): Promise<MirrorProblem | null> {
    const root = this.storage.openRoot(rootId);
    if (!root) return "rootUnavailable";
    const manifest = new MirrorManifest(this.session.getDeviceDatabase(), rootId);
    await new MirrorPass(root, manifest, this.fileStore, isCancelled).applyPlan(plan);
    return null;
  }
}
