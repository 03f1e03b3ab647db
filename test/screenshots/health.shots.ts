import type { Page } from '@playwright/test';

import type { FakeHealthStore } from '../fakes/FakeHealthStore';
import { defineScreenshot } from '../support/defineScreenshot';
import { logFingerPrick } from '../support/entrySheetPage';
import { openTab } from '../support/openApp';

type StoreState = Partial<
  Pick<FakeHealthStore, 'status' | 'disclosesReadAccess' | 'totals' | 'heartRate'>
>;

const NO_DATA: StoreState = {
  totals: { steps: null, activityMinutes: null, activeEnergy: 400, restingEnergy: null },
  heartRate: null,
};

async function setStoreState(page: Page, state: StoreState) {
  await page.evaluate((changes) => {
    Object.assign(window.evenday.fakes.healthStore, { status: 'available' }, changes);
    return window.evenday.services.health.refresh();
  }, state);
}

async function openSettingsRow(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

const CARD_STATES: Record<string, StoreState> = {
  values: {},
  denied: { status: 'denied' },
  'no-data': NO_DATA,
  silent: { ...NO_DATA, disclosesReadAccess: false },
  failed: { status: 'failing' },
};

for (const [name, state] of Object.entries(CARD_STATES)) {
  defineScreenshot(`health-cards-${name}`, { scenario: 'empty' }, (page) =>
    setStoreState(page, state),
  );
}

defineScreenshot('health-cards-loading', { scenario: 'empty' }, async (page) => {
  await setStoreState(page, { status: 'unavailable' });
  await setStoreState(page, { status: 'locked' });
});

const SCREEN_STATES: Record<string, StoreState> = {
  connected: {},
  denied: { status: 'denied' },
  silent: { ...NO_DATA, disclosesReadAccess: false },
};

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  defineScreenshot(`health-${name}`, { scenario: 'empty' }, async (page) => {
    await setStoreState(page, state);
    await openSettingsRow(page, /^Apple Health/);
  });
}

defineScreenshot('health-unavailable', { scenario: 'empty', os: 'android' }, async (page) => {
  await setStoreState(page, { status: 'unavailable' });
  await openSettingsRow(page, /^Health Connect/);
});

defineScreenshot('health-write-refused', { scenario: 'empty', os: 'android' }, async (page) => {
  await setStoreState(page, {});
  await page.evaluate(() => {
    const { fakes, services } = window.evenday;
    fakes.healthStore.deniedWrites.add('glucose');
    services.health.setWriteEnabled('glucose', true);
    services.health.setWriteEnabled('carbs', true);
  });
  await logFingerPrick(page, '6.2');
  await openSettingsRow(page, /^Health Connect/);
  await page.getByRole('button', { name: 'Allow access' }).click();
});

defineScreenshot('privacy', { scenario: 'empty' }, (page) => openSettingsRow(page, /^Privacy/));
