import type { LiveActivity, LiveActivityFactory } from 'expo-widgets';

import { MINUTE_MS } from '@/domain/time';

import { buildReading } from '../../../test/fakes/builders';
import { buildTestGlucose } from '../../../test/fakes/buildTestSnapshot';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { ActivityKitActivity } from './activityKit.adapter';

const mockFactory: jest.Mocked<Pick<LiveActivityFactory, 'start' | 'getInstances'>> = {
  start: jest.fn(),
  getInstances: jest.fn(),
};
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));
jest.mock('react-native', () => ({}));
jest.mock('./glucoseActivityLayout.adapter', () => ({}));

const glucose = buildTestGlucose([buildReading(NOW_MS - 2 * MINUTE_MS, 108)]);
const expectedStaleDate = new Date(NOW_MS + 13 * MINUTE_MS);

function addRunningActivity() {
  const activity: Pick<LiveActivity, 'update' | 'end'> = { update: jest.fn(), end: jest.fn() };
  mockFactory.getInstances.mockReturnValue([activity as LiveActivity]);
  return activity;
}

function failStart(code: string) {
  mockFactory.start.mockImplementation(() => {
    throw Object.assign(new Error('Injected'), { code });
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFactory.getInstances.mockReturnValue([]);
});

describe('ActivityKitActivity', () => {
  it('starts with a staleDate 15 minutes after the reading', async () => {
    await new ActivityKitActivity().startActivity(glucose);
    expect(mockFactory.start).toHaveBeenCalledWith(glucose, undefined, expectedStaleDate);
  });

  it('updates with a staleDate 15 minutes after the reading', async () => {
    const activity = addRunningActivity();
    await new ActivityKitActivity().updateActivity(glucose);
    expect(activity.update).toHaveBeenCalledWith(glucose, expectedStaleDate);
  });

  it('finds an activity that it did not start', async () => {
    const adapter = new ActivityKitActivity();
    expect(await adapter.isRunning()).toBe(false);
    addRunningActivity();
    expect(await adapter.isRunning()).toBe(true);
  });

  it('removes the earlier activity when it starts another', async () => {
    const activity = addRunningActivity();
    await new ActivityKitActivity().startActivity(glucose);
    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  it('keeps the earlier activity when the start fails', async () => {
    const activity = addRunningActivity();
    failStart('ERR_START_LIVE_ACTIVITY');
    await expect(new ActivityKitActivity().startActivity(glucose)).rejects.toThrow('Injected');
    expect(activity.end).not.toHaveBeenCalled();
  });

  it('returns blocked when activities are disabled in system settings', async () => {
    failStart('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');
    expect(await new ActivityKitActivity().startActivity(glucose)).toBe('blocked');
  });

  it('ends without leaving the last value on the lock screen', async () => {
    const activity = addRunningActivity();
    await new ActivityKitActivity().endActivity();
    expect(activity.end).toHaveBeenCalledWith('immediate');
  });
});
