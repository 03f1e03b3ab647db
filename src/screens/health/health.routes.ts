import type { RouteTable } from '@/navigation/routeTable';

export type HealthRouteParams = Record<never, undefined>;

export const healthRoutes: RouteTable<HealthRouteParams> = {};
