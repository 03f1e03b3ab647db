import { TabScreen } from '@/components';

export function InsightsScreen() {
  return <TabScreen title="Insights">{null}</TabScreen>;
}
