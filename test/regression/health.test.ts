import * as HealthConnect from 'react-native-health-connect';

import { HealthConnectStore } from '@/platform/health/healthConnect.adapter';

import { buildEntry } from '../fakes/builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS } from '../fakes/FakeClock';
import { startTestServices } from '../fakes/startTestServices';
import { listStoredEntries } from '../support/entryForm';

// These rows run the real service on the real adapter, because either could cause them.
jest.mock('react-native', () => ({}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  ...jest.requireActual('react-native-health-connect/src/types'),
  ...({
    aggregateRecord: jest.fn(),
    getChanges: jest.fn(),
    getGrantedPermissions: jest.fn(),
    getSdkStatus: jest.fn(),
    initialize: jest.fn(),
    insertRecords: jest.fn(),
    readRecords: jest.fn(),
    requestPermission: jest.fn(),
  } satisfies Partial<typeof HealthConnect>),
}));

const library = jest.mocked(HealthConnect);
const TIME = new Date(DEFAULT_TEST_TIME_MS).toISOString();

async function startOnHealthConnect(recordType: HealthConnect.RecordType) {
  library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  library.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType },
    { accessType: 'write', recordType },
  ]);
  const fakes = createFakeAdapters({ operatingSystem: 'android' });
  Object.assign(fakes, { healthStore: new HealthConnectStore(fakes.logError) });
  return (await startTestServices({ fakes })).services;
}

function buildWeightChange(inKilograms: number, metadata: HealthConnect.Metadata) {
  const weight = {
    inKilograms,
    inGrams: 0,
    inMilligrams: 0,
    inMicrograms: 0,
    inOunces: 0,
    inPounds: 0,
  };
  return { record: { recordType: 'Weight', time: TIME, weight, metadata } as const };
}

beforeEach(() => jest.resetAllMocks());

it('three syncs with read and write enabled give one sample per entry, and write no import back', async () => {
  const upsertionChanges = [buildWeightChange(80, { id: 'from-scale' })];
  library.readRecords.mockResolvedValue({ records: [] });
  library.getChanges.mockImplementation(async () => ({
    upsertionChanges,
    deletionChanges: [],
    nextChangesToken: 'token',
    changesTokenExpired: false,
    hasMore: false,
  }));
  library.insertRecords.mockImplementation(async ([record]) => {
    upsertionChanges.push(buildWeightChange(75, { ...record?.metadata, id: 'own' }));
    return ['own'];
  });
  const services = await startOnHealthConnect('Weight');
  services.health.setWriteEnabled('weight', true);
  services.diary.addEntries([buildEntry('weight', { weightKg: 75 })]);

  for (let syncIndex = 0; syncIndex < 3; syncIndex++) await services.health.refresh();

  expect(library.insertRecords.mock.calls).toMatchObject([[[{ weight: { value: 75 } }]]]);
  expect(listStoredEntries(services)).toMatchObject([
    { source: 'manual', weightKg: 75 },
    { source: 'health', weightKg: 80 },
  ]);
});

it('12,500 phone steps and 12,200 overlapping watch steps give the aggregate, not 24,700', async () => {
  const records = [12_500, 12_200].map((count) => ({ count, startTime: TIME, endTime: TIME }));
  jest.mocked(HealthConnect.readRecords<'Steps'>).mockResolvedValue({ records });
  jest
    .mocked(HealthConnect.aggregateRecord<'Steps'>)
    .mockResolvedValue({ COUNT_TOTAL: 12_640, dataOrigins: ['phone', 'watch'] });
  const { health } = await startOnHealthConnect('Steps');

  await health.refresh();

  expect(health.summary.getState().steps).toEqual({ status: 'ok', value: 12_640 });
});
