import type { RouteTable } from '@/navigation/routeTable';

export type DataRouteParams = Record<never, undefined>;

export const dataRoutes: RouteTable<DataRouteParams> = {};
