import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { SIMULATED_SENSOR } from '../../../test/fakes/FakeSensorSources';
import {
  advanceMinutes,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

const BLOCKED_ROW = 'Notifications blocked — open system settings';

async function openSetup(brand: string, source: RegExp) {
  await pressButton('Add sensor');
  fireEvent.press(await screen.findByRole('radio', { name: brand }));
  await pressButton(source);
}

function renderConnectedApp(valueMgdl = 110) {
  return renderApp({
    async seed(services, fakes) {
      await services.sensor.connectSource(SIMULATED_SENSOR);
      await fakes.sensorSources.emitReading(valueMgdl);
    },
  });
}

describe('connection', () => {
  it('connects a sensor that the search finds', async () => {
    const { services } = await renderApp();
    await openSetup('Accu-Chek SmartGuide', /^Bluetooth/);

    await pressButton('Search for my sensor');
    await pressButton(/^Simulated sensor/);

    expect(services.sensorState.selection.getState()).toEqual(SIMULATED_SENSOR);
    expect(screen.getByLabelText('Last reading: None yet')).toBeOnTheScreen();
  });

  it.each([
    ['finished', 'No sensor found'],
    ['pending', 'Searching…'],
    ['bluetoothOff', 'Bluetooth is off'],
    ['permissionDenied', 'Bluetooth access is off'],
  ] as const)('explains the scan result %s', async (scanResult, expectedText) => {
    const { fakes } = await renderApp();
    Object.assign(fakes.sensorSources, { scanResult, nearbySensors: [] });
    await openSetup('Accu-Chek SmartGuide', /^Bluetooth/);

    await pressButton('Search for my sensor');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('connects Juggluco with its secret', async () => {
    const { services } = await renderApp({
      fakes: createFakeAdapters({ operatingSystem: 'android' }),
    });
    await openSetup('FreeStyle Libre', /^Juggluco/);

    fireEvent.changeText(screen.getByLabelText('Web service secret'), ' abc ');
    await pressButton('Connect to Juggluco');

    expect(services.sensorState.selection.getState()).toEqual({
      kind: 'juggluco',
      apiSecret: 'abc',
    });
  });

  it('says on Today and in Settings that a delayed source cannot alert', async () => {
    const { fakes } = await renderApp();
    fakes.healthStore.addGlucoseSample(fakes.clock.getTimeMs() - 3 * HOUR_MS, 6);
    await openSetup('Dexcom', /^(Apple Health|Health Connect)/);
    await pressButton('Find my sensor’s app');
    await pressButton(/^Dexcom G7/);

    await pressButton('Back');
    expect(screen.getByText(/arrived 3 h late.*can’t alert you/)).toBeOnTheScreen();

    await openTab('Settings');
    expect(screen.getByText('Delayed, can’t alert · synced just now')).toBeOnTheScreen();
  });

  it('shows the stale state on Today after 15 minutes', async () => {
    const { fakes } = await renderConnectedApp();

    await advanceMinutes(fakes, 15);

    expect(screen.getByRole('button', { name: 'No recent readings' })).toBeOnTheScreen();
  });

  it('shows the newest value on Today while it cannot be saved', async () => {
    const { fakes } = await renderConnectedApp();
    fakes.store.remainingWriteCount = 0;
    await advanceMinutes(fakes, 5);

    await act(() => fakes.sensorSources.emitReading(63));

    expect(screen.getByText(/The latest is 3\.5 mmol\/L at 12:05/)).toBeOnTheScreen();
  });

  it('removes the source after confirmation', async () => {
    await renderConnectedApp();
    await pressButton('Sensor connected');

    await pressButton('Remove sensor');
    await pressButton('Remove');

    expect(screen.getByText('No sensor connected')).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  it('shows a snooze on Today until it expires', async () => {
    const { fakes } = await renderConnectedApp(300);

    await pressButton('Snooze high alerts for 1 h 30 min');
    expect(screen.getByText('Snoozed until 13:30')).toBeOnTheScreen();

    await advanceMinutes(fakes, 90);
    expect(screen.queryByText(/Snoozed until/)).toBeNull();
  });

  it('opens Today when an alert is tapped', async () => {
    const { fakes } = await renderConnectedApp(60);
    await openTab('Settings');
    await pressButton(/^Alerts, /);

    await act(() => fakes.notifications.emitResponse(fakes.notifications.delivered[0]!, 'open'));
    await flushUpdates();

    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  it('rechecks the permission on a return to the foreground', async () => {
    const { fakes } = await renderApp();
    await openTab('Settings');
    fakes.notifications.permission = 'denied';

    await act(async () => {
      fakes.appState.setState('background');
      fakes.appState.setState('active');
    });
    await pressButton(BLOCKED_ROW);

    expect(fakes.notifications.settingsOpenCount).toBe(1);
  });

  it('offers the system settings while exact alarms are not allowed', async () => {
    const { fakes, services } = await renderConnectedApp();
    fakes.notifications.hasExactAlarmPermission = false;
    await act(() => services.alerts.refresh());
    await openTab('Settings');
    await pressButton(/^Alerts, /);

    await pressButton('Open system settings');

    expect(fakes.notifications.settingsOpenCount).toBe(1);
  });

  it('keeps alerts on when turning them off is cancelled', async () => {
    const { services } = await renderConnectedApp();
    await openTab('Settings');

    fireEvent.press(screen.getByRole('switch', { name: 'Alerts' }));
    await pressButton('Cancel');

    expect(services.profile.getSettings().alertsOn).toBe(true);
  });
});
