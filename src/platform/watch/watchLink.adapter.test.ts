import { buildReading } from '../../../test/fakes/builders';
import { buildTestSnapshot } from '../../../test/fakes/buildTestSnapshot';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS } from '../../../test/fakes/FakeClock';
import { createNativeWatchLink, type WatchLinkModule } from './watchLink.adapter';

const mockModule: jest.Mocked<WatchLinkModule> = { getStatus: jest.fn(), sendSnapshot: jest.fn() };
jest.mock('expo', () => ({
  requireNativeModule: (name: string) => (name === 'WatchLink' ? mockModule : undefined),
}));

it('passes the snapshot to the native module as JSON, with its priority', async () => {
  const snapshot = buildTestSnapshot([buildReading(DEFAULT_TEST_TIME_MS, 108)]);

  await createNativeWatchLink(createFakeAdapters()).sendSnapshot(snapshot, true);

  const [snapshotJson, isPriority] = mockModule.sendSnapshot.mock.lastCall!;
  expect([JSON.parse(snapshotJson), isPriority]).toEqual([snapshot, true]);
});
