import { memo } from 'react';

import { ChartCard } from '@/components';
import type { Insights } from '@/domain/statistics/insights';
import { useAppNavigation } from '@/navigation/navigation';
import { useProfile } from '@/stores/useProfile';

import { BodyCards } from './BodyCards';
import { EpisodesCard } from './EpisodesCard';
import { HeadlineCards } from './HeadlineCards';
import { IntakeCard } from './IntakeCard';
import { MoreInsights } from './MoreInsights';
import { NoGlucoseCard } from './NoGlucoseCard';
import { RatioCard } from './RatioCard';
import { TimeInRangeCard } from './TimeInRangeCard';
import { FingerPricksCard, ProfileChart } from './TimeOfDayCards';

/** Memoised, so that a change of focus alone renders no chart again. */
export const InsightsCards = memo(function InsightsCards({ insights }: { insights: Insights }) {
  const { glucose, period, target, ratios, intake } = insights;
  const { navigate } = useAppNavigation();
  const hasRatioCard = useProfile().usesInsulin || intake.bolusUnits.mean !== null;
  return (
    <>
      {glucose ? (
        <TimeInRangeCard glucose={glucose} onPress={() => navigate('GlucoseDetail')} />
      ) : (
        <NoGlucoseCard period={period} />
      )}
      <HeadlineCards insights={insights} />
      {glucose?.sensor && (
        <ChartCard title="Typical day" onPress={() => navigate('TypicalDay')}>
          <ProfileChart hours={glucose.sensor.hours} target={target} height={160} />
        </ChartCard>
      )}
      {glucose && !glucose.sensor && (
        <FingerPricksCard insights={insights} onPress={() => navigate('FingerPricks')} />
      )}
      {hasRatioCard && <RatioCard ratios={ratios} />}
      <BodyCards insights={insights} />
      {glucose?.sensor && (
        <EpisodesCard sensor={glucose.sensor} onPress={() => navigate('Episodes')} />
      )}
      <IntakeCard intake={intake} onPress={() => navigate('IntakeDetail')} />
      <MoreInsights insights={insights} />
    </>
  );
});
