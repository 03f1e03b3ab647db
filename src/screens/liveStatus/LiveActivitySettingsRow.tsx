import Smartphone from 'lucide-react-native/icons/smartphone';

import { SettingsSwitchRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

import { useLiveActivity } from './useLiveActivity';

export function LiveActivitySettingsRow() {
  const navigation = useAppNavigation();
  const { isOn, setIsOn, description } = useLiveActivity();
  return (
    <SettingsSwitchRow
      icon={Smartphone}
      title="Live activity"
      description={description.text}
      descriptionTone={description.tone}
      value={isOn}
      onValueChange={setIsOn}
      onPress={() => navigation.navigate('LiveStatus')}
    />
  );
}
