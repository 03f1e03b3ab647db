import { AppRegistry } from 'react-native';

import { createFakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { REPLAY_TIMEOUT_MS } from '../../replayEmitter';
import {
  type GlucoseBroadcastModule,
  registerGlucoseBroadcasts,
} from './glucoseBroadcasts.adapter';

const mockModule = {
  getPackageName: jest.fn(),
  setTaskEnabled: jest.fn(),
} satisfies GlucoseBroadcastModule;

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));
jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() } }));

function setUp() {
  jest.clearAllMocks();
  const fakes = createFakeAdapters();
  const subscribeToBroadcasts = registerGlucoseBroadcasts(fakes);
  const [, provideTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.calls[0]!;
  return { clock: fakes.clock, subscribeToBroadcasts, runTask: provideTask() };
}

describe('registerGlucoseBroadcasts', () => {
  it('keeps a task that launched the app running until a later listener has finished', async () => {
    const { clock, subscribeToBroadcasts, runTask } = setUp();
    const events: string[] = [];
    const task = runTask({ readingTimeMs: 123 }).then(() => events.push('task finished'));
    await clock.yieldToEventLoop();

    subscribeToBroadcasts(async (timeMs) => {
      await clock.yieldToEventLoop();
      events.push(`handled ${timeMs}`);
    });
    await task;

    expect(events).toEqual(['handled 123', 'task finished']);
  });

  it('finishes the task when no listener subscribes', async () => {
    const { clock, runTask } = setUp();
    const task = runTask({});

    clock.advanceTime(REPLAY_TIMEOUT_MS);

    await expect(task).resolves.toBeUndefined();
  });

  it('enables the task only while a listener is subscribed', () => {
    const { subscribeToBroadcasts } = setUp();

    const unsubscribe = subscribeToBroadcasts(async () => {});
    unsubscribe();

    expect(mockModule.setTaskEnabled.mock.calls).toEqual([[true], [false]]);
  });
});
