import { expect, type Page, test } from '@playwright/test';

import { dragRow, getDiaryRow, jumpToDate, searchDiary, swipeRow } from '../support/diaryPage';
import { openApp, type OpenAppOptions, openTab } from '../support/openApp';

async function openDiary(page: Page, scenario: OpenAppOptions['scenario']) {
  await openApp(page, { scenario });
  await openTab(page, 'Diary');
}

function createCsvFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

test('a left swipe deletes after confirmation, and Undo restores', async ({ page }) => {
  await openDiary(page, 'sparse');
  const row = getDiaryRow(page, 'Glucose, 6.2 mmol/L');

  await swipeRow(page, row, 'left');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
});

test('a row can be tapped after a cancelled swipe', async ({ page }) => {
  await openDiary(page, 'sparse');
  const row = getDiaryRow(page, 'Porridge, 48 g');
  await swipeRow(page, row, 'left');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await row.click();

  await expect(page.getByRole('dialog', { name: 'Edit entry' })).toBeVisible();
});

test('a row can be tapped after a drag that is too short for a swipe', async ({ page }) => {
  await openDiary(page, 'sparse');
  const row = getDiaryRow(page, 'Porridge, 48 g');
  await dragRow(page, row, -25);
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await row.click({ delay: 300 });

  await expect(page.getByRole('dialog', { name: 'Edit entry' })).toBeVisible();
});

test('a right swipe logs the entry again', async ({ page }) => {
  await openDiary(page, 'sparse');

  await swipeRow(page, getDiaryRow(page, 'Porridge, 48 g'), 'right');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getDiaryRow(page, 'Porridge, 48 g, 14:00')).toBeVisible();
});

test('scrolling loads older pages', async ({ page }) => {
  await openDiary(page, 'type1');
  await page.getByTestId('diary-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(getDiaryRow(page, /^\w+ \d+ Sept?,/).first()).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [50], timeout: 60_000 });
});

test('a search combines with a jump five years back', async ({ page }) => {
  await openDiary(page, 'five-years');

  await jumpToDate(page, '2021-12-31');
  await searchDiary(page, 'creme');

  await expect(getDiaryRow(page, /^Sensor/)).toHaveCount(0);
  await expect(getDiaryRow(page, /^Crème caramel/).first()).toBeVisible();
  await expect(getDiaryRow(page, /Dec 2021$/).first()).toBeVisible();
});

test('a trace loaded through the panel appears with its events and its low', async ({ page }) => {
  const valuesMgdl = [110, 90, 65, 58, 62, 80, 100, 120];
  const trace = createCsvFile('trace.csv', [
    'time,glucose_mgdl',
    ...valuesMgdl.map((value, index) => `2020-02-01T08:${20 + 5 * index}:00,${value}`),
  ]);
  const events = createCsvFile('events.csv', [
    'time,kind,amount',
    '2020-02-01T08:25:00,bolus_units,3.85',
  ]);
  await openApp(page, { scenario: 'empty', panel: true });

  await page.getByRole('button', { name: 'Open simulator' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Load trace' }).click();
  await (await fileChooser).setFiles([trace, events]);
  await expect(page.getByRole('checkbox', { name: 'empty' })).not.toBeChecked();
  await page.getByRole('button', { name: 'Close simulator' }).click();
  await openTab(page, 'Diary');

  await expect(getDiaryRow(page, 'Low for 15 min, 3.2 mmol/L, 13:35')).toBeVisible();
  await expect(getDiaryRow(page, 'NovoRapid, 3.85 u, 13:30')).toBeVisible();
});
