import { View } from 'react-native';

import { Logo, Screen, SettingsGroup, SettingsRow, Text } from '@/components';

import packageManifest from '../../../package.json';
import { MedicalDisclaimer } from './components/MedicalDisclaimer';

export function AboutScreen() {
  return (
    <Screen title="About">
      <View className="items-center gap-1 py-4">
        <Logo />
        <Text variant="title" className="pt-2">
          Evenday
        </Text>
        <Text variant="caption">{`Version ${packageManifest.version}`}</Text>
      </View>
      <MedicalDisclaimer />
      <SettingsGroup title="Good to know">
        <SettingsRow
          title="Keep your sensor’s alarms on"
          description="Evenday’s alerts are an extra. They can be late, or silent when your phone is muted."
        />
        <SettingsRow
          title="If a reading does not match how you feel"
          description="Check with a finger prick. In an emergency, call your local emergency number."
        />
        <SettingsRow
          title="HbA1c estimates"
          description="They are calculated from sensor readings and can differ from a lab result."
        />
        <SettingsRow
          title="Insulin names"
          description="Codes come from RxNorm, by the US National Library of Medicine. Brand names belong to their owners."
        />
      </SettingsGroup>
    </Screen>
  );
}
