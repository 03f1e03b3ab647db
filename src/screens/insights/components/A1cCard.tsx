import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { ChartCard, PillButton, Text, useIsLargeText, ValueText } from '@/components';
import { A1C_UNAVAILABLE_MESSAGE } from '@/domain/statistics/descriptions';
import type { A1cInsights } from '@/domain/statistics/insights';
import { getLocalDayIndex } from '@/domain/time';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

interface A1cValueProps {
  label: string;
  percent: number | null;
  /** Replaces the value when `percent` is null. */
  missingMessage: string;
  isMain: boolean;
}

export function addLabResult(): void {
  openEntrySheet({ mode: 'add', type: 'labA1c' });
}

function A1cValue({ label, percent, missingMessage, isMain }: A1cValueProps) {
  const formatter = useFormatter();
  const value = percent === null ? null : formatter.formatA1c(percent);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ? `${value} ${formatter.a1cUnitLabel}` : missingMessage}`}
      testID={isMain ? 'a1c-main' : 'a1c-secondary'}
      className={useIsLargeText() ? 'gap-0.5' : 'flex-1 gap-0.5'}
    >
      <Text variant="caption">{label}</Text>
      {value ? (
        <ValueText
          variant={isMain ? 'largeTitle' : 'value'}
          value={value}
          unit={formatter.a1cUnitLabel}
        />
      ) : (
        <Text variant="label" className="font-normal">
          {missingMessage}
        </Text>
      )}
    </View>
  );
}

/** Type 1 leads with the estimate and type 2 with the lab result. The other stands beside it. */
export function A1cCard({ a1c, onPress }: { a1c: A1cInsights; onPress?: () => void }) {
  const formatter = useFormatter();
  const isStacked = useIsLargeText();
  const isLabMain = useProfile().diabetesType === 2;
  const labResult = a1c.labResults.at(-1);
  const estimate = {
    label: 'Sensor estimate',
    percent: a1c.estimatePercent,
    missingMessage: A1C_UNAVAILABLE_MESSAGE,
  };
  const lab = {
    label: labResult
      ? `Lab, ${formatter.formatDate(getLocalDayIndex(labResult), 'dayMonthYear')}`
      : 'Lab',
    percent: labResult?.percent ?? null,
    missingMessage: 'No result yet',
  };
  return (
    <ChartCard title={onPress ? 'HbA1c' : 'Latest'} onPress={onPress}>
      <View className={isStacked ? 'gap-3' : 'flex-row gap-4'}>
        <A1cValue {...(isLabMain ? lab : estimate)} isMain />
        {!isStacked && <View className="w-px bg-separator" />}
        <A1cValue {...(isLabMain ? estimate : lab)} isMain={false} />
      </View>
      {onPress && isLabMain && !labResult && (
        <View className="flex-row">
          <PillButton icon={Plus} label="Add a lab result" onPress={addLabResult} />
        </View>
      )}
    </ChartCard>
  );
}
