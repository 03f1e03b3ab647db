import { SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

import { LOW_TREATMENT_APPEARANCE } from './entryAppearance';
import { summarizeTreatment } from './entryMessages';

export function LowTreatmentSettingsRow() {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { lowTreatment } = useProfile();
  return (
    <SettingsLinkRow
      title="Low treatment"
      description={lowTreatment ? summarizeTreatment(lowTreatment, formatter) : 'Not set'}
      icon={LOW_TREATMENT_APPEARANCE.icon}
      onPress={() => navigation.navigate('LowTreatment')}
    />
  );
}
