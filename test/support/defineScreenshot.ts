import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';

import { openApp, type OpenAppOptions } from './openApp';

const OUTPUT_DIRECTORY = 'screenshots';
const ERROR_BOUNDARY_TITLE = 'Something went wrong';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 844 };
const MAX_FULL_HEIGHT = 3600;
const MIN_OVERFLOW = 24;

/** The duration of the longest transition: a sheet's spring or a dialog's fade. */
const TRANSITION_MS = 600;
const LAYOUT_MS = 250;

export interface ScreenshotOptions extends OpenAppOptions {
  /** Set to false for a sheet, a dialog or an endless list, which have no useful full length. */
  fullLength?: boolean;
}

type Steps = (page: Page) => Promise<unknown>;

/** Returns how many pixels the largest scroll view under the viewport's centre line hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [0];
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    for (; element !== null; element = element.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(element).overflowY)) {
        overflows.push(element.scrollHeight - element.clientHeight);
      }
    }
    return Math.max(...overflows);
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run('body', { resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 120)} ${node.any[0]?.message ?? ''}`),
    );
}

async function captureColorSchemes(page: Page, fileStem: string, shouldAudit: boolean) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileStem}.${colorScheme}.png` });
    if (shouldAudit) {
      expect.soft(await listSeriousViolations(page), `axe-core, ${colorScheme}`).toEqual([]);
    }
  }
}

async function extendViewport(page: Page, viewport: typeof PHONE_VIEWPORT): Promise<boolean> {
  const overflow = await measureOverflow(page);
  if (overflow < MIN_OVERFLOW) return false;
  const height = Math.min(viewport.height + overflow, MAX_FULL_HEIGHT);
  await page.setViewportSize({ width: viewport.width, height });
  await page.waitForTimeout(TRANSITION_MS);
  return true;
}

/**
 * Defines a test that writes NAME, NAME.full (if the screen scrolls) and NAME.large-text, each in
 * light and dark. It fails on an uncaught error, a serious axe-core violation and, unless `name`
 * starts with "recovery", the error boundary's screen.
 */
export function defineScreenshot(name: string, options: ScreenshotOptions, steps?: Steps) {
  const { fullLength = true, ...appOptions } = options;

  test(name, async ({ page }) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await openApp(page, appOptions);
    await steps?.(page);
    // Removes the hover state from the control that was clicked last.
    await page.mouse.move(0, 0);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(TRANSITION_MS);

    await captureColorSchemes(page, name, true);
    if (fullLength && (await extendViewport(page, PHONE_VIEWPORT))) {
      await captureColorSchemes(page, `${name}.full`, false);
    }

    await page.evaluate(() => window.evenday.emulateFontScale(2));
    await page.setViewportSize(NARROW_VIEWPORT);
    await page.waitForTimeout(TRANSITION_MS);
    if (fullLength) await extendViewport(page, NARROW_VIEWPORT);
    await captureColorSchemes(page, `${name}.large-text`, false);

    expect(pageErrors).toEqual([]);
    // An error that the error boundary catches raises no `pageerror` event.
    if (!name.startsWith('recovery'))
      await expect(page.getByText(ERROR_BOUNDARY_TITLE)).toBeHidden();
  });
}
