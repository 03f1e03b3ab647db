import { listIntakeTrends } from '@/domain/charts/trends';
import type { Entry } from '@/domain/entries';
import { createGlucoseValue } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { listIntegers } from '@/domain/statistics/aggregates';
import { DAY_MS, getUtcDayIndex, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { HEALTH_HISTORY_DOCUMENT } from '@/storage/healthDocuments';

import { buildEntry, buildReading, buildReadings } from '../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../test/fakes/FakeClock';
import { startTestServices } from '../../test/fakes/startTestServices';

const PERIOD_START_MS = Date.parse('2026-06-09T00:00:00Z');

async function startWithDiary({ readings = [] as SensorReading[], entries = [] as Entry[] }) {
  const { services } = await startTestServices();
  services.repository.readings.addReadings(readings);
  services.repository.entries.applyChanges({ saved: entries });
  return services;
}

async function loadWeek(diary: Parameters<typeof startWithDiary>[0]) {
  return (await startWithDiary(diary)).insights.getInsights(7);
}

const buildConstantReadings = (endMs: number, dayCount: number, valueMgdl: number) =>
  buildReadings(endMs, Array<number>(dayCount * 288).fill(valueMgdl));

describe('glucose', () => {
  it('is null without readings', async () => {
    expect((await loadWeek({})).glucose).toBeNull();
  });

  it('ignores finger pricks when the period has a sensor reading', async () => {
    const { glucose } = await loadWeek({
      readings: [buildReading(NOW_MS, 200)],
      entries: [buildEntry('glucose')],
    });
    expect(glucose?.summary.meanMgdl).toBe(200);
  });

  it('uses finger pricks when the last sensor reading is before the period', async () => {
    const readings = [buildReading(PERIOD_START_MS - MINUTE_MS, 200)];
    const { glucose } = await loadWeek({ readings, entries: [buildEntry('glucose')] });
    expect(glucose).toMatchObject({ sensor: null, summary: { meanMgdl: 99 } });
  });

  it('leaves the rest of today out of the coverage', async () => {
    const { glucose } = await loadWeek({ readings: buildConstantReadings(NOW_MS, 7, 120) });
    expect(glucose?.sensor?.coveragePercent).toBe(100);
  });

  it('counts 70 to 140 mg/dL as the tight range', async () => {
    const { glucose } = await loadWeek({ readings: buildReadings(NOW_MS, [69, 70, 140, 141]) });
    expect(glucose?.sensor?.tightRangePercent).toBe(50);
  });

  it('has no GMI from one day of readings', async () => {
    const { glucose } = await loadWeek({ readings: buildConstantReadings(NOW_MS, 1, 120) });
    expect(glucose?.sensor?.gmiPercent).toBeNull();
  });

  it.each([
    [5, { meanMgdl: -80, inRangePoints: 100 }],
    [4, null],
  ])(
    'with %d of the previous 7 days covered has the change %j',
    async (dayCount, expectedChange) => {
      const previousReadings = buildConstantReadings(
        PERIOD_START_MS - 5 * MINUTE_MS,
        dayCount,
        200,
      );
      const { glucose } = await loadWeek({
        readings: [...previousReadings, ...buildConstantReadings(NOW_MS, 6, 120)],
      });
      expect(glucose?.change).toEqual(expectedChange);
    },
  );
});

describe('entries', () => {
  it('averages fasting readings of 6.0 and 7.0 to 6.5, apart from an after-meal 11.0', async () => {
    const entries = [
      buildEntry('glucose', { glucose: createGlucoseValue(6), context: 'fasting' }),
      buildEntry('glucose', { glucose: createGlucoseValue(7), context: 'fasting' }),
      buildEntry('glucose', { glucose: createGlucoseValue(11), context: 'afterMeal' }),
    ];
    expect((await loadWeek({ entries })).manual.contexts).toMatchObject([
      { key: 'fasting', meanMmol: 6.5 },
      { key: 'afterMeal', meanMmol: 11 },
    ]);
  });

  it('averages insulin over the days that have a dose', async () => {
    const entries = [
      buildEntry('insulin', { units: 10, timeMs: NOW_MS - 3 * DAY_MS }),
      buildEntry('insulin', { units: 18 }),
      buildEntry('insulin', { units: 2, kind: 'correction' }),
    ];
    expect((await loadWeek({ entries })).intake.bolusUnits.mean).toBe(15);
  });

  it('averages total insulin over the daily totals when the basal dose is weekly', async () => {
    const boluses = [0, 1, 2, 3, 4, 5, 6].map((daysAgo) =>
      buildEntry('insulin', { units: 30, timeMs: NOW_MS - daysAgo * DAY_MS }),
    );
    const services = await startWithDiary({
      entries: [...boluses, buildEntry('insulin', { units: 350, kind: 'basal' })],
    });
    const { intake, period } = services.insights.getInsights(7);
    const [insulinTrend] = listIntakeTrends(intake, period, services.profile.getFormatter());
    expect(insulinTrend?.value).toBe('80');
  });

  it('has no energy average when no meal states its energy', async () => {
    expect((await loadWeek({ entries: [buildEntry('meal')] })).intake.kcal.mean).toBeNull();
  });

  it("takes the larger of a day's logged activity and the health store's total", async () => {
    const { insights, repository } = await startWithDiary({
      entries: [buildEntry('activity', { activityMin: 30 })],
    });
    const days = [
      { dayIndex: getUtcDayIndex(NOW_MS), steps: null, activityMinutes: 45, averageBpm: null },
    ];
    repository.openDocument(HEALTH_HISTORY_DOCUMENT).write({ days, lastReadDays: {} });
    expect(insights.getInsights(7).vitals.activityMin.mean).toBe(45);
  });

  it('includes a lab result from before the period', async () => {
    const labResult = buildEntry('labA1c', { timeMs: NOW_MS - 400 * DAY_MS });
    expect((await loadWeek({ entries: [labResult] })).a1c.labResults).toEqual([labResult]);
  });
});

describe.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'after travel from UTC to %s',
  (timeZoneName) => {
    /** A 60 g meal with a bolus at 06:00 and 20:00 UTC on each of the 10 days before today. */
    async function loadWeekAfterTravel() {
      const { services, fakes } = await startTestServices();
      const timesMs = listIntegers(1, 10).flatMap((daysAgo) =>
        [-6, 8].map((hours) => NOW_MS - daysAgo * DAY_MS + hours * HOUR_MS),
      );
      services.diary.addEntries(
        timesMs.flatMap((timeMs) => [
          buildEntry('meal', { timeMs }),
          buildEntry('insulin', { timeMs }),
        ]),
      );
      fakes.clock.setTimeZone(timeZoneName);
      return services.insights.getInsights(7);
    }

    it('averages whole days', async () => {
      expect((await loadWeekAfterTravel()).intake.carbsG.mean).toBe(120);
    });

    it('takes the pairs of the same dates', async () => {
      const { ratios } = await loadWeekAfterTravel();
      expect(ratios.map(({ pairs }) => pairs.length)).toEqual([6, 0, 6, 0]);
    });
  },
);

describe('caching', () => {
  it('returns the same object while nothing changes', async () => {
    const { insights } = await startWithDiary({});
    expect(insights.getInsights(7)).toBe(insights.getInsights(7));
  });

  it('drops a deleted entry at once', async () => {
    const entry = buildEntry('glucose');
    const { insights, repository } = await startWithDiary({ entries: [entry] });
    insights.getInsights(7);
    repository.entries.applyChanges({ purged: [entry] });
    expect(insights.getInsights(7).glucose).toBeNull();
  });
});

describe('summarizeDays', () => {
  it('assigns a reading to its own local date', async () => {
    const { insights } = await startWithDiary({
      readings: [buildReading(NOW_MS, 100, { offsetMinutes: 780 })],
    });
    const tomorrowIndex = getUtcDayIndex(NOW_MS) + 1;
    expect([...insights.summarizeDays(tomorrowIndex, tomorrowIndex).keys()]).toEqual([
      tomorrowIndex,
    ]);
  });
});

describe('meal responses', () => {
  /** A meal with a 4 u bolus, and 3 hours of readings that peak `riseMgdl` above 100 after one. */
  function buildMealDay(daysAgo: number, riseMgdl: number) {
    const timeMs = NOW_MS - daysAgo * DAY_MS;
    const meal = buildEntry('meal', { timeMs, foodId: 'porridge' });
    const valuesMgdl = Array.from({ length: 37 }, (_, index) =>
      index === 12 ? 100 + riseMgdl : 100,
    );
    const entries = [meal, buildEntry('insulin', { timeMs, units: 4 })];
    return { meal, entries, readings: buildReadings(timeMs + 3 * HOUR_MS, valuesMgdl) };
  }

  async function loadFoodResponse(risesMgdl: number[]) {
    const days = risesMgdl.map((riseMgdl, index) => buildMealDay(index + 1, riseMgdl));
    const { insights } = await startWithDiary({
      entries: days.flatMap((day) => day.entries),
      readings: days.flatMap((day) => day.readings),
    });
    return insights.getFoodResponse('porridge');
  }

  it('has the rise, the time of the peak and the dose', async () => {
    const day = buildMealDay(1, 50);
    const { insights } = await startWithDiary(day);
    expect(insights.getMealResponse(day.meal)).toMatchObject({
      riseMgdl: 50,
      peak: { minutes: 60 },
      doseUnits: 4,
    });
  });

  it('keeps the flag of a below-range reading before the meal', async () => {
    const day = buildMealDay(1, 50);
    const lowReading = buildReading(day.meal.timeMs, 40, { flag: 'belowRange' });
    const readings = [lowReading, ...day.readings.slice(1)];
    const { insights } = await startWithDiary({ ...day, readings });
    expect(insights.getMealResponse(day.meal)?.before?.flag).toBe('belowRange');
  });

  it('has no rise when the sensor covers only the first hour', async () => {
    const day = buildMealDay(1, 50);
    const { insights } = await startWithDiary({ ...day, readings: day.readings.slice(0, 13) });
    expect(insights.getMealResponse(day.meal)?.riseMgdl).toBeNull();
  });

  it('is null when no reading follows the meal', async () => {
    const day = buildMealDay(1, 50);
    const { insights } = await startWithDiary({ ...day, readings: day.readings.slice(0, 1) });
    expect(insights.getMealResponse(day.meal)).toBeNull();
  });

  it('gives a food no typical rise from 2 meals', async () => {
    expect((await loadFoodResponse([30, 50])).typicalRiseMgdl).toBeNull();
  });

  it('gives a food the median rise of 3 meals', async () => {
    expect((await loadFoodResponse([30, 50, 130])).typicalRiseMgdl).toBe(50);
  });
});
