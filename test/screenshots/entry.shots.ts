import { expect, type Page } from '@playwright/test';

import { defineScreenshot } from '../support/defineScreenshot';
import {
  getButton,
  getField,
  logFingerPrick,
  openEntryForm,
  saveEntry,
} from '../support/entrySheetPage';
import { advanceMinutes, openTab } from '../support/openApp';

const TYPE_1 = { scenario: 'type1', fullLength: false } as const;
const TYPE_2 = { scenario: 'type2', fullLength: false } as const;
const EMPTY = { scenario: 'empty', fullLength: false } as const;

async function fillFields(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await getField(page, name).click();
    await getField(page, name).fill(text);
  }
}

async function openLatestMeal(page: Page) {
  await openTab(page, 'Diary');
  await getButton(page, / g, \d\d:\d\d, Breakfast/)
    .first()
    .click();
}

async function emitLowReading(page: Page) {
  await advanceMinutes(page, 1);
  await page.evaluate(() => window.evenday.fakes.sensorSources.emitReading(62));
}

async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${title},`)).click();
}

const FILLED_FORMS: [name: string, typeLabel: string, fields: Record<string, string>][] = [
  ['meal', 'Meal', { Carbs: '45', Bolus: '4.5' }],
  ['glucose', 'Glucose', { Glucose: '6.2' }],
  ['insulin', 'Insulin', { Dose: '4.5' }],
  ['medication-new', 'Medication', { Name: 'Paracetamol', Dose: '500' }],
  ['blood-pressure', 'Blood pressure', { Systolic: '128', Diastolic: '82' }],
  ['weight', 'Weight', { Weight: '74.5' }],
  ['heart-rate', 'Heart rate', { 'Heart rate': '64' }],
  ['activity', 'Activity', { Duration: '35', Steps: '12400' }],
  ['lab-a1c', 'Lab HbA1c', { HbA1c: '6.9' }],
  ['ketones', 'Ketones', { Ketones: '0.4' }],
  ['note', 'Note', { Note: 'New sensor on the left arm' }],
];

for (const [name, typeLabel, fields] of FILLED_FORMS) {
  defineScreenshot(`entry-${name}`, TYPE_1, async (page) => {
    await openEntryForm(page, typeLabel);
    await fillFields(page, fields);
  });
}

defineScreenshot('entry-meal-first', EMPTY, (page) => openEntryForm(page));

defineScreenshot('entry-meal-saved-food', TYPE_1, async (page) => {
  await openEntryForm(page);
  await page.getByRole('checkbox').first().click();
});

defineScreenshot('entry-meal-details', { scenario: 'type1' }, async (page) => {
  await openEntryForm(page);
  await getButton(page, 'Food name, nutrition and note').click();
  await fillFields(page, { Carbs: '52', 'Food name': 'Lentil soup' });
  await page.getByRole('switch', { name: 'Add to saved foods' }).click();
});

defineScreenshot('entry-meal-errors', TYPE_1, async (page) => {
  await openEntryForm(page);
  await fillFields(page, { Bolus: '4.2', 'Finger prick': '62' });
  await getButton(page, 'Save').click();
});

defineScreenshot('entry-meter-lo', TYPE_2, async (page) => {
  await openEntryForm(page);
  await page.getByRole('checkbox', { name: 'Meter says LO' }).click();
  await page.getByRole('radio', { name: 'Fasting' }).click();
});

defineScreenshot('entry-medication', TYPE_2, async (page) => {
  await openEntryForm(page, 'Medication');
  await page.getByRole('radio', { name: 'Metformin' }).click();
});

defineScreenshot('entry-write-failed', EMPTY, async (page) => {
  await openEntryForm(page);
  await fillFields(page, { Carbs: '45' });
  await page.evaluate(() => (window.evenday.fakes.store.remainingWriteCount = 0));
  await getButton(page, 'Save').click();
});

defineScreenshot('entry-large-dose', TYPE_1, async (page) => {
  await openEntryForm(page, 'Insulin');
  await fillFields(page, { Dose: '45' });
  await getButton(page, 'Save').click();
});

defineScreenshot('entry-second-basal', EMPTY, async (page) => {
  await getButton(page, 'Add basal').click();
  await fillFields(page, { Dose: '18' });
  await saveEntry(page);
  await advanceMinutes(page, 95);
  await getButton(page, 'Add basal').click();
  await fillFields(page, { Dose: '18' });
  await getButton(page, 'Save').click();
});

defineScreenshot('entry-discard', EMPTY, async (page) => {
  await openEntryForm(page);
  await fillFields(page, { Carbs: '45' });
  await page.getByRole('radio', { name: 'Glucose' }).click();
});

defineScreenshot('entry-edit', TYPE_1, openLatestMeal);

defineScreenshot('entry-edit-other-time-zone', EMPTY, async (page) => {
  await page.evaluate(() => {
    const { diary } = window.evenday.services;
    const fields = { ...diary.createEntryFields(), offsetMinutes: -420 };
    diary.addEntries([{ ...fields, type: 'weight', weightKg: 74 }]);
  });
  await openTab(page, 'Diary');
  await getButton(page, /^Weight, /).click();
});

defineScreenshot('entry-repeat', TYPE_1, async (page) => {
  await openLatestMeal(page);
  await getButton(page, 'Log again').click();
});

defineScreenshot('entry-delete', TYPE_1, async (page) => {
  await openLatestMeal(page);
  await getButton(page, 'Delete').click();
});

defineScreenshot('low-treatment-first', EMPTY, async (page) => {
  await logFingerPrick(page, '3.4');
  await expect(page.getByText('Glucose saved')).toBeHidden();
  await getButton(page, 'Log a treatment').click();
});

defineScreenshot('low-treatment-offer', { scenario: 'type1' }, emitLowReading);

defineScreenshot('low-treatment-small-phone', TYPE_1, async (page) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await emitLowReading(page);
});

defineScreenshot('low-treatment-logged', { scenario: 'type1' }, async (page) => {
  await emitLowReading(page);
  await getButton(page, /^Log Apple juice/).click();
});

defineScreenshot('low-treatment-reminder', { scenario: 'type1' }, async (page) => {
  await emitLowReading(page);
  await getButton(page, /^Log Apple juice/).click();
  await getButton(page, 'Remind me in 15 min').click();
});

defineScreenshot('low-treatment-settings', TYPE_1, (page) => openSetting(page, 'Low treatment'));

defineScreenshot('foods', { scenario: 'type1' }, (page) => openSetting(page, 'Saved foods'));
defineScreenshot('foods-empty', EMPTY, (page) => openSetting(page, 'Saved foods'));

defineScreenshot('food-edit', { scenario: 'type1' }, async (page) => {
  await openSetting(page, 'Saved foods');
  await getButton(page, /^Porridge/).click();
  await expect(getField(page, 'Name')).toHaveValue('Porridge');
});

defineScreenshot('food-errors', EMPTY, async (page) => {
  await openSetting(page, 'Saved foods');
  await getButton(page, 'Add food').click();
  await getButton(page, 'Save').click();
});

defineScreenshot('medications', TYPE_2, (page) => openSetting(page, 'Medications'));
defineScreenshot('medications-empty', EMPTY, (page) => openSetting(page, 'Medications'));

defineScreenshot('medication-edit', TYPE_2, async (page) => {
  await openSetting(page, 'Medications');
  await getButton(page, /^Metformin/).click();
});

defineScreenshot('medication-logged', { scenario: 'type2' }, (page) =>
  getButton(page, /^Log Metformin/).click(),
);
