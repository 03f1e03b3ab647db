import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Card, EmptyState, Notice, Screen, SettingsGroup, SettingsLinkRow } from '@/components';
import { MAX_DAILY_REMINDER_COUNT, type Reminder } from '@/domain/reminders';
import { createZonedTime, getLocalDayIndex } from '@/domain/time';
import { ExactAlarmNotice } from '@/screens/alerts/components/ExactAlarmNotice';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

import { AfterMealGroup } from './components/AfterMealGroup';
import { DailyReminderRow } from './components/DailyReminderRow';
import { useReminders } from './hooks/useReminders';
import { ReminderSheet } from './Reminder.sheet';

export function RemindersScreen() {
  const { reminders, adapters } = useServices();
  const formatter = useFormatter();
  const { dailyReminders, afterMealReminder, enabledCount, problem, horizonMs } = useReminders();
  const [editedReminder, setEditedReminder] = useState<Reminder | 'new' | null>(null);
  const isFull = dailyReminders.length >= MAX_DAILY_REMINDER_COUNT;
  const horizonText =
    horizonMs === null || problem
      ? ''
      : ` Reminders are set until ${formatter.formatDate(getLocalDayIndex(createZonedTime(horizonMs, adapters.clock)))}, and extend each time you open Evenday.`;

  return (
    <Screen title="Reminders">
      {enabledCount > 0 && problem === 'blocked' && (
        <Notice
          kind="warning"
          title="Notifications are blocked"
          message="Reminders cannot reach you until you allow notifications for Evenday."
          action={{
            label: 'Allow notifications',
            onPress: () => void reminders.unblockNotifications(),
          }}
        />
      )}
      {enabledCount > 0 && problem === 'failed' && (
        <Notice
          kind="error"
          message="Your phone did not accept every reminder, so some may not arrive."
          action={{ label: 'Try again', onPress: () => void reminders.refresh() }}
        />
      )}
      {enabledCount > 0 && !problem && <ExactAlarmNotice title="Reminders may be late" />}
      {dailyReminders.length === 0 ? (
        <Card>
          <EmptyState
            icon={AlarmClock}
            title="No daily reminders"
            message="Set one for basal insulin, a medication or a reading. It is skipped on days you have already logged it."
            action={{ label: 'Add reminder', onPress: () => setEditedReminder('new') }}
          />
        </Card>
      ) : (
        <SettingsGroup
          title="Every day"
          footer={`Anything you have already logged is skipped.${horizonText}`}
        >
          {dailyReminders.map((reminder) => (
            <DailyReminderRow
              key={reminder.id}
              reminder={reminder}
              onPress={() => setEditedReminder(reminder)}
            />
          ))}
          <SettingsLinkRow
            icon={Plus}
            title="Add reminder"
            description={isFull ? `You can have up to ${MAX_DAILY_REMINDER_COUNT}` : undefined}
            titleTone="link"
            accessory={null}
            isDisabled={isFull}
            onPress={() => setEditedReminder('new')}
          />
        </SettingsGroup>
      )}
      <AfterMealGroup reminder={afterMealReminder} />
      {editedReminder && (
        <ReminderSheet
          reminder={editedReminder === 'new' ? null : editedReminder}
          onClose={() => setEditedReminder(null)}
        />
      )}
    </Screen>
  );
}
