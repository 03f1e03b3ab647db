import { expect, type Page, test } from '@playwright/test';

import { openApp, reloadApp } from '../support/openApp';

function listTodaysNotes(page: Page) {
  return page.evaluate(() => {
    const { diary, time } = window.evenday.services;
    return diary.listDayEntries(time.todayIndex.getState()).map((entry) => entry.note);
  });
}

test('an entry survives a reload', async ({ page }) => {
  await openApp(page, { scenario: 'type1' });
  await page.evaluate(() => {
    const { diary } = window.evenday.services;
    diary.addEntries([{ ...diary.createEntryFields(), type: 'note', note: 'Before the reload' }]);
  });

  await reloadApp(page);

  expect(await listTodaysNotes(page)).toContain('Before the reload');
});

test('the panel advances the clock', async ({ page }) => {
  await openApp(page, { scenario: 'empty', panel: true, now: '2026-10-14T13:00:00Z' });

  await page.getByRole('button', { name: 'Open simulator' }).click();
  await page.getByRole('button', { name: '+30 min' }).click();

  await expect(page.getByRole('group', { name: 'Clock' })).toContainText('14:30:00');
});
