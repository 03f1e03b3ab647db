import Activity from 'lucide-react-native/icons/activity';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { SettingsRow, Text, useIsLargeText } from '@/components';
import { ENTRY_TYPE_REGISTRY, ENTRY_TYPES } from '@/domain/entryTypes';
import type { RecordCounts } from '@/domain/imports';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useFormatter } from '@/stores/useFormatter';

type CountRowProps = Omit<ComponentProps<typeof SettingsRow>, 'accessory'> & { count?: number };

/** Draws nothing for a count of 0. At large text sizes the count moves into the title. */
export function CountRow({ count = 0, ...rowProps }: CountRowProps) {
  const countText = useFormatter().formatNumber(count);
  const isLargeText = useIsLargeText();
  if (count === 0) return null;
  const label = `${rowProps.title}: ${countText}`;
  const { description } = rowProps;
  return (
    <View accessible role="group" aria-label={description ? `${label}. ${description}` : label}>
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
          title={type === 'glucose' ? 'Finger pricks' : ENTRY_TYPE_REGISTRY[type].pluralLabel}
          count={counts[type]}
        />
      ))}
    </>
  );
}
