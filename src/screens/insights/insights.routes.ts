import type { RouteTable } from '@/navigation/routeTable';

export type InsightsRouteParams = Record<never, undefined>;

export const insightsRoutes: RouteTable<InsightsRouteParams> = {};
