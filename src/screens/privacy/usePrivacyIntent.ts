import { navigationRef } from '@/navigation/navigation';
import type { Services } from '@/services/services';
import { useSubscription } from '@/stores/useSubscription';

const subscribeToPolicyRequests = ({ health }: Services) =>
  health.subscribeToPolicyRequests(() => navigationRef.navigate('Privacy'));

/** Shows the privacy policy when Health Connect asks for it, also during onboarding. */
export function usePrivacyIntent(): void {
  useSubscription(subscribeToPolicyRequests);
}
