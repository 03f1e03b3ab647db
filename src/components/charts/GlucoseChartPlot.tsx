import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { buildDotPaths, type GlucosePoint, type GlucoseScales } from '@/domain/charts/glucosePlot';
import type { GlucoseTimeline } from '@/domain/charts/timeline';
import {
  classifyGlucose,
  getEffectiveMgdl,
  GLUCOSE_RANGES,
  type TargetRange,
} from '@/domain/glucose';
import { HOUR_MS } from '@/domain/time';

import { useThemeColors } from '../theme';

interface GlucoseChartPlotProps {
  timeline: GlucoseTimeline;
  scales: GlucoseScales;
  target: TargetRange;
  plotWidth: number;
  width: number;
  height: number;
  isLive: boolean;
}

/** Sensor readings are small dots, so gaps stay visible. Finger pricks are large rings. */
export function GlucoseChartPlot(props: GlucoseChartPlotProps) {
  const { timeline, scales, target, plotWidth, width, height, isLive } = props;
  const colors = useThemeColors();
  const dotPaths = buildDotPaths(timeline.readings, scales, target);
  const dotSize = timeline.range.endMs - timeline.range.startMs > 7 * HOUR_MS ? 3 : 4.5;
  const bandTop = scales.getY(target.highMgdl);
  const upperGridY = scales.getY(Math.max(...scales.gridValuesMgdl));
  const currentReading = isLive ? timeline.readings.at(-1) : undefined;

  const getCenter = ({ timeMs, glucose }: GlucosePoint) => ({
    cx: scales.getX(timeMs),
    cy: scales.getY(getEffectiveMgdl(glucose)),
  });
  const getFill = ({ glucose }: GlucosePoint) => colors[`${classifyGlucose(glucose, target)}Fill`];

  return (
    <Svg width={width} height={height}>
      <Rect
        y={bandTop}
        width={plotWidth}
        height={scales.getY(target.lowMgdl) - bandTop}
        rx={6}
        fill={colors.inRangeFill}
        fillOpacity={0.12}
      />
      <Line
        x2={plotWidth}
        y1={upperGridY}
        y2={upperGridY}
        stroke={colors.separator}
        strokeDasharray="3 4"
      />
      {GLUCOSE_RANGES.filter((range) => dotPaths[range] !== '').map((range) => (
        <Path
          key={range}
          d={dotPaths[range]}
          stroke={colors[`${range}Fill`]}
          strokeWidth={dotSize}
          strokeLinecap="round"
        />
      ))}
      {timeline.fingerPricks.map((entry) => (
        <Circle
          key={entry.id}
          {...getCenter(entry)}
          r={4.5}
          fill={colors.surface}
          stroke={getFill(entry)}
          strokeWidth={3}
        />
      ))}
      {currentReading && (
        <>
          <Circle
            {...getCenter(currentReading)}
            r={8}
            fill={getFill(currentReading)}
            opacity={0.25}
          />
          <Circle {...getCenter(currentReading)} r={4} fill={getFill(currentReading)} />
        </>
      )}
    </Svg>
  );
}
