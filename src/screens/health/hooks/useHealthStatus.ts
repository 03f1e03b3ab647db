import { SUMMARY_METRICS, type SwitchedReadMetric } from '@/domain/health';
import type { MetricStatus } from '@/domain/healthSummary';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

/** The switches, and how each metric that is switched on is doing. */
export function useHealthStatus() {
  const { health } = useServices();
  const settings = useServiceState(health.settings);
  const summary = useServiceState(health.summary);
  const readStatuses: Partial<Record<SwitchedReadMetric, MetricStatus>> = {
    ...useServiceState(health.importStatuses),
  };
  for (const metric of SUMMARY_METRICS) readStatuses[metric] = summary[metric].status;
  return {
    ...settings,
    readStatuses,
    isAvailable: useServiceState(health.availability),
    deniedReadMetrics: settings.readMetrics.filter((metric) => readStatuses[metric] === 'denied'),
    deniedWriteMetrics: useServiceState(health.deniedWriteMetrics),
    pendingItems: useServiceState(health.pendingItems),
  };
}

export type HealthStatus = ReturnType<typeof useHealthStatus>;
