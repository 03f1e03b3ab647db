import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';

import { Button, Notice } from '@/components';
import { useServices } from '@/stores/ServicesContext';

type RecheckStatus = 'idle' | 'pending' | 'scheduled' | 'blocked' | 'failed';

const FAILURE_MESSAGES: Partial<Record<RecheckStatus, string>> = {
  blocked: 'No reminder is set, because notifications are blocked. Use a timer instead.',
  failed: 'The reminder could not be set. Try again, or use a timer.',
};

/** Offers one reminder to check glucose after the low treatment `entryId`. */
export function RecheckReminder({ entryId }: { entryId: string }) {
  const { reminders, adapters } = useServices();
  const [status, setStatus] = useState<RecheckStatus>('idle');

  async function scheduleRecheck() {
    setStatus('pending');
    try {
      setStatus(await reminders.scheduleRecheck(entryId));
    } catch (error) {
      adapters.logError('schedule recheck', error);
      setStatus('failed');
    }
  }

  if (status === 'scheduled') {
    return <Notice kind="success" icon={BellRing} message="Reminder to recheck is set" />;
  }
  const failureMessage = FAILURE_MESSAGES[status];
  return (
    <>
      <Button
        label="Remind me in 15 min"
        icon={Bell}
        isLoading={status === 'pending'}
        onPress={scheduleRecheck}
      />
      {failureMessage && <Notice kind="error" message={failureMessage} />}
    </>
  );
}
