import { useMemo } from 'react';

import { createGlucoseScales, findNearestPoint } from '@/domain/charts/glucosePlot';
import { listHourTicks } from '@/domain/charts/timeAxis';
import { describeTimeline, type GlucoseTimeline } from '@/domain/charts/timeline';
import type { Formatter } from '@/domain/formatter';
import { getEffectiveMgdl, type TargetRange } from '@/domain/glucose';
import { convertMgdlToMmol } from '@/domain/units';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { ChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { GlucoseChartMarkers, MARKER_ROW_HEIGHT } from './GlucoseChartMarkers';
import { GlucoseChartPlot } from './GlucoseChartPlot';

const PLOT_HEIGHT = 156;
const VALUE_AXIS_WIDTH = 36;
const CURSOR_SNAP_DISTANCE = 24;
const HALF_TIME_LABEL_WIDTH = 18;

interface GlucoseChartProps {
  timeline: GlucoseTimeline;
  target: TargetRange;
  formatter: Formatter;
  /** Marks the last sensor reading as the current one. */
  isLive?: boolean;
}

/** Glucose over time, with the target band and rows for carbohydrates, boluses and basal. */
export function GlucoseChart({ timeline, target, formatter, isLive = false }: GlucoseChartProps) {
  const { range, timeZone, readings, fingerPricks, carbs, boluses, basals } = timeline;
  const points = useMemo(() => [...readings, ...fingerPricks], [readings, fingerPricks]);
  const markerRows = [
    { label: 'g', tone: 'carbs' as const, events: carbs },
    { label: 'u', tone: 'insulin' as const, events: boluses },
    { label: 'basal', tone: 'insulin' as const, events: basals },
  ].filter((row) => row.events.length > 0);
  const timeAxisTop = PLOT_HEIGHT + markerRows.length * MARKER_ROW_HEIGHT + 4;

  const createScales = (width: number) =>
    createGlucoseScales({
      range,
      points,
      target,
      width: width - VALUE_AXIS_WIDTH,
      height: PLOT_HEIGHT,
    });

  const renderChart = (width: number) => {
    const scales = createScales(width);
    const plotWidth = width - VALUE_AXIS_WIDTH;
    return (
      <>
        <GlucoseChartPlot
          {...{ timeline, scales, target, plotWidth, width, isLive }}
          height={PLOT_HEIGHT}
        />
        {scales.gridValuesMgdl.map((valueMgdl) => (
          <AxisLabel
            key={valueMgdl}
            text={formatter.formatGlucose(convertMgdlToMmol(valueMgdl))}
            x={width}
            y={scales.getY(valueMgdl)}
            anchor="end"
          />
        ))}
        {markerRows.map((row) => (
          <GlucoseChartMarkers
            key={row.label}
            {...row}
            {...{ scales, plotWidth, width, formatter }}
          />
        ))}
        {listHourTicks(range, timeZone).map(({ timeMs, hour }) => {
          const x = scales.getX(timeMs);
          if (x < HALF_TIME_LABEL_WIDTH) return null;
          return (
            <AxisLabel
              key={timeMs}
              text={formatter.formatHour(hour)}
              x={x}
              y={timeAxisTop + AXIS_LABEL_HEIGHT / 2}
            />
          );
        })}
      </>
    );
  };

  const renderCursor = (x: number, width: number) => {
    const scales = createScales(width);
    const point = findNearestPoint(points, scales.getX, x, CURSOR_SNAP_DISTANCE);
    if (!point) return null;
    return (
      <ChartCursor
        x={scales.getX(point.timeMs)}
        y={scales.getY(getEffectiveMgdl(point.glucose))}
        width={width}
        height={PLOT_HEIGHT}
        title={`${formatter.formatGlucoseValue(point.glucose)} ${formatter.glucoseUnitLabel}`}
        detail={formatter.formatTime(point)}
      />
    );
  };

  return (
    <ChartFrame
      testID="glucose-chart"
      height={timeAxisTop + AXIS_LABEL_HEIGHT}
      summary={describeTimeline(timeline, formatter)}
      renderCursor={renderCursor}
    >
      {renderChart}
    </ChartFrame>
  );
}
