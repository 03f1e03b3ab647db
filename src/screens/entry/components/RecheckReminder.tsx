import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';

import { Button, Notice } from '@/components';
import { createZonedTime } from '@/domain/time';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';

type RecheckStatus = 'idle' | 'pending' | 'scheduled' | 'blocked' | 'failed';

const FAILURE_MESSAGES: Partial<Record<RecheckStatus, string>> = {
  blocked: 'No reminder is set, because notifications are blocked. Use a timer instead.',
  failed: 'The reminder could not be set. Try again, or use a timer.',
};

/** Offers one reminder to check glucose after the low treatment `entryId`. */
export function RecheckReminder({ entryId }: { entryId: string }) {
  const { reminders, adapters } = useServices();
  const formatter = useFormatter();
  const nowMs = useNowMs();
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

  const recheckTimeMs = status === 'pending' ? null : reminders.getRecheckTimeMs(entryId);
  if (recheckTimeMs !== null) {
    const timeText = formatter.formatTime(createZonedTime(recheckTimeMs, adapters.clock));
    const message =
      recheckTimeMs > nowMs ? `Reminder to recheck at ${timeText}` : 'Time to recheck';
    return <Notice icon={BellRing} message={message} />;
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
