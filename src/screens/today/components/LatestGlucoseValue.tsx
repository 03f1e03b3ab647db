import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';

import { Badge, Icon, Text } from '@/components';
import { isStaleTime } from '@/domain/currentGlucose';
import { formatAge, type Formatter } from '@/domain/formatter';
import { classifyGlucose, GLUCOSE_RANGE_LABELS, type TargetRange } from '@/domain/glucose';
import { TREND_LABELS } from '@/domain/trend';
import type { LatestGlucose } from '@/services/today.service';

const TREND_ICONS = {
  up2: ArrowUp,
  up: ArrowUpRight,
  flat: ArrowRight,
  down: ArrowDownRight,
  down2: ArrowDown,
};

interface LatestGlucoseValueProps {
  latest: LatestGlucose;
  nowMs: number;
  target: TargetRange;
  formatter: Formatter;
}

export function LatestGlucoseValue({ latest, nowMs, target, formatter }: LatestGlucoseValueProps) {
  const { glucose, timeMs } = latest.reading;
  const sensor = latest.source === 'sensor' ? latest : null;
  const range = classifyGlucose(glucose, target);
  const value = formatter.formatGlucoseValue(glucose);
  const age = formatAge(timeMs, nowMs);
  const status = sensor?.isStale ? 'Out of date' : GLUCOSE_RANGE_LABELS[range];
  const change = sensor && sensor.changeMmol !== null ? sensor.changeMmol : null;
  const details = [
    formatter.glucoseUnitLabel,
    change === null ? null : formatter.formatGlucoseChange(change),
    sensor ? age : `Finger prick ${age}`,
  ].filter(Boolean);
  const spokenParts = [
    `Glucose ${value} ${formatter.glucoseUnitLabel}`,
    sensor?.trend && TREND_LABELS[sensor.trend],
    status,
    details.at(-1),
  ].filter(Boolean);

  const isCurrent = !isStaleTime(timeMs, nowMs);
  const currentTone = range === 'inRange' ? 'foreground' : range;
  // A finger prick is a record of its moment: it loses only the warning colour as it ages.
  const oldTone = sensor ? 'muted' : 'foreground';

  return (
    <View accessible role="group" aria-label={spokenParts.join(', ')} testID="latest-glucose">
      <View className="flex-row flex-wrap-reverse items-end justify-between gap-x-2">
        <View className="flex-row items-center gap-2">
          <Text
            variant={glucose.flag === 'normal' ? 'hero' : 'display'}
            tone={isCurrent ? currentTone : oldTone}
          >
            {value}
          </Text>
          {sensor?.trend && (
            <Icon icon={TREND_ICONS[sensor.trend]} tone={range} size={42} strokeWidth={2.5} />
          )}
        </View>
        <View>
          <Badge label={status} tone={sensor?.isStale ? 'muted' : range} />
        </View>
      </View>
      <Text variant="label" tone="muted" className="font-normal">
        {details.join(' · ')}
      </Text>
    </View>
  );
}
