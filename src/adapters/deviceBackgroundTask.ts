import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTask } from './types';

const TASK_NAME = 'sync-notifications';
// The shortest interval that Android allows. Both systems can wait much longer.
const MIN_INTERVAL_MINUTES = 15;

export const deviceBackgroundTask: BackgroundTask = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
};
