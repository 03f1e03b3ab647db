import { expect, test } from '@playwright/test';

import { getButton, getField, openEntryForm, saveEntry } from '../support/entrySheetPage';
import { openApp, openTab, reloadApp } from '../support/openApp';

/** From the bottom of the viewport to the centre of a toast. */
const TOAST_CENTER_OFFSET = 114;

test('a meal with a bolus is added, edited and deleted', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });

  await openEntryForm(page);
  await getField(page, 'Carbs').fill('45');
  await getField(page, 'Bolus').fill('4.5');
  await saveEntry(page);
  await reloadApp(page);
  await expect(page.getByLabel('Carbs: 45 g')).toBeVisible();
  await expect(page.getByLabel('Bolus: 4.5 u')).toBeVisible();

  await openTab(page, 'Diary');
  await getButton(page, /^Meal, 45 g/).click();
  await getField(page, 'Carbs').fill('60');
  await getField(page, 'Bolus').fill('6');
  await saveEntry(page);
  await expect(getButton(page, /^Insulin, 6 u/)).toBeVisible();

  await getButton(page, /^Meal, 60 g/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete meal and bolus').click();
  await openTab(page, 'Today');
  await expect(page.getByLabel('Carbs: 0 g')).toBeVisible();
  await expect(page.getByLabel('Bolus: 0 u')).toBeVisible();
});

test('a food is saved from a meal, edited and deleted, and the meal stays', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });

  await openEntryForm(page);
  await getField(page, 'Carbs').fill('48');
  await getButton(page, 'Food name, nutrition and note').click();
  await getField(page, 'Food name').fill('Porridge');
  await page.getByRole('switch', { name: 'Add to saved foods' }).click();
  await getField(page, 'Portion').fill('300');
  await saveEntry(page);

  await openTab(page, 'Settings');
  await getButton(page, /^Saved foods/).click();
  await getButton(page, 'Porridge, 48 g carbs in 300 g').click();
  await expect(getField(page, 'Carbs')).toHaveValue('16');
  await getField(page, 'Usual portion').fill('250');
  await getButton(page, 'Save').click();

  await getButton(page, 'Porridge, 40 g carbs in 250 g').click();
  await getButton(page, 'Delete food').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No saved foods yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Diary');
  await expect(getButton(page, /^Porridge, 48 g/)).toBeVisible();
});

test('Today shows the medication card once a medication is added', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await expect(getButton(page, 'Add meal')).toBeVisible();
  await expect(page.getByTestId('medications')).toBeHidden();

  await openTab(page, 'Settings');
  await getButton(page, /^Medications/).click();
  await getButton(page, 'Add medication').click();
  await getField(page, 'Name').fill('Gliclazide');
  await getField(page, 'Usual dose').fill('40');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Gliclazide, 40 mg')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Today');
  await expect(getButton(page, 'Log Gliclazide, 40 mg')).toBeVisible();
});

test('a double tap on a medication logs one dose, which Undo removes', async ({ page }) => {
  await openApp(page, { scenario: 'type2', now: '2026-10-14T05:00:00+01:00' });
  const card = page.getByTestId('medications');

  await getButton(card, /^Log Metformin/).dblclick();
  await getButton(page, 'Cancel').click();
  await expect(card.getByText('Taken at 05:00', { exact: true })).toBeVisible();

  await getButton(card, 'Undo Metformin, 500 mg').click();
  await expect(card.getByText(/^Taken/)).toBeHidden();
});

test('two medications are logged one after the other at the bottom of the screen', async ({
  page,
}) => {
  await openApp(page, { scenario: 'type2', now: '2026-10-14T05:00:00+01:00' });
  const card = page.getByTestId('medications');
  const box = (await getButton(card, /^Log Ramipril/).boundingBox())!;
  const position = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
  // At this height, a toast would lie over the second button.
  await page.setViewportSize({ width: 390, height: Math.round(position.y) + TOAST_CENTER_OFFSET });

  await getButton(card, /^Log Metformin/).click();
  await getButton(page, /^Undo/).hover();
  await page.mouse.click(position.x, position.y);

  await expect(card.getByText('Taken at 05:00', { exact: true })).toHaveCount(2);
});

test('a double tap on the low treatment logs it once', async ({ page }) => {
  await openApp(page, { scenario: 'type1', now: '2026-10-14T00:30:00+01:00' });
  await page.evaluate(() => window.evenday.advanceMinutes(1));
  await page.evaluate(() => window.evenday.fakes.sensorSources.emitReading(61));

  await getButton(page, 'Log Apple juice, 15 g').dblclick();

  await expect(page.getByLabel('Carbs: 15 g')).toBeVisible();
});

test('a small phone shows the low value and its treatment without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, { scenario: 'type1' });
  await page.evaluate(() => window.evenday.advanceMinutes(1));
  await page.evaluate(() => window.evenday.fakes.sensorSources.emitReading(61));

  await expect(getButton(page, 'Log Apple juice, 15 g')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('latest-glucose')).toBeInViewport({ ratio: 1 });
});
