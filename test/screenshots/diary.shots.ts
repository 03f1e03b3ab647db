import type { Page } from '@playwright/test';

import { defineScreenshot, type ScreenshotOptions } from '../support/defineScreenshot';
import { getDiaryRow, jumpToDate, searchDiary, swipeRow } from '../support/diaryPage';
import { openTab } from '../support/openApp';

function defineDiaryScreenshot(
  name: string,
  options: ScreenshotOptions,
  steps?: (page: Page) => Promise<unknown>,
) {
  defineScreenshot(name, { fullLength: false, ...options }, async (page) => {
    await openTab(page, 'Diary');
    await steps?.(page);
  });
}

function selectChip(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

defineDiaryScreenshot('diary', { scenario: 'type1', fullLength: true });
defineDiaryScreenshot('diary-type2', { scenario: 'type2', fullLength: true });
defineDiaryScreenshot('diary-sparse', { scenario: 'sparse' });
defineDiaryScreenshot('diary-empty', { scenario: 'empty' });

defineDiaryScreenshot('diary-filter', { scenario: 'type1' }, (page) => selectChip(page, 'Glucose'));
defineDiaryScreenshot('diary-filter-empty', { scenario: 'empty' }, (page) =>
  selectChip(page, 'Insulin'),
);

defineDiaryScreenshot('diary-search', { scenario: 'type1' }, (page) => searchDiary(page, 'cafe'));
defineDiaryScreenshot('diary-search-empty', { scenario: 'type1' }, (page) =>
  searchDiary(page, 'sushi'),
);

defineDiaryScreenshot('diary-date', { scenario: 'type1' }, (page) =>
  jumpToDate(page, '2026-09-12'),
);
defineDiaryScreenshot('diary-date-empty', { scenario: 'sparse' }, (page) =>
  jumpToDate(page, '2026-09-12'),
);

defineDiaryScreenshot('diary-delete', { scenario: 'sparse' }, (page) =>
  swipeRow(page, getDiaryRow(page, 'Porridge'), 'left'),
);
