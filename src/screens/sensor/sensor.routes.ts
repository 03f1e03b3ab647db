import type { SourceSelection } from '@/domain/sensor';
import type { RouteTable } from '@/navigation/routeTable';

import { ChangeSourceScreen } from './ChangeSource.screen';
import { SensorScreen } from './Sensor.screen';
import { SourceSetupScreen } from './SourceSetup.screen';

export type SensorRouteParams = {
  Sensor: undefined;
  ChangeSource: undefined;
  SourceSetup: { kind: SourceSelection['kind'] };
};

export const sensorRoutes: RouteTable<SensorRouteParams> = {
  Sensor: SensorScreen,
  ChangeSource: ChangeSourceScreen,
  SourceSetup: SourceSetupScreen,
};
