import type { RouteTable } from '@/navigation/routeTable';

import { BackupScreen } from './Backup.screen';
import { EraseScreen } from './Erase.screen';
import { ExportScreen } from './Export.screen';
import { ImportScreen } from './Import.screen';
import { RestoreScreen } from './Restore.screen';

export type DataRouteParams = {
  Import: undefined;
  Export: undefined;
  Backup: undefined;
  Restore: undefined;
  Erase: undefined;
};

export const dataRoutes: RouteTable<DataRouteParams> = {
  Import: ImportScreen,
  Export: ExportScreen,
  Backup: BackupScreen,
  Restore: RestoreScreen,
  Erase: EraseScreen,
};
