import { ALERT_KINDS, type AlertKind, getSnoozeEndMs } from '@/domain/alerts';
import { createZonedTime } from '@/domain/time';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';
import { useServiceState } from '@/stores/useServiceState';

/** The formatted end time of each active snooze. */
export function useSnoozeEndTexts(): Map<AlertKind, string> {
  const { adapters, alerts } = useServices();
  const snoozes = useServiceState(alerts.snoozes);
  const formatter = useFormatter();
  const tickMs = useNowMs();
  const endTexts = new Map<AlertKind, string>();
  for (const kind of ALERT_KINDS) {
    // The minute tick precedes the start of a snooze that was set during this minute.
    const nowMs = Math.max(tickMs, adapters.clock.getTimeMs());
    const endMs = getSnoozeEndMs(snoozes, kind, nowMs);
    if (endMs === null) continue;
    endTexts.set(kind, formatter.formatTime(createZonedTime(endMs, adapters.clock)));
  }
  return endTexts;
}
