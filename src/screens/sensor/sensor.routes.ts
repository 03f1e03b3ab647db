import type { RouteTable } from '@/navigation/routeTable';

export type SensorRouteParams = Record<never, undefined>;

export const sensorRoutes: RouteTable<SensorRouteParams> = {};
