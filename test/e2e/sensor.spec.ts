import { expect, type Page, test } from '@playwright/test';

import { advanceMinutes, openApp, openTab, reloadApp } from '../support/openApp';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const emitReading = (page: Page, valueMgdl: number) =>
  page.evaluate((value) => window.evenday.fakes.sensorSources.emitReading(value), valueMgdl);

async function connectSensor(page: Page) {
  await openApp(page, { scenario: 'empty' });
  await getButton(page, 'Add sensor').click();
  await page.getByRole('radio', { name: 'Accu-Chek SmartGuide' }).click();
  await getButton(page, /^Bluetooth/).click();
  await getButton(page, 'Search for my sensor').click();
  await getButton(page, /^Simulated sensor/).click();
  await getButton(page, 'Back').click();
}

test('a sensor goes from connected to stale to removed, across reloads', async ({ page }) => {
  await connectSensor(page);
  await emitReading(page, 110);
  await reloadApp(page);
  await expect(getButton(page, 'Sensor connected')).toBeVisible();

  await advanceMinutes(page, 15);
  await reloadApp(page);
  await getButton(page, 'No recent readings').click();

  await getButton(page, 'Remove sensor').click();
  await getButton(page, 'Remove').click();
  await reloadApp(page);
  await expect(getButton(page, 'Add sensor')).toBeVisible();
});

test('a low alert is snoozed from Today and listed in the history', async ({ page }) => {
  await connectSensor(page);
  await emitReading(page, 63);

  await getButton(page, 'Snooze low alerts for 45 min').click();
  await expect(page.getByText('Snoozed until 14:45')).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, /^Alerts, /).click();
  await getButton(page, 'Alert history').click();
  await expect(page.getByText('3.5 mmol/L', { exact: true })).toBeVisible();
});
