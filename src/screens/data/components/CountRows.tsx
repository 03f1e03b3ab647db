import Activity from 'lucide-react-native/icons/activity';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { SettingsRow, Text, useIsLargeText } from '@/components';
import type { EntryType } from '@/domain/entries';
import { ENTRY_TYPE_REGISTRY, ENTRY_TYPES } from '@/domain/entryTypes';
import type { RecordCounts } from '@/domain/imports';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useFormatter } from '@/stores/useFormatter';

/** Replace the labels beside which a count would look like a measured value. */
const COUNT_LABELS: Partial<Record<EntryType, string>> = {
  glucose: 'Finger pricks',
  insulin: 'Insulin doses',
  medication: 'Medication doses',
  bloodPressure: 'Blood pressure entries',
  weight: 'Weight entries',
  heartRate: 'Heart rate entries',
  activity: 'Activities',
  labA1c: 'Lab HbA1c results',
  ketones: 'Ketone tests',
};

type CountRowProps = Omit<ComponentProps<typeof SettingsRow>, 'accessory'> & { count?: number };

/** Draws nothing for a count of 0. At large text sizes the count moves into the title. */
export function CountRow({ count = 0, ...rowProps }: CountRowProps) {
  const countText = useFormatter().formatNumber(count);
  const isLargeText = useIsLargeText();
  if (count === 0) return null;
  const label = `${rowProps.title}: ${countText}`;
  const { description } = rowProps;
  return (
    <View
      accessible
      tabIndex={0}
      role="group"
      aria-label={description ? `${label}. ${description}` : label}
    >
      {isLargeText ? (
        <SettingsRow {...rowProps} title={label} />
      ) : (
        <SettingsRow {...rowProps} accessory={<Text variant="value">{countText}</Text>} />
      )}
    </View>
  );
}

export function RecordCountRows({ counts }: { counts: RecordCounts }) {
  return (
    <>
      <CountRow icon={Activity} iconTone="inRange" title="Sensor readings" count={counts.sensor} />
      {ENTRY_TYPES.map((type) => (
        <CountRow
          key={type}
          icon={ENTRY_TYPE_APPEARANCE[type].icon}
          iconTone={ENTRY_TYPE_APPEARANCE[type].tone}
          title={COUNT_LABELS[type] ?? ENTRY_TYPE_REGISTRY[type].pluralLabel}
          count={counts[type]}
        />
      ))}
    </>
  );
}
