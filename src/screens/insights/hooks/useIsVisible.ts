import { useIsFocused } from '@react-navigation/native';

import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

/** False on another tab, under another screen, and while the app is in the background. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const appVisibility = useServiceState(useServices().adapters.appState);
  return isFocused && appVisibility !== 'background';
}
