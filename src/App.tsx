import '../global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

import { UiProvider } from '@/components/UiProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppLockGate } from '@/screens/lock/AppLockGate';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import { RecoveryScreen } from '@/screens/recovery/Recovery.screen';
import type { Application } from '@/services/application';
import { ServicesContext } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';
import { useServiceState } from '@/stores/useServiceState';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  application: Application;
}

function StoredTheme() {
  const { theme } = useProfile();
  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
  return null;
}

function AppContent({ application }: AppProps) {
  const startup = useServiceState(application.startup);
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void application.openDiary();
    else void SplashScreen.hideAsync();
  }, [application, isLoading]);

  if (startup.status === 'loading') return null;
  if (startup.status !== 'ready') {
    return <RecoveryScreen application={application} problem={startup.status} />;
  }
  return (
    <ServicesContext value={startup.services}>
      <StoredTheme />
      <AppLockGate>
        <ErrorBoundary logError={application.adapters.logError} retryLabel="Back to Today">
          <RootNavigator />
        </ErrorBoundary>
      </AppLockGate>
    </ServicesContext>
  );
}

export function App({ application }: AppProps) {
  return (
    <UiProvider>
      <AppContent application={application} />
    </UiProvider>
  );
}
