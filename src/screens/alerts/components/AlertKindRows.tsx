import { useState } from 'react';

import {
  PillButton,
  SettingsLinkRow,
  SettingsRow,
  Sheet,
  Text,
  useIsLargeText,
} from '@/components';
import { ALERT_KINDS, ALERT_LABELS, type AlertKind } from '@/domain/alerts';
import { VERY_LOW_BELOW_MGDL } from '@/domain/glucose';
import { convertMgdlToMmol } from '@/domain/units';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

import { ALERT_APPEARANCE } from '../alertAppearance';
import { useSnoozeEndTexts } from '../hooks/useSnoozeEndTexts';
import { SnoozeButtons } from './SnoozeButtons';

const SNOOZE_NOTES: Record<AlertKind, string> = {
  urgentLow: 'Urgent lows can be snoozed for 30 minutes at most.',
  low: 'An urgent low still alerts you.',
  high: 'Low alerts still reach you.',
  noReadings:
    'Useful while a new sensor warms up. If readings are still missing afterwards, you get the alert then.',
};

function useConditionTexts(): Record<AlertKind, string> {
  const formatter = useFormatter();
  const { alertLowMmol, alertHighMmol } = useProfile();
  const formatLevel = (valueMmol: number) =>
    `${formatter.formatGlucose(valueMmol)} ${formatter.glucoseUnitLabel}`;
  return {
    urgentLow: `Below ${formatLevel(convertMgdlToMmol(VERY_LOW_BELOW_MGDL))}`,
    low: `Below ${formatLevel(alertLowMmol)}`,
    high: `Above ${formatLevel(alertHighMmol)}`,
    noReadings: 'After 30 minutes',
  };
}

interface AlertKindRowProps {
  kind: AlertKind;
  conditionText: string;
  snoozeEndText: string | undefined;
  onSnooze(): void;
}

function AlertKindRow({ kind, conditionText, snoozeEndText, onSnooze }: AlertKindRowProps) {
  const { alerts } = useServices();
  const { icon, tone, pluralName } = ALERT_APPEARANCE[kind];
  const content = {
    icon,
    iconTone: tone,
    title: ALERT_LABELS[kind],
    description: snoozeEndText ? `Snoozed until ${snoozeEndText}` : conditionText,
  };
  const label = snoozeEndText ? 'Resume' : 'Snooze';
  const onPress = snoozeEndText ? () => void alerts.endSnooze(kind) : onSnooze;
  // At large text sizes there is no room for a button beside the text.
  if (useIsLargeText()) {
    const description = `${content.description}. Tap to ${label.toLowerCase()}.`;
    return <SettingsLinkRow {...content} description={description} onPress={onPress} />;
  }
  return (
    <SettingsRow
      {...content}
      descriptionTone={snoozeEndText ? 'high' : undefined}
      accessory={
        <PillButton label={label} accessibilityLabel={`${label} ${pluralName}`} onPress={onPress} />
      }
    />
  );
}

export function AlertKindRows() {
  const conditionTexts = useConditionTexts();
  const snoozeEndTexts = useSnoozeEndTexts();
  const [sheetKind, setSheetKind] = useState<AlertKind>('high');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet(kind: AlertKind) {
    setSheetKind(kind);
    setIsSheetOpen(true);
  }

  return (
    <>
      {ALERT_KINDS.map((kind) => (
        <AlertKindRow
          key={kind}
          kind={kind}
          conditionText={conditionTexts[kind]}
          snoozeEndText={snoozeEndTexts.get(kind)}
          onSnooze={() => openSheet(kind)}
        />
      ))}
      <Sheet
        isOpen={isSheetOpen}
        title={`Snooze ${ALERT_APPEARANCE[sheetKind].pluralName}`}
        onClose={closeSheet}
      >
        <Text tone="muted">{SNOOZE_NOTES[sheetKind]}</Text>
        <SnoozeButtons kind={sheetKind} onSnoozed={closeSheet} />
      </Sheet>
    </>
  );
}
