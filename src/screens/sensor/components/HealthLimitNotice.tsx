import { Notice } from '@/components';
import { useServices } from '@/stores/ServicesContext';

import { HEALTH_ALERT_LIMITS } from '../sourceGuides';

export function HealthLimitNotice() {
  const { operatingSystem } = useServices().adapters;
  return (
    <Notice
      kind="warning"
      title="Don’t rely on alerts from this source"
      message={HEALTH_ALERT_LIMITS[operatingSystem]}
    />
  );
}
