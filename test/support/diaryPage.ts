import type { Locator, Page } from '@playwright/test';

export function getDiaryRow(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('diary-list').getByRole('button', { name });
}

export async function searchDiary(page: Page, text: string) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByLabel('Search the diary').fill(text);
}

/** `date` has the form 2026-10-14. */
export async function jumpToDate(page: Page, date: string) {
  await page.getByRole('button', { name: 'Jump to a date' }).click();
  await page.getByLabel('Picked date and time').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Drags from the centre of `row` by `distance` points, and keeps the pointer down. */
export async function dragRow(page: Page, row: Locator, distance: number) {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
}

export async function swipeRow(page: Page, row: Locator, direction: 'left' | 'right') {
  await dragRow(page, row, direction === 'left' ? -150 : 150);
  await page.mouse.up();
}
