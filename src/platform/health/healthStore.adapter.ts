import { Platform } from 'react-native';

import type { CoreAdapters } from '../adapters';
import type { HealthStore } from './healthStore';

/* eslint-disable @typescript-eslint/no-require-imports -- Each library loads its native module on import. */
export function createNativeHealthStore({ logError }: CoreAdapters): HealthStore {
  if (Platform.OS === 'ios') {
    const { HealthKitStore } =
      require('./healthKit.adapter') as typeof import('./healthKit.adapter');
    return new HealthKitStore(logError);
  }
  const { HealthConnectStore } =
    require('./healthConnect.adapter') as typeof import('./healthConnect.adapter');
  return new HealthConnectStore(logError);
}
