import Activity from 'lucide-react-native/icons/activity';

import { Card, EmptyState } from '@/components';
import type { Period } from '@/domain/statistics/period';
import { useAppNavigation } from '@/navigation/navigation';

export function NoSensorCard({ period }: { period: Period }) {
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        icon={Activity}
        title={`No sensor readings in ${period.dayCount} days`}
        message="Choose a longer period, or check your sensor connection."
        action={{ label: 'Sensor connection', onPress: () => navigation.navigate('Sensor') }}
      />
    </Card>
  );
}
