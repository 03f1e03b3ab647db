import { View } from 'react-native';

import { SegmentedControl, SettingsGroup, SettingsSwitchRow } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import { formatDuration } from '@/domain/formatter';
import {
  AFTER_MEAL_DELAYS_MINUTES,
  DEFAULT_AFTER_MEAL_REMINDER,
  type Reminder,
} from '@/domain/reminders';
import { MINUTE_MS } from '@/domain/time';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

export function AfterMealGroup({
  reminder = DEFAULT_AFTER_MEAL_REMINDER,
}: {
  reminder?: Reminder;
}) {
  const { reminders } = useServices();
  const formatter = useFormatter();
  const { icon, tone } = ENTRY_TYPE_APPEARANCE.meal;
  const saveChanges = (changes: Partial<Reminder>) =>
    attemptWrite(() => reminders.saveReminder({ ...reminder, ...changes }));
  return (
    <SettingsGroup
      title="After eating"
      footer="One reminder after your latest meal. Low treatments do not count as meals."
    >
      <SettingsSwitchRow
        icon={icon}
        iconTone={reminder.isEnabled ? tone : 'muted'}
        title={reminder.name}
        description={`${formatDuration(reminder.minutes * MINUTE_MS)} after you eat`}
        value={reminder.isEnabled}
        onValueChange={(isEnabled) => saveChanges({ isEnabled })}
      />
      {reminder.isEnabled && (
        <View className="px-4 pb-4 pt-1">
          <SegmentedControl<number>
            accessibilityLabel="Time after the meal"
            options={AFTER_MEAL_DELAYS_MINUTES.map((value) => ({
              value,
              label: `${formatter.formatNumber(value / 60, 1)} h`,
            }))}
            value={reminder.minutes}
            onChange={(minutes) => saveChanges({ minutes })}
          />
        </View>
      )}
    </SettingsGroup>
  );
}
