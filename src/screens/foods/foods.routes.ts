import type { RouteTable } from '@/navigation/routeTable';

export type FoodsRouteParams = Record<never, undefined>;

export const foodsRoutes: RouteTable<FoodsRouteParams> = {};
