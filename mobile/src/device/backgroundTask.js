import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "sync";
const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

/**
 * Says what to do when the system wakes the app. Call it as the bundle loads: no screen is mounted then.
 * @param {() => Promise<unknown>} work
 */
export function defineBackgroundTask(work) {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Asks to be woken about every 15 minutes, where the system allows it. Expo Go does not. */
export async function scheduleBackgroundTask() {
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 });
}
