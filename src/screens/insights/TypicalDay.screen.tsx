import { ChartCard, Screen } from '@/components';
import { ChartLegend, type LegendItem } from '@/components/charts/ChartLegend';
import { formatHourSpan, PROFILE_BAND_OPACITIES } from '@/domain/charts/timeOfDayCharts';
import { describeSource, formatMgdl, formatMgdlSpan } from '@/domain/statistics/descriptions';
import {
  hasPercentiles,
  MIN_PROFILE_DAY_COUNT,
  type ProfileHour,
} from '@/domain/statistics/hourlyProfile';
import { useFormatter } from '@/stores/useFormatter';

import { FigureList, FigureRow } from './components/FigureRow';
import { Footnote } from './components/Footnote';
import { NoSensorCard } from './components/NoSensorCard';
import { PeriodSelector } from './components/PeriodSelector';
import { ProfileChart } from './components/TimeOfDayCards';
import { useInsights } from './hooks/useInsights';

const LEGEND_ITEMS: LegendItem[] = [
  { label: 'Median', color: 'foreground' },
  {
    label: '25th–75th',
    color: 'insulin',
    opacity: PROFILE_BAND_OPACITIES.inner + PROFILE_BAND_OPACITIES.outer,
  },
  { label: '5th–95th percentile', color: 'insulin', opacity: PROFILE_BAND_OPACITIES.outer },
];

function HourRow({ hour, percentiles }: Pick<ProfileHour, 'percentiles'> & { hour: number }) {
  const formatter = useFormatter();
  const label = formatHourSpan(hour, formatter);
  if (!percentiles) return <FigureRow label={label} value="Not enough data" isPlaceholder />;
  const { p5, p25, p50, p75, p95 } = percentiles;
  return (
    <FigureRow
      label={label}
      explanation={`Half within ${formatMgdlSpan(p25, p75, formatter)}\nMost within ${formatMgdlSpan(p5, p95, formatter)}`}
      value={formatMgdl(p50, formatter)}
      unit={formatter.glucoseUnitLabel}
    />
  );
}

export function TypicalDayScreen() {
  const { glucose, period, target } = useInsights();
  const hours = glucose?.sensor?.hours;
  const hasProfile = hours !== undefined && hasPercentiles(hours);
  return (
    <Screen title="Typical day">
      <PeriodSelector />
      {glucose && hours ? (
        <ChartCard title="Glucose profile" caption={describeSource(glucose)}>
          <ProfileChart hours={hours} target={target} height={260} />
          {hasProfile && <ChartLegend items={LEGEND_ITEMS} />}
        </ChartCard>
      ) : (
        <NoSensorCard period={period} />
      )}
      {hasProfile && (
        <>
          <Footnote>
            {`All days laid over each other: half of the readings fall in the inner band, and nine in ten in the outer one. An hour with fewer than ${MIN_PROFILE_DAY_COUNT} days of readings stays empty.`}
          </Footnote>
          <ChartCard title="Hour by hour" caption="Median">
            <FigureList>
              {hours.map(({ percentiles }, hour) => (
                <HourRow key={hour} hour={hour} percentiles={percentiles} />
              ))}
            </FigureList>
          </ChartCard>
        </>
      )}
    </Screen>
  );
}
