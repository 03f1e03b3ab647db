import type { RouteTable } from '@/navigation/routeTable';

import { PrivacyScreen } from './Privacy.screen';

export type PrivacyRouteParams = { Privacy: undefined };

export const privacyRoutes: RouteTable<PrivacyRouteParams> = { Privacy: PrivacyScreen };
