import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { buildReading } from '../fakes/builders';
import { SIMULATED_SENSOR } from '../fakes/FakeSensorSources';
import { advanceMinutes, openTab, renderApp } from '../support/renderApp';

function renderConnectedApp() {
  return renderApp({ seed: (services) => services.sensor.connectSource(SIMULATED_SENSOR) });
}

it('check 8: a below-range reading shows as LOW 2.2, counts as below range and alerts once', async () => {
  const { application, fakes } = await renderConnectedApp();
  const reading = buildReading(fakes.clock.getTimeMs() - MINUTE_MS, 40, { flag: 'belowRange' });

  for (let syncIndex = 0; syncIndex < 2; syncIndex++) {
    fakes.sensorSources.source.pendingReadings.push(reading);
    await act(() => application.refreshServices());
  }

  expect(fakes.notifications.delivered).toMatchObject([
    { channel: 'urgentLow', title: 'Urgent low: LOW 2.2 mmol/L' },
  ]);
  await openTab('Diary');
  expect(await screen.findByRole('button', { name: /LOW 2\.2 mmol\/L/ })).toBeOnTheScreen();
  await openTab('Insights');
  expect(await screen.findByText(/^Below range 100\s%$/)).toBeOnTheScreen();
});

it('check 9: two low readings 10 minutes apart send one notification', async () => {
  const { fakes } = await renderConnectedApp();

  await act(() => fakes.sensorSources.emitReading(65));
  await advanceMinutes(fakes, 10);
  await act(() => fakes.sensorSources.emitReading(62));

  expect(fakes.notifications.listDeliveredChannels()).toEqual(['low']);
});
