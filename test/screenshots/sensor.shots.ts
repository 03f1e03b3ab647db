import type { Page } from '@playwright/test';

import type { SourceStatus } from '@/domain/sensor';

import type { FakeSensorSources } from '../fakes/FakeSensorSources';
import { defineScreenshot } from '../support/defineScreenshot';
import { advanceMinutes, openTab } from '../support/openApp';

const EMPTY = { scenario: 'empty' } as const;
const EMPTY_ANDROID = { scenario: 'empty', os: 'android' } as const;
const TYPE_1 = { scenario: 'type1' } as const;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function chooseBrand(page: Page, brand: string) {
  await pressButton(page, 'Add sensor');
  await page.getByRole('radio', { name: brand }).click();
}

async function openSetup(page: Page, brand: string, source: RegExp) {
  await chooseBrand(page, brand);
  await pressButton(page, source);
}

async function searchSensors(page: Page, state: Partial<FakeSensorSources>) {
  await page.evaluate(
    (values) => void Object.assign(window.evenday.fakes.sensorSources, values),
    state,
  );
  await openSetup(page, 'Accu-Chek SmartGuide', /^Bluetooth/);
  await pressButton(page, 'Search for my sensor');
}

function setLinkStatus(page: Page, status: SourceStatus) {
  return page.evaluate(
    (value) => window.evenday.fakes.sensorSources.source.setLinkStatus(value),
    status,
  );
}

async function findHealthApps(page: Page, ageMinutes: number | null) {
  await page.evaluate((age) => {
    const { clock, healthStore } = window.evenday.fakes;
    if (age !== null) healthStore.addGlucoseSample(clock.getTimeMs() - age * 60_000, 6.4);
  }, ageMinutes);
  await openSetup(page, 'Dexcom', /^Apple Health/);
  await pressButton(page, 'Find my sensor’s app');
}

async function stopReadings(page: Page) {
  await page.evaluate(() => void (window.evenday.fakes.sensorSources.signalLossEndMs = Infinity));
  await advanceMinutes(page, 25);
}

defineScreenshot('sensor-picker', EMPTY_ANDROID, (page) => chooseBrand(page, 'Dexcom'));
defineScreenshot('sensor-search-found', EMPTY, (page) => searchSensors(page, {}));
defineScreenshot('sensor-search-empty', EMPTY, (page) =>
  searchSensors(page, { nearbySensors: [] }),
);
for (const scanResult of ['pending', 'bluetoothOff', 'permissionDenied'] as const) {
  defineScreenshot(`sensor-search-${scanResult}`, EMPTY, (page) =>
    searchSensors(page, { scanResult }),
  );
}

defineScreenshot('sensor-setup-xdrip', EMPTY_ANDROID, (page) =>
  openSetup(page, 'Dexcom', /^xDrip/),
);
defineScreenshot('sensor-setup-health', EMPTY, (page) => findHealthApps(page, 180));
defineScreenshot('sensor-setup-health-empty', EMPTY, (page) => findHealthApps(page, null));

defineScreenshot('sensor-waiting', EMPTY, async (page) => {
  await searchSensors(page, {});
  await pressButton(page, /^Simulated sensor/);
});

defineScreenshot('sensor-connected', TYPE_1, (page) => pressButton(page, 'Sensor connected'));

defineScreenshot('sensor-stale', TYPE_1, async (page) => {
  await stopReadings(page);
  await pressButton(page, 'No recent readings');
});

for (const status of ['bluetoothOff', 'pairingFailed', 'sensorEnded'] as const) {
  defineScreenshot(`sensor-${status}`, TYPE_1, async (page) => {
    await pressButton(page, 'Sensor connected');
    await setLinkStatus(page, status);
  });
}

defineScreenshot('sensor-secretRejected', EMPTY_ANDROID, async (page) => {
  await setLinkStatus(page, 'secretRejected');
  await openSetup(page, 'FreeStyle Libre', /^Juggluco/);
  await pressButton(page, 'Connect to Juggluco');
});

defineScreenshot('sensor-delayed', EMPTY, async (page) => {
  await findHealthApps(page, 180);
  await pressButton(page, /^Dexcom G7/);
});

defineScreenshot('sensor-removed', TYPE_1, async (page) => {
  await pressButton(page, 'Sensor connected');
  await pressButton(page, 'Remove sensor');
  await pressButton(page, 'Remove');
});

defineScreenshot('sensor-today-stale', TYPE_1, stopReadings);

defineScreenshot('sensor-today-delayed', EMPTY, async (page) => {
  await findHealthApps(page, 180);
  await pressButton(page, /^Dexcom G7/);
  await pressButton(page, 'Back');
});

defineScreenshot('sensor-today-full-disk', TYPE_1, async (page) => {
  await page.evaluate(() => void (window.evenday.fakes.store.remainingWriteCount = 0));
  await advanceMinutes(page, 10);
});

defineScreenshot('sensor-settings-stale', TYPE_1, async (page) => {
  await stopReadings(page);
  await openTab(page, 'Settings');
});
