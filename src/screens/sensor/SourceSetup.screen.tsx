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
  const { operatingSystem } = useServices().adapters;
  return (
    <Screen title={getSourceTitle(kind, operatingSystem)}>
      <SetupSteps steps={listSetupSteps(kind, operatingSystem)} />
      {kind === 'bluetooth' && <BluetoothSetup />}
      {kind === 'health' && <HealthSetup />}
      {(kind === 'xdrip' || kind === 'juggluco') && <CompanionSetup app={kind} />}
    </Screen>
  );
}
