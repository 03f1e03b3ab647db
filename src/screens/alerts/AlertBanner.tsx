import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';

import { Card, Notice, PillButton, useIsLargeText } from '@/components';
import { ALERT_LABELS, type AlertKind, classifyAlert } from '@/domain/alerts';
import { CardHeading } from '@/screens/entry/components/CardHeading';
import type { Services } from '@/services/services';
import { useServices } from '@/stores/ServicesContext';
import { useQuery } from '@/stores/useQuery';
import { useServiceState } from '@/stores/useServiceState';

import { ALERT_APPEARANCE } from './alertAppearance';
import { AlertPermissionNotice } from './components/AlertPermissionNotice';
import { SnoozeButtons } from './components/SnoozeButtons';
import { useAlertsSwitch } from './hooks/useAlertsSwitch';
import { useSnoozeEndTexts } from './hooks/useSnoozeEndTexts';

function queryActiveKind({ diary, profile }: Services): AlertKind | null {
  const current = diary.getCurrentGlucose();
  if (!current || current.isStale) return null;
  return classifyAlert(current.reading.glucose, profile.getSettings());
}

function ActiveAlertCard({ kind }: { kind: AlertKind }) {
  return (
    <Card testID="active-alert">
      <CardHeading
        icon={BellRing}
        tone={ALERT_APPEARANCE[kind].tone}
        title={`${ALERT_LABELS[kind]} alert`}
        description="Repeats every 30 minutes. Snooze it for:"
      />
      <SnoozeButtons kind={kind} />
    </Card>
  );
}

function SnoozeCard({ kind, endText }: { kind: AlertKind; endText: string }) {
  const { alerts } = useServices();
  return (
    <Card>
      <View className={useIsLargeText() ? 'gap-2' : 'flex-row items-center gap-2'}>
        <CardHeading
          icon={BellOff}
          tone="muted"
          title={`${ALERT_LABELS[kind]} alert`}
          description={`Snoozed until ${endText}`}
        />
        <PillButton
          label="Resume"
          accessibilityLabel={`Resume ${ALERT_APPEARANCE[kind].pluralName}`}
          onPress={() => void alerts.endSnooze(kind)}
        />
      </View>
    </Card>
  );
}

/** While a source is selected, shows the active alert and everything that would silence one. */
export function AlertBanner() {
  const { status } = useServiceState(useServices().sensorState.state);
  const alertsSwitch = useAlertsSwitch();
  const snoozeEndTexts = useSnoozeEndTexts();
  const activeKind = useQuery(queryActiveKind, ['readings', 'profile', 'minute']);
  if (status === 'disconnected') return null;
  if (!alertsSwitch.value) {
    return (
      <Notice
        icon={BellOff}
        message="Alerts are off."
        action={{ label: 'Turn on alerts', onPress: () => void alertsSwitch.onValueChange(true) }}
      />
    );
  }
  const isAlertActive = status === 'connected' && activeKind && !snoozeEndTexts.has(activeKind);
  return (
    <>
      <AlertPermissionNotice />
      {isAlertActive && <ActiveAlertCard kind={activeKind} />}
      {[...snoozeEndTexts].map(([kind, endText]) => (
        <SnoozeCard key={kind} kind={kind} endText={endText} />
      ))}
    </>
  );
}
