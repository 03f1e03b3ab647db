import { useEffect, useState } from 'react';

import { useServices } from '@/stores/ServicesContext';

/** False until the health store has confirmed that it is available. */
export function useIsHealthAvailable(): boolean {
  const { health, adapters } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    health
      .isAvailable()
      .then(setIsAvailable, (error: unknown) => adapters.logError('check health store', error));
  }, [health, adapters]);
  return isAvailable;
}
