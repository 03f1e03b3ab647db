import { useEffect } from 'react';

import { showTab } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

/** Shows Today when the user taps an alert. */
export function useAlertNavigation(): void {
  const { alerts } = useServices();
  useEffect(() => alerts.onAlertOpened(() => showTab('Today')), [alerts]);
}
