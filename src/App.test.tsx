import { act, render, screen } from '@testing-library/react-native';

import { Application } from '@/services/application';

import { createFakeAdapters, type FakeAdapters } from '../test/fakes/createFakeAdapters';
import { startTestServices } from '../test/fakes/startTestServices';
import {
  advanceMinutes,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../test/support/renderApp';
import { App } from './App';

let application: Application | undefined;

/** Stores a diary with a profile, applies `injectFault` and launches the app again. */
async function relaunchApp(injectFault: (fakes: FakeAdapters) => void) {
  const fakes = createFakeAdapters();
  (await startTestServices({ fakes })).application.stop();
  await flushUpdates();
  injectFault(fakes);
  const storedValues = new Map(fakes.store.values);
  application = new Application(fakes);
  render(<App application={application} />);
  await flushUpdates();
  return { fakes, storedValues };
}

function removeKey(fakes: FakeAdapters) {
  fakes.diaryStorage.isKeyAvailable = false;
}

afterEach(() => {
  application?.stop();
  jest.restoreAllMocks();
});

describe('missing key', () => {
  it('opens the diary on retry once the key is available', async () => {
    const { fakes } = await relaunchApp(removeKey);
    fakes.diaryStorage.isKeyAvailable = true;
    await pressButton('Try again');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('reports a failed retry', async () => {
    await relaunchApp(removeKey);
    await pressButton('Try again');
    expect(screen.getByText('Your diary still cannot be opened.')).toBeOnTheScreen();
  });

  it('changes nothing when starting a new diary is cancelled', async () => {
    const { fakes, storedValues } = await relaunchApp(removeKey);
    await pressButton('Start a new diary');
    await pressButton('Cancel');
    expect(fakes.store.values).toEqual(storedValues);
  });

  it('shows onboarding when starting a new diary is confirmed', async () => {
    await relaunchApp(removeKey);
    await pressButton('Start a new diary');
    await pressButton('Start new diary');
    expect(screen.getByText('Welcome to Evenday')).toBeOnTheScreen();
  });
});

it('asks for an update when the diary has a newer schema', async () => {
  await relaunchApp((fakes) => fakes.store.set('schemaVersion', '999'));
  expect(screen.getByText('Update Evenday to continue')).toBeOnTheScreen();
});

it('warns that alerts are stopped when the diary fails to open', async () => {
  await relaunchApp((fakes) => {
    jest.spyOn(fakes.diaryStorage, 'openStore').mockRejectedValue(new Error('Injected'));
  });
  expect(screen.getByText(/cannot send glucose alerts/)).toBeOnTheScreen();
});

describe('render error', () => {
  function throwInjectedError(): never {
    throw new Error('Injected');
  }

  // React reports every caught render error on the console.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

  it('keeps the other tabs usable when one tab fails', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.diary, 'listUnreadableRecordKeys').mockImplementation(throwInjectedError);
    await openTab('Settings');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await openTab('Today');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('returns to Today after a stack screen fails', async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    const getState = jest
      .spyOn(services.insulins.items, 'getState')
      .mockImplementation(throwInjectedError);
    await pressButton(/^Insulins/);
    getState.mockRestore();
    await pressButton('Back to Today');
    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });
});

describe('system windows', () => {
  it('closes the date picker when the app locks', async () => {
    const fakes = createFakeAdapters();
    fakes.deviceLock.isEnabled = true;
    await renderApp({ fakes });
    await pressButton('Add entry');
    await pressButton(/: Now, /);
    expect(screen.getByLabelText('Picked date and time')).toBeOnTheScreen();

    await act(async () => fakes.appState.setState('background'));
    await advanceMinutes(fakes, 1);
    fakes.deviceLock.promptResult = 'cancelled';
    await act(async () => fakes.appState.setState('active'));

    expect(
      screen.queryByLabelText('Picked date and time', { includeHiddenElements: true }),
    ).toBeNull();
  });
});
