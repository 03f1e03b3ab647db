import ChartLine from 'lucide-react-native/icons/chart-line';
import { View } from 'react-native';

import { Card, EmptyState } from '@/components';
import type { Period } from '@/domain/statistics/period';
import { ImportHistoryButton } from '@/screens/data/ImportHistoryButton';
import { openEntrySheet } from '@/stores/entrySheet.store';

export function NoGlucoseCard({ period }: { period: Period }) {
  return (
    <Card className="gap-0">
      <EmptyState
        icon={ChartLine}
        title={`No readings in ${period.dayCount} days`}
        message="Your average and time in range appear with the first reading."
        action={{
          label: 'Add a reading',
          onPress: () => openEntrySheet({ mode: 'add', type: 'glucose' }),
        }}
      />
      <View className="-mt-6">
        <ImportHistoryButton />
      </View>
    </Card>
  );
}
