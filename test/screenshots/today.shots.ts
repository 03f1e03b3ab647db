import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/defineScreenshot';
import { openTab } from '../support/openApp';

async function openYesterday(page: Page) {
  await openTab(page, 'Diary');
  await page
    .getByRole('button', { name: /^Sensor, / })
    .first()
    .click();
  await page.getByRole('button', { name: 'Previous day' }).click();
}

defineScreenshot('today', { scenario: 'type1' });
defineScreenshot('today-empty', { scenario: 'empty' });
defineScreenshot('today-finger-pricks', { scenario: 'type2' });
defineScreenshot('today-sparse', { scenario: 'sparse' });
defineScreenshot('today-low', { scenario: 'type1', now: '2026-10-14T03:05:00+01:00' });

defineScreenshot('today-3-hours-cursor', { scenario: 'type1', fullLength: false }, async (page) => {
  await page.getByRole('tab', { name: '3 h' }).click();
  await page.getByTestId('glucose-chart').hover();
  await page.mouse.down();
  await page.mouse.move(120, 260, { steps: 5 });
});

defineScreenshot('today-stale', { scenario: 'type1' }, (page) =>
  page.evaluate(() => {
    const { fakes, services } = window.evenday;
    fakes.clock.setTime(fakes.clock.getTimeMs() + 25 * 60_000);
    return services.time.refresh();
  }),
);

defineScreenshot('day', { scenario: 'type1' }, openYesterday);

defineScreenshot('day-readings', { scenario: 'type1', fullLength: false }, async (page) => {
  await openYesterday(page);
  await page.getByRole('button', { name: /^Sensor \d+ readings/ }).click();
});
