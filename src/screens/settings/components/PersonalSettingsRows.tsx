import Ruler from 'lucide-react-native/icons/ruler';
import Syringe from 'lucide-react-native/icons/syringe';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';

import { SettingsLinkRow } from '@/components';
import { formatThresholds } from '@/domain/thresholds';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';
import { useServiceState } from '@/stores/useServiceState';

export function PersonalSettingsRows() {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const formatter = useFormatter();
  const { glucoseUnitLabel, a1cUnitLabel, weightUnitLabel } = formatter;
  const { targetLowMmol, targetHighMmol } = formatThresholds(profile, formatter);
  return (
    <>
      <SettingsLinkRow
        icon={User}
        title="Profile"
        description={`Type ${profile.diabetesType} · ${profile.usesInsulin ? 'using' : 'not using'} insulin`}
        onPress={() => navigation.navigate('Profile')}
      />
      <SettingsLinkRow
        icon={Ruler}
        title="Units"
        description={`${glucoseUnitLabel} · HbA1c in ${a1cUnitLabel} · ${weightUnitLabel}`}
        onPress={() => navigation.navigate('Units')}
      />
      <SettingsLinkRow
        icon={Target}
        title="Thresholds"
        description={`Target ${targetLowMmol}–${targetHighMmol} ${glucoseUnitLabel}`}
        onPress={() => navigation.navigate('Thresholds')}
      />
    </>
  );
}

export function InsulinsSettingsRow() {
  const navigation = useAppNavigation();
  const insulins = useServiceState(useServices().insulins.items);
  return (
    <SettingsLinkRow
      icon={Syringe}
      title="Insulins"
      description={insulins.map(({ name }) => name).join(', ') || 'None yet'}
      onPress={() => navigation.navigate('Insulins')}
    />
  );
}
