import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const REFRESH_TASK_NAME = 'refresh-services';
const MIN_INTERVAL_MINUTES = 15;

/**
 * Call at module scope: the system can launch the app only to run the task. It runs late, and
 * never offline, so it serves backfill and the live activity's end check, and no alert relies on it.
 * `refresh` opens the diary if necessary and synchronises every service.
 */
export function registerBackgroundTasks(refresh: () => Promise<void>): void {
  defineTask(REFRESH_TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task ${REFRESH_TASK_NAME} failed:`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Registration of task ${REFRESH_TASK_NAME} failed:`, error),
  );
}
