import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openTab } from './openApp';

export async function clickButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openDataScreen(page: Page, title: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Presses `buttonName` and answers the file chooser that it opens. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Presses `buttonName` and returns the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
