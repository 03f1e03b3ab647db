import { attemptWrite } from '@/components';
import type { SourceSelection } from '@/domain/sensor';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

/** Connects a source and returns to the connection screen, which shows how the attempt goes. */
export function useConnectSource() {
  const { sensor } = useServices();
  const navigation = useAppNavigation();
  return (selection: SourceSelection) => {
    if (attemptWrite(() => sensor.connectSource(selection))) navigation.popTo('Sensor');
  };
}
