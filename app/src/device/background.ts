import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'sync';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads: the system may start the app for the task alone, with no screen. */
export function defineBackgroundSync(sync: () => Promise<boolean>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, async () => ((await sync()) ? Success : Failed));
}

export function scheduleBackgroundSync(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
