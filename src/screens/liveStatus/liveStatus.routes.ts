import type { RouteTable } from '@/navigation/routeTable';

import { LiveStatusScreen } from './LiveStatus.screen';

export type LiveStatusRouteParams = { LiveStatus: undefined };

export const liveStatusRoutes: RouteTable<LiveStatusRouteParams> = {
  LiveStatus: LiveStatusScreen,
};
