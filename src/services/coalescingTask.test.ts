import { CoalescingTask } from './coalescingTask';

describe('CoalescingTask', () => {
  it('serves requests of the same turn with one run', async () => {
    const runTask = jest.fn();
    const task = new CoalescingTask(runTask, jest.fn());
    await Promise.all([task.requestRun(), task.requestRun(), task.requestRun()]);
    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('starts the run for a later request only after the current run', async () => {
    const events: string[] = [];
    const task = new CoalescingTask(async () => {
      events.push('start');
      await new Promise(setImmediate);
      events.push('end');
    }, jest.fn());

    void task.requestRun();
    await Promise.resolve();
    await task.requestRun();

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('reports a failure and still runs again', async () => {
    const error = new Error('Injected');
    const runTask = jest.fn().mockRejectedValueOnce(error);
    const onError = jest.fn();
    const task = new CoalescingTask(runTask, onError);

    await task.requestRun();
    await task.requestRun();

    expect(onError.mock.calls).toEqual([[error]]);
    expect(runTask).toHaveBeenCalledTimes(2);
  });
});
