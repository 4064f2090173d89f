import type { SessionManager } from "@rodbook/client";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "rodbook-sync";
/** The shortest interval that either system allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function runBackgroundSync(session: SessionManager): Promise<BackgroundTaskResult> {
  await session.restoreSession();
  const account = session.getAccount();
  await account?.sync.requestSync();
  await account?.sync.media.waitUntilIdle();
  return account?.sync.getStatus().problem
    ? BackgroundTaskResult.Failed
    : BackgroundTaskResult.Success;
}

/** The task shares `session`, and so its database connections, with the app. */
export async function startBackgroundSync(session: SessionManager): Promise<void> {
  defineTask(TASK_NAME, () => runBackgroundSync(session));
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
