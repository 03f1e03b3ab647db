import type { RouteTable } from '@/navigation/routeTable';

export type RemindersRouteParams = Record<never, undefined>;

export const remindersRoutes: RouteTable<RemindersRouteParams> = {};
