import * as HealthKit from '@kingstinct/react-native-healthkit';

import { createGlucoseValue } from '@/domain/glucose';
import { convertMgdlToMmol } from '@/domain/units';

import { HealthKitStore } from './healthKit.adapter';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  ...({
    authorizationStatusFor: jest.fn(),
    clearBackgroundTypes: jest.fn(),
    configureBackgroundTypes: jest.fn(),
    currentAppSource: jest.fn(),
    deleteObjects: jest.fn(),
    getRequestStatusForAuthorization: jest.fn(),
    isHealthDataAvailable: jest.fn(),
    isProtectedDataAvailableAsync: jest.fn(),
    queryCorrelationSamplesWithAnchor: jest.fn(),
    queryQuantitySamplesWithAnchor: jest.fn(),
    querySources: jest.fn(),
    queryStatisticsForQuantity: jest.fn(),
    requestAuthorization: jest.fn(),
    saveCorrelationSample: jest.fn(),
    saveQuantitySample: jest.fn(),
    subscribeToChanges: jest.fn(),
  } satisfies Partial<typeof HealthKit>),
}));

const library = jest.mocked(HealthKit);
const GLUCOSE = 'HKQuantityTypeIdentifierBloodGlucose';
const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
const BLOOD_PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
const LOOP_KEY = 'com.LoopKit.GlucoseKit.HKMetadataKey.';
const OWN_ID = 'app.evenday.diary';
const DATE = new Date('2026-06-15T08:00:00Z');
const RANGE = { startMs: DATE.getTime(), endMs: DATE.getTime() + 1000 };
const FIRST_QUERY = { cursor: null, sinceMs: RANGE.startMs };
const IDENTITY = { entryId: 'a', version: 7, timeMs: DATE.getTime() };
const WEIGHT_SAMPLE = { ...IDENTITY, metric: 'weight', weightKg: 75 } as const;
const PRESSURE_SAMPLE = {
  ...IDENTITY,
  metric: 'bloodPressure',
  systolic: 120,
  diastolic: 80,
} as const;

function buildSource(
  bundleIdentifier: string,
  name = 'App',
): ReturnType<typeof HealthKit.currentAppSource> {
  const source = { bundleIdentifier, name };
  return { ...source, toJSON: () => source, equals: () => false, dispose: () => undefined };
}

function buildBaseSample(sourceId = 'com.loop'): HealthKit.BaseSample {
  return {
    uuid: 'UUID',
    startDate: DATE,
    endDate: DATE,
    metadata: {},
    hasUndeterminedDuration: false,
    sourceRevision: { source: buildSource(sourceId), operatingSystemVersion: '26.0' },
    sampleType: {
      identifier: '',
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
  };
}

type GlucoseSample = HealthKit.QuantitySampleTyped<typeof GLUCOSE>;

function buildGlucose(
  quantity: number,
  metadata: GlucoseSample['metadata'] = {},
  sourceId?: string,
): GlucoseSample {
  return { ...buildBaseSample(sourceId), quantityType: GLUCOSE, unit: 'mg/dL', quantity, metadata };
}

function mockGlucosePage(samples: GlucoseSample[], deletedSamples: HealthKit.DeletedSample[] = []) {
  library.queryQuantitySamplesWithAnchor.mockResolvedValue({
    samples,
    deletedSamples,
    newAnchor: 'next',
  });
}

function mockPressurePage(unit: string) {
  const objects: HealthKit.QuantitySample[] = [
    { ...buildBaseSample(), quantityType: DIASTOLIC, quantity: 80, unit },
    { ...buildBaseSample(), quantityType: SYSTOLIC, quantity: 120, unit },
  ];
  library.queryCorrelationSamplesWithAnchor.mockResolvedValue({
    correlations: [{ ...buildBaseSample(), correlationType: BLOOD_PRESSURE, objects }],
    deletedSamples: [],
    newAnchor: 'next',
  });
}

const flushPromises = () => new Promise(setImmediate);
let store: HealthKitStore;

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.isProtectedDataAvailableAsync.mockResolvedValue(true);
  library.currentAppSource.mockReturnValue(buildSource(OWN_ID));
  library.getRequestStatusForAuthorization.mockResolvedValue(
    HealthKit.AuthorizationRequestStatus.unnecessary,
  );
  library.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingAuthorized);
  library.saveQuantitySample.mockResolvedValue(buildGlucose(100));
  library.subscribeToChanges.mockReturnValue({ remove: () => true });
  store = new HealthKitStore(jest.fn());
});

describe('access', () => {
  it('returns unavailable on a device without HealthKit', async () => {
    library.isHealthDataAvailable.mockReturnValue(false);
    expect(await store.readTotal('steps', RANGE)).toEqual({ status: 'unavailable' });
  });

  it('runs no query before authorization was requested', async () => {
    library.getRequestStatusForAuthorization.mockResolvedValue(
      HealthKit.AuthorizationRequestStatus.shouldRequest,
    );
    expect(await store.readTotal('steps', RANGE)).toEqual({ status: 'denied' });
    expect(library.queryStatisticsForQuantity).not.toHaveBeenCalled();
  });

  it('reports requested read access as undisclosed', async () => {
    expect(await store.getReadAccess('steps')).toEqual({ status: 'ok', value: 'undisclosed' });
  });

  it('requests the two quantities of a blood pressure instead of the correlation', async () => {
    await store.requestReadAccess(['bloodPressure']);
    expect(library.requestAuthorization).toHaveBeenCalledWith({ toRead: [SYSTOLIC, DIASTOLIC] });
  });

  it.each([
    [false, 'locked'],
    [true, 'failed'],
  ])('maps a rejected query with isProtectedDataAvailable %s to %s', async (isUnlocked, status) => {
    library.isProtectedDataAvailableAsync.mockResolvedValue(isUnlocked);
    library.queryStatisticsForQuantity.mockRejectedValue(new Error('Code=6'));
    expect(await store.readTotal('steps', RANGE)).toMatchObject({ status });
  });
});

describe('aggregates', () => {
  it('reads resting energy as a cumulative statistic in kcal', async () => {
    library.queryStatisticsForQuantity.mockResolvedValue({
      sumQuantity: { quantity: 1600, unit: 'kcal' },
      sources: [],
    });
    expect(await store.readTotal('restingEnergy', RANGE)).toEqual({ status: 'ok', value: 1600 });
    expect(library.queryStatisticsForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierBasalEnergyBurned',
      ['cumulativeSum'],
      {
        unit: 'kcal',
        filter: {
          date: { startDate: DATE, endDate: new Date(RANGE.endMs), strictStartDate: true },
        },
      },
    );
  });

  it('returns null without data', async () => {
    library.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
    expect(await store.readTotal('steps', RANGE)).toEqual({ status: 'ok', value: null });
  });

  it('reads heart rate per minute', async () => {
    const unit = 'count/min';
    library.queryStatisticsForQuantity.mockResolvedValue({
      averageQuantity: { quantity: 70, unit },
      minimumQuantity: { quantity: 50, unit },
      maximumQuantity: { quantity: 130, unit },
      sources: [],
    });
    expect(await store.readHeartRateSummary(RANGE)).toMatchObject({
      value: { averageBpm: 70, minimumBpm: 50, maximumBpm: 130 },
    });
    expect(library.queryStatisticsForQuantity.mock.lastCall?.[2]?.unit).toBe(unit);
  });
});

describe('readSamples', () => {
  it('continues from the anchor and returns deletions', async () => {
    mockGlucosePage([], [{ uuid: 'GONE' }]);
    expect(await store.readSamples('glucose', { ...FIRST_QUERY, cursor: 'previous' })).toEqual({
      status: 'ok',
      value: { samples: [], deletedIds: ['GONE'], cursor: 'next', hasMore: false },
    });
    expect(library.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(GLUCOSE, {
      anchor: 'previous',
      limit: 1000,
      unit: 'mg/dL',
      filter: { date: { startDate: DATE } },
    });
  });

  it('omits own samples, and still counts them towards a full page', async () => {
    mockGlucosePage(Array.from({ length: 1000 }, () => buildGlucose(100, {}, OWN_ID)));
    expect(await store.readSamples('glucose', FIRST_QUERY)).toMatchObject({
      value: { samples: [], hasMore: true },
    });
  });

  it.each([
    [{}, { glucose: createGlucoseValue(convertMgdlToMmol(40)), trend: null, isFingerPrick: false }],
    [
      { [`${LOOP_KEY}GlucoseCondition`]: 'belowRange' },
      { glucose: createGlucoseValue(convertMgdlToMmol(40), 'belowRange') },
    ],
    [{ [`${LOOP_KEY}GlucoseTrend`]: '↘\uFE0E' }, { trend: 'down' }],
    [{ [`${LOOP_KEY}GlucoseTrend`]: '↓' }, { trend: 'down2' }],
    [{ HKWasUserEntered: true }, { isFingerPrick: true }],
  ])('decodes the glucose metadata %j', async (metadata, expected) => {
    mockGlucosePage([buildGlucose(40, metadata)]);
    expect(await store.readSamples('glucose', FIRST_QUERY)).toMatchObject({
      value: { samples: [expected] },
    });
  });

  it('matches the parts of a blood pressure by type', async () => {
    mockPressurePage('mmHg');
    expect(await store.readSamples('bloodPressure', FIRST_QUERY)).toMatchObject({
      value: { samples: [{ systolic: 120, diastolic: 80 }] },
    });
  });

  it('omits a blood pressure in another unit', async () => {
    mockPressurePage('kPa');
    expect(await store.readSamples('bloodPressure', FIRST_QUERY)).toMatchObject({
      value: { samples: [] },
    });
  });
});

describe('writes', () => {
  it.each([
    [{ metric: 'glucose', valueMmol: convertMgdlToMmol(99) }, GLUCOSE, 'mg/dL', 99],
    [{ metric: 'carbs', carbsG: 45 }, 'HKQuantityTypeIdentifierDietaryCarbohydrates', 'g', 45],
    [{ metric: 'weight', weightKg: 75 }, 'HKQuantityTypeIdentifierBodyMass', 'kg', 75],
    [{ metric: 'heartRate', bpm: 65 }, 'HKQuantityTypeIdentifierHeartRate', 'count/min', 65],
  ] as const)('saves %j with sync metadata', async (values, type, unit, quantity) => {
    await store.writeSample({ ...IDENTITY, ...values });
    expect(library.saveQuantitySample).toHaveBeenCalledWith(
      type,
      unit,
      expect.closeTo(quantity),
      DATE,
      DATE,
      {
        HKSyncIdentifier: 'evenday:a',
        HKSyncVersion: 7,
        HKWasUserEntered: true,
      },
    );
  });

  it.each([
    [true, 1],
    [false, 2],
  ])('saves insulin with isBasal %s as delivery reason %i', async (isBasal, reason) => {
    await store.writeSample({ ...IDENTITY, metric: 'insulin', units: 4, isBasal });
    expect(library.saveQuantitySample.mock.lastCall?.[5]).toMatchObject({
      HKInsulinDeliveryReason: reason,
    });
  });

  it('saves a blood pressure as one correlation', async () => {
    await store.writeSample(PRESSURE_SAMPLE);
    expect(library.saveCorrelationSample.mock.lastCall?.[1]).toMatchObject([
      { quantityType: SYSTOLIC, quantity: 120, unit: 'mmHg' },
      { quantityType: DIASTOLIC, quantity: 80, unit: 'mmHg' },
    ]);
  });

  it('fails when the library returns no saved sample', async () => {
    library.saveQuantitySample.mockResolvedValue(undefined);
    expect(await store.writeSample(WEIGHT_SAMPLE)).toMatchObject({ status: 'failed' });
  });

  it('returns denied without sharing authorization', async () => {
    library.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingDenied);
    expect(await store.writeSample(WEIGHT_SAMPLE)).toEqual({ status: 'denied' });
  });

  it('deletes a blood pressure and both parts by sync identifier', async () => {
    await store.deleteSample(PRESSURE_SAMPLE);
    expect(
      library.deleteObjects.mock.calls.map(([type, filter]) => [type, filter.metadata?.value]),
    ).toEqual([
      [SYSTOLIC, 'evenday:a:systolic'],
      [DIASTOLIC, 'evenday:a:diastolic'],
      [BLOOD_PRESSURE, 'evenday:a'],
    ]);
  });

  it('treats the deletion of a missing sample as done', async () => {
    library.deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=11'));
    expect(await store.deleteSample(WEIGHT_SAMPLE)).toMatchObject({ status: 'ok' });
  });
});

describe('glucose source', () => {
  it('lists other apps only', async () => {
    library.querySources.mockResolvedValue([buildSource(OWN_ID), buildSource('com.loop', 'Loop')]);
    expect(await store.listGlucoseSources(0)).toEqual({
      status: 'ok',
      value: [{ id: 'com.loop', name: 'Loop' }],
    });
  });

  it('subscribes only after background delivery is configured', async () => {
    library.configureBackgroundTypes.mockReturnValue(new Promise(() => undefined));
    store.subscribeToGlucoseChanges(jest.fn());
    await flushPromises();
    expect(library.configureBackgroundTypes).toHaveBeenCalledWith(
      [GLUCOSE],
      HealthKit.UpdateFrequency.immediate,
    );
    expect(library.subscribeToChanges).not.toHaveBeenCalled();
  });

  it('notifies a listener although another one throws', async () => {
    const listener = jest.fn();
    store.subscribeToGlucoseChanges(() => Promise.reject(new Error('listener failed')));
    store.subscribeToGlucoseChanges(listener);
    await flushPromises();
    library.subscribeToChanges.mock.lastCall?.[1]({ typeIdentifier: GLUCOSE });
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ends background delivery with the last listener', async () => {
    const unsubscribe = store.subscribeToGlucoseChanges(jest.fn());
    await flushPromises();
    unsubscribe();
    await flushPromises();
    expect(library.clearBackgroundTypes).toHaveBeenCalledTimes(1);
  });
});
