import Activity from 'lucide-react-native/icons/activity';

import { Card, EmptyState } from '@/components';
import type { Period } from '@/domain/statistics/period';

export function NoSensorCard({ period }: { period: Period }) {
  return (
    <Card>
      <EmptyState
        icon={Activity}
        title={`No sensor readings in ${period.dayCount} days`}
        message="Choose a longer period, or connect a sensor in Settings."
      />
    </Card>
  );
}
