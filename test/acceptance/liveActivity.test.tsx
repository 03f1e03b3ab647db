import { fireEvent, screen } from '@testing-library/react-native';

import { SIMULATED_SENSOR } from '../fakes/FakeSensorSources';
import { advanceMinutes, flushUpdates, openTab, renderApp } from '../support/renderApp';

it('check 11: the live activity appears, then ends after 30 minutes without a reading', async () => {
  const { fakes } = await renderApp({
    async seed(services, { sensorSources }) {
      await services.sensor.connectSource(SIMULATED_SENSOR);
      await sensorSources.emitReading(108, { trend: 'flat' });
    },
  });
  expect(fakes.liveActivity.content.getState()).toBeNull();

  await openTab('Settings');
  fireEvent.press(screen.getByRole('switch', { name: 'Live activity' }));
  await flushUpdates();

  expect(fakes.liveActivity.content.getState()).toMatchObject({
    valueText: '6.0',
    arrow: '→',
    range: 'inRange',
  });
  expect(screen.getByText('Showing on the lock screen')).toBeOnTheScreen();

  await advanceMinutes(fakes, 30);
  await flushUpdates();

  expect(fakes.liveActivity.content.getState()).toBeNull();
  expect(screen.getByText('Starts with the next reading')).toBeOnTheScreen();
});
