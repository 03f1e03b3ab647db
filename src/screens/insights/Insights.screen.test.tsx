import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

import { buildEntry, buildReading } from '../../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';

it('shows a lab result beside the message when the estimate is missing', async () => {
  const labResult = buildEntry('labA1c', { percent: 7.4, timeMs: NOW_MS - 30 * DAY_MS });
  await renderApp({
    seed: ({ repository }) => repository.entries.applyChanges({ saved: [labResult] }),
  });
  await openTab('Insights');

  expect(screen.getByText('Not enough sensor data (need 14 days)')).toBeOnTheScreen();
  expect(screen.getByText('7.4 %')).toBeOnTheScreen();
});

it('offers a type 2 profile without a lab result the form to add one', async () => {
  await renderApp({ profile: { diabetesType: 2 } });
  await openTab('Insights');
  await pressButton('Add a lab result');

  expect(screen.getByRole('radio', { name: 'Lab HbA1c' })).toBeChecked();
});

it('opens the meal form from a ratio that needs more data', async () => {
  await renderApp();
  await openTab('Insights');
  await pressButton(/^Breakfast/);
  await pressButton('Add a meal');

  expect(screen.getByRole('radio', { name: 'Meal' })).toBeChecked();
});

describe('a reading that arrives while the tab is hidden', () => {
  async function hideTabAndAddReading() {
    const { services } = await renderApp();
    await openTab('Insights');
    await openTab('Settings');
    const listLabResults = jest.spyOn(services.repository.entries, 'listLabResults');
    await act(async () => services.repository.readings.addReadings([buildReading(NOW_MS, 180)]));
    return { calculationCount: listLabResults.mock.calls.length };
  }

  it('causes no calculation', async () => {
    expect((await hideTabAndAddReading()).calculationCount).toBe(0);
  });

  it('is included when the tab opens again', async () => {
    await hideTabAndAddReading();
    await openTab('Insights');

    expect(screen.getByLabelText(/^Average glucose: 10\.0 mmol\/L/)).toBeOnTheScreen();
  });
});
