import type { Tone } from '@/components';
import { formatDuration } from '@/domain/formatter';
import {
  getSourceName,
  type SensorStatus,
  type SourceSelection,
  type SourceStatus,
} from '@/domain/sensor';

export interface ConnectionInput {
  selection: SourceSelection;
  status: SensorStatus;
  sourceStatus: SourceStatus;
  lastReadingMs: number | null;
  delayMs: number | null;
  healthStoreName: string;
}

export interface ConnectionProblem {
  title: string;
  message: string;
  action: 'retry' | 'openSettings' | 'editSetup' | 'replaceSensor' | null;
}

export interface ConnectionSummary {
  state: 'connected' | 'waiting' | 'delayed' | 'stale' | 'failed';
  label: string;
  /** The text of Today's chip. */
  chipLabel: string;
  tone: Tone;
  problem: ConnectionProblem | null;
}

export const BLUETOOTH_OFF_PROBLEM = {
  title: 'Bluetooth is off',
  message: 'Turn on Bluetooth in your phone’s settings so that Evenday can reach your sensor.',
};

export const BLUETOOTH_DENIED_PROBLEM = {
  title: 'Bluetooth access is off',
  message: 'Allow Evenday to use Bluetooth and find nearby devices in system settings.',
};

function describeUnreachable({ selection, healthStoreName }: ConnectionInput): ConnectionProblem {
  const name = getSourceName(selection);
  if (selection.kind === 'bluetooth') {
    const message = 'Keep your phone close to the sensor. Evenday keeps trying.';
    return { title: 'Can’t reach your sensor', message, action: 'retry' };
  }
  if (selection.kind === 'health') {
    const message = `Check that ${healthStoreName} opens on this phone.`;
    return { title: `Can’t read ${healthStoreName}`, message, action: 'retry' };
  }
  const message = `Check that ${name} is running and that its web service is on.`;
  return { title: `Can’t reach ${name}`, message, action: 'retry' };
}

function describeLinkProblem(input: ConnectionInput): ConnectionProblem | null {
  const name = getSourceName(input.selection);
  switch (input.sourceStatus) {
    case 'bluetoothOff':
      return { ...BLUETOOTH_OFF_PROBLEM, action: null };
    case 'permissionDenied':
      if (input.selection.kind !== 'health') {
        return { ...BLUETOOTH_DENIED_PROBLEM, action: 'openSettings' };
      }
      return {
        title: 'No access to blood glucose',
        message: `Allow Evenday to read blood glucose in ${input.healthStoreName}.`,
        action: 'openSettings',
      };
    case 'pairingFailed':
      return {
        title: 'Pairing didn’t finish',
        message: 'Try again and enter your sensor’s PIN when your phone asks for it.',
        action: 'retry',
      };
    case 'sensorError':
      return {
        title: 'Your sensor reports a problem',
        message: 'It isn’t sending glucose values right now. Use your meter until it recovers.',
        action: null,
      };
    case 'sensorEnded':
      return {
        title: 'This sensor has ended',
        message: 'Start a new sensor, then connect it here.',
        action: 'replaceSensor',
      };
    case 'secretRejected':
      return {
        title: `${name} didn’t accept the secret`,
        message: `Enter the secret that is set for the web service in ${name}.`,
        action: 'editSetup',
      };
    case 'invalidResponse':
      return {
        title: `Can’t read the reply from ${name}`,
        message: `Update ${name}, and check that no other app runs the same web service.`,
        action: 'retry',
      };
    case 'unreachable':
      return describeUnreachable(input);
    default:
      return null;
  }
}

function getStaleAdvice({ selection, healthStoreName }: ConnectionInput): string {
  if (selection.kind === 'bluetooth') return 'Keep your phone close to the sensor.';
  const name = getSourceName(selection);
  return selection.kind === 'health'
    ? `Check that ${name} is writing to ${healthStoreName}.`
    : `Check that ${name} has readings and that its broadcast is on.`;
}

/** A fault of the link comes first, because it explains why readings have stopped or soon will. */
export function summarizeConnection(input: ConnectionInput): ConnectionSummary {
  const linkProblem = describeLinkProblem(input);
  if (linkProblem) {
    const label = input.sourceStatus === 'bluetoothOff' ? 'Bluetooth off' : 'Needs attention';
    const chipLabel = input.sourceStatus === 'bluetoothOff' ? label : 'Check sensor';
    return { state: 'failed', label, chipLabel, tone: 'low', problem: linkProblem };
  }
  if (input.delayMs !== null) {
    const problem: ConnectionProblem = {
      title: `Readings from ${getSourceName(input.selection)} are delayed`,
      message: `The latest arrived ${formatDuration(input.delayMs)} late. They count in your statistics, but Evenday can’t alert you from them. Keep your sensor’s own alarms on.`,
      action: null,
    };
    return {
      state: 'delayed',
      label: 'Delayed',
      chipLabel: 'Sensor delayed',
      tone: 'high',
      problem,
    };
  }
  if (input.status === 'connected') {
    const chipLabel = 'Sensor connected';
    return { state: 'connected', label: 'Connected', chipLabel, tone: 'inRange', problem: null };
  }
  if (input.lastReadingMs === null) {
    const label = 'Waiting for readings';
    return { state: 'waiting', label, chipLabel: label, tone: 'muted', problem: null };
  }
  const label = 'No recent readings';
  const problem: ConnectionProblem = {
    title: 'Readings have stopped',
    message: `Evenday can’t alert you until they return. ${getStaleAdvice(input)}`,
    action: 'retry',
  };
  return { state: 'stale', label, chipLabel: label, tone: 'high', problem };
}
