import type { RouteTable } from '@/navigation/routeTable';

import { AlertHistoryScreen } from './AlertHistory.screen';
import { AlertsScreen } from './Alerts.screen';

export type AlertsRouteParams = { Alerts: undefined; AlertHistory: undefined };

export const alertsRoutes: RouteTable<AlertsRouteParams> = {
  Alerts: AlertsScreen,
  AlertHistory: AlertHistoryScreen,
};
