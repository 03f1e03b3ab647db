import { expect, test } from '@playwright/test';

import { openApp, openTab, reloadApp } from '../support/openApp';
import { openOnboardingStep } from '../support/openOnboardingStep';

test('onboarding answers survive a reload', async ({ page }) => {
  await openApp(page, { scenario: 'first-launch' });
  await openOnboardingStep(page, 'units');
  await page.getByRole('radio', { name: 'mg/dL' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByLabel('Upper target').fill('160');
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await page.getByRole('button', { name: 'Allow access' }).click();
  await page.getByRole('button', { name: 'Open my diary' }).click();
  await expect(page.getByText('No entries yet — tap + to log')).toBeVisible();

  await reloadApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByText('Target 70–160 mg/dL')).toBeVisible();
});
