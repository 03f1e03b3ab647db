import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { Notice } from '@/components';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

/** Appears while Android may delay scheduled notifications. */
export function ExactAlarmNotice({ title }: { title: string }) {
  const { alerts } = useServices();
  if (useServiceState(alerts.canScheduleExactAlarms)) return null;
  return (
    <Notice
      kind="warning"
      icon={AlarmClock}
      title={title}
      message="For on-time delivery, allow Alarms & reminders for Evenday."
      action={{
        label: 'Open system settings',
        onPress: () => void alerts.openExactAlarmSettings(),
      }}
    />
  );
}
