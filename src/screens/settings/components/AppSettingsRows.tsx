import Info from 'lucide-react-native/icons/info';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { useProfile } from '@/stores/useProfile';

import { THEME_CHOICES } from '../Appearance.screen';

export function AppSettingsRows() {
  const navigation = useAppNavigation();
  const { theme } = useProfile();
  return (
    <>
      <SettingsLinkRow
        icon={SunMoon}
        title="Appearance"
        description={THEME_CHOICES.find(({ value }) => value === theme)?.title}
        onPress={() => navigation.navigate('Appearance')}
      />
      <SettingsLinkRow
        icon={Info}
        title="About Evenday"
        onPress={() => navigation.navigate('About')}
      />
    </>
  );
}
