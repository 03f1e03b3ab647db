import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { useServices } from '@/stores/ServicesContext';

import type { TabParamList } from './routes';

const PRELOADED_TABS: (keyof TabParamList)[] = ['Diary', 'Insights', 'Settings'];
const PRELOAD_INTERVAL_MS = 1000;

/** Mounts the other tabs one by one after launch, so that no first visit waits for a mount. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  const { clock } = useServices().adapters;
  useEffect(() => {
    const cancelTimers = PRELOADED_TABS.map((name, index) =>
      clock.setTimer(() => preloadTab(navigation, name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => cancelTimers.forEach((cancelTimer) => cancelTimer());
  }, [clock, navigation]);
}

function preloadTab(navigation: BottomTabBarProps['navigation'], name: string): void {
  const { routes, index } = navigation.getState();
  if (routes[index]?.name !== name) navigation.preload(name);
}
