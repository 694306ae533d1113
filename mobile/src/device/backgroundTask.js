import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** The shortest interval that Android allows. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this while the entry module loads: a background launch mounts no component. */
export const scheduleBackgroundTask = async (name, runTask, onError) => {
  defineTask(name, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      await onError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available)
    await registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
};
