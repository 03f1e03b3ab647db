import { expect, test, type Page } from '@playwright/test';

import { openApp, openTab } from '../support/openApp';

async function openInsights(page: Page, scenario: 'type1' | 'type2') {
  await openApp(page, { scenario });
  await openTab(page, 'Insights');
}

test('a longer period changes the figures', async ({ page }) => {
  await openInsights(page, 'type2');
  const card = page.getByTestId('time-in-range');
  const readReadingCount = async () =>
    Number(/(\d+) finger pricks/.exec(await card.innerText())![1]);
  const fortnightCount = await readReadingCount();

  await page.getByRole('tab', { name: '90 days' }).click();

  await expect.poll(readReadingCount).toBeGreaterThan(fortnightCount);
});

test('a calendar day opens that day', async ({ page }) => {
  await openInsights(page, 'type1');
  await page.getByRole('button', { name: /^Calendar/ }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: /^Thu 10, \d+ % in range/ }).click();

  await expect(page.getByRole('heading', { name: /10 Sep/ })).toBeVisible();
});

test('dragging across the typical day shows the hour under the finger', async ({ page }) => {
  await openInsights(page, 'type1');
  const chart = page.getByRole('img', { name: /^Typical day/ });
  await chart.scrollIntoViewIfNeeded();
  const { x, y } = (await chart.boundingBox())!;

  await page.mouse.move(x + 100, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 5, y + 40, { steps: 8 });

  await expect(chart.getByText('00:00–01:00')).toBeVisible();
});

test('the report shows the typed name as text', async ({ page }) => {
  await openInsights(page, 'type1');
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByLabel('Name on the report (optional)').fill('<i>Name</i>');

  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  await expect((await popup).locator('header')).toContainText('<i>Name</i>');
});
