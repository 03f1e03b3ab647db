import Share from 'lucide-react-native/icons/share';

import { PillButton, TabScreen } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

import { InsightsCards } from './components/InsightsCards';
import { PeriodSelector } from './components/PeriodSelector';
import { useInsights } from './hooks/useInsights';

export function InsightsScreen() {
  const navigation = useAppNavigation();
  const insights = useInsights();
  return (
    <TabScreen
      title="Insights"
      accessory={
        <PillButton icon={Share} label="Report" onPress={() => navigation.navigate('Report')} />
      }
    >
      <PeriodSelector />
      <InsightsCards insights={insights} />
    </TabScreen>
  );
}
