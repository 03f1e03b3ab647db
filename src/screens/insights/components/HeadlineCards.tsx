import { CardRow, StatCard } from '@/components';
import { formatCount, type Formatter } from '@/domain/formatter';
import { describeMeanChange, formatMgdl } from '@/domain/statistics/descriptions';
import type { GlucoseInsights } from '@/domain/statistics/glucoseInsights';
import { MAX_CV_GOAL_PERCENT } from '@/domain/statistics/goals';
import type { Insights } from '@/domain/statistics/insights';
import { getLocalDayIndex } from '@/domain/time';
import { useAppNavigation } from '@/navigation/navigation';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

import { A1cCard } from './A1cCard';

const MAX_DAYS_WITHOUT_YEAR = 330;

function describeAverage({ change, sensor }: GlucoseInsights, formatter: Formatter): string {
  if (change) return `${describeMeanChange(change, formatter)} vs previous`;
  return sensor ? 'From the sensor' : 'From finger pricks';
}

function describeLatestLab({ a1c, period }: Insights, formatter: Formatter): string {
  const labResult = a1c.labResults.at(-1);
  if (!labResult) return 'Sensor, last 14 days';
  const dayIndex = getLocalDayIndex(labResult);
  const date = formatter.formatDate(
    dayIndex,
    period.lastDayIndex - dayIndex < MAX_DAYS_WITHOUT_YEAR ? 'dayMonth' : 'dayMonthYear',
  );
  return `Lab ${formatter.formatA1c(labResult.percent)} ${formatter.a1cUnitLabel}, ${date}`;
}

/** The figure that stands beside the average when HbA1c has a card of its own. */
function getCompanionStat({ glucose, manual, period }: Insights, formatter: Formatter) {
  const cvPercent = glucose?.sensor?.cvPercent ?? null;
  if (cvPercent !== null) {
    const caption = `Goal: at most ${MAX_CV_GOAL_PERCENT} %`;
    return { label: 'Variability', value: formatter.formatFixed(cvPercent, 1), unit: '%', caption };
  }
  const fasting = manual.contexts.find((group) => group.key === 'fasting');
  if (fasting) {
    const value = formatter.formatGlucose(fasting.meanMmol);
    const caption = formatCount(fasting.readingCount, 'finger prick');
    return { label: 'Fasting average', value, unit: formatter.glucoseUnitLabel, caption };
  }
  const value = formatter.formatNumber(glucose?.summary.readingCount ?? 0);
  return { label: 'Readings', value, caption: `In ${period.dayCount} days` };
}

/** The average and HbA1c. A type 1 estimate fits beside the average; other cases need a full card. */
export function HeadlineCards({ insights }: { insights: Insights }) {
  const { glucose, a1c } = insights;
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const compactEstimate = useProfile().diabetesType === 1 && glucose ? a1c.estimatePercent : null;
  const openGlucose = () => navigation.navigate('GlucoseDetail');
  const openA1c = () => navigation.navigate('A1cDetail');
  return (
    <>
      {glucose && (
        <CardRow>
          <StatCard
            label="Average glucose"
            value={formatMgdl(glucose.summary.meanMgdl, formatter)}
            unit={formatter.glucoseUnitLabel}
            caption={describeAverage(glucose, formatter)}
            onPress={openGlucose}
          />
          {compactEstimate === null ? (
            <StatCard {...getCompanionStat(insights, formatter)} onPress={openGlucose} />
          ) : (
            <StatCard
              label="HbA1c estimate"
              value={formatter.formatA1c(compactEstimate)}
              unit={formatter.a1cUnitLabel}
              caption={describeLatestLab(insights, formatter)}
              onPress={openA1c}
            />
          )}
        </CardRow>
      )}
      {compactEstimate === null && <A1cCard a1c={a1c} onPress={openA1c} />}
    </>
  );
}
