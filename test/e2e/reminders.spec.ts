import { expect, test } from '@playwright/test';

import { getButton, getEntrySheet } from '../support/entrySheetPage';
import { advanceMinutes, openApp, openTab, reloadApp } from '../support/openApp';

test('a reminder survives a reload, fires, and opens the pre-filled form', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await openTab(page, 'Settings');
  await getButton(page, 'Reminders, Off').click();
  await getButton(page, 'Add reminder').click();
  await page.getByRole('radio', { name: 'Reading' }).click();
  await page.getByRole('radio', { name: 'Before a meal' }).click();
  await getButton(page, 'Every day at: 07:00').click();
  await page.getByLabel('Picked date and time').fill('14:30');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('switch', { name: 'Reading before a meal at 14:30' })).toBeChecked();

  await reloadApp(page);
  await advanceMinutes(page, 30);
  await page.evaluate(() => {
    const { notifications } = window.evenday.fakes;
    return notifications.emitResponse(notifications.delivered[0]!, 'open');
  });

  await expect(getEntrySheet(page).getByLabel('Before a meal')).toBeChecked();
});
