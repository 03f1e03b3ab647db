import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/defineScreenshot';
import { openTab } from '../support/openApp';

async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

async function searchInsulins(page: Page, query: string) {
  await openSetting(page, 'Insulins');
  await page.getByLabel('Search insulins').fill(query);
}

defineScreenshot('settings', { scenario: 'type1' }, (page) => openTab(page, 'Settings'));

for (const title of ['Profile', 'Units', 'Thresholds', 'Appearance', 'About']) {
  defineScreenshot(`settings-${title.toLowerCase()}`, { scenario: 'empty' }, (page) =>
    openSetting(page, title),
  );
}

defineScreenshot('settings-thresholds-invalid', { scenario: 'empty' }, async (page) => {
  await openSetting(page, 'Thresholds');
  await page.getByLabel('Low alert').fill('0.5');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
});

defineScreenshot('settings-save-failed', { scenario: 'empty', fullLength: false }, async (page) => {
  await openSetting(page, 'Thresholds');
  await page.evaluate(() => {
    window.evenday.fakes.store.remainingWriteCount = 0;
  });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
});

defineScreenshot('settings-insulins', { scenario: 'type1' }, (page) =>
  openSetting(page, 'Insulins'),
);

defineScreenshot('settings-insulins-empty', { scenario: 'empty' }, (page) =>
  openSetting(page, 'Insulins'),
);

defineScreenshot('settings-insulins-search', { scenario: 'type1' }, (page) =>
  searchInsulins(page, 'novo'),
);

defineScreenshot('settings-insulins-search-failed', { scenario: 'empty' }, async (page) => {
  await page.evaluate(() => {
    window.evenday.services.adapters.insulinNames.searchInsulins = () =>
      Promise.reject(new Error('Injected'));
  });
  await searchInsulins(page, 'novo');
  await page.getByText('Search unavailable offline').waitFor();
});

defineScreenshot(
  'settings-insulins-manual',
  { scenario: 'empty', fullLength: false },
  async (page) => {
    await searchInsulins(page, 'Trurapi');
    await page.getByRole('button', { name: 'Enter name manually' }).click();
  },
);

defineScreenshot(
  'settings-insulins-remove',
  { scenario: 'type1', fullLength: false },
  async (page) => {
    await openSetting(page, 'Insulins');
    await page.getByRole('button', { name: 'Remove Tresiba' }).click();
  },
);
