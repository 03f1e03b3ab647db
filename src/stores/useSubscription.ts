import { useEffect } from 'react';

import type { Unsubscribe } from '@/domain/state';
import type { Services } from '@/services/services';

import { useServices } from './ServicesContext';

/** Subscribes while mounted. A failure is logged instead of unmounting the app. */
export function useSubscription(subscribe: (services: Services) => Unsubscribe): void {
  const services = useServices();
  useEffect(() => {
    try {
      return subscribe(services);
    } catch (error) {
      services.adapters.logError(subscribe.name, error);
      return undefined;
    }
  }, [services, subscribe]);
}
