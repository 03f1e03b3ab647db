import { TabScreen } from '@/components';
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

export function TodayScreen() {
  const { usesInsulin } = useProfile();
  return (
    <TabScreen title="Today" accessory={<SensorStatusChip />}>
      <GlucoseCard />
      <LowTreatmentCard />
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
