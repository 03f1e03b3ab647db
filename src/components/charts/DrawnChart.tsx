import { memo, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import {
  type Chart,
  type Drawing,
  findCursorStop,
  type Size,
  TIME_AXIS_HEIGHT,
} from '@/domain/charts/drawing';

import { useThemeColors } from '../theme';
import { AxisLabel } from './AxisLabel';
import { ChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';

const MAX_CURSOR_DISTANCE = 28;

const DrawingView = memo(function DrawingView({
  drawing,
  width,
  height,
}: Size & { drawing: Drawing }) {
  const colors = useThemeColors();
  return (
    <>
      <Svg width={width} height={height}>
        {drawing.shapes.map(({ path, color, opacity, strokeWidth, isDashed }, index) => (
          <Path
            key={index}
            d={path}
            opacity={opacity}
            fill={strokeWidth ? 'none' : colors[color]}
            stroke={strokeWidth ? colors[color] : 'none'}
            strokeWidth={strokeWidth}
            strokeDasharray={isDashed ? '3 4' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {drawing.labels.map((label, index) => (
        <AxisLabel key={index} {...label} />
      ))}
    </>
  );
});

/** Draws once per width, so that a moving cursor repeats no geometry. */
function createDrawingCache(chart: Chart, height: number): (width: number) => Drawing {
  const drawingsByWidth = new Map<number, Drawing>();
  return (width) => {
    if (!drawingsByWidth.has(width)) drawingsByWidth.set(width, chart.draw({ width, height }));
    return drawingsByWidth.get(width)!;
  };
}

/** Renders a chart of `domain/charts`, with its spoken summary and the touch cursor. */
export function DrawnChart({ chart, height }: { chart: Chart; height: number }) {
  const getDrawing = useMemo(() => createDrawingCache(chart, height), [chart, height]);

  function renderCursor(x: number, width: number) {
    const stop = findCursorStop(getDrawing(width).stops, x, MAX_CURSOR_DISTANCE);
    const position = stop ?? { x: Math.min(Math.max(x, 0), width), title: 'No data' };
    return <ChartCursor {...position} width={width} height={height - TIME_AXIS_HEIGHT} />;
  }

  return (
    <ChartFrame height={height} summary={chart.summary} renderCursor={renderCursor}>
      {(width) => <DrawingView drawing={getDrawing(width)} width={width} height={height} />}
    </ChartFrame>
  );
}
