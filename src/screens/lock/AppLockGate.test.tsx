import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { openEntrySheet } from '@/stores/entrySheet.store';

import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { mockBackButton } from '../../../test/support/mockBackButton';
import {
  advanceMinutes,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

function renderWithDeviceLock(changes: Partial<FakeAdapters['deviceLock']>) {
  const fakes = createFakeAdapters();
  Object.assign(fakes.deviceLock, changes);
  return renderApp({ fakes });
}

/** Types into the entry sheet, then leaves for a minute and cancels the prompt on return. */
async function lockOverOpenForm() {
  const { fakes } = await renderWithDeviceLock({ isEnabled: true });
  await pressButton('Add entry');
  fireEvent.changeText(screen.getByLabelText('Carbs'), '45');
  fakes.deviceLock.promptResult = 'cancelled';
  await act(async () => fakes.appState.setState('background'));
  await advanceMinutes(fakes, 1);
  await act(async () => fakes.appState.setState('active'));
  await flushUpdates();
  return fakes;
}

async function toggleAppLock() {
  await openTab('Settings');
  fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

describe('AppLockGate', () => {
  it('hides the diary at launch', async () => {
    await renderWithDeviceLock({ isEnabled: true, promptResult: 'cancelled' });
    expect(screen.getByText('Evenday is locked')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
  });

  it('explains a failed prompt', async () => {
    await renderWithDeviceLock({ isEnabled: true, promptResult: 'failed' });
    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm that it is you/);
  });

  it('covers an open sheet', async () => {
    await lockOverOpenForm();
    expect(screen.getByText('Evenday is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Carbs')).toBeNull();
  });

  // The focused field would raise the keyboard over the lock screen.
  it("opens a reminder's form only after unlocking", async () => {
    const { fakes } = await renderWithDeviceLock({ isEnabled: true, promptResult: 'cancelled' });
    act(() => openEntrySheet({ mode: 'add', type: 'meal' }));
    await flushUpdates();
    expect(screen.queryByLabelText('Carbs', { includeHiddenElements: true })).toBeNull();

    fakes.deviceLock.promptResult = 'success';
    await pressButton('Unlock');

    expect(screen.getByLabelText('Carbs')).toBeOnTheScreen();
  });

  it('returns to the half-filled form', async () => {
    const fakes = await lockOverOpenForm();
    fakes.deviceLock.promptResult = 'success';
    await pressButton('Unlock');
    expect(screen.getByLabelText('Carbs')).toHaveDisplayValue('45');
  });

  it("leaves the app on Android's back button instead of closing the covered sheet", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const pressBackButton = mockBackButton();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await lockOverOpenForm();
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('hides the diary in the app switcher without locking it', async () => {
    const { fakes } = await renderWithDeviceLock({ isEnabled: true });
    await act(async () => fakes.appState.setState('inactive'));
    expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();

    await act(async () => fakes.appState.setState('active'));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('AppLockSettingsRow', () => {
  it('turns the lock on after authentication', async () => {
    const { fakes } = await renderApp();
    await toggleAppLock();
    expect(fakes.deviceLock.promptMessages).toEqual(['Turn on app lock']);
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  it('stays off, with a message, on a phone without a passcode', async () => {
    await renderWithDeviceLock({ method: 'none' });
    await toggleAppLock();
    expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});
