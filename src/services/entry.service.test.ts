import { type Entry, filterEntries } from '@/domain/entries';
import { createGlucoseValue } from '@/domain/glucose';
import { calculatePortion, deriveFood } from '@/domain/logging/foods';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildEntry } from '../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../test/fakes/FakeClock';
import { startTestServices } from '../../test/fakes/startTestServices';
import { listStoredEntries, openForm } from '../../test/support/entryForm';

async function startWithEntries(...entries: Entry[]) {
  const { services, fakes } = await startTestServices();
  services.diary.addEntries(entries);
  const readEntry = ({ id }: Entry) => listStoredEntries(services).find((entry) => entry.id === id);
  const editEntry = (entry: Entry, fields: Parameters<typeof openForm>[1]) =>
    openForm(services, fields, readEntry(entry)).saveForm();
  return { services, fakes, readEntry, editEntry };
}

describe('a new entry', () => {
  it('stores a meal, its linked bolus and its finger prick together', async () => {
    const { services } = await startWithEntries();
    openForm(services, { type: 'meal', carbsG: '45', units: '4.5', glucose: '6.2' }).saveForm();

    const [meal, bolus, fingerPrick] = listStoredEntries(services);
    expect(meal).toMatchObject({ type: 'meal', carbsG: 45 });
    expect(bolus).toMatchObject({ units: 4.5, kind: 'bolus', mealId: meal?.id, insulinName: null });
    expect(fingerPrick).toMatchObject({ glucose: { valueMmol: 6.2 }, context: 'beforeMeal' });
  });

  it('takes the time of saving, not of opening', async () => {
    const { services, fakes } = await startWithEntries();
    const form = openForm(services, { type: 'meal', carbsG: '45', units: '4' });
    fakes.clock.advanceTime(20 * MINUTE_MS);
    form.saveForm();

    const expectedTimeMs = NOW_MS + 20 * MINUTE_MS;
    expect(listStoredEntries(services).map(({ timeMs }) => timeMs)).toEqual([
      expectedTimeMs,
      expectedTimeMs,
    ]);
  });

  it('saves a food whose usual portion reproduces the meal', async () => {
    const { services } = await startWithEntries();
    const fields = { carbsG: '47', kcal: '310', foodName: 'Soup', portionG: '330' };
    openForm(services, { type: 'meal', ...fields, shouldAddToList: true }).saveForm();

    const [food] = services.foods.items.getState();
    expect(food && calculatePortion(food)).toEqual({
      carbsG: 47,
      kcal: 310,
      proteinG: null,
      fatG: null,
    });
    expect(listStoredEntries(services)).toMatchObject([{ foodId: food?.id, foodName: 'Soup' }]);
  });

  it('stores one food and one meal when a save is repeated after a failed write', async () => {
    const { services, fakes } = await startWithEntries();
    const fields = { carbsG: '47', foodName: 'Soup', portionG: '330', shouldAddToList: true };
    const form = openForm(services, { type: 'meal', ...fields });

    fakes.store.remainingWriteCount = 1;
    expect(form.saveForm).toThrow();
    fakes.store.remainingWriteCount = Infinity;
    form.saveForm();

    expect(services.foods.items.getState()).toHaveLength(1);
    expect(listStoredEntries(services)).toHaveLength(1);
  });

  it('warns about a large bolus in the meal form', async () => {
    const boluses = [1, 2, 3].map((days) =>
      buildEntry('insulin', { units: 4, timeMs: NOW_MS - days * DAY_MS }),
    );
    const { services } = await startWithEntries(...boluses);
    const form = openForm(services, { type: 'meal', carbsG: '4', units: '45' });
    expect(form.listWarnings()).toMatchObject([{ kind: 'largeDose' }]);
  });

  it('repeats a finger prick with its context and without its old value', async () => {
    const { services } = await startWithEntries();
    const fingerPrick = buildEntry('glucose', { context: 'fasting' });
    expect(services.entry.readValues(services.entry.createDraft(), fingerPrick)).toMatchObject({
      type: 'glucose',
      glucose: '',
      context: 'fasting',
    });
  });

  it('repeats a meal without its bolus', async () => {
    const meal = buildEntry('meal', { timeMs: NOW_MS - DAY_MS, foodName: 'Soup' });
    const { services } = await startWithEntries(
      meal,
      buildEntry('insulin', { mealId: meal.id, timeMs: meal.timeMs }),
    );
    expect(services.entry.readValues(services.entry.createDraft(), meal)).toMatchObject({
      carbsG: '60',
      foodName: 'Soup',
      units: '',
      timeMs: null,
    });
  });
});

it('lists the foods of the current meal block first, then used ones, then the rest', async () => {
  const lunch = buildEntry('meal', { foodId: 'Soup', timeMs: NOW_MS - DAY_MS });
  const breakfasts = [4, 28].map((hoursAgo) =>
    buildEntry('meal', { foodId: 'Porridge', timeMs: NOW_MS - hoursAgo * HOUR_MS }),
  );
  const { services } = await startWithEntries(lunch, ...breakfasts);
  for (const name of ['Apple', 'Porridge', 'Soup']) {
    services.foods.saveItem({ ...deriveFood(name, 300, lunch), id: name });
  }

  expect(services.entry.listFoodsByUse().map(({ name }) => name)).toEqual([
    'Soup',
    'Porridge',
    'Apple',
  ]);
});

describe('the preselected insulin', () => {
  async function startWithInsulins() {
    const { services } = await startWithEntries();
    const addInsulin = (name: string, kind: 'rapid' | 'long') =>
      services.insulins.saveItem({ id: name, name, kind, rxcui: null });
    addInsulin('NovoRapid', 'rapid');
    addInsulin('Fiasp', 'rapid');
    addInsulin('Tresiba', 'long');
    services.diary.addEntries([
      buildEntry('insulin', { insulinId: 'Fiasp', insulinName: 'Fiasp' }),
    ]);
    return services;
  }

  it.each([
    ['bolus', 'Fiasp'],
    ['correction', 'Fiasp'],
    ['basal', 'Tresiba'],
  ] as const)('for a %s dose is %s after a bolus of Fiasp', async (kind, expectedName) => {
    const services = await startWithInsulins();
    expect(services.entry.getDefaultInsulin(kind).insulinName).toBe(expectedName);
  });

  it('is never one that was removed from the list', async () => {
    const services = await startWithInsulins();
    services.insulins.removeItem('Fiasp');
    expect(services.entry.getDefaultInsulin('bolus').insulinName).toBe('NovoRapid');
  });
});

describe('an edit', () => {
  it('keeps an imported dose of 3.85 u and its insulin name', async () => {
    const dose = buildEntry('insulin', { units: 3.85, source: 'import', insulinName: 'Pump' });
    const { editEntry, readEntry } = await startWithEntries(dose);
    editEntry(dose, { note: 'Pizza' });
    expect(readEntry(dose)).toEqual({ ...dose, note: 'Pizza', updatedAtMs: expect.any(Number) });
  });

  it('corrects a pump dose to another pump dose', async () => {
    const dose = buildEntry('insulin', { units: 3.85, source: 'import' });
    const { editEntry, readEntry } = await startWithEntries(dose);
    editEntry(dose, { units: '3.95' });
    expect(readEntry(dose)).toMatchObject({ units: 3.95 });
  });

  it('keeps the UTC offset of an entry made in another time zone', async () => {
    const weight = buildEntry('weight', { offsetMinutes: 120 });
    const { editEntry, readEntry } = await startWithEntries(weight);
    editEntry(weight, { weight: '74' });
    expect(readEntry(weight)).toMatchObject({ timeMs: NOW_MS, offsetMinutes: 120 });
  });

  it('moves an entry to another day in its own time zone', async () => {
    const weight = buildEntry('weight', { offsetMinutes: 120 });
    const { services, editEntry } = await startWithEntries(weight);
    editEntry(weight, { timeMs: NOW_MS - DAY_MS });
    expect(listStoredEntries(services)).toMatchObject([
      { timeMs: NOW_MS - DAY_MS, offsetMinutes: 120 },
    ]);
  });

  it("keeps the limit of another meter's LO", async () => {
    const glucose = createGlucoseValue(0.6, 'belowRange');
    const reading = buildEntry('glucose', { glucose });
    const { editEntry, readEntry } = await startWithEntries(reading);
    editEntry(reading, { context: 'fasting' });
    expect(readEntry(reading)).toMatchObject({ glucose, context: 'fasting' });
  });
});

describe('an edit of a meal with a bolus', () => {
  const meal = buildEntry('meal');
  const bolus = buildEntry('insulin', { mealId: meal.id });

  it('changes the amount of the same bolus', async () => {
    const { services, editEntry } = await startWithEntries(meal, bolus);
    editEntry(meal, { units: '7' });
    expect(filterEntries(listStoredEntries(services), 'insulin')).toMatchObject([
      { id: bolus.id, units: 7 },
    ]);
  });

  it('does not write an unchanged bolus', async () => {
    const { services, editEntry } = await startWithEntries(meal, bolus);
    editEntry(meal, { carbsG: '70' });
    expect(services.diary.entryChanges.getState().changes.saved).toMatchObject([{ id: meal.id }]);
  });

  it('deletes the bolus when its field is cleared', async () => {
    const { services, editEntry } = await startWithEntries(meal, bolus);
    editEntry(meal, { units: '' });
    expect(listStoredEntries(services)).toMatchObject([{ id: meal.id }]);
  });

  it('moves the bolus and the finger prick that share its time', async () => {
    const { services, editEntry } = await startWithEntries(meal, bolus, buildEntry('glucose'));
    const timeMs = NOW_MS - DAY_MS;
    editEntry(meal, { timeMs });
    expect(listStoredEntries(services)).toMatchObject([{ timeMs }, { timeMs }, { timeMs }]);
  });

  it('leaves a bolus that has a time of its own', async () => {
    const earlyBolus = { ...bolus, timeMs: NOW_MS - 15 * MINUTE_MS };
    const { editEntry, readEntry } = await startWithEntries(meal, earlyBolus);
    editEntry(meal, { timeMs: NOW_MS - HOUR_MS });
    expect(readEntry(bolus)).toMatchObject({ timeMs: earlyBolus.timeMs });
  });

  it('unlinks a bolus that becomes a basal dose', async () => {
    const { editEntry, readEntry } = await startWithEntries(meal, bolus);
    editEntry(bolus, { doseKind: 'basal' });
    expect(readEntry(bolus)).toMatchObject({ kind: 'basal', mealId: null });
  });
});
