import { expect, type Page, test } from '@playwright/test';

import { getButton, logFingerPrick } from '../support/entrySheetPage';
import { openApp, openTab } from '../support/openApp';

async function setStoreStatus(page: Page, status: 'available' | 'denied') {
  await page.evaluate((nextStatus) => {
    window.evenday.fakes.healthStore.status = nextStatus;
    return window.evenday.services.health.refresh();
  }, status);
}

test.beforeEach(({ page }) => openApp(page, { scenario: 'empty' }));

test('a finger prick reaches the health store once its switch is on', async ({ page }) => {
  await setStoreStatus(page, 'available');
  await openTab(page, 'Settings');
  await getButton(page, 'Apple Health, Reading 7, writing none').click();
  await page.getByRole('switch', { name: 'Write glucose' }).click();
  await getButton(page, 'Back').click();
  await logFingerPrick(page, '6.2');

  await expect
    .poll(() => page.evaluate(() => [...window.evenday.fakes.healthStore.writtenSamples.values()]))
    .toMatchObject([{ metric: 'glucose', valueMmol: 6.2 }]);
});

test('the access prompt leads to a way of hiding the cards', async ({ page }) => {
  await setStoreStatus(page, 'denied');
  await getButton(page, 'Total Energy: Allow access in Health settings').click();
  await getButton(page, 'Hide health cards').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByText('Total Energy')).toBeHidden();
});
