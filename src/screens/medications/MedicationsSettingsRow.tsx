import { SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

export function MedicationsSettingsRow() {
  const navigation = useAppNavigation();
  const medications = useServiceState(useServices().medications.items);
  return (
    <SettingsLinkRow
      title="Medications"
      description={medications.map(({ name }) => name).join(', ') || 'None yet'}
      icon={ENTRY_TYPE_APPEARANCE.medication.icon}
      onPress={() => navigation.navigate('Medications')}
    />
  );
}
