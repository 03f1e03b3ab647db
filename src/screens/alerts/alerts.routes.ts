import type { RouteTable } from '@/navigation/routeTable';

export type AlertsRouteParams = Record<never, undefined>;

export const alertsRoutes: RouteTable<AlertsRouteParams> = {};
