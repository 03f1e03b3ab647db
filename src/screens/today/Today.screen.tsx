import { useWindowDimensions, View } from 'react-native';

import { TabScreen, useIsLargeText } from '@/components';
import { AlertBanner } from '@/screens/alerts/AlertBanner';
import { LowTreatmentCard } from '@/screens/entry/LowTreatmentCard';
import { QuickActions } from '@/screens/entry/QuickActions';
import { HealthCards } from '@/screens/health/HealthCards';
import { LiveActivityNotice } from '@/screens/liveStatus/LiveActivityNotice';
import { MedicationCard } from '@/screens/medications/MedicationCard';
import { SensorNotice } from '@/screens/sensor/SensorNotice';
import { SensorStatusChip } from '@/screens/sensor/SensorStatusChip';
import { useProfile } from '@/stores/useProfile';

import { GlucoseCard } from './components/GlucoseCard';
import { TotalsCard } from './components/TotalsCard';

/** In a shorter window, the tab bar covers a treatment button that follows the chart. */
const MIN_CHART_FIRST_HEIGHT = 800;

export function TodayScreen() {
  const { usesInsulin } = useProfile();
  const isShortWindow = useWindowDimensions().height < MIN_CHART_FIRST_HEIGHT;
  // At large text sizes the treatment card would push the glucose value off the screen.
  const isTreatmentFirst = !useIsLargeText() && isShortWindow;
  return (
    <TabScreen title="Today" accessory={<SensorStatusChip />}>
      <View className={isTreatmentFirst ? 'flex-col-reverse gap-3' : 'gap-3'}>
        <GlucoseCard />
        <LowTreatmentCard />
      </View>
      <AlertBanner />
      <SensorNotice />
      <LiveActivityNotice />
      {usesInsulin && <TotalsCard />}
      <QuickActions />
      <MedicationCard />
      {!usesInsulin && <TotalsCard />}
      <HealthCards />
    </TabScreen>
  );
}
