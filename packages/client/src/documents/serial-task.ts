/** Runs one task at a time. Of the tasks requested during a run, only the last runs after it. */
export class SerialTaskRunner {
  private nextTask: (() => Promise<void>) | null = null;
  private lastRun: Promise<void> = Promise.resolve();

  /** Resolves once `task`, or a later one that replaced it, has finished. */
  runTask(task: () => Promise<void>): Promise<void> {
    const isRunQueued = this.nextTask !== null;
    this.nextTask = task;
    if (!isRunQueued) this.lastRun = this.lastRun.then(this.runNextTask, this.runNextTask);
    return this.lastRun;
  }

  private readonly runNextTask = async (): Promise<void> => {
    const task = this.nextTask;
    this.nextTask = null;
    await task?.();
  };
}
