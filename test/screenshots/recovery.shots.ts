import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/defineScreenshot';
import { openTab } from '../support/openApp';

async function restartWithoutKey(page: Page) {
  await page.evaluate(() => {
    window.evenday.fakes.diaryStorage.isKeyAvailable = false;
    return window.evenday.restartApp();
  });
}

async function restartWithRecord(page: Page, key: string, value: string) {
  await page.evaluate(
    (record) => {
      window.evenday.fakes.store.set(record.key, record.value);
      return window.evenday.restartApp();
    },
    { key, value },
  );
}

defineScreenshot('recovery-missing-key', { scenario: 'empty' }, restartWithoutKey);

defineScreenshot('recovery-new-diary', { scenario: 'empty', fullLength: false }, async (page) => {
  await restartWithoutKey(page);
  await page.getByRole('button', { name: 'Start a new diary' }).click();
});

defineScreenshot('recovery-newer-schema', { scenario: 'empty' }, (page) =>
  restartWithRecord(page, 'schemaVersion', '999'),
);

defineScreenshot('recovery-failed-start', { scenario: 'empty' }, (page) =>
  page.evaluate(() => {
    window.evenday.fakes.diaryStorage.openStore = () => Promise.reject(new Error('Injected'));
    return window.evenday.restartApp();
  }),
);

defineScreenshot(
  'recovery-unreadable-record',
  { scenario: 'empty', fullLength: false },
  async (page) => {
    await restartWithRecord(page, 'documents/foods', '{');
    await openTab(page, 'Settings');
  },
);

defineScreenshot('recovery-render-error', { scenario: 'empty' }, async (page) => {
  await page.evaluate(() => {
    window.evenday.services.diary.listUnreadableRecordKeys = () => {
      throw new Error('Injected');
    };
  });
  await openTab(page, 'Settings');
});
