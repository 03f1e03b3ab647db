import { ScrollView } from 'react-native';

import { Text } from '@/components/Text';
import { ThemeProvider } from '@/components/theme';
import { ServicesContext } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import type { Simulator, SimulatorRun } from '../simulator/Simulator';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { HealthSection } from './HealthSection';
import { LiveStatusSection } from './LiveStatusSection';
import { NotificationsSection } from './NotificationsSection';
import { ScenarioSection } from './ScenarioSection';
import { SensorSection } from './SensorSection';

export function SimulatorPanel({ simulator, run }: { simulator: Simulator; run: SimulatorRun }) {
  const startup = useServiceState(run.application.startup);
  const { fakes } = run;
  return (
    <ThemeProvider>
      <ScrollView role="complementary" aria-label="Simulator" contentContainerClassName="gap-3 p-4">
        <Text variant="heading">Simulator</Text>
        <ScenarioSection simulator={simulator} run={run} />
        {startup.status === 'ready' && (
          <ServicesContext value={startup.services}>
            <ClockSection simulator={simulator} />
            <SensorSection services={startup.services} fakes={fakes} />
            <NotificationsSection services={startup.services} fakes={fakes} />
            <LiveStatusSection services={startup.services} fakes={fakes} />
            <HealthSection services={startup.services} fakes={fakes} />
          </ServicesContext>
        )}
        <DeviceSection simulator={simulator} run={run} />
      </ScrollView>
    </ThemeProvider>
  );
}
