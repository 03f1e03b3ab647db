import { Notice, SettingsGroup, SettingsSwitchRow } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import { formatCount } from '@/domain/formatter';
import { SWITCHED_READ_METRICS, type WriteMetric } from '@/domain/health';
import type { MetricStatus } from '@/domain/healthSummary';
import { useServices } from '@/stores/ServicesContext';

import { HEALTH_METRICS } from '../healthMetrics';
import type { HealthStatus } from '../hooks/useHealthStatus';

const NOT_ALLOWED = 'Not allowed';

const READ_PROBLEMS: Partial<Record<MetricStatus, string>> = {
  denied: NOT_ALLOWED,
  silent: 'No recent data',
  failed: 'Could not be read',
};

export function ReadSwitches({ status }: { status: HealthStatus }) {
  const { health } = useServices();
  return (
    <SettingsGroup
      title={`Read from ${health.storeName}`}
      footer="Weight and blood pressure go into your diary. The rest appear as cards on Today."
    >
      {SWITCHED_READ_METRICS.map((metric) => {
        const { label, icon } = HEALTH_METRICS[metric];
        const isEnabled = status.readMetrics.includes(metric);
        return (
          <SettingsSwitchRow
            key={metric}
            icon={icon}
            title={label}
            description={
              isEnabled ? READ_PROBLEMS[status.readStatuses[metric] ?? 'loading'] : undefined
            }
            accessibilityLabel={`Read ${label.toLowerCase()}`}
            value={isEnabled}
            onValueChange={(value) => attemptWrite(() => health.setReadEnabled(metric, value))}
          />
        );
      })}
    </SettingsGroup>
  );
}

function describeWriteProblem(metric: WriteMetric, status: HealthStatus): string | undefined {
  const pendingCount = status.pendingItems.filter(({ sample }) => sample.metric === metric).length;
  const problems = [
    status.deniedWriteMetrics.includes(metric) && NOT_ALLOWED,
    pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting`,
  ];
  return problems.filter(Boolean).join(' · ') || undefined;
}

export function WriteSwitches({ status }: { status: HealthStatus }) {
  const { health } = useServices();
  const sharesDosingData = status.writeMetrics.some(
    (metric) => metric === 'insulin' || metric === 'carbs',
  );
  return (
    <>
      <SettingsGroup
        title={`Write to ${health.storeName}`}
        footer="Covers what you log from now on, including later edits and deletions. Sensor readings and imported entries are never written."
      >
        {health.writableMetrics.map((metric) => {
          const { label, icon } = HEALTH_METRICS[metric];
          const isEnabled = status.writeMetrics.includes(metric);
          return (
            <SettingsSwitchRow
              key={metric}
              icon={icon}
              title={label}
              description={isEnabled ? describeWriteProblem(metric, status) : undefined}
              accessibilityLabel={`Write ${label.toLowerCase()}`}
              value={isEnabled}
              onValueChange={(value) => attemptWrite(() => health.setWriteEnabled(metric, value))}
            />
          );
        })}
      </SettingsGroup>
      {sharesDosingData && (
        <Notice
          kind="warning"
          title="Also using a pump or dosing app?"
          message={`It may read what Evenday writes to ${health.storeName}. Anything you log in both apps could then count twice.`}
        />
      )}
    </>
  );
}
