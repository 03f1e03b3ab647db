import { act, screen } from '@testing-library/react-native';

import { type Entry, filterEntries } from '@/domain/entries';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { type EntrySheetRequest, openEntrySheet } from '@/stores/entrySheet.store';

import { buildEntry } from '../../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { listStoredEntries } from '../../../test/support/entryForm';
import { fillField, getField, openEntryForm, pressChoice } from '../../../test/support/entrySheet';
import {
  advanceMinutes,
  flushUpdates,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

const PORRIDGE = {
  name: 'Porridge',
  portionG: 300,
  carbsPer100G: 16,
  kcalPer100G: 105,
  proteinPer100G: null,
  fatPer100G: null,
};

const renderWithEntries = (...entries: Entry[]) =>
  renderApp({ seed: ({ diary }) => diary.addEntries(entries) });

async function requestSheet(request: EntrySheetRequest) {
  act(() => openEntrySheet(request));
  await flushUpdates();
}

async function pickTime(isoText: string) {
  await pressButton(/^Time: /);
  await fillField('Picked date and time', isoText);
}

describe('typed values', () => {
  it('survive a failed write, which is reported', async () => {
    const { services, fakes } = await renderApp();
    await openEntryForm('Meal');
    await fillField('Carbs', '45');

    fakes.store.remainingWriteCount = 0;
    await pressButton('Save');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

    fakes.store.remainingWriteCount = Infinity;
    await pressButton('Save');
    expect(listStoredEntries(services)).toMatchObject([{ carbsG: 45 }]);
  });

  it.each([
    ['closing', () => pressButton('Close')],
    ['switching the type', () => pressChoice('radio', 'Weight')],
    ['a request from a reminder', () => requestSheet({ mode: 'add', type: 'weight' })],
  ])('stay when %s is answered with Keep editing', async (_title, leaveForm) => {
    await renderApp();
    await openEntryForm('Meal');
    await fillField('Carbs', '45');

    await leaveForm();
    await pressButton('Keep editing');

    expect(getField('Carbs')).toHaveDisplayValue('45');
  });

  it('do not leak into another type after Discard', async () => {
    await renderApp();
    await openEntryForm('Meal');
    await fillField('Bolus', '4');

    await pressChoice('radio', 'Insulin');
    await pressButton('Discard');

    expect(getField('Dose')).toHaveDisplayValue('');
  });

  it('show their error although their section is collapsed', async () => {
    await renderApp();
    await openEntryForm('Meal');
    await fillField('Carbs', '45');
    await pressButton('Food name, nutrition and note');
    await fillField('Fat', '900');
    await pressButton('Food name, nutrition and note');

    await pressButton('Save');

    expect(screen.getByText('Enter a value between 0 and 500 g')).toBeOnTheScreen();
  });
});

describe('the time', () => {
  it('is stored as picked', async () => {
    const { services } = await renderApp();
    await openEntryForm('Weight');
    await fillField('Weight', '74');
    await pickTime('2026-06-14T07:30:00Z');
    await pressButton('Save');

    expect(listStoredEntries(services)).toMatchObject([
      { timeMs: Date.parse('2026-06-14T07:30:00Z') },
    ]);
  });

  it('blocks the save when it is in the future', async () => {
    await renderApp();
    await openEntryForm('Weight');
    await fillField('Weight', '74');
    await pickTime('2026-06-15T12:06:00Z');
    await pressButton('Save');

    expect(screen.getByText('Choose a time that is not in the future')).toBeOnTheScreen();
  });
});

describe('the time of an entry from another time zone', () => {
  const meal = buildEntry('meal', {
    timeMs: Date.parse('2026-06-14T08:00+02:00'),
    offsetMinutes: 120,
  });

  it('is corrected in that zone', async () => {
    const { services } = await renderWithEntries(meal);
    await requestSheet({ mode: 'edit', entry: meal });
    await pickTime('2026-06-14T08:15:00Z');
    await pressButton('Save');

    expect(listStoredEntries(services)).toMatchObject([
      { timeMs: Date.parse('2026-06-14T08:15+02:00'), offsetMinutes: 120 },
    ]);
  });
});

it('returns to a bolus when a long-acting insulin was pressed by mistake', async () => {
  const { services } = await renderApp({
    seed: ({ insulins }) => {
      insulins.saveItem({ name: 'NovoRapid', kind: 'rapid', rxcui: null });
      insulins.saveItem({ name: 'Tresiba', kind: 'long', rxcui: null });
    },
  });
  await openEntryForm('Insulin');
  await fillField('Dose', '4');
  await pressChoice('radio', 'Tresiba');
  await pressChoice('radio', 'NovoRapid');
  await pressButton('Save');

  expect(listStoredEntries(services)).toMatchObject([{ kind: 'bolus', insulinName: 'NovoRapid' }]);
});

describe('a second basal dose', () => {
  async function submitSecondBasal() {
    const started = await renderWithEntries(
      buildEntry('insulin', { kind: 'basal', units: 18, timeMs: NOW_MS - HOUR_MS }),
    );
    await pressButton('Add basal');
    await fillField('Dose', '18');
    await pressButton('Save');
    return started;
  }

  it('is not stored after Go back', async () => {
    const { services } = await submitSecondBasal();
    expect(screen.getByText(/18 u at 11:00, 1 h before this one/)).toBeOnTheScreen();
    await pressButton('Go back');
    expect(listStoredEntries(services)).toHaveLength(1);
  });

  it('is stored after confirmation', async () => {
    const { services } = await submitSecondBasal();
    await pressButton('Save 18 u');
    expect(listStoredEntries(services)).toHaveLength(2);
  });
});

describe('a saved food', () => {
  async function selectPorridge() {
    const started = await renderApp({ seed: ({ foods }) => foods.saveItem(PORRIDGE) });
    await openEntryForm('Meal');
    await pressChoice('checkbox', 'Porridge · 48 g');
    return started;
  }

  it('fills in its usual portion', async () => {
    const { services } = await selectPorridge();
    await pressButton('Save');
    expect(listStoredEntries(services)).toMatchObject([
      { foodName: 'Porridge', carbsG: 48, kcal: 315 },
    ]);
  });

  it('is rescaled to another portion', async () => {
    const { services } = await selectPorridge();
    await fillField('Portion', '200');
    expect(getField('Portion')).toHaveDisplayValue('200');
    await pressButton('Save');
    expect(listStoredEntries(services)).toMatchObject([{ carbsG: 32, kcal: 210 }]);
  });
});

describe('a stored entry', () => {
  const meal = buildEntry('meal', { timeMs: NOW_MS - DAY_MS });
  const bolus = buildEntry('insulin', { timeMs: meal.timeMs, mealId: meal.id });

  async function openMeal() {
    const { services } = await renderWithEntries(meal, bolus);
    await requestSheet({ mode: 'edit', entry: meal });
    return () => listStoredEntries(services);
  }

  it('is logged again at the current time', async () => {
    const listEntries = await openMeal();
    await pressButton('Log again');
    await pressButton('Save');
    expect(listEntries()).toMatchObject([
      { id: meal.id },
      { id: bolus.id },
      { carbsG: 60, timeMs: NOW_MS },
    ]);
  });

  it('announces that a cleared bolus will be removed', async () => {
    await openMeal();
    await fillField('Bolus', '');
    expect(screen.getByText('Saving removes Insulin, 6 u from your diary')).toBeOnTheScreen();
  });

  it('keeps its bolus after Delete meal only', async () => {
    const listEntries = await openMeal();
    await pressButton('Delete');
    await pressButton('Delete meal only');
    expect(listEntries()).toMatchObject([{ id: bolus.id }]);
  });

  it('returns with its bolus after Undo', async () => {
    const listEntries = await openMeal();
    await pressButton('Delete');
    await pressButton('Delete meal and bolus');
    expect(listEntries()).toEqual([]);
    await pressButton('Undo');
    expect(listEntries()).toMatchObject([{ id: meal.id }, { id: bolus.id }]);
  });

  it('from the health store is hidden, which the confirmation says', async () => {
    const weight = buildEntry('weight', { source: 'health' });
    const { services } = await renderWithEntries(weight);
    await requestSheet({ mode: 'edit', entry: weight });

    await pressButton('Delete');
    expect(screen.getByText(/hidden in Evenday only, and stays in/)).toBeOnTheScreen();
    await pressButton('Hide');

    expect(listStoredEntries(services)).toEqual([]);
  });
});

describe('the low treatment', () => {
  const lowReading = buildEntry('glucose', {
    glucose: { flag: 'normal', valueMmol: 3.4, rangeLimitMmol: null },
  });

  async function logTreatment() {
    const started = await renderApp({
      profile: { lowTreatment: { name: 'Juice', carbsG: 15 } },
      seed: ({ diary }) => diary.addEntries([lowReading]),
    });
    await pressButton('Log Juice, 15 g');
    return started;
  }

  it('is removed by Undo', async () => {
    const { services } = await logTreatment();
    await pressButton('Undo');
    expect(listStoredEntries(services)).toMatchObject([{ id: lowReading.id }]);
  });

  it('is stored once by a double tap on Log another', async () => {
    const { services, fakes } = await logTreatment();
    await advanceMinutes(fakes, 15);

    await pressButton(/^Log another/);
    await pressButton(/^Log another/);

    expect(filterEntries(listStoredEntries(services), 'meal')).toHaveLength(2);
  });

  it('keeps the earlier treatment after a double tap on Undo', async () => {
    const { services, fakes } = await logTreatment();
    await advanceMinutes(fakes, 15);
    await pressButton(/^Log another/);

    await pressButton('Undo');
    await pressButton('Undo');

    expect(filterEntries(listStoredEntries(services), 'meal')).toHaveLength(1);
  });

  it('is offered with the age of the low value', async () => {
    const { fakes } = await renderWithEntries(lowReading);
    await advanceMinutes(fakes, 25);
    expect(screen.getByText('Finger prick: 3.4 mmol/L, 25 min ago')).toBeOnTheScreen();
  });

  it('says that no reminder is set while notifications are blocked', async () => {
    const { fakes } = await logTreatment();
    fakes.notifications.permission = 'denied';
    await pressButton('Remind me in 15 min');
    expect(await screen.findByText(/^No reminder is set/)).toBeOnTheScreen();
  });
});
