import Activity from 'lucide-react-native/icons/activity';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatCount, formatDuration } from '@/domain/formatter';
import { classifyGlucose } from '@/domain/glucose';
import { getTargetRange } from '@/domain/profile';
import type { Episode } from '@/domain/statistics/episodes';
import { type GlucoseSummary, roundRangePercents } from '@/domain/statistics/summary';
import { MINUTE_MS } from '@/domain/time';
import { convertMgdlToMmol } from '@/domain/units';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

import { RowContent } from './RowContent';

const SINGLE_READING_MS = 5 * MINUTE_MS;
const OPEN_DAY_HINT = "Opens the day's chart and readings";

export function SensorSummaryRow({
  summary,
  onPress,
}: {
  summary: GlucoseSummary;
  onPress?: () => void;
}) {
  const formatter = useFormatter();
  const { readingCount, meanMgdl, rangePercents } = summary;
  return (
    <RowContent
      icon={Activity}
      tone="inRange"
      title="Sensor"
      details={[
        formatCount(readingCount, 'reading'),
        `average ${formatter.formatGlucose(convertMgdlToMmol(meanMgdl))}`,
      ]}
      value={formatter.formatNumber(roundRangePercents(rangePercents).inRange)}
      unit="% in range"
      accessibilityHint={onPress && OPEN_DAY_HINT}
      onPress={onPress}
    />
  );
}

export function SensorLowRow({ low, onPress }: { low: Episode; onPress?: () => void }) {
  const formatter = useFormatter();
  const range = classifyGlucose(low.extreme, getTargetRange(useProfile()));
  return (
    <RowContent
      icon={TriangleAlert}
      tone={range}
      title={
        low.durationMs <= SINGLE_READING_MS
          ? 'Low reading'
          : `Low for ${formatDuration(low.durationMs)}`
      }
      details={[formatter.formatTime(low), 'Sensor']}
      value={formatter.formatGlucoseValue(low.extreme)}
      unit={formatter.glucoseUnitLabel}
      valueTone={range}
      accessibilityHint={onPress && OPEN_DAY_HINT}
      onPress={onPress}
    />
  );
}
