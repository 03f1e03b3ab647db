import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { CoreAdapters } from '../adapters';
import { createForegroundService } from '../notifications/foregroundService.adapter';
import { BluetoothCentral } from './bluetooth/bluetoothCentral.adapter';
import { BluetoothSensorSource } from './bluetooth/bluetoothSource.adapter';
import { CompanionSensorSource } from './companion/companionSource';
import { getPackageName, registerGlucoseBroadcasts } from './companion/glucoseBroadcasts.adapter';
import type { SensorSources } from './sensorSources';

/** xDrip+ and Juggluco both serve on this loopback port. */
const COMPANION_BASE_URL = 'http://127.0.0.1:17580';

export function createNativeSensorSources(core: CoreAdapters): SensorSources {
  const central = new BluetoothCentral(core.clock);
  const foregroundService = createForegroundService();
  const subscribeToBroadcasts = Platform.OS === 'android' ? registerGlucoseBroadcasts(core) : null;
  return {
    createSource(selection, getResumeTimeMs) {
      const options = { ...core, getResumeTimeMs };
      if (selection.kind === 'bluetooth') {
        return new BluetoothSensorSource({
          ...options,
          sensor: selection,
          central,
          foregroundService,
        });
      }
      if (!subscribeToBroadcasts) throw new Error(`Source kind ${selection.kind} requires Android`);
      return new CompanionSensorSource({
        ...options,
        selection,
        subscribeToBroadcasts,
        baseUrl: COMPANION_BASE_URL,
        calculateSha1Hex: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA1, text),
      });
    },
    scanForSensors: (onFound, signal) => central.scanForSensors(onFound, signal),
    getPackageName,
    openAppSettings: () => Linking.openSettings(),
  };
}
