import type { MealBlock } from '@/domain/time';
import type { RouteTable } from '@/navigation/routeTable';

import { A1cDetailScreen } from './A1cDetail.screen';
import { ActivityTrendsScreen } from './ActivityTrends.screen';
import { CalendarScreen } from './Calendar.screen';
import { EpisodesScreen } from './Episodes.screen';
import { FingerPricksScreen } from './FingerPricks.screen';
import { GlucoseDetailScreen } from './GlucoseDetail.screen';
import { IntakeDetailScreen } from './IntakeDetail.screen';
import { RatioDetailScreen } from './RatioDetail.screen';
import { ReportScreen } from './Report.screen';
import { TypicalDayScreen } from './TypicalDay.screen';

export type InsightsRouteParams = {
  A1cDetail: undefined;
  ActivityTrends: undefined;
  Calendar: undefined;
  Episodes: undefined;
  FingerPricks: undefined;
  GlucoseDetail: undefined;
  IntakeDetail: undefined;
  RatioDetail: { block: MealBlock };
  Report: undefined;
  TypicalDay: undefined;
};

export const insightsRoutes: RouteTable<InsightsRouteParams> = {
  A1cDetail: A1cDetailScreen,
  ActivityTrends: ActivityTrendsScreen,
  Calendar: CalendarScreen,
  Episodes: EpisodesScreen,
  FingerPricks: FingerPricksScreen,
  GlucoseDetail: GlucoseDetailScreen,
  IntakeDetail: IntakeDetailScreen,
  RatioDetail: RatioDetailScreen,
  Report: ReportScreen,
  TypicalDay: TypicalDayScreen,
};
