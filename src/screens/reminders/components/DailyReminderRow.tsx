import { SettingsSwitchRow } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import type { Reminder } from '@/domain/reminders';
import { BASAL_APPEARANCE, ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

const KIND_APPEARANCE = {
  basal: BASAL_APPEARANCE,
  medication: ENTRY_TYPE_APPEARANCE.medication,
  glucose: ENTRY_TYPE_APPEARANCE.glucose,
  afterMeal: ENTRY_TYPE_APPEARANCE.meal,
};

export function DailyReminderRow({
  reminder,
  onPress,
}: {
  reminder: Reminder;
  onPress: () => void;
}) {
  const { reminders } = useServices();
  const timeText = useFormatter().formatMinuteOfDay(reminder.minutes);
  const { icon, tone } = KIND_APPEARANCE[reminder.kind];
  return (
    <SettingsSwitchRow
      icon={icon}
      iconTone={reminder.isEnabled ? tone : 'muted'}
      title={timeText}
      description={reminder.name}
      accessibilityLabel={`${reminder.name} at ${timeText}`}
      value={reminder.isEnabled}
      onValueChange={(isEnabled) =>
        attemptWrite(() => reminders.saveReminder({ ...reminder, isEnabled }))
      }
      onPress={onPress}
    />
  );
}
