import { Screen } from '@/components';
import { useRouteParams } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

import { BluetoothSetup } from './components/BluetoothSetup';
import { CompanionSetup } from './components/CompanionSetup';
import { HealthSetup } from './components/HealthSetup';
import { SetupSteps } from './components/SetupSteps';
import { getSourceTitle, listSetupSteps } from './sourceGuides';

export function SourceSetupScreen() {
  const { kind } = useRouteParams<'SourceSetup'>();
  const { adapters } = useServices();
  return (
    <Screen title={getSourceTitle(kind, adapters.operatingSystem)}>
      <SetupSteps steps={listSetupSteps(kind, adapters)} />
      {kind === 'bluetooth' && <BluetoothSetup />}
      {kind === 'health' && <HealthSetup />}
      {(kind === 'xdrip' || kind === 'juggluco') && <CompanionSetup app={kind} />}
    </Screen>
  );
}
