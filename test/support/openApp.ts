import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/scenarios';

/** A Wednesday afternoon in the time zone of playwright.config.ts. */
export const DEFAULT_NOW = '2026-10-14T14:00:00+01:00';

export interface OpenAppOptions {
  scenario: ScenarioName;
  /** The ISO 8601 time at which the clock is frozen. */
  now?: string;
  /** Shows the simulator panel, which is hidden by default. */
  panel?: boolean;
  os?: 'ios' | 'android';
  fontScale?: number;
}

/** Opens the dev entry point and resolves when the scenario is loaded and the app is mounted. */
export async function openApp(page: Page, options: OpenAppOptions) {
  const { scenario, now = DEFAULT_NOW, panel = false, os = 'ios', fontScale } = options;
  const query = new URLSearchParams({ scenario, now, os });
  if (!panel) query.set('panel', 'off');
  if (fontScale !== undefined) query.set('fontScale', String(fontScale));

  const pageError = page.waitForEvent('pageerror', { timeout: 0 }).then((error) => {
    throw error;
  });
  await Promise.race([page.goto(`/?${query}`).then(() => waitForApp(page)), pageError]);
}

async function waitForApp(page: Page) {
  await page.waitForFunction(() => window.evenday !== undefined, undefined, { timeout: 120_000 });
}

export async function reloadApp(page: Page) {
  await page.evaluate(() => window.evenday.flushWrites());
  await page.reload();
  await waitForApp(page);
}

/** Moves the fake clock forward, which fires due timers and the simulated sensor's readings. */
export async function advanceMinutes(page: Page, minuteCount: number) {
  await page.evaluate((count) => window.evenday.advanceMinutes(count), minuteCount);
}

export async function openTab(page: Page, name: 'Today' | 'Diary' | 'Insights' | 'Settings') {
  await page.getByRole('tab', { name, exact: true }).click();
}
