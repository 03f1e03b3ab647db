import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

export function PrivacySettingsRow() {
  const navigation = useAppNavigation();
  return (
    <SettingsLinkRow
      icon={ShieldCheck}
      title="Privacy"
      description="Your diary stays on this phone"
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
