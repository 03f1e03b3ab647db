import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { installBrowserSupport } from './browser/installBrowserSupport';
import { openIndexedDbPersistence } from './simulator/indexedDbPersistence';
import { readLaunchOptions } from './simulator/launchOptions';
import { openMmkvPersistence } from './simulator/mmkvPersistence';
import { Simulator } from './simulator/Simulator';
import { SimulatorRoot } from './SimulatorRoot';

installBrowserSupport();

const options = readLaunchOptions();

async function startSimulator(): Promise<Simulator> {
  const persistence =
    Platform.OS === 'web' ? await openIndexedDbPersistence() : openMmkvPersistence();
  const simulator = new Simulator(persistence, options);
  await simulator.start();
  return simulator;
}

const simulatorPromise = startSimulator();

registerRootComponent(() => (
  <SimulatorRoot simulatorPromise={simulatorPromise} hasPanel={options.panel === 'on'} />
));
