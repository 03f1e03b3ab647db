import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';

import { SettingsGroup, SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

export function OnboardingImportButton() {
  const navigation = useAppNavigation();
  const history = useServiceState(useServices().fileImport.history);
  const lastImport = history.findLast(({ isComplete }) => isComplete);
  return (
    <SettingsGroup>
      <SettingsLinkRow
        icon={lastImport ? CircleCheck : Download}
        iconTone={lastImport ? 'inRange' : 'link'}
        title="Import history"
        description={
          lastImport
            ? `Imported from ${lastImport.name}`
            : 'From Dexcom, Libre, mySugr or Nightscout'
        }
        onPress={() => navigation.navigate('Import')}
      />
    </SettingsGroup>
  );
}
