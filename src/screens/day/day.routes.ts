import type { RouteTable } from '@/navigation/routeTable';

export type DayRouteParams = Record<never, undefined>;

export const dayRoutes: RouteTable<DayRouteParams> = {};
