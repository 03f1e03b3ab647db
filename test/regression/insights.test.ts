import type { Entry } from '@/domain/entries';
import type { ProfileSettings } from '@/domain/profile';
import { formatRatio } from '@/domain/statistics/descriptions';
import { DAY_MS, getUtcDayIndex, MINUTE_MS } from '@/domain/time';
import { calculateTotals } from '@/domain/totals';

import { buildEntry, buildReadings } from '../fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOON_MS } from '../fakes/FakeClock';
import { startTestServices } from '../fakes/startTestServices';

/** The displayed estimate and GMI for `readingCount` readings of 200 mg/dL. */
async function loadA1cTexts(
  readingCount: number,
  intervalMinutes: number,
  profile: Partial<ProfileSettings> = {},
) {
  const { services } = await startTestServices({ profile });
  services.repository.readings.addReadings(
    buildReadings(NOON_MS, Array<number>(readingCount).fill(200), intervalMinutes),
  );
  const { a1c, glucose } = services.insights.getInsights(14);
  const formatPercent = (percent: number | null = null) =>
    percent === null ? null : services.profile.getFormatter().formatA1c(percent);
  return {
    estimate: formatPercent(a1c.estimatePercent),
    gmi: formatPercent(glucose?.sensor?.gmiPercent),
  };
}

async function loadLunchRatio(buildDay: (noonMs: number) => Entry[]) {
  const { services } = await startTestServices();
  const entries = [1, 2, 3].flatMap((daysAgo) => buildDay(NOON_MS - daysAgo * DAY_MS));
  services.repository.entries.applyChanges({ saved: entries });
  const lunch = services.insights.getInsights(7).ratios.find(({ block }) => block === 'lunch')!;
  return {
    services,
    text: formatRatio(lunch, services.profile.getFormatter()),
    pairCount: lunch.pairs.length,
  };
}

describe('HbA1c', () => {
  it.each(['mmol', 'mgdl'] as const)(
    '14 days at 200 mg/dL give 8.6 and a GMI of 8.1 in %s',
    async (unit) => {
      expect(await loadA1cTexts(14 * 288, 5, { unit })).toEqual({ estimate: '8.6', gmi: '8.1' });
    },
  );

  it('2,822 five-minute readings give an estimate, and 2,821 do not', async () => {
    expect((await loadA1cTexts(2822, 5)).estimate).toBe('8.6');
    expect((await loadA1cTexts(2821, 5)).estimate).toBeNull();
  });

  it('1,344 readings at 15 minutes give an estimate, and 2,880 at 1 minute do not', async () => {
    expect((await loadA1cTexts(1344, 15)).estimate).toBe('8.6');
    expect((await loadA1cTexts(2880, 1)).estimate).toBeNull();
  });

  it.each([7, 90])(
    'the estimate uses the last 14 days when %d days are selected',
    async (dayCount) => {
      const { services } = await startTestServices();
      const valuesMgdl = [300, 300, 200, 108].flatMap((valueMgdl) =>
        Array<number>(7 * 288).fill(valueMgdl),
      );
      services.repository.readings.addReadings(buildReadings(NOON_MS - MINUTE_MS, valuesMgdl));
      expect(services.insights.getInsights(dayCount).a1c.estimatePercent).toBeCloseTo(
        (154 + 46.7) / 28.7,
        5,
      );
    },
  );
});

describe('Ratio', () => {
  it('two meals around one bolus are one pair', async () => {
    const ratio = await loadLunchRatio((noonMs) => [
      buildEntry('meal', { timeMs: noonMs, carbsG: 40 }),
      buildEntry('insulin', { timeMs: noonMs + 10 * MINUTE_MS, units: 6 }),
      buildEntry('meal', { timeMs: noonMs + 20 * MINUTE_MS, carbsG: 20 }),
    ]);
    expect(ratio).toMatchObject({ text: '1 u : 10 g', pairCount: 3 });
  });

  it('a correction counts in the bolus total and not in the ratio', async () => {
    const { services, text } = await loadLunchRatio((timeMs) => [
      buildEntry('meal', { timeMs, carbsG: 60 }),
      buildEntry('insulin', { timeMs, units: 6 }),
      buildEntry('insulin', { timeMs, units: 2, kind: 'correction' }),
    ]);
    const bolusTotals = [1, 2, 3].map((daysAgo) => {
      const dayIndex = getUtcDayIndex(NOON_MS) - daysAgo;
      return calculateTotals(services.repository.entries.listLocalDays(dayIndex, dayIndex))
        .bolusUnits;
    });
    expect(text).toBe('1 u : 10 g');
    expect(bolusTotals).toEqual([8, 8, 8]);
  });
});
