import { Platform } from 'react-native';
import { z } from 'zod';

import { SCENARIO_NAMES } from '../scenarios/scenarios';

const launchOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  /** Freezes the clock at this time. */
  now: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  /** The operating system that the services are told they run on. */
  os: z.enum(['ios', 'android']).optional(),
  panel: z.enum(['on', 'off']).default('on'),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Reads the URL's query parameters. A phone has none and gets the defaults. */
export function readLaunchOptions(): LaunchOptions {
  // URLSearchParams would decode the "+" of a UTC offset as a space.
  const query = Platform.OS === 'web' ? window.location.search.replaceAll('+', '%2B') : '';
  return launchOptionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}

/** Makes a reload reopen the stored diary instead of the scenario that the URL named. */
export function removeScenarioParameter(): void {
  if (Platform.OS !== 'web') return;
  const url = new URL(window.location.href);
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
}
