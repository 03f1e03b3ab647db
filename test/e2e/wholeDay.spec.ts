import { expect, type Page, test } from '@playwright/test';

import type { ProfileSettings } from '@/domain/profile';

import { SIMULATED_SENSOR } from '../fakes/FakeSensorSources';
import {
  countTaps,
  getButton,
  getField,
  saveEntry,
  typeIntoFocusedField,
} from '../support/entrySheetPage';
import { advanceMinutes, openApp, openTab } from '../support/openApp';

async function startDay(page: Page, timeText: string, settings: Partial<ProfileSettings>) {
  await openApp(page, { scenario: 'empty', now: `2026-10-14T${timeText}:00+01:00` });
  await page.evaluate(
    (changes) => window.evenday.services.profile.updateProfile(changes),
    settings,
  );
}

async function connectSensor(page: Page) {
  await page.evaluate(
    (sensor) => window.evenday.services.sensor.connectSource(sensor),
    SIMULATED_SENSOR,
  );
}

async function emitReading(page: Page, valueMgdl: number) {
  await page.evaluate((value) => window.evenday.fakes.sensorSources.emitReading(value), valueMgdl);
}

async function expectTaps(
  page: Page,
  expectedCount: number,
  title: string,
  steps: () => Promise<unknown>,
) {
  await test.step(title, async () => expect(await countTaps(page, steps)).toBe(expectedCount));
}

async function typeIntoField(page: Page, name: string, text: string) {
  await getField(page, name).click();
  await page.keyboard.type(text);
}

/** Opens a form with `buttonName`, types into its first field, runs `furtherSteps` and saves. */
async function logAmount(
  page: Page,
  buttonName: string,
  [fieldName, text]: [string, string],
  furtherSteps?: () => Promise<unknown>,
) {
  await getButton(page, buttonName).click();
  await typeIntoFocusedField(page, fieldName, text);
  await furtherSteps?.();
  await saveEntry(page);
}

test('a day with type 1, injections and a sensor', async ({ page }) => {
  await startDay(page, '07:30', { diabetesType: 1, usesInsulin: true });
  await page.evaluate(() => {
    const { insulins, foods } = window.evenday.services;
    insulins.saveItem({ name: 'NovoRapid', kind: 'rapid', rxcui: null });
    insulins.saveItem({ name: 'Tresiba', kind: 'long', rxcui: null });
    foods.saveItem({
      name: 'Rice bowl',
      portionG: 400,
      carbsPer100G: 15,
      kcalPer100G: null,
      proteinPer100G: null,
      fatPer100G: null,
    });
  });
  await connectSensor(page);
  await emitReading(page, 110);

  await expectTaps(page, 3, 'breakfast with a bolus', () =>
    logAmount(page, 'Add entry', ['Carbs', '45'], () => typeIntoField(page, 'Bolus', '4.5')),
  );

  await advanceMinutes(page, 300);
  await expectTaps(page, 4, 'a saved lunch with a bolus', async () => {
    await getButton(page, 'Add entry').click();
    await page.getByRole('checkbox', { name: 'Rice bowl · 60 g' }).click();
    await typeIntoField(page, 'Bolus', '6');
    await saveEntry(page);
  });

  await advanceMinutes(page, 180);
  await emitReading(page, 240);
  await expectTaps(page, 2, 'a correction', () => logAmount(page, 'Add correction', ['Dose', '2']));

  await advanceMinutes(page, 210);
  await expectTaps(page, 4, 'dinner with a bolus and a finger prick', () =>
    logAmount(page, 'Add entry', ['Carbs', '70'], async () => {
      await typeIntoField(page, 'Bolus', '7');
      await typeIntoField(page, 'Finger prick', '6.8');
    }),
  );

  await advanceMinutes(page, 180);
  await expectTaps(page, 2, 'the basal dose', () => logAmount(page, 'Add basal', ['Dose', '18']));

  await expect(page.getByLabel('Bolus: 19.5 u')).toBeVisible();
  await expect(page.getByLabel('Basal: 18 u')).toBeVisible();
  await expect(page.getByLabel('Carbs: 175 g')).toBeVisible();
  await expect(page.getByTestId('medications')).toBeHidden();
  await openTab(page, 'Diary');
  await expect(getButton(page, /^Tresiba, 18 u, 22:00, Basal/)).toBeVisible();
  await expect(getButton(page, /^NovoRapid, 2 u, 15:30, Correction/)).toBeVisible();
});

test('a day with type 2, tablets and a meter', async ({ page }) => {
  await startDay(page, '07:00', { diabetesType: 2, usesInsulin: false });
  await page.evaluate(() =>
    window.evenday.services.medications.saveItem({
      name: 'Metformin',
      usualDose: 500,
      doseUnit: 'mg',
    }),
  );
  const selectContext = (name: string) => () => page.getByRole('radio', { name }).click();
  const logMetformin = () => getButton(page, 'Log Metformin, 500 mg').click();

  await expectTaps(page, 3, 'a fasting reading', () =>
    logAmount(page, 'Add entry', ['Glucose', '6.4'], selectContext('Fasting')),
  );
  await expectTaps(page, 2, 'the weight', () => logAmount(page, 'Add weight', ['Weight', '88.2']));
  await expectTaps(page, 1, 'the morning tablet', logMetformin);

  await advanceMinutes(page, 330);
  await expectTaps(page, 2, 'lunch', () =>
    logAmount(page, 'Add meal', ['Carbs', '55'], () =>
      expect(getField(page, 'Bolus')).toBeHidden(),
    ),
  );

  await advanceMinutes(page, 120);
  await expectTaps(page, 3, 'a reading after lunch', () =>
    logAmount(page, 'Add glucose', ['Glucose', '9.1'], selectContext('After a meal')),
  );

  await advanceMinutes(page, 270);
  await expectTaps(page, 1, 'the evening tablet', logMetformin);

  await expect(page.getByTestId('medications')).toContainText('Taken at 07:00, 19:00');
  await expect(getButton(page, 'Add basal')).toBeHidden();
  await openTab(page, 'Diary');
  await expect(getButton(page, /^Glucose, 6\.4 mmol\/L, 07:00, Fasting/)).toBeVisible();
  await expect(getButton(page, /^Glucose, 9\.1 mmol\/L, 14:30, After a meal/)).toBeVisible();
});

test("a day that starts with a child's night low", async ({ page }) => {
  await startDay(page, '02:55', { diabetesType: 1, usesInsulin: true });
  await connectSensor(page);
  const card = page.getByTestId('low-treatment');
  const listNotificationTitles = () =>
    page.evaluate(() => window.evenday.fakes.notifications.delivered.map(({ title }) => title));

  await emitReading(page, 82);
  await expect(page.getByTestId('latest-glucose')).toBeVisible();
  await expect(card).toBeHidden();

  await advanceMinutes(page, 5);
  await emitReading(page, 62);
  await expectTaps(page, 2, 'the first treatment', async () => {
    await getButton(card, 'Log a treatment').click();
    await typeIntoFocusedField(page, 'Carbs', '10');
    await getButton(page, 'Log treatment').click();
  });
  await expectTaps(page, 1, 'the reminder', () => getButton(card, 'Remind me in 15 min').click());
  await expect(card).toContainText('Reminder to recheck');

  await advanceMinutes(page, 15);
  await expect.poll(listNotificationTitles).toContain('Time to recheck your glucose');
  await emitReading(page, 66);
  await expectTaps(page, 1, 'a second treatment', () =>
    getButton(card, 'Log another 10 g').click(),
  );

  await advanceMinutes(page, 15);
  await emitReading(page, 95);
  await expect(card).toBeHidden();

  await advanceMinutes(page, 240);
  await expectTaps(page, 3, 'breakfast with a bolus', () =>
    logAmount(page, 'Add entry', ['Carbs', '30'], () => typeIntoField(page, 'Bolus', '1.5')),
  );

  await advanceMinutes(page, 540);
  await emitReading(page, 65);
  const logUsualTreatment = () => getButton(card, 'Log Fast-acting carbs, 10 g').click();
  await expectTaps(page, 1, 'an afternoon treatment', logUsualTreatment);
  await expect(page.getByLabel('Carbs: 60 g')).toBeVisible();
  await expectTaps(page, 1, 'its Undo', () => getButton(card, 'Undo').click());
  await expect(page.getByLabel('Carbs: 50 g')).toBeVisible();
});
