import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createZonedTime } from '@/domain/time';
import type { NotificationPermission } from '@/platform/notifications/notifications';
import { useFormatter } from '@/stores/useFormatter';
import { useServiceState } from '@/stores/useServiceState';

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  type PanelSectionProps,
  PanelText,
} from './controls';

const PERMISSIONS: NotificationPermission[] = ['granted', 'denied', 'undetermined'];
const VISIBLE_NOTIFICATION_COUNT = 3;

function applyPermission({ services, fakes }: PanelSectionProps, value: NotificationPermission) {
  fakes.notifications.permission = value;
  return services.lifecycle.runHook('refresh');
}

export function NotificationsSection(props: PanelSectionProps) {
  const { clock, notifications } = props.fakes;
  const permission = useServiceState(props.services.alerts.permission);
  const formatter = useFormatter();
  useServiceState(notifications.revision);
  const formatTime = (timeMs: number) => formatter.formatTime(createZonedTime(timeMs, clock));

  return (
    <PanelSection title="Notifications">
      <PanelChoice
        label="Permission"
        options={PERMISSIONS}
        value={permission ?? ''}
        onChange={(value) => applyPermission(props, value)}
      />
      <PanelText>
        {notifications.delivered.length} delivered, {notifications.scheduled.size} scheduled
      </PanelText>
      {notifications.delivered
        .slice(-VISIBLE_NOTIFICATION_COUNT)
        .reverse()
        .map((notification, index) => (
          <View key={index} className="gap-1 border-t border-separator pt-2">
            <Text variant="label">
              {formatTime(notification.timeMs)} · {notification.title}
            </Text>
            <PanelText>{notification.body}</PanelText>
            <PanelRow>
              <PanelButton
                label="Tap notification"
                onPress={() => notifications.emitResponse(notification, 'open')}
              />
              {notification.isSnoozable && (
                <PanelButton
                  label="Tap Snooze"
                  onPress={() => notifications.emitResponse(notification, 'snooze')}
                />
              )}
            </PanelRow>
          </View>
        ))}
    </PanelSection>
  );
}
