import type { RouteTable } from '@/navigation/routeTable';

export type LiveStatusRouteParams = Record<never, undefined>;

export const liveStatusRoutes: RouteTable<LiveStatusRouteParams> = {};
