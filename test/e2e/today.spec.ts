import { expect, type Page, test } from '@playwright/test';

import { openApp } from '../support/openApp';

function emitReading(page: Page, valueMgdl: number) {
  return page.evaluate(async (value) => {
    const { fakes } = window.evenday;
    fakes.clock.setTime(fakes.clock.getTimeMs() + 60_000);
    await fakes.sensorSources.emitReading(value, { trend: 'up' });
  }, valueMgdl);
}

test('every digit of 10.5 and its arrow are visible at 320 points and 200 % text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { scenario: 'type1', fontScale: 2 });

  await emitReading(page, 189);

  const latestGlucose = page.getByTestId('latest-glucose');
  const value = latestGlucose.getByText('10.5', { exact: true });
  await expect(value).toBeInViewport({ ratio: 1 });
  await expect(latestGlucose.locator('svg')).toBeInViewport({ ratio: 1 });
  expect(await value.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('a drag across the chart shows the value and time under the finger', async ({ page }) => {
  await openApp(page, { scenario: 'type1' });
  await emitReading(page, 189);
  const chart = page.getByTestId('glucose-chart');
  const { x, y, width } = (await chart.boundingBox())!;

  await page.mouse.move(x + width / 2, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + width - 30, y + 80, { steps: 5 });

  await expect(chart).toContainText('10.5 mmol/L14:01');
});
