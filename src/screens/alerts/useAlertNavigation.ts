import { showTab } from '@/navigation/navigation';
import type { Services } from '@/services/services';
import { useSubscription } from '@/stores/useSubscription';

const subscribeToOpenedAlerts = ({ alerts }: Services) =>
  alerts.onAlertOpened(() => showTab('Today'));

/** Shows Today when the user taps an alert. */
export function useAlertNavigation(): void {
  useSubscription(subscribeToOpenedAlerts);
}
