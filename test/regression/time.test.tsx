import { screen } from '@testing-library/react-native';

import { createZonedTime, DAY_MS, getMealBlock, HOUR_MS } from '@/domain/time';

import { buildEntry } from '../fakes/builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeClock } from '../fakes/FakeClock';
import { advanceMinutes, renderApp } from '../support/renderApp';

const AUTUMN_CHANGE_DAY = Date.parse('2026-10-25') / DAY_MS;

/** Renders Today in Berlin at `isoTime`, with one entry of `type` logged at that time. */
function renderInBerlin(isoTime: string, type: 'insulin' | 'meal') {
  const clock = new FakeClock(Date.parse(isoTime), 'Europe/Berlin');
  const entry = buildEntry(type, createZonedTime(clock.getTimeMs(), clock));
  return renderApp({
    fakes: createFakeAdapters({ clock }),
    seed: ({ diary }) => diary.addEntries([entry]),
  });
}

describe('Time', () => {
  it("counts a dose at 23:30 on the day that daylight saving ends in that day's total", async () => {
    await renderInBerlin('2026-10-25T23:30:00+01:00', 'insulin');
    expect(screen.getByLabelText('Bolus: 6 u')).toBeOnTheScreen();
  });

  it("gives that day's chart 25 hours", async () => {
    const { services } = await renderInBerlin('2026-10-25T23:30:00+01:00', 'insulin');
    const { range } = services.today.getDayOverview(AUTUMN_CHANGE_DAY).timeline;
    expect(range.endMs - range.startMs).toBe(25 * HOUR_MS);
  });

  it('keeps a Berlin breakfast on its date after the phone moves to Los Angeles', async () => {
    const { services, fakes } = await renderInBerlin('2026-10-25T08:00:00+01:00', 'meal');
    fakes.clock.setTimeZone('America/Los_Angeles');
    expect(services.diary.listDayEntries(AUTUMN_CHANGE_DAY).map(getMealBlock)).toEqual([
      'breakfast',
    ]);
  });

  it('resets the totals at midnight without a touch', async () => {
    const { fakes } = await renderInBerlin('2026-06-15T23:58:00+02:00', 'insulin');
    await advanceMinutes(fakes, 2);
    expect(screen.getByLabelText('Bolus: 0 u')).toBeOnTheScreen();
  });
});
