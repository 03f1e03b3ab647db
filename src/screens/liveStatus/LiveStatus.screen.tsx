import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';

import { Screen, SettingsGroup, SettingsRow, SettingsSwitchRow, Text } from '@/components';
import { useServices } from '@/stores/ServicesContext';
import { useNowMs } from '@/stores/useNow';
import { useServiceState } from '@/stores/useServiceState';

import { LiveActivityNotice } from './LiveActivityNotice';
import { SnapshotPreview } from './SnapshotPreview';
import { useLiveActivity } from './useLiveActivity';

const PLATFORM_TEXTS = {
  ios: {
    activityFooter:
      'Anyone who sees your iPhone can read it, even with app lock on. It ends after 30 minutes without a reading and lasts less than 8 hours. Opening Evenday renews it.',
    watchName: 'Apple Watch',
    watchUnavailable: 'Install Evenday from the Watch app on your iPhone',
    watchFooter:
      'Add the Glucose complication to a watch face. Apple limits how often it updates, so Evenday gives priority to a change of range. Always check the age of the reading.',
  },
  android: {
    activityFooter:
      'A silent notification. Anyone who sees your phone can read it, even with app lock on. It ends after 30 minutes without a reading.',
    watchName: 'Wear OS watch',
    watchUnavailable: 'Install Evenday on your watch and keep it near',
    watchFooter:
      'Add the Glucose tile or complication on your watch. It updates while the watch is near your phone. Always check the age of the reading.',
  },
};

export function LiveStatusScreen() {
  const { adapters, liveStatus } = useServices();
  const { isOn, setIsOn, description } = useLiveActivity();
  const { glucose } = useServiceState(liveStatus.snapshot);
  const watchStatus = useServiceState(liveStatus.watchStatus);
  const nowMs = useNowMs();
  const texts = PLATFORM_TEXTS[adapters.operatingSystem];
  const watchDescriptions = {
    sent: 'Readings are sent to your watch',
    unavailable: texts.watchUnavailable,
    failed: 'The latest reading could not be sent',
  };

  return (
    <Screen title="Lock screen and watch">
      <Text variant="caption" role="heading" className="-mb-1 px-3 pt-1">
        Preview
      </Text>
      <SnapshotPreview label="Preview" glucose={glucose} nowMs={nowMs} />
      <Text variant="caption" className="px-3">
        After 15 minutes without a reading the value is hidden, so an old number is never mistaken
        for a current one.
      </Text>
      <LiveActivityNotice />
      <SettingsGroup title="Lock screen" footer={texts.activityFooter}>
        <SettingsSwitchRow
          icon={Smartphone}
          title="Live activity"
          description={description.text}
          descriptionTone={description.tone}
          value={isOn}
          onValueChange={setIsOn}
        />
      </SettingsGroup>
      <SettingsGroup title="Watch" footer={texts.watchFooter}>
        <SettingsRow
          icon={Watch}
          title={texts.watchName}
          description={watchDescriptions[watchStatus]}
          descriptionTone={watchStatus === 'failed' ? 'danger' : undefined}
        />
      </SettingsGroup>
    </Screen>
  );
}
