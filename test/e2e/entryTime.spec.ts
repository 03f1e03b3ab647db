import { expect, type Page, test } from '@playwright/test';

import { getButton, getField, openEntryForm, saveEntry } from '../support/entrySheetPage';
import { advanceMinutes, openApp, openTab } from '../support/openApp';

test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

async function openDoseForm(page: Page, now: string) {
  await openApp(page, { scenario: 'empty', now });
  await openEntryForm(page, 'Insulin');
  await getField(page, 'Dose').fill('4,5');
}

async function pickTime(page: Page, localText: string) {
  await getButton(page, /^Time: /).click();
  await page.getByLabel('Picked date and time').fill(localText);
  await getButton(page, 'Done').click();
}

test('a dose typed before midnight and saved after it counts for the new day', async ({ page }) => {
  await openDoseForm(page, '2026-10-14T23:58:00+02:00');
  await advanceMinutes(page, 5);
  await saveEntry(page);

  await expect(page.getByLabel('Bolus: 4,5 u')).toBeVisible();
});

test('a dose that is dated back before midnight counts for yesterday', async ({ page }) => {
  await openDoseForm(page, '2026-10-15T00:10:00+02:00');
  await pickTime(page, '2026-10-14T23:50');
  await saveEntry(page);

  await expect(page.getByLabel('Bolus: 0 u')).toBeVisible();
  await expect(page.getByText('Last bolus 4,5 u, 20 min ago')).toBeVisible();
});

test('a dose that is dated back in the repeated hour has the right age', async ({ page }) => {
  await openDoseForm(page, '2026-10-25T02:40:00+01:00');
  await pickTime(page, '2026-10-25T02:30');
  await saveEntry(page);

  await expect(page.getByText('Last bolus 4,5 u, 10 min ago')).toBeVisible();
});

test('a dose reopens with its decimal comma', async ({ page }) => {
  await openDoseForm(page, '2026-10-14T12:00:00+02:00');
  await saveEntry(page);

  await openTab(page, 'Diary');
  await getButton(page, /^Insulin, 4,5 u/).click();

  await expect(getField(page, 'Dose')).toHaveValue('4,5');
});
