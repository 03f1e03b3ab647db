import { TabScreen } from '@/components';

export function SettingsScreen() {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
