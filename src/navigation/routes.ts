import type { NavigatorScreenParams } from '@react-navigation/native';
import { alertsRoutes, type AlertsRouteParams } from '@/screens/alerts/alerts.routes';
import { dataRoutes, type DataRouteParams } from '@/screens/data/data.routes';
import { dayRoutes, type DayRouteParams } from '@/screens/day/day.routes';
import { diaryRoutes, type DiaryRouteParams } from '@/screens/diary/diary.routes';
import { foodsRoutes, type FoodsRouteParams } from '@/screens/foods/foods.routes';
import { healthRoutes, type HealthRouteParams } from '@/screens/health/health.routes';
import { insightsRoutes, type InsightsRouteParams } from '@/screens/insights/insights.routes';
import {
  liveStatusRoutes,
  type LiveStatusRouteParams,
} from '@/screens/liveStatus/liveStatus.routes';
import {
  medicationsRoutes,
  type MedicationsRouteParams,
} from '@/screens/medications/medications.routes';
import { privacyRoutes, type PrivacyRouteParams } from '@/screens/privacy/privacy.routes';
import { remindersRoutes, type RemindersRouteParams } from '@/screens/reminders/reminders.routes';
import { sensorRoutes, type SensorRouteParams } from '@/screens/sensor/sensor.routes';
import { settingsRoutes, type SettingsRouteParams } from '@/screens/settings/settings.routes';
import type { RouteTable } from './routeTable';

export type TabParamList = {
  Today: undefined;
  Diary: undefined;
  Insights: undefined;
  Settings: undefined;
};

type FeatureRouteParams = AlertsRouteParams &
  DataRouteParams &
  DayRouteParams &
  DiaryRouteParams &
  FoodsRouteParams &
  HealthRouteParams &
  InsightsRouteParams &
  LiveStatusRouteParams &
  MedicationsRouteParams &
  PrivacyRouteParams &
  RemindersRouteParams &
  SensorRouteParams &
  SettingsRouteParams;

export type RootStackParamList = FeatureRouteParams & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export const featureRoutes: RouteTable<FeatureRouteParams> = {
  ...alertsRoutes,
  ...dataRoutes,
  ...dayRoutes,
  ...diaryRoutes,
  ...foodsRoutes,
  ...healthRoutes,
  ...insightsRoutes,
  ...liveStatusRoutes,
  ...medicationsRoutes,
  ...privacyRoutes,
  ...remindersRoutes,
  ...sensorRoutes,
  ...settingsRoutes,
};
