import { getTargetRange } from '@/domain/profile';
import { calculateInsights, type DiaryReader, type Insights } from '@/domain/statistics/insights';

import type { ServiceContext } from '../serviceContext';

/** Calculates the last `dayCount` days from storage. The screens and the report both use this. */
export function loadInsights(context: ServiceContext, dayCount: number): Insights {
  const { adapters, repository, profile } = context;
  const diary: DiaryReader = {
    readSensorSeries: (range) => repository.readings.readSeries(range),
    listEntries: (range) => repository.entries.listInRange(range),
    listLabResults: () => repository.entries.listLabResults(),
  };
  return calculateInsights(diary, {
    dayCount,
    nowMs: adapters.clock.getTimeMs(),
    timeZone: adapters.clock,
    target: getTargetRange(profile.getSettings()),
  });
}
