import { TabScreen } from '@/components';

export function DiaryScreen() {
  return <TabScreen title="Diary">{null}</TabScreen>;
}
