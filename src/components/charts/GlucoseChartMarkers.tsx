import { View } from 'react-native';

import type { GlucoseScales } from '@/domain/charts/glucosePlot';
import { mergeMarkers } from '@/domain/charts/markers';
import type { TimedAmount } from '@/domain/charts/timeline';
import type { Formatter } from '@/domain/formatter';

import { Text } from '../Text';
import { TONE_CLASSES } from '../theme';
import { AxisLabel, FIXED_TEXT_PROPS } from './AxisLabel';

export const MARKER_ROW_HEIGHT = 23;
const MARKER_WIDTH = 36;

interface GlucoseChartMarkersProps {
  events: readonly TimedAmount[];
  label: string;
  tone: 'carbs' | 'insulin';
  scales: GlucoseScales;
  plotWidth: number;
  width: number;
  formatter: Formatter;
}

/** One row of amounts under the plot. */
export function GlucoseChartMarkers(props: GlucoseChartMarkersProps) {
  const { events, label, tone, scales, plotWidth, width, formatter } = props;
  const markers = mergeMarkers(
    events.map(({ timeMs, amount }) => ({
      x: Math.min(Math.max(scales.getX(timeMs), MARKER_WIDTH / 2), plotWidth - MARKER_WIDTH / 3),
      amount,
    })),
    MARKER_WIDTH,
  );
  return (
    <View style={{ height: MARKER_ROW_HEIGHT }}>
      {markers.map(({ x, amount }) => (
        <View
          key={x}
          className="absolute inset-y-0 items-center justify-center"
          style={{ left: x - MARKER_WIDTH, width: 2 * MARKER_WIDTH }}
        >
          <View className={`min-w-6 items-center rounded-full px-1 ${TONE_CLASSES[tone].tint}`}>
            <Text variant="caption" tone={tone} {...FIXED_TEXT_PROPS} className="font-medium">
              {formatter.formatNumber(amount, tone === 'carbs' ? 0 : 1)}
            </Text>
          </View>
        </View>
      ))}
      <AxisLabel text={label} x={width} y={MARKER_ROW_HEIGHT / 2} anchor="end" />
    </View>
  );
}
