import { useServices } from './ServicesContext';
import { useServiceState } from './useServiceState';

/** The time of the shared minute tick. Renders the caller again every minute. */
export function useNowMs(): number {
  return useServiceState(useServices().time.tickMs);
}

/** Today's local date. Renders the caller again at midnight. */
export function useTodayIndex(): number {
  return useServiceState(useServices().time.todayIndex);
}
