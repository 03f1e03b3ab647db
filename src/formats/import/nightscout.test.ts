import { parseTestFile } from '../../../test/support/parseTestFile';

const date = Date.parse('2026-06-01T08:00:00Z');

function parseEntries(entries: object[]) {
  return parseTestFile(JSON.stringify(entries.map((entry) => ({ type: 'sgv', date, ...entry }))));
}

describe('Nightscout importer', () => {
  it.each([
    [13, 'belowRange', 40],
    [39, 'belowRange', 40],
    [40, 'normal', 40],
    ['110', 'normal', 110],
    [401, 'aboveRange', 400],
    [450, 'normal', 450],
  ])('reads sgv %p as %s, %d mg/dL', async (sgv, flag, valueMgdl) => {
    const { readings, valuesMgdl } = await parseEntries([{ sgv }]);
    expect([readings[0]!.glucose.flag, valuesMgdl[0]]).toEqual([flag, valueMgdl]);
  });

  it('skips status codes', async () => {
    const { readings, skipCounts } = await parseEntries([{ sgv: 5 }, { sgv: 12 }]);
    expect([readings, skipCounts]).toEqual([[], { statusCode: 2 }]);
  });

  it('maps the direction to a trend', async () => {
    const directions = ['FortyFiveDown', 'SingleUp', 'NOT COMPUTABLE'];
    const { readings } = await parseEntries(
      directions.map((direction) => ({ sgv: 100, direction })),
    );
    expect(readings.map(({ trend }) => trend)).toEqual(['down', 'up2', null]);
  });

  it('reads mbg as a finger prick', async () => {
    const { readings, entryValues } = await parseEntries([{ type: 'mbg', mbg: 95 }]);
    expect([readings, entryValues]).toMatchObject([[], [{ type: 'glucose' }]]);
  });

  it('uses dateString when date is in seconds', async () => {
    const entry = { sgv: 100, date: date / 1000, dateString: '2026-06-01T10:00:00.000+02:00' };
    expect((await parseEntries([entry])).readings[0]!.timeMs).toBe(date);
  });

  it('reads every entry of a long file whose strings and objects contain braces', async () => {
    const entry = { sgv: 100, device: 'a {"b"}, {', details: { list: [{}, {}] } };
    const entries = Array.from({ length: 5000 }, () => entry);
    expect((await parseEntries(entries)).readings).toHaveLength(5000);
  });

  it('refuses a truncated file', async () => {
    await expect(parseTestFile('[{"sgv":100},{"sgv":1')).rejects.toThrow(/incomplete/);
  });

  it('refuses treatments by name', async () => {
    await expect(parseTestFile('[{"eventType":"Meal Bolus"}]')).rejects.toThrow(/treatments/);
  });
});
