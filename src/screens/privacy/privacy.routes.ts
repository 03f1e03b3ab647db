import type { RouteTable } from '@/navigation/routeTable';

export type PrivacyRouteParams = Record<never, undefined>;

export const privacyRoutes: RouteTable<PrivacyRouteParams> = {};
