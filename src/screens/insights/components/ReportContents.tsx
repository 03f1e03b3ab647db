import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { ChartCard, Icon, Text } from '@/components';
import type { Insights } from '@/domain/statistics/insights';
import { useServices } from '@/stores/ServicesContext';

export function ReportContents({ insights, caption }: { insights: Insights; caption: string }) {
  const titles = useServices().report.listSectionTitles(insights);
  return (
    <ChartCard title="Contents" caption={caption}>
      {titles.length === 0 && (
        <Text tone="muted">Nothing was logged in this period, and the report will say so.</Text>
      )}
      {titles.map((title) => (
        <View key={title} className="flex-row items-center gap-3">
          <Icon icon={Check} tone="inRange" size={18} />
          <Text className="flex-1">{title}</Text>
        </View>
      ))}
    </ChartCard>
  );
}
