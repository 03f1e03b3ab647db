import type { RouteTable } from '@/navigation/routeTable';

export type MedicationsRouteParams = Record<never, undefined>;

export const medicationsRoutes: RouteTable<MedicationsRouteParams> = {};
