import { getEffectiveMgdl } from '@/domain/glucose';
import { DAY_MS } from '@/domain/time';

import { FakeClock } from '../../test/fakes/FakeClock';
import { generateType1Diary, generateType2Diary } from './sampleDiary';

const timeZone = new FakeClock(0, 'Europe/London');
const nowMs = Date.parse('2026-10-14T13:00:00Z');

describe('generateType1Diary', () => {
  const diary = generateType1Diary({ nowMs, timeZone, dayCount: 90 });

  it('keeps 70 to 90 % of the readings in range', () => {
    const valuesMgdl = diary.readings.map((reading) => getEffectiveMgdl(reading.glucose));
    const inRangeCount = valuesMgdl.filter((value) => value >= 70 && value <= 180).length;

    expect(inRangeCount / valuesMgdl.length).toBeGreaterThan(0.7);
    expect(inRangeCount / valuesMgdl.length).toBeLessThan(0.9);
  });

  it('includes a reading below the range of the sensor', () => {
    expect(diary.readings.some((reading) => reading.glucose.flag === 'belowRange')).toBe(true);
  });

  it('generates the same recent days for any dayCount', () => {
    const shortDiary = generateType1Diary({ nowMs, timeZone, dayCount: 2 });
    const isRecent = ({ timeMs }: { timeMs: number }) => timeMs > nowMs - 2 * DAY_MS;

    expect(shortDiary.entries).toEqual(diary.entries.filter(isRecent));
    expect(shortDiary.readings).toEqual(diary.readings.filter(isRecent));
  });
});

describe('generateType2Diary', () => {
  it('generates no entry after nowMs', () => {
    const { entries } = generateType2Diary({ nowMs, timeZone, dayCount: 3 });

    expect(Math.max(...entries.map((entry) => entry.timeMs))).toBeLessThanOrEqual(nowMs);
  });
});
