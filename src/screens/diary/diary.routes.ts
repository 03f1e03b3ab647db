import type { RouteTable } from '@/navigation/routeTable';

export type DiaryRouteParams = Record<never, undefined>;

export const diaryRoutes: RouteTable<DiaryRouteParams> = {};
