import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/defineScreenshot';
import { getButton } from '../support/entrySheetPage';
import { openTab } from '../support/openApp';

const SHEET_OPTIONS = { scenario: 'type2', fullLength: false } as const;

async function openReminders(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Reminders/).click();
}

async function addReminders(page: Page) {
  await page.evaluate(() => {
    const { reminders, medications } = window.evenday.services;
    const { id, name } = medications.items.getState()[0]!;
    const defaults = { medicationId: null, context: null, isEnabled: true };
    reminders.saveReminder({
      ...defaults,
      kind: 'glucose',
      name: 'Fasting reading',
      context: 'fasting',
      minutes: 420,
    });
    reminders.saveReminder({
      ...defaults,
      kind: 'medication',
      name,
      medicationId: id,
      minutes: 1140,
    });
    reminders.saveReminder({
      ...defaults,
      kind: 'basal',
      name: 'Basal insulin',
      minutes: 1320,
      isEnabled: false,
    });
  });
  await openReminders(page);
}

async function openNewReminder(page: Page, kindLabel: string) {
  await openReminders(page);
  await getButton(page, 'Add reminder').click();
  await page.getByRole('radio', { name: kindLabel }).click();
}

defineScreenshot('reminders-empty', { scenario: 'empty' }, openReminders);

defineScreenshot('reminders', { scenario: 'type2' }, async (page) => {
  await addReminders(page);
  await page.getByRole('switch', { name: 'Reading after a meal' }).click();
});

defineScreenshot('reminders-blocked', { scenario: 'type2' }, async (page) => {
  await page.evaluate(() => (window.evenday.fakes.notifications.permission = 'denied'));
  await addReminders(page);
});

defineScreenshot('reminders-inexact', { scenario: 'type2', os: 'android' }, async (page) => {
  await page.evaluate(() => {
    window.evenday.fakes.notifications.hasExactAlarmPermission = false;
    return window.evenday.services.alerts.refresh();
  });
  await addReminders(page);
});

defineScreenshot('reminders-failed', { scenario: 'type2' }, async (page) => {
  await page.evaluate(() => {
    window.evenday.fakes.notifications.scheduleNotification = () =>
      Promise.reject(new Error('refused'));
  });
  await addReminders(page);
});

defineScreenshot('reminder-add-medication', SHEET_OPTIONS, (page) =>
  openNewReminder(page, 'Medication'),
);

defineScreenshot('reminder-add-no-medication', { ...SHEET_OPTIONS, scenario: 'empty' }, (page) =>
  openNewReminder(page, 'Medication'),
);

defineScreenshot('reminder-edit', SHEET_OPTIONS, async (page) => {
  await addReminders(page);
  await getButton(page, '07:00, Fasting reading').click();
});
