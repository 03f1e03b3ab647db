import ChartLine from 'lucide-react-native/icons/chart-line';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Button, Logo, ScreenLayout, SettingsGroup, SettingsRow, Text } from '@/components';
import { OnboardingRestoreButton } from '@/screens/data/OnboardingRestoreButton';
import { MedicalDisclaimer } from '@/screens/settings/components/MedicalDisclaimer';
import { UnreadableRecordsNotice } from '@/screens/settings/components/UnreadableRecordsNotice';

export function WelcomeStep({ onNext }: { onNext: () => void }) {
  const footer = (
    <>
      <Button label="Get started" onPress={onNext} />
      <OnboardingRestoreButton />
    </>
  );
  return (
    <ScreenLayout footer={footer}>
      {/* An unreadable profile leads here although the entries still exist. */}
      <UnreadableRecordsNotice />
      <View className="grow items-center justify-center gap-1 py-4">
        <Logo />
        <Text variant="largeTitle" role="heading" className="pt-4 text-center">
          Welcome to Evenday
        </Text>
        <Text tone="muted" className="text-center">
          A calm diary for life with diabetes.
        </Text>
      </View>
      <SettingsGroup>
        <SettingsRow
          icon={NotebookPen}
          iconTone="carbs"
          title="Add entries in seconds"
          description="Glucose, meals, insulin and more"
        />
        <SettingsRow
          icon={ChartLine}
          iconTone="inRange"
          title="See your patterns"
          description="From a sensor or finger pricks"
        />
        <SettingsRow
          icon={ShieldCheck}
          iconTone="link"
          title="Keep it private"
          description="No account. It stays on this phone."
        />
      </SettingsGroup>
      <MedicalDisclaimer />
    </ScreenLayout>
  );
}
