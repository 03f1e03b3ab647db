import type { RouteTable } from '@/navigation/routeTable';

import { RemindersScreen } from './Reminders.screen';

export type RemindersRouteParams = { Reminders: undefined };

export const remindersRoutes: RouteTable<RemindersRouteParams> = { Reminders: RemindersScreen };
