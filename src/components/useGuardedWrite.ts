import { useServices } from '@/stores/ServicesContext';

import { showToast } from './overlays';

/** Returns a function that runs a storage write, shows a toast if it throws and returns success. */
export function useGuardedWrite(): (operation: string, write: () => unknown) => boolean {
  const { logError, haptics } = useServices().adapters;
  return (operation, write) => {
    try {
      write();
      return true;
    } catch (error) {
      logError(operation, error);
      haptics.playFeedback('error');
      showToast({
        kind: 'error',
        message: 'Not saved. Check your phone’s free storage and try again.',
      });
      return false;
    }
  };
}
