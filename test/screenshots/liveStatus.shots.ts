import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/defineScreenshot';
import { advanceMinutes, openTab } from '../support/openApp';

async function openLiveStatus(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Live activity/ }).click();
}

/** Turns the activity on from a state in which none is running. */
function turnActivityOn(page: Page, fault?: 'blocked' | 'failed') {
  return page.evaluate(async (injectedFault) => {
    const { services, fakes } = window.evenday;
    await services.liveStatus.setLiveActivityOn(false);
    fakes.liveActivity.isAllowed = injectedFault !== 'blocked';
    if (injectedFault === 'failed') {
      fakes.liveActivity.interceptCall = () => Promise.reject(new Error('Injected'));
    }
    await services.liveStatus.setLiveActivityOn(true);
  }, fault);
}

async function lockApp(page: Page, promptResult: 'cancelled' | 'failed') {
  await page.evaluate(async (result) => {
    const { services, fakes } = window.evenday;
    await services.appLock.setEnabled(true);
    fakes.deviceLock.promptResult = result;
    fakes.appState.setState('background');
  }, promptResult);
  await advanceMinutes(page, 1);
  await page.evaluate(() => window.evenday.fakes.appState.setState('active'));
}

defineScreenshot('live-status', { scenario: 'type1' }, async (page) => {
  await turnActivityOn(page);
  await openLiveStatus(page);
});

defineScreenshot('live-status-low', { scenario: 'type1', os: 'android' }, async (page) => {
  await advanceMinutes(page, 1);
  await page.evaluate(() =>
    window.evenday.fakes.sensorSources.emitReading(40, { flag: 'belowRange', trend: 'down2' }),
  );
  await openLiveStatus(page);
});

defineScreenshot('live-status-stale', { scenario: 'type1' }, async (page) => {
  await turnActivityOn(page);
  await page.evaluate(() => {
    window.evenday.fakes.sensorSources.signalLossEndMs = Infinity;
  });
  await advanceMinutes(page, 16);
  await openLiveStatus(page);
});

defineScreenshot('live-status-no-sensor', { scenario: 'empty' }, async (page) => {
  await page.evaluate(() => {
    window.evenday.fakes.watchLink.isAvailable = false;
  });
  await turnActivityOn(page);
  await openLiveStatus(page);
});

defineScreenshot('live-status-blocked', { scenario: 'type1' }, async (page) => {
  await turnActivityOn(page, 'blocked');
  await openLiveStatus(page);
});

defineScreenshot('live-status-failed-today', { scenario: 'type1' }, (page) =>
  turnActivityOn(page, 'failed'),
);

defineScreenshot('lock', { scenario: 'type1', fullLength: false }, async (page) => {
  await page.getByRole('button', { name: 'Add entry' }).click();
  await lockApp(page, 'cancelled');
});

defineScreenshot('lock-failed', { scenario: 'empty' }, (page) => lockApp(page, 'failed'));

defineScreenshot('lock-app-switcher', { scenario: 'empty', fullLength: false }, (page) =>
  page.evaluate(async () => {
    await window.evenday.services.appLock.setEnabled(true);
    window.evenday.fakes.appState.setState('inactive');
  }),
);

defineScreenshot('lock-no-passcode', { scenario: 'empty', fullLength: false }, async (page) => {
  await page.evaluate(() => {
    window.evenday.fakes.deviceLock.method = 'none';
    return window.evenday.services.appLock.refresh();
  });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
});
