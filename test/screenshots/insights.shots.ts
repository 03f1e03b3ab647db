import { expect, test, type Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { defineScreenshot } from '../support/defineScreenshot';
import { openApp, openTab } from '../support/openApp';

const ALL_AMOUNTS: ScenarioName[] = ['type1', 'sparse', 'empty'];

async function openDetail(page: Page, buttonName: RegExp) {
  await openTab(page, 'Insights');
  await page.getByRole('button', { name: buttonName }).first().click();
}

/** Removes all but the last `dayCount` days, for a screen that only fuller data links to. */
async function keepLastDays(page: Page, dayCount: number) {
  await page.evaluate((keptDayCount) => {
    const { repository, time } = window.evenday.services;
    const { timeMs } = time.getNow();
    const dayMs = 86_400_000;
    const range = { startMs: timeMs - 100 * dayMs, endMs: timeMs - keptDayCount * dayMs + 1 };
    repository.readings.purgeReadings(repository.readings.listInRange(range));
    repository.entries.applyChanges({ purged: repository.entries.listInRange(range) });
  }, dayCount);
}

for (const scenario of [...ALL_AMOUNTS, 'type2'] as const) {
  defineScreenshot(`insights-${scenario}`, { scenario }, (page) => openTab(page, 'Insights'));
}

defineScreenshot('insights-a1c-history', { scenario: 'five-years' }, (page) =>
  openDetail(page, /^HbA1c/),
);

defineScreenshot('insights-90-days', { scenario: 'type1' }, async (page) => {
  await openTab(page, 'Insights');
  await page.getByRole('tab', { name: '90 days' }).click();
});

const ALWAYS_LINKED_SCREENS = {
  a1c: /^HbA1c/,
  ratio: /^Breakfast/,
  calendar: /^Calendar/,
  report: /^Report/,
};

for (const [name, buttonName] of Object.entries(ALWAYS_LINKED_SCREENS)) {
  for (const scenario of ALL_AMOUNTS) {
    defineScreenshot(`insights-${name}-${scenario}`, { scenario }, (page) =>
      openDetail(page, buttonName),
    );
  }
}

// The simulated health store has values for every day, so reading stops and the clock moves on.
for (const [amount, skippedDayCount] of [
  ['type1', 0],
  ['sparse', 12],
  ['empty', 15],
] as const) {
  defineScreenshot(`insights-activity-${amount}`, { scenario: amount }, async (page) => {
    await openDetail(page, /^Heart rate and activity/);
    await page.evaluate(async (dayCount) => {
      const { services, fakes } = window.evenday;
      services.health.disableReading();
      await services.health.refresh();
      fakes.clock.setTime(fakes.clock.getTimeMs() + dayCount * 86_400_000);
      await services.time.refresh();
    }, skippedDayCount);
  });
}

const DATA_DEPENDENT_SCREENS: [name: string, scenario: ScenarioName, buttonName: RegExp][] = [
  ['glucose', 'type1', /^Time in range/],
  ['typical-day', 'type1', /^Typical day/],
  ['episodes', 'type1', /^Lows and highs/],
  ['intake', 'type1', /^Insulin and food/],
  ['finger-pricks', 'type2', /^By time of day/],
];

for (const [name, scenario, buttonName] of DATA_DEPENDENT_SCREENS) {
  defineScreenshot(`insights-${name}-${scenario}`, { scenario }, (page) =>
    openDetail(page, buttonName),
  );
  for (const [amount, dayCount] of [
    ['sparse', 1],
    ['empty', 0],
  ] as const) {
    defineScreenshot(`insights-${name}-${amount}`, { scenario }, async (page) => {
      await openDetail(page, buttonName);
      await keepLastDays(page, dayCount);
    });
  }
}

defineScreenshot('insights-report-error', { scenario: 'type2' }, async (page) => {
  await openDetail(page, /^Report/);
  await page.evaluate(() => {
    window.evenday.fakes.printer.error = new Error('ENOSPC');
  });
  await page.getByRole('button', { name: 'Share PDF' }).click();
});

defineScreenshot(
  'insights-meal-response',
  { scenario: 'type1', fullLength: false },
  async (page) => {
    await openTab(page, 'Diary');
    await page
      .getByRole('button', { name: /Breakfast/ })
      .first()
      .click();
    await page.getByRole('img', { name: /^Glucose after this meal/ }).scrollIntoViewIfNeeded();
  },
);

for (const scenario of ['type1', 'type2', 'sparse'] as const) {
  defineScreenshot(`insights-food-response-${scenario}`, { scenario }, async (page) => {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /^(Saved )?foods/i }).click();
    await page.getByRole('button', { name: /^Porridge/ }).click();
  });
}

for (const scenario of ['type1', 'type2', 'empty'] as const) {
  test(`report-${scenario}`, async ({ page }) => {
    await openApp(page, { scenario });
    const html = await page.evaluate(() => {
      const { insights, report } = window.evenday.services;
      return report.createReportHtml(insights.getInsights(30), '');
    });
    await page.goto('about:blank');
    await page.setContent(html);
    await expect(page.getByRole('heading', { name: 'Diabetes report' })).toBeVisible();
    await page.pdf({ path: `screenshots/report-${scenario}.pdf`, preferCSSPageSize: true });
  });
}
