import { fireEvent, screen } from '@testing-library/react-native';

import { listIntegers } from '@/domain/statistics/aggregates';

import { BRITISH_LOCALE, createFakeAdapters } from '../fakes/createFakeAdapters';
import { startTestServices } from '../fakes/startTestServices';
import { listStoredEntries, openForm } from '../support/entryForm';
import { fillField, getField, openEntryForm } from '../support/entrySheet';
import { flushUpdates, openTab, pressButton, renderApp } from '../support/renderApp';

const GERMAN_LOCALE = {
  ...BRITISH_LOCALE,
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
};

it('accepts every integer from 18 to 600 mg/dL and reopens it as the same integer', async () => {
  const { services, application } = await startTestServices({ profile: { unit: 'mgdl' } });
  const typedTexts = listIntegers(18, 600).map(String);

  const reopenedTexts = typedTexts.map((glucose) => {
    openForm(services, { type: 'glucose', glucose }).saveForm();
    const entries = listStoredEntries(services);
    services.repository.entries.applyChanges({ purged: entries });
    return openForm(services, {}, entries[0]).values.glucose;
  });

  expect(reopenedTexts).toEqual(typedTexts);
  application.stop();
});

it.each([
  ['7,5', BRITISH_LOCALE, '7.5'],
  ['7.5', BRITISH_LOCALE, '7.5'],
  ['7,5', GERMAN_LOCALE, '7,5'],
  ['7.5', GERMAN_LOCALE, '7,5'],
])(
  'stores "%s" as 7.5 through save, edit and save (locale %#)',
  async (text, locale, expectedText) => {
    const { services } = await renderApp({ fakes: createFakeAdapters({ locale }) });
    await openEntryForm('Insulin');
    await fillField('Dose', text);
    await pressButton('Save');

    await openTab('Diary');
    await pressButton(/^Insulin, 7/);
    expect(getField('Dose')).toHaveDisplayValue(expectedText);
    await pressButton('Save');

    expect(listStoredEntries(services)).toMatchObject([{ units: 7.5 }]);
  },
);

it('shows a message for "-5", "1e2", "6..2" and empty text, and saves 0 g', async () => {
  const { services } = await renderApp();
  await openEntryForm('Meal');

  for (const text of ['-5', '1e2', '6..2', '']) {
    await fillField('Carbs', text);
    await pressButton('Save');
    expect(screen.getByText('Enter a value between 0 and 500 g')).toBeOnTheScreen();
  }
  await fillField('Carbs', '0');
  await pressButton('Save');

  expect(listStoredEntries(services)).toMatchObject([{ carbsG: 0 }]);
});

it('stores one entry when Save is pressed twice quickly', async () => {
  const { services } = await renderApp();
  await openEntryForm('Insulin');
  await fillField('Dose', '4');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(listStoredEntries(services)).toMatchObject([{ units: 4 }]);
});
