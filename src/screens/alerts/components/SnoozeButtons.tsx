import { View } from 'react-native';

import { PillButton } from '@/components';
import { type AlertKind, SNOOZE_MINUTES } from '@/domain/alerts';
import { formatDuration } from '@/domain/formatter';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/stores/ServicesContext';

import { ALERT_APPEARANCE } from '../alertAppearance';

export function SnoozeButtons({ kind, onSnoozed }: { kind: AlertKind; onSnoozed?: () => void }) {
  const { alerts } = useServices();

  function snoozeAlert(durationMinutes: number) {
    void alerts.snoozeAlert(kind, durationMinutes);
    onSnoozed?.();
  }

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2 gap-y-1">
      {SNOOZE_MINUTES[kind].map((durationMinutes) => {
        const label = formatDuration(durationMinutes * MINUTE_MS);
        return (
          <PillButton
            key={durationMinutes}
            label={label}
            accessibilityLabel={`Snooze ${ALERT_APPEARANCE[kind].pluralName} for ${label}`}
            onPress={() => snoozeAlert(durationMinutes)}
            className="grow"
          />
        );
      })}
    </View>
  );
}
