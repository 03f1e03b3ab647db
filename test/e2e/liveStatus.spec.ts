import { expect, test } from '@playwright/test';

import { advanceMinutes, openApp, openTab } from '../support/openApp';

test('the simulator shows the activity that Settings turns on', async ({ page }) => {
  await openApp(page, { scenario: 'type1', panel: true });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Live activity' }).check();

  await page.getByRole('button', { name: 'Open simulator' }).click();

  await expect(page.getByRole('img', { name: /^Lock screen: \d+\.\d mmol\/L/ })).toBeVisible();
});

test('the lock is drawn over an open sheet, which keeps its text', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByLabel('Carbs', { exact: true }).fill('45');

  await page.evaluate(() => {
    window.evenday.fakes.deviceLock.promptResult = 'cancelled';
    window.evenday.fakes.appState.setState('background');
  });
  await advanceMinutes(page, 1);
  await page.evaluate(() => {
    window.evenday.fakes.appState.setState('active');
    window.evenday.fakes.deviceLock.promptResult = 'success';
  });
  // The sheet's Save button is at the same position; Playwright fails a click that it intercepts.
  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByText('Evenday is locked')).toBeHidden();
  await expect(page.getByLabel('Carbs', { exact: true })).toHaveValue('45');
});
