import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { deviceBackgroundTask } from './deviceBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

it('registers the defined task with an interval in minutes', async () => {
  deviceBackgroundTask.defineTask(async () => {});

  await deviceBackgroundTask.registerTask();

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it.each([
  ['Success', async () => {}, 1],
  ['Failed', () => Promise.reject(new Error('Network Error')), 2],
])('returns %s to the system', async (_, runTask, expected) => {
  deviceBackgroundTask.defineTask(runTask);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(expected);
});
