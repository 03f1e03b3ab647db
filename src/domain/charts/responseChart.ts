import { formatCount, formatDuration } from '../formatter';
import { getEffectiveMgdl } from '../glucose';
import { MEAL_RESPONSE_MINUTES, READING_TOLERANCE_MINUTES } from '../statistics/mealGlucose';
import type { MealResponse, ResponsePoint } from '../statistics/mealResponse';
import { MINUTE_MS } from '../time';
import { type Chart, createTimeLabel, type Shape } from './drawing';
import {
  buildTracePath,
  createGlucoseFrame,
  createRangeDots,
  type GlucoseChartContext,
} from './glucoseFrame';
import type { GlucosePoint } from './glucosePlot';

// On this chart `timeMs` is the time since the meal.
const RESPONSE_RANGE = {
  startMs: -READING_TOLERANCE_MINUTES * MINUTE_MS,
  endMs: MEAL_RESPONSE_MINUTES * MINUTE_MS,
};

/** "At the meal", "10 min before" or "1 h 5 min after". */
function describeResponseTime({ minutes }: ResponsePoint): string {
  if (Math.abs(minutes) < 1) return 'At the meal';
  return `${formatDuration(Math.abs(minutes) * MINUTE_MS)} ${minutes < 0 ? 'before' : 'after'}`;
}

function listPlotPoints({ points }: MealResponse): GlucosePoint[] {
  return points.map(({ minutes, glucose }) => ({
    timeMs: minutes * MINUTE_MS,
    offsetMinutes: 0,
    glucose,
  }));
}

/** The first response is drawn in range colours and has the cursor; the others lie behind it. */
export function createResponseChart(
  responses: readonly MealResponse[],
  context: GlucoseChartContext,
): Chart {
  const { formatter, target } = context;
  const latest = responses[0]!;
  const earlier = responses.slice(1);
  const formatPoint = ({ glucose }: ResponsePoint) =>
    `${formatter.formatGlucoseValue(glucose)} ${formatter.glucoseUnitLabel}`;
  return {
    summary:
      earlier.length === 0
        ? `Glucose after this meal. Highest ${formatPoint(latest.peak)}, ${describeResponseTime(latest.peak)}.`
        : `Glucose in the 3 hours after ${formatCount(responses.length, 'meal')}.`,
    draw(size) {
      const valuesMgdl = responses.flatMap(({ points }) =>
        points.map((point) => getEffectiveMgdl(point.glucose)),
      );
      const frame = createGlucoseFrame(RESPONSE_RANGE, valuesMgdl, context, size);
      const { scales } = frame;
      const mealLine: Shape = {
        path: `M${scales.getX(0)} 8V${frame.plotSize.height}`,
        color: 'carbs',
        strokeWidth: 1.5,
      };
      const earlierCurves = earlier.map((response): Shape => ({
        path: buildTracePath(listPlotPoints(response), scales),
        color: 'muted',
        opacity: 0.45,
        strokeWidth: response.source === 'sensor' ? 1.5 : 6,
      }));
      const timeLabels = [0, 1, 2, 3].map((hour) =>
        createTimeLabel(
          hour === 0 ? 'Meal' : `${hour} h`,
          scales.getX(hour * 60 * MINUTE_MS),
          size,
        ),
      );
      return {
        shapes: [
          frame.band,
          ...frame.gridLines,
          mealLine,
          ...earlierCurves,
          ...createRangeDots(
            listPlotPoints(latest),
            scales,
            target,
            latest.source === 'sensor' ? 4.5 : 9,
          ),
        ],
        labels: [...frame.labels, ...timeLabels],
        stops: latest.points.map((point) => ({
          x: scales.getX(point.minutes * MINUTE_MS),
          y: scales.getY(getEffectiveMgdl(point.glucose)),
          title: formatPoint(point),
          detail: describeResponseTime(point),
        })),
      };
    },
  };
}
