import { screen, within } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import { buildEntry, buildReadings } from '../fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOON_MS } from '../fakes/FakeClock';
import { openTab, renderApp } from '../support/renderApp';

function storeConstantFortnight({ repository }: Services) {
  repository.readings.addReadings(buildReadings(NOON_MS, Array<number>(14 * 288).fill(154)));
}

function storeLabResult({ repository }: Services) {
  repository.entries.applyChanges({
    saved: [buildEntry('labA1c', { percent: 7.4, timeMs: NOON_MS - 30 * DAY_MS })],
  });
}

it('check 5: three breakfasts of 60 g with 6 u give 1 u : 10 g, and other blocks need more data', async () => {
  const entries = [0, 1, 2].flatMap((daysAgo) => {
    const timeMs = NOON_MS - daysAgo * DAY_MS - 4 * HOUR_MS;
    return [
      buildEntry('meal', { timeMs, carbsG: 60 }),
      buildEntry('insulin', { timeMs: timeMs - 15 * MINUTE_MS, units: 6 }),
    ];
  });
  await renderApp({
    seed: ({ repository }) => repository.entries.applyChanges({ saved: entries }),
  });
  await openTab('Insights');

  expect(
    within(screen.getByRole('button', { name: /^Breakfast/ })).getByText('1 u : 10 g'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Need more data')).toHaveLength(3);
});

it('check 6: 14 days at 154 mg/dL give an estimate of 7.0 %', async () => {
  await renderApp({ seed: storeConstantFortnight });
  await openTab('Insights');

  expect(screen.getByLabelText(/^HbA1c estimate/)).toHaveTextContent(/7\.0 %/);
});

it('check 7: type 2 shows the lab result as the main value, with the estimate beside it', async () => {
  await renderApp({
    profile: { diabetesType: 2 },
    seed(services) {
      storeConstantFortnight(services);
      storeLabResult(services);
    },
  });
  await openTab('Insights');

  expect(screen.getByTestId('a1c-main')).toHaveTextContent(/Lab.*7\.4 %/);
  expect(screen.getByTestId('a1c-secondary')).toHaveTextContent(/estimate.*7\.0 %/);
});
