import { useEffect } from 'react';

import { navigationRef } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

/** Shows the privacy policy when Health Connect asks for it, also during onboarding. */
export function usePrivacyIntent(): void {
  const { health } = useServices();
  useEffect(
    () => health.subscribeToPolicyRequests(() => navigationRef.navigate('Privacy')),
    [health],
  );
}
