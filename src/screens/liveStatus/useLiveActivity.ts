import { showToast, type Tone } from '@/components';
import { WRITE_FAILED_MESSAGE } from '@/components/attemptWrite';
import type { ActivityStatus } from '@/services/liveStatus/activityPublisher';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';
import { useServiceState } from '@/stores/useServiceState';

const STATUS_DESCRIPTIONS: Record<ActivityStatus | 'noSensor', { text: string; tone?: Tone }> = {
  off: { text: 'Glucose on the lock screen' },
  noSensor: { text: 'Starts when a sensor is connected' },
  waiting: { text: 'Starts with the next reading' },
  running: { text: 'Showing on the lock screen' },
  blocked: { text: 'Blocked in system settings', tone: 'danger' },
  failed: { text: 'Could not be updated', tone: 'danger' },
};

/** The live activity's setting, with its current status in words. */
export function useLiveActivity() {
  const { liveStatus, sensorState } = useServices();
  const { liveActivityOn } = useProfile();
  const activityStatus = useServiceState(liveStatus.activityStatus);
  const hasSensor = useServiceState(sensorState.state).status !== 'disconnected';
  const status = liveActivityOn ? activityStatus : 'off';

  function setIsOn(isOn: boolean) {
    liveStatus
      .setLiveActivityOn(isOn)
      .catch(() => showToast({ kind: 'error', message: WRITE_FAILED_MESSAGE }));
  }

  return {
    isOn: liveActivityOn,
    setIsOn,
    status,
    description: STATUS_DESCRIPTIONS[status === 'waiting' && !hasSensor ? 'noSensor' : status],
  };
}
