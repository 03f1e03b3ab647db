import { buildLibreViewCsv } from '../../../test/fakes/exportFiles';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { parseTestFile, runParser } from '../../../test/support/parseTestFile';

const time = '20-05-2026 08:00';

function buildReadingsAt(times: string[], generatedOn?: string): string {
  return buildLibreViewCsv(
    times.map((text) => ({ time: text, type: 0, historic: 100 })),
    generatedOn,
  );
}

async function parseFirstTime(text: string): Promise<string> {
  return new Date((await parseTestFile(text)).readings[0]!.timeMs).toISOString();
}

describe('LibreView importer', () => {
  it('reads historic values and scans as sensor readings', async () => {
    const text = buildLibreViewCsv([
      { time, type: 0, historic: 101 },
      { time, type: 1, scan: 104 },
    ]);
    expect((await parseTestFile(text)).valuesMgdl).toEqual([101, 104]);
  });

  it('flags values at the limits of the sensor', async () => {
    const text = buildLibreViewCsv(
      [40, 41, 499, 500].map((historic) => ({ time, type: 0, historic })),
    );
    const flags = (await parseTestFile(text)).readings.map(({ glucose }) => glucose.flag);
    expect(flags).toEqual(['belowRange', 'normal', 'normal', 'aboveRange']);
  });

  it.each([
    [{ type: 2, strip: 82 }, [{ type: 'glucose' }]],
    [{ type: 3, ketones: '0,6' }, [{ type: 'ketones', ketonesMmol: 0.6 }]],
    [{ type: 4, rapid: 4.5 }, [{ kind: 'bolus', units: 4.5 }]],
    [{ type: 4, long: 18 }, [{ kind: 'basal', units: 18 }]],
    [{ type: 4, rapid: 5, meal: 4, correction: 1 }, [{ units: 5 }]],
    [{ type: 4, meal: 4, correction: 1 }, [{ units: 4 }, { kind: 'correction', units: 1 }]],
    [{ type: 5, carbs: 30 }, [{ type: 'meal', carbsG: 30 }]],
  ])('reads the record %j', async (row, expectedValues) => {
    const { entryValues } = await parseTestFile(buildLibreViewCsv([{ time, ...row }]));
    expect(entryValues).toMatchObject(expectedValues);
  });

  it('reads a note with a delimiter and a line break', async () => {
    const { entries } = await parseTestFile(
      buildLibreViewCsv([{ time, type: 6, note: 'a, b\nc' }]),
    );
    expect(entries).toMatchObject([{ values: { type: 'note' }, note: 'a, b\nc' }]);
  });

  it.each([
    [{ type: 5, foodFlag: 1 }, 'noValue'],
    [{ type: 5, servings: 3 }, 'notGrams'],
    [{ type: 6 }, 'noValue'],
  ])('skips %j as %s', async (row, reason) => {
    const { entries, skipCounts } = await parseTestFile(buildLibreViewCsv([{ time, ...row }]));
    expect([entries, skipCounts]).toEqual([[], { [reason]: 1 }]);
  });

  it('puts the second pass of a repeated hour after the first', async () => {
    const times = ['02:35', '02:50', '02:05', '02:20'].map(
      (clockTime) => `26-10-2025 ${clockTime}`,
    );
    const timeZone = new FakeClock(0, 'Europe/Berlin');
    const { readings } = await parseTestFile(buildReadingsAt(times), { timeZone });
    expect(readings.map(({ offsetMinutes }) => offsetMinutes)).toEqual([120, 120, 60, 60]);
  });
});

describe('order of day and month', () => {
  it('is taken from a later row', async () => {
    const text = buildReadingsAt(['03-04-2026 12:05 AM', '03-13-2026 01:00 PM']);
    expect(await parseFirstTime(text)).toBe('2026-03-04T00:05:00.000Z');
  });

  it('is taken from the title when no row settles it', async () => {
    const text = buildReadingsAt(['03-04-2026 08:00'], '13-04-2026 10:00 UTC');
    expect(await parseFirstTime(text)).toBe('2026-04-03T08:00:00.000Z');
  });

  it('is not taken from the title when a spreadsheet has rewritten the rows', async () => {
    const text = buildReadingsAt(['3/4/26 8:00'], '13-04-2026 10:00 UTC');
    expect((await runParser(text)).status).toBe('needsDateOrder');
  });

  it('is asked for when nothing settles it', async () => {
    expect(await runParser(buildReadingsAt(['03-04-2026 08:00']))).toMatchObject({
      status: 'needsDateOrder',
      question: { dateText: '03-04-2026' },
    });
  });

  it('is not asked for when both orders give the same date', async () => {
    expect((await runParser(buildReadingsAt(['04-04-2026 08:00']))).status).toBe('parsed');
  });

  it('follows the answer', async () => {
    const { readings } = await parseTestFile(buildReadingsAt(['03-04-2026 08:00']), {
      dateOrder: 'monthFirst',
    });
    expect(readings[0]!.timeMs).toBe(Date.parse('2026-03-04T08:00Z'));
  });

  it('is refused when the rows contradict each other', async () => {
    const text = buildReadingsAt(['13-04-2026 08:00', '14-04-2026 08:00', '04-15-2026 08:00']);
    await expect(runParser(text)).rejects.toThrow(/Row 5 has the date “04-15-2026”/);
  });
});
