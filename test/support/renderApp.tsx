import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { ProfileSettings } from '@/domain/profile';
import { MINUTE_MS } from '@/domain/time';
import type { Services } from '@/services/services';
import { closeEntrySheet } from '@/stores/entrySheet.store';

import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { startTestServices } from '../fakes/startTestServices';

export interface RenderAppOptions {
  /** Changes to the default profile; null starts with onboarding. */
  profile?: Partial<ProfileSettings> | null;
  /** For another clock, locale or store, or for state that must exist before the services start. */
  fakes?: FakeAdapters;
  /** Runs after the services start and before the first render. */
  seed?(services: Services, fakes: FakeAdapters): unknown;
}

/** React Navigation updates its state 32 ms after the first mount and each tab change. */
const TAB_TRANSITION_MS = 50;

const stopCallbacks: (() => void)[] = [];

afterEach(async () => {
  await act(async () => {
    closeEntrySheet();
    for (const stopCallback of stopCallbacks.splice(0)) stopCallback();
  });
});

/** Renders the real app, with its real services, on fake adapters. */
export async function renderApp({ profile = {}, fakes, seed }: RenderAppOptions = {}) {
  const operatingSystem = Platform.OS === 'ios' ? 'ios' : 'android';
  const adapters = fakes ?? createFakeAdapters({ operatingSystem });
  Object.assign(adapters, { DateTimePicker: FakeDateTimePicker });
  const started = await startTestServices({ fakes: adapters, profile });
  stopCallbacks.push(() => started.application.stop());
  await seed?.(started.services, started.fakes);

  render(<App application={started.application} />);
  await flushUpdates(TAB_TRANSITION_MS);
  return started;
}

/** Applies the state updates of pending promises and of the timers due within `delayMs`. */
export async function flushUpdates(delayMs = 0) {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve, delayMs)));
}

export async function openTab(name: 'Today' | 'Diary' | 'Insights' | 'Settings') {
  fireEvent.press(await screen.findByRole('tab', { name }));
  await flushUpdates(TAB_TRANSITION_MS);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

export async function advanceMinutes(fakes: FakeAdapters, minuteCount: number) {
  await act(async () => fakes.clock.advanceTime(minuteCount * MINUTE_MS));
}
