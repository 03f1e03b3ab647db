import type { Entry } from '@/domain/entries';
import { ENTRY_TYPE_REGISTRY, ENTRY_TYPES } from '@/domain/entryTypes';
import { createGlucoseValue } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';

import { buildEntry, buildReadings } from '../../test/fakes/builders';
import { BRITISH_LOCALE, createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../test/fakes/FakeClock';
import { startTestServices } from '../../test/fakes/startTestServices';

const HOSTILE_TEXT = '<img src="x"> & \'';
const ESCAPED_TEXT = '&lt;img src=&quot;x&quot;&gt; &amp; &#39;';
const SENSOR_READINGS = buildReadings(NOW_MS, Array<number>(14 * 288).fill(154));

async function shareReport({
  entries = [] as Entry[],
  readings = [] as SensorReading[],
  name = '',
  regionCode = 'GB',
}) {
  const fakes = createFakeAdapters({ locale: { ...BRITISH_LOCALE, regionCode } });
  const { services } = await startTestServices({ fakes });
  services.repository.entries.applyChanges({ saved: entries });
  services.repository.readings.addReadings(readings);
  await services.report.shareReport(services.insights.getInsights(14), name);
  return fakes.printer.sharedDocument!;
}

const listHeadings = (html: string) =>
  Array.from(html.matchAll(/<h2>(.*?)<\/h2>/g), (match) => match[1]);

describe('shareReport', () => {
  it.each([
    ['GB', 595, 842],
    ['US', 612, 792],
  ])('in region %s prints on %d by %d points', async (regionCode, width, height) => {
    expect((await shareReport({ regionCode })).page).toMatchObject({ width, height });
  });

  it('names the file by its date and period', async () => {
    expect((await shareReport({})).fileName).toBe('evenday-report-2026-06-15-14-days.pdf');
  });

  it('starts a sensor report with the sections of the AGP report', async () => {
    const { html } = await shareReport({ readings: SENSOR_READINGS });
    expect(listHeadings(html).slice(0, 3)).toEqual([
      'Glucose summary',
      'Ambulatory glucose profile',
      'Daily profiles',
    ]);
  });

  it('gives a finger-prick user a logbook and no percentile chart', async () => {
    const { html } = await shareReport({ entries: [buildEntry('glucose')] });
    expect(listHeadings(html)).toEqual([
      'Glucose summary',
      'Finger pricks by time of day',
      'Logbook',
    ]);
  });

  it('marks a low in the logbook without colour, and states its context', async () => {
    const entries = [
      buildEntry('glucose', { glucose: createGlucoseValue(3.5), context: 'fasting' }),
    ];
    expect((await shareReport({ entries })).html).toContain('<b>3.5 ▼</b> Fasting');
  });

  it('says so when the diary is empty', async () => {
    expect((await shareReport({})).html).toContain(
      'No glucose readings were recorded in this period.',
    );
  });

  it.each(ENTRY_TYPES)('includes an entry of type %s', async (type) => {
    const { html } = await shareReport({ entries: [buildEntry(type)] });
    const expectedText = type === 'meal' ? 'Carbohydrates' : ENTRY_TYPE_REGISTRY[type].label;
    expect(html.slice(html.indexOf('<h2>'))).toContain(expectedText);
  });

  it.each([
    ['name', { name: HOSTILE_TEXT }],
    ['note', { entries: [buildEntry('note', { note: HOSTILE_TEXT })] }],
    ['food', { entries: [buildEntry('glucose'), buildEntry('meal', { foodName: HOSTILE_TEXT })] }],
    ['medication', { entries: [buildEntry('medication', { medicationName: HOSTILE_TEXT })] }],
  ])('escapes a %s', async (_field, diary) => {
    const { html } = await shareReport(diary);
    expect(html).toContain(ESCAPED_TEXT);
    expect(html).not.toContain('<img');
  });

  it('refers to no external resource', async () => {
    const { html } = await shareReport({
      readings: SENSOR_READINGS,
      entries: ENTRY_TYPES.map((type) => buildEntry(type)),
    });
    expect(html).not.toMatch(/https?:|src=|href=|url\(|<script/);
  });

  it('returns false when printing fails', async () => {
    const { services, fakes } = await startTestServices();
    fakes.printer.error = new Error('ENOSPC');
    expect(await services.report.shareReport(services.insights.getInsights(14), '')).toBe(false);
  });

  it('deletes the shared file when all data is erased', async () => {
    const { services, fakes } = await startTestServices();
    await services.report.shareReport(services.insights.getInsights(14), '');
    await services.erase.eraseAllData();
    expect(fakes.printer.sharedDocument).toBeNull();
  });
});
