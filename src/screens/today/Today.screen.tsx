import { TabScreen } from '@/components';

export function TodayScreen() {
  return <TabScreen title="Today">{null}</TabScreen>;
}
