import { Notice } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { ConnectionNotices } from '@/screens/sensor/components/ConnectionNotices';
import { HealthLimitNotice } from '@/screens/sensor/components/HealthLimitNotice';
import { useConnection } from '@/screens/sensor/hooks/useConnection';

import { ExactAlarmNotice } from './ExactAlarmNotice';

/** Says when the source, or the lack of one, keeps alerts from firing. */
export function AlertSourceNotice() {
  const connection = useConnection();
  const navigation = useAppNavigation();
  if (!connection) {
    return (
      <Notice
        title="Alerts need a sensor"
        message="Finger pricks and imported readings do not trigger alerts."
        action={{ label: 'Connect a sensor', onPress: () => navigation.navigate('Sensor') }}
      />
    );
  }
  if (connection.selection.kind === 'health') {
    return connection.problem ? (
      <ConnectionNotices connection={connection} />
    ) : (
      <HealthLimitNotice />
    );
  }
  return (
    <>
      <ConnectionNotices connection={connection} />
      <ExactAlarmNotice title="The no-readings alert may be late" />
    </>
  );
}
