import { createGlucoseValue } from '@/domain/glucose';
import type { ProfileSettings } from '@/domain/profile';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { calculateTotals } from '@/domain/totals';

import { buildEntry, buildReading } from '../../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { startTestServices } from '../../../test/fakes/startTestServices';
import { listStoredEntries } from '../../../test/support/entryForm';

const JUICE = { name: 'Juice', carbsG: 15 };
const METFORMIN = {
  id: 'metformin',
  name: 'Metformin',
  usualDose: 500,
  doseUnit: 'mg',
  updatedAtMs: 0,
};

interface GlucoseHistory {
  readings?: [minutesAgo: number, valueMgdl: number][];
  fingerPricks?: [minutesAgo: number, valueMmol: number][];
  profile?: Partial<ProfileSettings>;
}

async function startWithGlucose({ readings = [], fingerPricks = [], profile }: GlucoseHistory) {
  const started = await startTestServices({ profile });
  const { repository, diary } = started.services;
  const getTimeMs = (minutesAgo: number) => NOW_MS - minutesAgo * MINUTE_MS;
  repository.readings.addReadings(
    readings.map(([minutesAgo, valueMgdl]) => buildReading(getTimeMs(minutesAgo), valueMgdl)),
  );
  diary.addEntries(
    fingerPricks.map(([minutesAgo, valueMmol]) =>
      buildEntry('glucose', {
        timeMs: getTimeMs(minutesAgo),
        glucose: createGlucoseValue(valueMmol),
      }),
    ),
  );
  return { ...started, quickLog: started.services.entry.quickLog };
}

it.each<[string, GlucoseHistory]>([
  ['a sensor reading of 69 mg/dL', { readings: [[0, 69]] }],
  ['a low finger prick 29 minutes ago', { fingerPricks: [[29, 3.4]] }],
  [
    'a low finger prick that the sensor has not followed',
    { readings: [[0, 85]], fingerPricks: [[5, 3.4]] },
  ],
  ['a low reading after a normal finger prick', { readings: [[0, 60]], fingerPricks: [[10, 5]] }],
  [
    'a reading in range but below the low alert',
    { readings: [[0, 78]], profile: { alertLowMmol: 4.5 } },
  ],
])('reports a low for %s', async (_title, history) => {
  const { quickLog } = await startWithGlucose(history);
  expect(quickLog.getCurrentLow()).toMatchObject({ lastTreatment: null });
});

it.each<[string, GlucoseHistory]>([
  ['an empty diary', {}],
  ['a sensor reading of 70 mg/dL', { readings: [[0, 70]] }],
  ['a stale low reading', { readings: [[15, 60]] }],
  ['a low finger prick 31 minutes ago', { fingerPricks: [[31, 3.4]] }],
  [
    'a low finger prick followed by a normal one',
    {
      fingerPricks: [
        [20, 3.4],
        [5, 5.2],
      ],
    },
  ],
])('reports no low for %s', async (_title, history) => {
  const { quickLog } = await startWithGlucose(history);
  expect(quickLog.getCurrentLow()).toBeNull();
});

it('names the source that is low when the other one is not', async () => {
  const { quickLog } = await startWithGlucose({ readings: [[0, 85]], fingerPricks: [[5, 3.4]] });
  expect(quickLog.getCurrentLow()).toMatchObject({
    source: 'fingerPrick',
    glucose: { valueMmol: 3.4 },
  });
});

it('reports a low for the LO of a meter', async () => {
  const { services, quickLog } = await startWithGlucose({});
  services.diary.addEntries([
    buildEntry('glucose', { glucose: createGlucoseValue(1.1, 'belowRange') }),
  ]);
  expect(quickLog.getCurrentLow()).not.toBeNull();
});

it('reports the treatment of the current low', async () => {
  const { quickLog } = await startWithGlucose({ readings: [[0, 60]] });
  quickLog.logLowTreatment(JUICE);
  expect(quickLog.getCurrentLow()?.lastTreatment).toMatchObject({
    foodName: 'Juice',
    isLowTreatment: true,
  });
});

it('counts a treatment in the carbohydrate total', async () => {
  const { services, quickLog } = await startWithGlucose({});
  quickLog.logLowTreatment(JUICE);
  expect(calculateTotals(listStoredEntries(services)).carbsG).toBe(15);
});

it('finds a medication dose for four hours', async () => {
  const { fakes, quickLog } = await startWithGlucose({});
  const { id } = quickLog.logUsualDose(METFORMIN);

  fakes.clock.advanceTime(4 * HOUR_MS);
  expect(quickLog.findRecentDose(METFORMIN)).toMatchObject({ id, dose: 500, doseUnit: 'mg' });
  fakes.clock.advanceTime(MINUTE_MS);
  expect(quickLog.findRecentDose(METFORMIN)).toBeUndefined();
});
