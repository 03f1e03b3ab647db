import { expect, test, type Page } from '@playwright/test';

import { getButton, getField, openEntryForm } from '../support/entrySheetPage';
import { openApp, openTab } from '../support/openApp';

/** The part of a small phone's screen that remains above its keyboard. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 400 };
/** Shorter than the timeout of a toast that has an action. */
const DISMISS_TIMEOUT_MS = 3_000;

async function showToastWithUndo(page: Page) {
  await openApp(page, { scenario: 'type2' });
  await openTab(page, 'Diary');
  await getButton(page, /^Metformin, /)
    .first()
    .click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
}

async function measureGapAboveSave(page: Page, fieldName: string) {
  const field = await getField(page, fieldName).boundingBox();
  const save = await getButton(page, 'Save').boundingBox();
  return field && save && save.y - (field.y + field.height);
}

test('a sheet scrolls its focused field above Save', async ({ page }) => {
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  await openApp(page, { scenario: 'type1' });
  await openEntryForm(page);
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });

  // Without preventScroll, the browser would scroll to the field itself.
  await getField(page, 'Finger prick').evaluate((input) => input.focus({ preventScroll: true }));

  await expect.poll(() => measureGapAboveSave(page, 'Finger prick')).toBeGreaterThan(0);
});

test('a sheet opens under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { scenario: 'empty' });
  await openEntryForm(page);
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('the screen behind a toast takes taps', async ({ page }) => {
  await showToastWithUndo(page);
  await openTab(page, 'Today');
  await expect(getButton(page, 'Undo')).toBeVisible();
});

test("a toast's action can be tapped above a sheet", async ({ page }) => {
  await showToastWithUndo(page);
  await openEntryForm(page);
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Entry deleted')).toBeHidden({ timeout: DISMISS_TIMEOUT_MS });
});

test('a tap on its message dismisses a toast', async ({ page }) => {
  await showToastWithUndo(page);
  await page.getByText('Entry deleted').click();
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: DISMISS_TIMEOUT_MS });
});
