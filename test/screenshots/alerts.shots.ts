import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/defineScreenshot';
import { advanceMinutes, openTab } from '../support/openApp';

const TYPE_1 = { scenario: 'type1' } as const;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const emitReading = (page: Page, valueMgdl: number) =>
  page.evaluate((value) => window.evenday.fakes.sensorSources.emitReading(value), valueMgdl);

function blockNotifications(page: Page) {
  return page.evaluate(() => {
    window.evenday.fakes.notifications.permission = 'denied';
    return window.evenday.services.alerts.refresh();
  });
}

async function openAlerts(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Alerts, /);
}

defineScreenshot('alerts', TYPE_1, async (page) => {
  await page.evaluate(() => window.evenday.services.alerts.snoozeAlert('high', 90));
  await openAlerts(page);
});

defineScreenshot('alerts-without-sensor', { scenario: 'empty' }, openAlerts);

defineScreenshot('alerts-blocked', TYPE_1, async (page) => {
  await blockNotifications(page);
  await openAlerts(page);
});

defineScreenshot('alerts-inexact', { ...TYPE_1, os: 'android' }, async (page) => {
  await page.evaluate(() => {
    window.evenday.fakes.notifications.hasExactAlarmPermission = false;
    return window.evenday.services.alerts.refresh();
  });
  await openAlerts(page);
});

defineScreenshot('alerts-blocked-settings', TYPE_1, async (page) => {
  await blockNotifications(page);
  await openTab(page, 'Settings');
});

defineScreenshot('alerts-snooze-sheet', { ...TYPE_1, fullLength: false }, async (page) => {
  await openAlerts(page);
  await pressButton(page, 'Snooze high alerts');
});

defineScreenshot('alerts-history', TYPE_1, async (page) => {
  await emitReading(page, 268);
  await advanceMinutes(page, 12 * 60);
  await emitReading(page, 63);
  await page.evaluate(() => void (window.evenday.fakes.sensorSources.signalLossEndMs = Infinity));
  await advanceMinutes(page, 40);
  await blockNotifications(page);
  await page.evaluate(() =>
    window.evenday.fakes.sensorSources.emitReading(40, { flag: 'belowRange' }),
  );
  await openAlerts(page);
  await pressButton(page, 'Alert history');
});

defineScreenshot('alerts-history-empty', { scenario: 'empty' }, async (page) => {
  await openAlerts(page);
  await pressButton(page, 'Alert history');
});

defineScreenshot('alerts-today-high', TYPE_1, (page) => emitReading(page, 268));

defineScreenshot('alerts-today-snoozed', TYPE_1, async (page) => {
  await emitReading(page, 63);
  await pressButton(page, 'Snooze low alerts for 45 min');
});
