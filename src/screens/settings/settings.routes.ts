import type { RouteTable } from '@/navigation/routeTable';

export type SettingsRouteParams = Record<never, undefined>;

export const settingsRoutes: RouteTable<SettingsRouteParams> = {};
