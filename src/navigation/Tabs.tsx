import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DiaryScreen } from '@/screens/diary/Diary.screen';
import { InsightsScreen } from '@/screens/insights/Insights.screen';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { TodayScreen } from '@/screens/today/Today.screen';
import { useServices } from '@/stores/ServicesContext';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  const { logError } = useServices().adapters;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      // A tab that keeps failing must not block adding an entry or making a backup.
      screenLayout={({ children }) => (
        <ErrorBoundary logError={logError} retryLabel="Try again">
          {children}
        </ErrorBoundary>
      )}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
