import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildClarityCsv, buildClarityReadings, buildLibreViewCsv } from '../fakes/exportFiles';
import { chooseFile, clickButton, downloadFile, openDataScreen } from '../support/dataPage';
import { defineScreenshot } from '../support/defineScreenshot';

const time = '2026-10-14T08:00:00';
const CLARITY_TEXT = buildClarityCsv([
  ...buildClarityReadings(time, 14 * 288),
  { time, type: 'EGV', glucose: 154 },
  { time, type: 'EGV', glucose: '#N/A' },
  { time, type: 'Calibration', glucose: 148 },
  { time, type: 'Insulin', subtype: 'Fast-Acting', insulin: 6 },
  { time, type: 'Insulin', subtype: 'Long-Acting', insulin: 18 },
  { time, type: 'Carbs', carbs: 45 },
  { time, type: 'Carbs', carbs: 0 },
]);
const BACKUP_TEXT = readFileSync('test/fixtures/version1/backup.jsonl', 'utf8');
const EMPTY = { scenario: 'empty' } as const;
const DIALOG = { scenario: 'empty', fullLength: false } as const;

async function previewImport(page: Page, text = CLARITY_TEXT) {
  await openDataScreen(page, 'Import history');
  await chooseFile(page, 'Choose a file', 'Clarity_Export_2026-10-14.csv', text);
}

async function completeImport(page: Page) {
  await previewImport(page);
  await clickButton(page, 'Import');
  await page.getByText('Import complete').waitFor();
}

const chooseBackup = (page: Page, text = BACKUP_TEXT) =>
  chooseFile(page, 'Choose a backup', 'evenday-backup-2026-06-15.jsonl', text);

async function previewRestore(page: Page, text?: string) {
  await openDataScreen(page, 'Restore from backup');
  await chooseBackup(page, text);
}

defineScreenshot('data-import', EMPTY, (page) => openDataScreen(page, 'Import history'));

defineScreenshot('data-import-preview', EMPTY, async (page) => {
  await previewImport(page);
  await page.getByText('Will be added', { exact: true }).waitFor();
});

defineScreenshot('data-import-progress', EMPTY, async (page) => {
  // Holds the task at its first yield.
  await page.evaluate(() => {
    window.evenday.fakes.clock.yieldToEventLoop = () => new Promise(() => undefined);
  });
  await previewImport(page, buildClarityCsv(buildClarityReadings(time, 80 * 288)));
});

defineScreenshot('data-import-date-order', EMPTY, (page) =>
  previewImport(page, buildLibreViewCsv([{ time: '03-04-2026 08:00', type: 0, historic: 100 }])),
);

defineScreenshot('data-import-refused', EMPTY, (page) => previewImport(page, 'PK\x03\x04'));

defineScreenshot('data-import-done', EMPTY, completeImport);

defineScreenshot('data-import-nothing-new', EMPTY, async (page) => {
  await completeImport(page);
  await chooseFile(page, 'Choose another file', 'Clarity_Export_2026-10-14.csv', CLARITY_TEXT);
  await page.getByText('Nothing new').waitFor();
});

defineScreenshot('data-import-failed', EMPTY, async (page) => {
  await previewImport(page);
  await page.evaluate(() => void (window.evenday.fakes.store.remainingWriteCount = 5));
  await clickButton(page, 'Import');
});

defineScreenshot('data-import-undo', DIALOG, async (page) => {
  await completeImport(page);
  await page.getByRole('button', { name: /^Dexcom Clarity.*Undo/ }).click();
});

async function openOverlappingUndo(page: Page) {
  await completeImport(page);
  const longerText = buildClarityCsv(buildClarityReadings(time, 20 * 288));
  await chooseFile(page, 'Choose another file', 'Clarity_Export_2026-10-14.csv', longerText);
  await clickButton(page, 'Import');
  await page.getByText('Import complete').waitFor();
  await page
    .getByRole('button', { name: /^Dexcom Clarity.*Undo/ })
    .last()
    .click();
  await page.getByText(/^It overlaps 1 later import/).waitFor();
}

defineScreenshot('data-import-undo-overlap', DIALOG, openOverlappingUndo);

defineScreenshot('data-import-incomplete', EMPTY, async (page) => {
  await openOverlappingUndo(page);
  await clickButton(page, 'Undo import');
  await page.getByText('Import undone').waitFor();
});

defineScreenshot('data-export', EMPTY, (page) => openDataScreen(page, 'Export CSV'));

defineScreenshot('data-export-empty-period', EMPTY, async (page) => {
  await openDataScreen(page, 'Export CSV');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await clickButton(page, 'Export');
});

defineScreenshot('data-backup', EMPTY, (page) => openDataScreen(page, 'Back up'));

defineScreenshot('data-backup-due', EMPTY, async (page) => {
  await page.evaluate(() =>
    window.evenday.services.backup.markBackupSaved(Date.parse('2026-08-20T12:00Z')),
  );
  await openDataScreen(page, 'Back up');
});

defineScreenshot('data-backup-question', DIALOG, async (page) => {
  await openDataScreen(page, 'Back up');
  await downloadFile(page, 'Create backup');
});

defineScreenshot('data-backup-saved', EMPTY, async (page) => {
  await openDataScreen(page, 'Back up');
  await downloadFile(page, 'Create backup');
  await clickButton(page, 'Yes, it is saved');
});

defineScreenshot('data-restore', EMPTY, (page) => openDataScreen(page, 'Restore from backup'));

defineScreenshot('data-restore-preview', EMPTY, previewRestore);

defineScreenshot('data-restore-onboarding', { scenario: 'first-launch' }, async (page) => {
  await clickButton(page, 'Restore from backup');
  await chooseBackup(page);
});

defineScreenshot('data-restore-damaged', EMPTY, (page) =>
  previewRestore(page, BACKUP_TEXT.slice(0, 900)),
);

defineScreenshot('data-restore-done', EMPTY, async (page) => {
  await previewRestore(page);
  await clickButton(page, 'Restore');
});

defineScreenshot('data-erase', EMPTY, (page) => openDataScreen(page, 'Erase all data'));

defineScreenshot('data-erase-confirmation', DIALOG, async (page) => {
  await openDataScreen(page, 'Erase all data');
  await clickButton(page, 'Erase all data');
});
