import { fireEvent, screen } from '@testing-library/react-native';

import type { Entry } from '@/domain/entries';
import { createGlucoseValue } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { DAY_MS } from '@/domain/time';

import { buildEntry, buildReading, buildReadings } from '../../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOON_MS } from '../../../test/fakes/FakeClock';
import {
  advanceMinutes,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

const PIZZA = buildEntry('meal', { foodName: 'Pizza', carbsG: 80 });
const OLD_CREPE = buildEntry('meal', { foodName: 'Crêpe', timeMs: NOON_MS - 400 * DAY_MS });

async function openDiary(entries: Entry[], readings: SensorReading[] = []) {
  const app = await renderApp({
    seed: ({ diary, repository }) => {
      diary.addEntries(entries);
      repository.readings.addReadings(readings);
    },
  });
  await openTab('Diary');
  return app;
}

function queryRow(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

async function performRowAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

async function searchFor(text: string) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search the diary'), text);
}

describe('rows', () => {
  it('shows the totals of a day in its header', async () => {
    await openDiary([PIZZA, buildEntry('insulin', { units: 7.5 })]);

    expect(screen.getByText('7.5 u · 80 g')).toBeOnTheScreen();
  });

  it('relabels the day at midnight', async () => {
    const { fakes } = await openDiary([PIZZA]);

    await advanceMinutes(fakes, 12 * 60);

    expect(queryRow('Yesterday, 80 g')).toBeOnTheScreen();
  });

  it('names the range of a finger prick outside the target', async () => {
    await openDiary([buildEntry('glucose', { glucose: createGlucoseValue(3.4) })]);

    expect(queryRow('Glucose, 3.4 mmol/L, 12:00, Finger prick, Low')).toBeOnTheScreen();
  });

  it('shows a single below-range reading as its own row', async () => {
    await openDiary([], [buildReading(NOON_MS, 40, { flag: 'belowRange' })]);

    expect(queryRow('Low reading, LOW 2.2 mmol/L, 12:00, Sensor')).toBeOnTheScreen();
  });

  it('opens the day from the sensor summary', async () => {
    await openDiary([], buildReadings(NOON_MS, [100, 110, 120, 200]));

    await pressButton(/^Sensor, 75 % in range, 4 readings/);

    expect(screen.getByRole('button', { name: 'Previous day' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('opens the edit sheet on a tap', async () => {
    await openDiary([PIZZA]);

    await pressButton(/^Pizza, 80 g/);

    expect(screen.getByRole('heading', { name: 'Edit entry' })).toBeOnTheScreen();
  });

  it('keeps the entry when its deletion is cancelled', async () => {
    await openDiary([PIZZA]);

    await performRowAction(/^Pizza/, 'delete');
    await pressButton('Cancel');

    expect(queryRow(/^Pizza/)).toBeOnTheScreen();
  });

  it('deletes through the screen-reader action and restores through Undo', async () => {
    await openDiary([PIZZA]);

    await performRowAction(/^Pizza/, 'delete');
    await pressButton('Delete');
    expect(queryRow(/^Pizza/)).toBeNull();

    await pressButton('Undo');
    expect(queryRow(/^Pizza/)).toBeOnTheScreen();
  });

  it('logs a past entry again at the current time', async () => {
    await openDiary([OLD_CREPE]);

    await performRowAction(/^Crêpe/, 'repeat');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Today, 60 g' })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('offers a chip for a type only when the diary has one', async () => {
    await openDiary([buildEntry('weight')]);

    expect(screen.getByRole('radio', { name: 'Weight' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Ketones' })).toBeNull();
  });

  it('says so when a filter has no entries', async () => {
    await openDiary([PIZZA]);

    fireEvent.press(screen.getByRole('radio', { name: 'Insulin' }));

    expect(await screen.findByText('Nothing logged for this filter')).toBeOnTheScreen();
  });

  it('finds an accented name from unaccented text', async () => {
    await openDiary([PIZZA, OLD_CREPE]);

    await searchFor('CREPE');
    await screen.findByText('No earlier matches');

    expect(queryRow(/^Crêpe/)).toBeOnTheScreen();
    expect(queryRow(/^Pizza/)).toBeNull();
  });

  it('returns to all entries from a search without matches', async () => {
    await openDiary([PIZZA]);

    await searchFor('sushi');
    await pressButton('Show all entries');

    expect(queryRow(/^Pizza/)).toBeOnTheScreen();
  });

  it('hides newer days after a jump to a date', async () => {
    await openDiary([PIZZA, OLD_CREPE]);

    await pressButton('Jump to a date');
    fireEvent.changeText(screen.getByLabelText('Picked date and time'), '2026-01-10T12:00:00Z');

    expect(await screen.findByText('10 Jan 2026 and earlier')).toBeOnTheScreen();
    expect(queryRow(/^Pizza/)).toBeNull();
  });
});
