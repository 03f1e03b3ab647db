import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useUniwind } from 'uniwind';
import { useThemeColors } from '@/components';
import { OverlayHost } from '@/components/OverlayHost';
import { useAlertNavigation } from '@/screens/alerts/useAlertNavigation';
import { EntrySheet } from '@/screens/entry/Entry.sheet';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { usePrivacyIntent } from '@/screens/privacy/usePrivacyIntent';
import { useReminderNavigation } from '@/screens/reminders/useReminderNavigation';
import type { Services } from '@/services/services';
import { useQuery } from '@/stores/useQuery';
import { navigationRef } from './navigation';
import { featureRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with a chart's cursor.
  fullScreenGestureEnabled: false,
};

const queryHasProfile = (services: Services) => services.profile.state.getState() !== null;

/**
 * Onboarding and the tabs share a route, so that a screen which creates the profile, such as
 * restore, still has a route to return to.
 */
function FirstRoute() {
  return useQuery(queryHasProfile, ['profile']) ? <Tabs /> : <OnboardingScreen />;
}

/** Navigates in response to notifications and system intents. */
function ExternalNavigation() {
  useAlertNavigation();
  useReminderNavigation();
  usePrivacyIntent();
  return null;
}

function useNavigationTheme() {
  const { theme } = useUniwind();
  const { background, surface } = useThemeColors();
  return useMemo(() => {
    const baseTheme = theme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, card: surface } };
  }, [theme, background, surface]);
}

export function RootNavigator() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={FirstRoute} />
          {Object.entries(featureRoutes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        <EntrySheet />
        {isReady && <ExternalNavigation />}
      </OverlayHost>
    </NavigationContainer>
  );
}
