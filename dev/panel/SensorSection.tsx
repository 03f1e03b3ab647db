import { useState } from 'react';

import type { SourceStatus } from '@/domain/sensor';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { convertMgdlToMmol } from '@/domain/units';
import { useServiceState } from '@/stores/useServiceState';

import { SIMULATED_SENSOR } from '../../test/fakes/FakeSensorSources';
import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  type PanelSectionProps,
  PanelText,
} from './controls';

const LINK_STATUSES: SourceStatus[] = [
  'listening',
  'unreachable',
  'bluetoothOff',
  'permissionDenied',
  'pairingFailed',
  'sensorError',
  'sensorEnded',
  'secretRejected',
];
const SCAN_RESULTS = ['found', 'none', 'pending', 'bluetoothOff', 'permissionDenied'] as const;
const GAP_MS = 30 * MINUTE_MS;

type Fakes = PanelSectionProps['fakes'];

function startGap({ clock, sensorSources }: Fakes): void {
  sensorSources.signalLossEndMs = clock.getTimeMs() + GAP_MS + 1;
}

function applyScanResult({ sensorSources }: Fakes, result: (typeof SCAN_RESULTS)[number]): void {
  sensorSources.nearbySensors = result === 'found' ? [SIMULATED_SENSOR] : [];
  sensorSources.scanResult = result === 'found' || result === 'none' ? 'finished' : result;
}

function addDelayedHealthSample({ clock, healthStore }: Fakes): Promise<void> {
  healthStore.addGlucoseSample(clock.getTimeMs() - 3 * HOUR_MS, convertMgdlToMmol(54));
  return healthStore.emitGlucoseChange();
}

export function SensorSection({ services, fakes }: PanelSectionProps) {
  const { sensorSources } = fakes;
  const { status } = useServiceState(services.sensorState.state);
  const sourceStatus = useServiceState(services.sensorState.sourceStatus);
  const [scanResult, setScanResult] = useState<(typeof SCAN_RESULTS)[number]>('found');

  async function emitReading(...reading: Parameters<typeof sensorSources.emitReading>) {
    if (status === 'disconnected') await services.sensor.connectSource(SIMULATED_SENSOR);
    await sensorSources.emitReading(...reading);
  }

  return (
    <PanelSection title="Sensor">
      <PanelText>Status: {status}. A reading connects the simulated sensor.</PanelText>
      <PanelRow>
        <PanelButton label="Reading in range" onPress={() => emitReading(112)} />
        <PanelButton label="Low reading" onPress={() => emitReading(63, { trend: 'down' })} />
        <PanelButton label="Below range" onPress={() => emitReading(40, { flag: 'belowRange' })} />
        <PanelButton label="High reading" onPress={() => emitReading(270, { trend: 'up' })} />
        <PanelButton label="30-minute gap" onPress={() => startGap(fakes)} />
        <PanelButton label="Late health sample" onPress={() => addDelayedHealthSample(fakes)} />
      </PanelRow>
      <PanelChoice
        label="Link"
        options={LINK_STATUSES}
        value={sourceStatus}
        onChange={(linkStatus) => sensorSources.source.setLinkStatus(linkStatus)}
      />
      <PanelChoice
        label="Bluetooth search"
        options={SCAN_RESULTS}
        value={scanResult}
        onChange={(result) => {
          applyScanResult(fakes, result);
          setScanResult(result);
        }}
      />
    </PanelSection>
  );
}
