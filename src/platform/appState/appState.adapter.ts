import { AppState } from 'react-native';

import type { AppStateMonitor } from './appState';

export const nativeAppState: AppStateMonitor = {
  getState() {
    const { currentState } = AppState;
    return currentState === 'active' || currentState === 'inactive' ? currentState : 'background';
  },
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
