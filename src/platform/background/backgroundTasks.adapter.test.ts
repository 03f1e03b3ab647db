import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTasks } from './backgroundTasks.adapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

function registerTask(refresh: () => Promise<void>) {
  jest.clearAllMocks();
  registerBackgroundTasks(refresh);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0]!;
  const body = { data: null, error: null, executionInfo: { eventId: 'event', taskName } };
  return { taskName, runTask: () => executeTask(body) };
}

describe('registerBackgroundTasks', () => {
  it('registers the task that it defines, at the shortest interval', () => {
    const { taskName } = registerTask(async () => {});

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  it('reports success after the refresh', async () => {
    const refresh = jest.fn(async () => {});

    expect(await registerTask(refresh).runTask()).toBe(BackgroundTaskResult.Success);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('reports a refresh that rejects as failed', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { runTask } = registerTask(() => Promise.reject(new Error('Injected')));

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  });
});
