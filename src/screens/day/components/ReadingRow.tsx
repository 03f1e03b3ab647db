import { cn } from 'heroui-native/utils';
import { Pressable, View } from 'react-native';

import { Divider, requestConfirmation, showToast, Text, ValueText } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import { classifyGlucose, GLUCOSE_RANGE_LABELS } from '@/domain/glucose';
import { getTargetRange } from '@/domain/profile';
import type { SensorReading } from '@/domain/readings';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

interface ReadingRowProps {
  reading: SensorReading;
  isFirst: boolean;
  isLast: boolean;
}

export function ReadingRow({ reading, isFirst, isLast }: ReadingRowProps) {
  const { diary } = useServices();
  const formatter = useFormatter();
  const range = classifyGlucose(reading.glucose, getTargetRange(useProfile()));
  const value = formatter.formatGlucoseValue(reading.glucose);
  const amount = `${value} ${formatter.glucoseUnitLabel}`;
  const time = formatter.formatTime(reading);

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reading?',
      message: `${amount} at ${time} will leave your charts and statistics.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !attemptWrite(() => diary.deleteReading(reading))) return;
    showToast({
      message: 'Reading deleted',
      action: { label: 'Undo', onPress: () => attemptWrite(() => diary.restoreReading(reading)) },
    });
  };

  return (
    <View className={cn('bg-surface px-4', isFirst && 'rounded-t-3xl', isLast && 'rounded-b-3xl')}>
      {!isFirst && <Divider />}
      <Pressable
        role="button"
        aria-label={`${time}, ${GLUCOSE_RANGE_LABELS[range]}, ${amount}`}
        onPress={confirmDeletion}
        className="min-h-12 flex-row flex-wrap content-center items-center gap-x-4 py-1 active:opacity-60"
      >
        <Text variant="bodyStrong" className="tabular-nums">
          {time}
        </Text>
        <Text variant="caption" tone={range} className="grow">
          {GLUCOSE_RANGE_LABELS[range]}
        </Text>
        <ValueText value={value} unit={formatter.glucoseUnitLabel} />
      </Pressable>
    </View>
  );
}
