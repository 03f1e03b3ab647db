import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { createGlucoseValue } from '@/domain/glucose';
import { HOUR_MS } from '@/domain/time';
import { convertMgdlToMmol } from '@/domain/units';

import { HealthConnectStore } from './healthConnect.adapter';

jest.mock('react-native', () => ({
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn(), openURL: jest.fn() },
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  ...jest.requireActual('react-native-health-connect/src/types'),
  ...({
    aggregateRecord: jest.fn(),
    deleteRecordsByUuids: jest.fn(),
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
const TIME = '2026-06-15T08:00:00.000Z';
const RANGE = {
  startMs: Date.parse('2026-06-15T00:00:00Z'),
  endMs: Date.parse('2026-06-15T12:00:00Z'),
};
const IDENTITY = { entryId: 'a', version: 7, timeMs: Date.parse(TIME) };
const GLUCOSE_SAMPLE = {
  ...IDENTITY,
  metric: 'glucose',
  valueMmol: convertMgdlToMmol(99),
} as const;
const READ_TYPES = [
  'Steps',
  'ExerciseSession',
  'BasalMetabolicRate',
  'HeartRate',
  'BloodGlucose',
] as const;

type GlucoseRecord = HealthConnect.RecordResult<'BloodGlucose'>;

function buildGlucose(metadata: HealthConnect.Metadata = {}, specimenSource = 1): GlucoseRecord {
  return {
    time: TIME,
    level: { inMilligramsPerDeciliter: 180, inMillimolesPerLiter: 10 },
    specimenSource,
    mealType: 0,
    relationToMeal: 0,
    metadata: { id: 'uuid', dataOrigin: 'tk.glucodata', ...metadata },
  };
}

function buildChanges(
  changes: Partial<HealthConnect.GetChangesResults> = {},
): HealthConnect.GetChangesResults {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'token',
    changesTokenExpired: false,
    hasMore: false,
    ...changes,
  };
}

function mockAggregate<Type extends HealthConnect.AggregateResultRecordType>(
  result: HealthConnect.AggregateResult<Type>,
) {
  jest.mocked(HealthConnect.aggregateRecord<Type>).mockResolvedValue(result);
}

function mockRecordPage<Type extends HealthConnect.RecordType>(
  page: HealthConnect.ReadRecordsResult<Type>,
) {
  jest.mocked(HealthConnect.readRecords<Type>).mockResolvedValueOnce(page);
}

function buildEnergy(inKilocalories: number) {
  return { inKilocalories, inCalories: inKilocalories * 1000, inJoules: 0, inKilojoules: 0 };
}

function mockBasalAggregate(inKilocalories: number) {
  mockAggregate<'BasalMetabolicRate'>({
    BASAL_CALORIES_TOTAL: buildEnergy(inKilocalories),
    dataOrigins: [],
  });
}

/** Each interval is a start and an end, in hours from the start of `RANGE`. */
function mockTotalEnergyRecords(intervals: [number, number][]) {
  const formatTime = (hours: number) => new Date(RANGE.startMs + hours * HOUR_MS).toISOString();
  mockRecordPage<'TotalCaloriesBurned'>({
    records: intervals.map(([startHours, endHours]) => ({
      startTime: formatTime(startHours),
      endTime: formatTime(endHours),
      energy: buildEnergy(100),
    })),
  });
  mockAggregate<'TotalCaloriesBurned'>({ ENERGY_TOTAL: buildEnergy(600), dataOrigins: ['watch'] });
}

function mockBasalRecord() {
  const basalMetabolicRate = { inKilocaloriesPerDay: 1200, inWatts: 58 };
  mockRecordPage<'BasalMetabolicRate'>({ records: [{ time: TIME, basalMetabolicRate }] });
}

const createError = (code: string) => Object.assign(new Error(code), { code });
let store: HealthConnectStore;

async function readGlucosePage(cursor: string | null = null) {
  const result = await store.readSamples('glucose', { cursor, sinceMs: RANGE.startMs });
  if (result.status !== 'ok') throw new Error(`Expected status ok, received ${result.status}`);
  return result.value;
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  library.initialize.mockResolvedValue(true);
  library.getGrantedPermissions.mockResolvedValue(
    READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
  );
  library.readRecords.mockResolvedValue({ records: [] });
  library.getChanges.mockResolvedValue(buildChanges());
  store = new HealthConnectStore(jest.fn());
});

describe('access', () => {
  it('returns unavailable while the provider needs an update', async () => {
    library.getSdkStatus.mockResolvedValue(
      HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    );
    expect(await store.readTotal('steps', RANGE)).toEqual({ status: 'unavailable' });
  });

  it('opens Google Play instead of the settings while Health Connect is missing', async () => {
    library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE);
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await store.openSystemSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^market:/));
  });

  it('returns denied for a metric with write access only', async () => {
    library.getGrantedPermissions.mockResolvedValue([
      { accessType: 'write', recordType: 'HeartRate' },
    ]);
    expect(await store.readHeartRateSummary(RANGE)).toEqual({ status: 'denied' });
  });

  it.each([
    ['PERMISSION_ERROR', 'denied'],
    ['IO_EXCEPTION', 'failed'],
  ])('maps %s to %s', async (code, status) => {
    library.insertRecords.mockRejectedValue(createError(code));
    expect(await store.writeSample(GLUCOSE_SAMPLE)).toMatchObject({ status });
  });

  it('requests background access together with glucose', async () => {
    await store.requestReadAccess(['glucose']);
    expect(library.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'BloodGlucose' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  });

  it('sends no empty request for insulin', async () => {
    await store.requestWriteAccess(['insulin']);
    expect(library.requestPermission).not.toHaveBeenCalled();
  });
});

describe('aggregates', () => {
  it.each([
    [[], null],
    [['com.example.watch'], 0],
  ])('reads 0 steps with the origins %j as %s', async (dataOrigins, value) => {
    mockAggregate<'Steps'>({ COUNT_TOTAL: 0, dataOrigins });
    expect(await store.readTotal('steps', RANGE)).toEqual({ status: 'ok', value });
  });

  it('aggregates total energy up to the first gap in its records', async () => {
    mockTotalEnergyRecords([
      [-1, 4],
      [4, 8],
      [10, 11],
    ]);
    expect(await store.readRecordedEnergy(RANGE)).toEqual({ status: 'ok', value: 600 });
    expect(library.aggregateRecord.mock.calls).toMatchObject([
      [{ timeRangeFilter: { endTime: TIME } }],
    ]);
  });

  it('returns no total energy when only a workout is recorded', async () => {
    mockTotalEnergyRecords([[10, 11]]);
    expect(await store.readRecordedEnergy(RANGE)).toEqual({ status: 'ok', value: null });
  });

  it('converts exercise seconds to minutes', async () => {
    mockAggregate<'ExerciseSession'>({
      EXERCISE_DURATION_TOTAL: { inSeconds: 1800 },
      dataOrigins: [],
    });
    expect(await store.readTotal('activityMinutes', RANGE)).toEqual({ status: 'ok', value: 30 });
  });

  it('returns null for a heart rate without measurements', async () => {
    mockAggregate<'HeartRate'>({
      BPM_AVG: 0,
      BPM_MIN: 0,
      BPM_MAX: 0,
      MEASUREMENTS_COUNT: 0,
      dataOrigins: [],
    });
    expect(await store.readHeartRateSummary(RANGE)).toEqual({ status: 'ok', value: null });
  });

  it('returns null instead of the resting energy of the default person', async () => {
    mockBasalAggregate(782);
    expect(await store.readTotal('restingEnergy', RANGE)).toEqual({ status: 'ok', value: null });
  });

  it('returns resting energy when an earlier rate is recorded', async () => {
    mockBasalRecord();
    mockBasalAggregate(600);
    expect(await store.readTotal('restingEnergy', RANGE)).toEqual({ status: 'ok', value: 600 });
  });

  it('omits the hours before the first recorded rate', async () => {
    mockRecordPage({ records: [] });
    mockBasalRecord();
    mockBasalAggregate(200);
    await store.readTotal('restingEnergy', RANGE);
    expect(library.aggregateRecord.mock.lastCall?.[0].timeRangeFilter).toMatchObject({
      startTime: TIME,
    });
  });
});

describe('readSamples', () => {
  it('converts from mg/dL, not from the mmol/L of Health Connect', async () => {
    mockRecordPage<'BloodGlucose'>({ records: [buildGlucose()] });
    expect((await readGlucosePage()).samples[0]?.glucose).toEqual(
      createGlucoseValue(convertMgdlToMmol(180)),
    );
  });

  it('reads every backfill page, then the changes since before the backfill', async () => {
    mockRecordPage({ records: [], pageToken: 'page-2' });
    let page = await readGlucosePage();
    while (page.hasMore) page = await readGlucosePage(page.cursor);
    expect(library.readRecords.mock.calls.map(([, options]) => options.pageToken)).toEqual([
      undefined,
      'page-2',
    ]);
    expect(library.getChanges.mock.calls).toEqual([
      [{ recordTypes: ['BloodGlucose'] }],
      [{ changesToken: 'token' }],
    ]);
  });

  it('returns upsertions and deletions', async () => {
    const { cursor } = await readGlucosePage();
    library.getChanges.mockResolvedValue(
      buildChanges({
        upsertionChanges: [{ record: { ...buildGlucose(), recordType: 'BloodGlucose' } }],
        deletionChanges: [{ recordId: 'gone' }],
      }),
    );
    expect(await readGlucosePage(cursor)).toMatchObject({
      samples: [{ id: 'uuid' }],
      deletedIds: ['gone'],
    });
  });

  it('backfills again after the changes token has expired', async () => {
    const { cursor } = await readGlucosePage();
    library.getChanges.mockResolvedValueOnce(buildChanges({ changesTokenExpired: true }));
    mockRecordPage<'BloodGlucose'>({ records: [buildGlucose()] });
    expect((await readGlucosePage(cursor)).samples).toHaveLength(1);
  });

  it('omits own records', async () => {
    mockRecordPage<'BloodGlucose'>({ records: [buildGlucose({ clientRecordId: 'evenday:a' })] });
    expect((await readGlucosePage()).samples).toEqual([]);
  });

  it.each([
    [2, 0, true],
    [0, 3, true],
    [1, 3, false],
    [0, 0, false],
  ])(
    'maps specimenSource %i and recordingMethod %i to isFingerPrick %s',
    async (source, recordingMethod, expected) => {
      mockRecordPage<'BloodGlucose'>({ records: [buildGlucose({ recordingMethod }, source)] });
      expect((await readGlucosePage()).samples[0]?.isFingerPrick).toBe(expected);
    },
  );

  it('lists each source app once, over all pages', async () => {
    mockRecordPage<'BloodGlucose'>({
      records: [buildGlucose(), buildGlucose()],
      pageToken: 'page-2',
    });
    mockRecordPage<'BloodGlucose'>({ records: [buildGlucose({ dataOrigin: 'com.example' })] });
    expect(await store.listGlucoseSources(0)).toMatchObject({
      value: [
        { id: 'tk.glucodata', name: 'Juggluco' },
        { id: 'com.example', name: 'com.example' },
      ],
    });
  });
});

describe('writes', () => {
  it.each([
    [
      GLUCOSE_SAMPLE,
      {
        recordType: 'BloodGlucose',
        level: { value: expect.closeTo(99), unit: 'milligramsPerDeciliter' },
      },
    ],
    [
      { metric: 'carbs', carbsG: 45 },
      {
        recordType: 'Nutrition',
        totalCarbohydrate: { value: 45, unit: 'grams' },
        endTime: '2026-06-15T08:00:01.000Z',
      },
    ],
    [
      { metric: 'weight', weightKg: 75 },
      { recordType: 'Weight', weight: { value: 75, unit: 'kilograms' } },
    ],
    [
      { metric: 'bloodPressure', systolic: 120, diastolic: 80 },
      { systolic: { value: 120 }, diastolic: { value: 80 } },
    ],
    [
      { metric: 'heartRate', bpm: 65 },
      { recordType: 'HeartRate', samples: [{ time: TIME, beatsPerMinute: 65 }] },
    ],
  ] as const)('upserts %j by client record id', async (values, expected) => {
    await store.writeSample({ ...IDENTITY, ...values });
    expect(library.insertRecords.mock.lastCall?.[0]).toMatchObject([
      {
        ...expected,
        metadata: { clientRecordId: 'evenday:a', clientRecordVersion: 7, recordingMethod: 3 },
      },
    ]);
  });

  it('deletes by client record id', async () => {
    await store.deleteSample(GLUCOSE_SAMPLE);
    expect(library.deleteRecordsByUuids).toHaveBeenCalledWith('BloodGlucose', [], ['evenday:a']);
  });

  it.each([
    [[], 'ok'],
    [[buildGlucose({ clientRecordId: 'evenday:a' })], 'failed'],
  ])(
    'resolves an IPC failure of a deletion by looking for the record (case %#)',
    async (records, status) => {
      library.deleteRecordsByUuids.mockRejectedValue(createError('UNDERLYING_ERROR'));
      mockRecordPage<'BloodGlucose'>({ records });
      expect(await store.deleteSample(GLUCOSE_SAMPLE)).toMatchObject({ status });
    },
  );
});

it.each([
  ['evenday://privacy', 1],
  ['evenday://other', 0],
])('reports the launch link %s as %i policy requests', async (url, expectedCount) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const listener = jest.fn();
  store.subscribeToPolicyRequests(listener);
  await new Promise(setImmediate);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
