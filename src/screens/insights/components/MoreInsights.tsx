import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { SettingsGroup, SettingsLinkRow } from '@/components';
import type { Insights } from '@/domain/statistics/insights';
import { useAppNavigation } from '@/navigation/navigation';

export function MoreInsights({ insights: { glucose, manual } }: { insights: Insights }) {
  const navigation = useAppNavigation();
  return (
    <SettingsGroup>
      <SettingsLinkRow
        title="Calendar"
        description="Each day by time in range"
        icon={CalendarDays}
        iconTone="link"
        onPress={() => navigation.navigate('Calendar')}
      />
      {glucose?.sensor && manual.readings.length > 0 && (
        <SettingsLinkRow
          title="Finger pricks"
          description="By time of day and context"
          icon={Droplet}
          iconTone="inRange"
          onPress={() => navigation.navigate('FingerPricks')}
        />
      )}
      <SettingsLinkRow
        title="Heart rate and activity"
        description="Day by day"
        icon={HeartPulse}
        iconTone="low"
        onPress={() => navigation.navigate('ActivityTrends')}
      />
    </SettingsGroup>
  );
}
