import Bluetooth from 'lucide-react-native/icons/bluetooth';

import { PillButton } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

import { useConnection } from './hooks/useConnection';

export function SensorStatusChip() {
  const connection = useConnection();
  const navigation = useAppNavigation();
  const openSensor = () => navigation.navigate('Sensor');
  return connection ? (
    <PillButton label={connection.chipLabel} dotTone={connection.tone} onPress={openSensor} />
  ) : (
    <PillButton label="Add sensor" icon={Bluetooth} onPress={openSensor} />
  );
}
