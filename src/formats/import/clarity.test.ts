import { buildClarityCsv, type ClarityRow } from '../../../test/fakes/exportFiles';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { parseTestFile } from '../../../test/support/parseTestFile';

const time = '2026-06-01T08:00:00';
const READING: ClarityRow = { time, type: 'EGV', glucose: 110 };

/** `row` follows one valid reading, so that the file is not refused as unreadable. */
const parseEvent = (row: ClarityRow) => parseTestFile(buildClarityCsv([READING, { time, ...row }]));

describe('Dexcom Clarity importer', () => {
  it('does not read an alert setting as a reading', async () => {
    const { valuesMgdl, skipCounts } = await parseTestFile(buildClarityCsv([READING]));
    expect(valuesMgdl).toEqual([110]);
    expect(skipCounts).toEqual({});
  });

  it.each([
    ['Low', 'belowRange', 40],
    ['Niedrig', 'belowRange', 40],
    ['HIGH', 'aboveRange', 400],
  ])('reads %s as %s at %d mg/dL', async (word, flag, limitMgdl) => {
    const { readings, valuesMgdl } = await parseEvent({ type: 'EGV', glucose: word });
    expect([readings[1]!.glucose.flag, valuesMgdl[1]]).toEqual([flag, limitMgdl]);
  });

  it('takes the unit from the glucose header', async () => {
    const text = buildClarityCsv([{ ...READING, glucose: '5,5' }]).replaceAll('mg/dL', 'mmol/L');
    expect((await parseTestFile(text)).readings[0]!.glucose.valueMmol).toBe(5.5);
  });

  it.each<[ClarityRow, object]>([
    [{ type: 'Calibration', glucose: 93 }, { type: 'glucose' }],
    [
      { type: 'Insulin', subtype: 'Fast-Acting', insulin: 3.85 },
      { kind: 'bolus', units: 3.85 },
    ],
    [
      { type: 'Insulin', subtype: 'Long-Acting', insulin: 21 },
      { kind: 'basal', units: 21 },
    ],
    [
      { type: 'Kohlenhydrate', carbs: 15 },
      { type: 'meal', carbsG: 15 },
    ],
    [
      { type: 'Exercise', duration: '01:15:00' },
      { type: 'activity', activityMin: 75 },
    ],
    [{ type: 'Health', subtype: 'Illness' }, { type: 'note' }],
  ])('reads the event %j', async (row, expectedValues) => {
    expect((await parseEvent(row)).entryValues).toMatchObject([expectedValues]);
  });

  it.each<[ClarityRow, string]>([
    [{ type: 'EGV' }, 'noValue'],
    [{ type: 'EGV', glucose: '#N/A' }, 'unreadableValue'],
    [{ type: 'EGV', glucose: 5.5 }, 'implausibleValue'],
    [{ type: 'EGV', glucose: 15, insulin: 3 }, 'misalignedRow'],
    [{ type: 'EGV', glucose: 100, time: '' }, 'unreadableTime'],
    [{ type: 'Insulin', subtype: 'Other', insulin: 4 }, 'unknownType'],
    [{ type: 'Carbs', carbs: 0 }, 'zeroAmount'],
  ])('skips %j as %s', async (row, reason) => {
    expect((await parseEvent(row)).skipCounts).toEqual({ [reason]: 1 });
  });

  it('orders the repeated hour by the transmitter counter', async () => {
    const rows = [
      { time: '2025-10-26T01:55:00', glucose: 100, transmitterSeconds: 1000 },
      { time: '2025-10-26T02:00:00', glucose: 120, transmitterSeconds: 4900 },
      { time: '2025-10-26T02:00:00', glucose: 110, transmitterSeconds: 1300 },
    ].map((row) => ({ ...row, type: 'EGV' }));
    const timeZone = new FakeClock(0, 'Europe/Berlin');
    const { readings, valuesMgdl } = await parseTestFile(buildClarityCsv(rows), { timeZone });
    expect(valuesMgdl).toEqual([100, 110, 120]);
    expect(readings.map(({ offsetMinutes }) => offsetMinutes)).toEqual([120, 120, 60]);
  });
});
