import { expect, test } from '@playwright/test';

import { buildClarityCsv, buildClarityReadings, buildLibreViewCsv } from '../fakes/exportFiles';
import { chooseFile, clickButton, downloadFile, openDataScreen } from '../support/dataPage';
import { openApp, openTab } from '../support/openApp';
import { ONBOARDING_STEPS, openOnboardingStep } from '../support/openOnboardingStep';

/** 14 days at a constant 154 mg/dL, which is an estimated HbA1c of 7.0 %. */
const CLARITY_TEXT = buildClarityCsv(buildClarityReadings('2026-10-14T13:55:00', 14 * 288));

test('a Clarity file imported from the empty Insights gives the HbA1c estimate', async ({
  page,
}) => {
  await openApp(page, { scenario: 'empty' });
  await openTab(page, 'Insights');
  await clickButton(page, 'Import history');
  await chooseFile(page, 'Choose a file', 'clarity.csv', CLARITY_TEXT);
  await expect(page.getByLabel('Sensor readings: 4,032')).toBeVisible();
  await clickButton(page, 'Import');
  await clickButton(page, 'See Insights');
  await expect(page.getByLabel(/HbA1c estimate: 7\.0 %/)).toBeVisible();
});

test('an import is undone from the list of imports', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await openDataScreen(page, 'Import history');
  await chooseFile(page, 'Choose a file', 'clarity.csv', CLARITY_TEXT);
  await clickButton(page, 'Import');
  await page.getByRole('button', { name: /^Dexcom Clarity.*Undo/ }).click();
  await clickButton(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  expect(
    await page.evaluate(() => window.evenday.services.repository.readings.listUtcDays()),
  ).toEqual([]);
});

test('a cancelled import is listed as incomplete', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await openDataScreen(page, 'Import history');
  const text = buildClarityCsv(buildClarityReadings('2026-10-14T13:55:00', 40 * 288));
  await chooseFile(page, 'Choose a file', 'clarity.csv', text);
  await expect(page.getByLabel('Sensor readings: 11,520')).toBeVisible();
  // Holds the task at each yield until the test resumes it.
  await page.evaluate(() => {
    window.evenday.fakes.clock.yieldToEventLoop = () =>
      new Promise((resolve) => addEventListener('resumeTask', () => resolve()));
  });
  await clickButton(page, 'Import');
  await clickButton(page, 'Cancel');
  await page.evaluate(() => dispatchEvent(new Event('resumeTask')));
  await expect(page.getByRole('button', { name: /^Dexcom Clarity, Incomplete/ })).toBeVisible();
});

test('an import in onboarding returns to its last step', async ({ page }) => {
  await openApp(page, { scenario: 'first-launch' });
  await openOnboardingStep(page, ONBOARDING_STEPS.at(-1)!);
  await page.getByRole('button', { name: /^Import history/ }).click();
  await chooseFile(page, 'Choose a file', 'clarity.csv', CLARITY_TEXT);
  await clickButton(page, 'Import');
  await clickButton(page, 'Continue');
  await expect(page.getByText('Imported from Dexcom Clarity')).toBeVisible();
});

test('an ambiguous date is asked about and the answer sets the period', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await openDataScreen(page, 'Import history');
  const text = buildLibreViewCsv([{ time: '03-04-2026 08:00', type: 0, historic: 100 }]);
  await chooseFile(page, 'Choose a file', 'libre.csv', text);
  await page.getByRole('button', { name: /The month comes first/ }).click();
  await expect(page.getByText('4 Mar 2026 · mg/dL')).toBeVisible();
});

test('a workbook is refused with advice', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await openDataScreen(page, 'Import history');
  await chooseFile(page, 'Choose a file', 'export.xlsx', 'PK\x03\x04');
  await expect(page.getByRole('alert').filter({ hasText: 'Save the workbook as' })).toBeVisible();
});

test('the chosen period is exported as CSV', async ({ page }) => {
  await openApp(page, { scenario: 'type1' });
  await openDataScreen(page, 'Export CSV');
  await page.getByRole('radio', { name: /^Last 14 days/ }).click();
  const { name, text } = await downloadFile(page, 'Export');
  expect(name).toBe('evenday-2026-10-01-to-2026-10-14.csv');
  expect(text.split('\r\n')[1]).toMatch(/^2026-10-01T00:0\d:\d\d\+01:00,Sensor glucose,/);
});

test('a backup that was not saved is not recorded', async ({ page }) => {
  await openApp(page, { scenario: 'sparse' });
  await openDataScreen(page, 'Back up');
  await downloadFile(page, 'Create backup');
  await clickButton(page, 'Not yet');
  await expect(page.getByText('No backup yet', { exact: true }).last()).toBeVisible();
});

test('a diary is backed up, erased and restored in onboarding', async ({ page }) => {
  const listTodayEntries = () =>
    page.evaluate(() => {
      const { diary, time } = window.evenday.services;
      return diary.listDayEntries(time.todayIndex.getState());
    });
  await openApp(page, { scenario: 'type2' });
  const initialEntries = await listTodayEntries();
  await openDataScreen(page, 'Erase all data');
  const backup = await downloadFile(page, 'Back up first');
  await clickButton(page, 'Yes, it is saved');
  await clickButton(page, 'Erase all data');
  await clickButton(page, 'Erase everything');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await listTodayEntries()).toEqual([]);

  await clickButton(page, 'Restore from backup');
  await chooseFile(page, 'Choose a backup', backup.name, backup.text);
  await clickButton(page, 'Restore');
  await clickButton(page, 'Go to Today');
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Back up, Last backup: Today' })).toBeVisible();
  expect(await listTodayEntries()).toEqual(initialEntries);
});
