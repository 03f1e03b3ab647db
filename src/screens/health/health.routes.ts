import type { RouteTable } from '@/navigation/routeTable';

import { HealthScreen } from './Health.screen';

export type HealthRouteParams = { Health: undefined };

export const healthRoutes: RouteTable<HealthRouteParams> = { Health: HealthScreen };
