import { useEffect, useRef, useState } from 'react';

import type { BluetoothSelection } from '@/domain/sensor';
import type { ScanResult } from '@/platform/sensor/sensorSources';
import { useServices } from '@/stores/ServicesContext';

export type ScanStatus = 'idle' | 'searching' | 'failed' | ScanResult;

/** A Bluetooth scan that ends when the caller unmounts. */
export function useSensorScan() {
  const { adapters, sensor } = useServices();
  const [status, setStatus] = useState<ScanStatus>('idle');
  const [sensors, setSensors] = useState<BluetoothSelection[]>([]);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function addSensor(found: BluetoothSelection) {
    setSensors((known) =>
      known.some(({ deviceId }) => deviceId === found.deviceId) ? known : [...known, found],
    );
  }

  async function startScan() {
    controllerRef.current = new AbortController();
    setSensors([]);
    setStatus('searching');
    try {
      setStatus(await sensor.scanForSensors(addSensor, controllerRef.current.signal));
    } catch (error) {
      adapters.logError('scan for sensors', error);
      setStatus('failed');
    }
  }

  return { status, sensors, startScan };
}
