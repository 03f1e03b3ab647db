import { ConnectionNotices } from './components/ConnectionNotices';
import { useConnection } from './hooks/useConnection';

/** Tells Today why readings are missing, late or unsaved. */
export function SensorNotice() {
  const connection = useConnection();
  return connection && <ConnectionNotices connection={connection} />;
}
