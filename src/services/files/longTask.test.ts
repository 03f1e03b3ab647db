import { FakeClock } from '../../../test/fakes/FakeClock';
import { runSteps, startLongTask } from './longTask';

it('yields to the event loop within 50 ms of clock time', async () => {
  const clock = new FakeClock(0);
  const yieldTimesMs = [0];
  jest
    .spyOn(clock, 'yieldToEventLoop')
    .mockImplementation(async () => void yieldTimesMs.push(clock.getTimeMs()));

  await runSteps([1, 14, 30, 1, 30, 30, 1], startLongTask(clock, {}), (stepMs) =>
    clock.advanceTime(stepMs),
  );

  expect(yieldTimesMs).toEqual([0, 45, 76, 106]);
});
