import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { Button, Card, EmptyState, IconTile, Screen, Text } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

// docs/privacy.md is the published copy of this policy; change both together.
function listSections(storeName: string, canWriteInsulin: boolean) {
  return [
    {
      icon: Lock,
      title: 'What is stored',
      paragraphs: [
        'Your entries, sensor readings, lists and settings are kept in an encrypted file on this phone. Its key is in the phone’s secure storage.',
        'An iPhone’s own backup, to iCloud or a computer, can include that encrypted file. An Android backup does not.',
      ],
    },
    {
      icon: Heart,
      title: storeName,
      paragraphs: [
        'With your permission, Evenday reads steps, activity, heart rate, energy, weight and blood pressure, to show them beside your glucose.',
        `It reads glucose, also in the background, only if you choose ${storeName} as your sensor source.`,
        `It writes the glucose, ${canWriteInsulin ? 'insulin, ' : ''}carbohydrates, weight, blood pressure and heart rate that you log, only for those you switch on. You can withdraw access at any time.`,
        'Health data is never sold or used for advertising.',
      ],
    },
    {
      icon: Bluetooth,
      title: 'Sensors',
      paragraphs: [
        'Readings come straight from your sensor or from another app on this phone. Bluetooth is used only to reach your sensor, never to find your location.',
      ],
    },
    {
      icon: Bell,
      title: 'Lock screen and watch',
      paragraphs: [
        'Alerts, reminders and the live activity can show glucose or a medication’s name while the phone is locked. A paired watch receives your recent glucose.',
      ],
    },
    {
      icon: Share,
      title: 'Files you share',
      paragraphs: [
        'A report, an export or a backup leaves the phone only when you share it. These files are not encrypted, so choose where they go with care.',
      ],
    },
    {
      icon: Trash,
      title: 'Deleting your data',
      paragraphs: [
        `Your diary is kept until you erase it in Settings or remove the app. Files you shared, and anything written to ${storeName}, stay where they are until you delete them there.`,
      ],
    },
  ];
}

export function PrivacyScreen() {
  const { health } = useServices();
  const navigation = useAppNavigation();
  const sections = listSections(health.storeName, health.writableMetrics.includes('insulin'));
  return (
    <Screen title="Privacy">
      <EmptyState
        icon={ShieldCheck}
        title="Your diary stays on this phone"
        message="Evenday has no account, server, analytics or advertising. Its makers cannot see your data."
      />
      {sections.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <Button
        variant="secondary"
        label={`${health.storeName} settings`}
        onPress={() => navigation.navigate('Health', undefined, { pop: true })}
      />
    </Screen>
  );
}
