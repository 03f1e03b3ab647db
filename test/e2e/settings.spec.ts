import { expect, test } from '@playwright/test';

import { openApp, openTab, reloadApp } from '../support/openApp';

const DARK_FOREGROUND = 'rgb(252, 252, 252)';

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await openApp(page, { scenario: 'empty' });
  await openTab(page, 'Settings');
});

test('the dark theme overrides the system theme after a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await reloadApp(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCSS('color', DARK_FOREGROUND);
});

test('a sheet that is swiped down returns with its text when discarding is declined', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Insulins' }).click();
  await page.getByRole('button', { name: 'Enter name manually' }).click();
  const nameInput = page.getByLabel('Name', { exact: true });
  await nameInput.fill('Trurapi');

  await page.getByRole('heading', { name: 'Add insulin' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(nameInput).toBeInViewport();
  await expect(nameInput).toHaveValue('Trurapi');
});
