import { HEALTH_STORE_NAMES } from '@/domain/health';
import { getSourceDelayMs } from '@/domain/sensor';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { summarizeConnection } from '../connectionSummary';

/** Null while no source is selected. */
export function useConnection() {
  const { adapters, sensorState } = useServices();
  const state = useServiceState(sensorState.state);
  const selection = useServiceState(sensorState.selection);
  const sourceStatus = useServiceState(sensorState.sourceStatus);
  const { latestReading } = useServiceState(sensorState.progress);
  if (!selection) return null;

  const summary = summarizeConnection({
    ...state,
    selection,
    sourceStatus,
    delayMs: getSourceDelayMs(selection, latestReading),
    healthStoreName: HEALTH_STORE_NAMES[adapters.operatingSystem],
  });
  return { ...state, ...summary, selection };
}

export type Connection = NonNullable<ReturnType<typeof useConnection>>;
