import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { ChoiceGroup, Screen } from '@/components';
import { useProfile } from '@/stores/useProfile';

import { useProfileUpdate } from './hooks/useProfileUpdate';

export const THEME_CHOICES = [
  { value: 'system', title: 'Same as phone', icon: Smartphone },
  { value: 'light', title: 'Light', icon: Sun },
  { value: 'dark', title: 'Dark', icon: Moon },
] as const;

export function AppearanceScreen() {
  const profile = useProfile();
  const updateProfile = useProfileUpdate();
  return (
    <Screen title="Appearance">
      <ChoiceGroup
        title="Theme"
        footer="Text size follows your phone’s display settings."
        choices={THEME_CHOICES}
        value={profile.theme}
        onChange={(theme) => updateProfile({ theme })}
      />
    </Screen>
  );
}
