import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { SIMULATED_SENSOR } from '../../../test/fakes/FakeSensorSources';
import {
  advanceMinutes,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

function renderWithReading(changes: Partial<FakeAdapters['liveActivity']> = {}) {
  return renderApp({
    profile: { liveActivityOn: true },
    async seed(services, fakes) {
      Object.assign(fakes.liveActivity, changes);
      await services.sensor.connectSource(SIMULATED_SENSOR);
      await fakes.sensorSources.emitReading(108, { trend: 'flat' });
    },
  });
}

describe('LiveActivityNotice', () => {
  it('leads from Today to system settings when the activity is blocked', async () => {
    const { fakes } = await renderWithReading({ isAllowed: false });
    await pressButton('Open system settings');
    expect(fakes.liveActivity.settingsOpenCount).toBe(1);
  });

  it('disappears after a successful retry', async () => {
    const { fakes } = await renderWithReading({
      interceptCall: () => Promise.reject(new Error('Injected')),
    });
    fakes.liveActivity.interceptCall = () => Promise.resolve();
    await pressButton('Try now');
    expect(screen.queryByText('The lock screen could not be updated')).toBeNull();
  });
});

describe('LiveActivitySettingsRow', () => {
  it('says that the activity needs a sensor', async () => {
    await renderApp({ profile: { liveActivityOn: true } });
    await openTab('Settings');
    expect(screen.getByText('Starts when a sensor is connected')).toBeOnTheScreen();
  });

  it('stays off, with a message, when the setting cannot be saved', async () => {
    const { fakes } = await renderApp();
    await openTab('Settings');
    fakes.store.remainingWriteCount = 0;
    fireEvent.press(screen.getByRole('switch', { name: 'Live activity' }));
    await flushUpdates();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Live activity' })).not.toBeChecked();
  });
});

describe('LiveStatusScreen', () => {
  it('previews the value until it turns stale', async () => {
    const { fakes } = await renderWithReading();
    await openTab('Settings');
    await pressButton(/^Live activity/);
    expect(
      screen.getByLabelText('Preview: 6.0 mmol/L, steady, in range, just now'),
    ).toBeOnTheScreen();

    await advanceMinutes(fakes, 16);

    expect(screen.getByLabelText('Preview: No reading since 12:00, 16 min ago')).toBeOnTheScreen();
  });
});
