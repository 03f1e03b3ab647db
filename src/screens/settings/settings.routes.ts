import type { RouteTable } from '@/navigation/routeTable';

import { AboutScreen } from './About.screen';
import { AppearanceScreen } from './Appearance.screen';
import { InsulinsScreen } from './Insulins.screen';
import { ProfileScreen } from './Profile.screen';
import { ThresholdsScreen } from './Thresholds.screen';
import { UnitsScreen } from './Units.screen';

export type SettingsRouteParams = {
  About: undefined;
  Appearance: undefined;
  Insulins: undefined;
  Profile: undefined;
  Thresholds: undefined;
  Units: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  About: AboutScreen,
  Appearance: AppearanceScreen,
  Insulins: InsulinsScreen,
  Profile: ProfileScreen,
  Thresholds: ThresholdsScreen,
  Units: UnitsScreen,
};
