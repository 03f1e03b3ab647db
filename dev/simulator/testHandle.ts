import type { Services } from '@/services/services';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { emulateFontScale } from '../browser/emulateFontScale';
import type { Simulator, SimulatorRun } from './Simulator';

/** What browser tests and the console can reach as `window.evenday`. */
export interface TestHandle {
  readonly services: Services;
  fakes: FakeAdapters;
  advanceMinutes(minuteCount: number): Promise<void>;
  restartApp(): Promise<void>;
  flushWrites(): Promise<void>;
  emulateFontScale(fontScale: number): void;
}

declare global {
  var evenday: TestHandle;
}

export function exposeTestHandle(simulator: Simulator, { application, fakes }: SimulatorRun) {
  globalThis.evenday = {
    get services() {
      const startup = application.startup.getState();
      if (startup.status !== 'ready') throw new Error(`Startup status is ${startup.status}`);
      return startup.services;
    },
    fakes,
    advanceMinutes: (minuteCount) => simulator.advanceMinutes(minuteCount),
    restartApp: () => simulator.restartApp(),
    flushWrites: () => simulator.persistence.flushWrites(),
    emulateFontScale,
  };
}
