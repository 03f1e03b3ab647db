import type { RouteTable } from '@/navigation/routeTable';

import { DayScreen } from './Day.screen';
import { DayReadingsScreen } from './DayReadings.screen';

export type DayRouteParams = {
  Day: { dayIndex: number };
  DayReadings: { dayIndex: number };
};

export const dayRoutes: RouteTable<DayRouteParams> = {
  Day: DayScreen,
  DayReadings: DayReadingsScreen,
};
