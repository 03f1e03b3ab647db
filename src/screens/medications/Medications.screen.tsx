import Plus from 'lucide-react-native/icons/plus';

import { Button, EmptyState, Screen, SettingsGroup, SettingsLinkRow } from '@/components';
import { formatUsualDose } from '@/domain/logging/medications';
import { useAppNavigation } from '@/navigation/navigation';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useServiceState } from '@/stores/useServiceState';

export function MedicationsScreen() {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const medications = useServiceState(useServices().medications.items);
  const addMedication = () => navigation.navigate('MedicationForm', {});
  const { icon, tone } = ENTRY_TYPE_APPEARANCE.medication;

  if (medications.length === 0) {
    return (
      <Screen title="Medications">
        <EmptyState
          icon={icon}
          tone={tone}
          title="No medications yet"
          message="Add tablets or injections other than insulin, and log each dose from Today with one tap."
          action={{ label: 'Add medication', onPress: addMedication }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Medications"
      footer={<Button label="Add medication" icon={Plus} onPress={addMedication} />}
    >
      <SettingsGroup footer="These appear on Today. Changing one leaves past doses as they are.">
        {medications.map((medication) => (
          <SettingsLinkRow
            key={medication.id}
            title={medication.name}
            description={formatUsualDose(medication, formatter)}
            icon={icon}
            iconTone={tone}
            onPress={() => navigation.navigate('MedicationForm', { medicationId: medication.id })}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
