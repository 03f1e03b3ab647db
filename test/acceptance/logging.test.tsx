import { screen } from '@testing-library/react-native';

import { createGlucoseValue } from '@/domain/glucose';

import { buildEntry } from '../fakes/builders';
import { listStoredEntries } from '../support/entryForm';
import { fillField, openEntryForm, pressChoice } from '../support/entrySheet';
import { openTab, pressButton, renderApp } from '../support/renderApp';

it('check 2: glucose 0.5 is blocked with a range message, and 6.2 appears on the chart and in Diary', async () => {
  const { services } = await renderApp();
  await openEntryForm('Glucose');

  await fillField('Glucose', '0.5');
  await pressButton('Save');
  expect(screen.getByText('Enter a value between 1.0 and 33.3 mmol/L')).toBeOnTheScreen();
  expect(listStoredEntries(services)).toEqual([]);

  await fillField('Glucose', '6.2');
  await pressButton('Save');
  expect(screen.getByTestId('glucose-chart')).toHaveAccessibleName(/6\.2/);
  await openTab('Diary');
  expect(await screen.findByRole('button', { name: /^Glucose, 6\.2 mmol\/L/ })).toBeOnTheScreen();
});

it('check 3: a reading of 5.5 mmol/L displays as 99 mg/dL after the unit is switched', async () => {
  const reading = buildEntry('glucose', { glucose: createGlucoseValue(5.5) });
  await renderApp({ seed: ({ diary }) => diary.addEntries([reading]) });

  await openTab('Settings');
  await pressButton(/^Units/);
  await pressChoice('radio', /^mg\/dL/);
  await pressButton('Back');

  await openTab('Today');
  expect(screen.getByTestId('latest-glucose')).toHaveAccessibleName(/99 mg\/dL/);
  await openTab('Diary');
  expect(await screen.findByRole('button', { name: /^Glucose, 99 mg\/dL/ })).toBeOnTheScreen();
});

it('check 4: the daily total reads 5 after a dose of 4 u is edited, and 0 after it is deleted', async () => {
  await renderApp({ seed: ({ diary }) => diary.addEntries([buildEntry('insulin', { units: 4 })]) });

  await openTab('Diary');
  await pressButton(/^Insulin, 4 u/);
  await fillField('Dose', '5');
  await pressButton('Save');
  await openTab('Today');
  expect(screen.getByLabelText('Bolus: 5 u')).toBeOnTheScreen();

  await openTab('Diary');
  await pressButton(/^Insulin, 5 u/);
  await pressButton('Delete');
  expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
  await pressButton('Delete');
  await openTab('Today');
  expect(screen.getByLabelText('Bolus: 0 u')).toBeOnTheScreen();
});
