import Heart from 'lucide-react-native/icons/heart';

import { SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

import { type HealthStatus, useHealthStatus } from './hooks/useHealthStatus';

function describeStatus(status: HealthStatus): string {
  const { isAvailable, readMetrics, writeMetrics, deniedReadMetrics, deniedWriteMetrics } = status;
  if (isAvailable === false) return 'Not available on this phone';
  if (readMetrics.length + writeMetrics.length === 0) return 'Off';
  const readCount = readMetrics.length - deniedReadMetrics.length;
  const writeCount = writeMetrics.filter((metric) => !deniedWriteMetrics.includes(metric)).length;
  if (readCount + writeCount === 0) return 'Access not allowed';
  return `Reading ${readCount || 'none'}, writing ${writeCount || 'none'}`;
}

export function HealthSettingsRow() {
  const navigation = useAppNavigation();
  return (
    <SettingsLinkRow
      icon={Heart}
      title={useServices().health.storeName}
      description={describeStatus(useHealthStatus())}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
