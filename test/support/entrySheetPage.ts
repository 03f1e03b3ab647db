import { expect, type Locator, type Page } from '@playwright/test';

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const getEntrySheet = (page: Page) =>
  page.getByRole('dialog', { name: /^(Add entry|Edit entry|Log again)$/ });

/** Opens the sheet from the tab bar and selects the type chip `typeLabel`. */
export async function openEntryForm(page: Page, typeLabel?: string) {
  await getButton(page, 'Add entry').click();
  if (typeLabel) {
    await getEntrySheet(page).getByRole('radio', { name: typeLabel, exact: true }).click();
  }
}

export async function saveEntry(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getEntrySheet(page)).toBeHidden();
}

export async function logFingerPrick(page: Page, valueText: string) {
  await openEntryForm(page, 'Glucose');
  await getField(page, 'Glucose').fill(valueText);
  await saveEntry(page);
}

/** Counts the pointer presses that the page receives during `steps`. Typing is not counted. */
export async function countTaps(page: Page, steps: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await steps();
  return counter.evaluate(({ tapCount }) => tapCount);
}

/** Types into the field `name` without a tap, which requires that it already has the focus. */
export async function typeIntoFocusedField(page: Page, name: string, text: string) {
  await expect(getField(page, name)).toBeFocused();
  await page.keyboard.type(text);
}
