import { attemptWrite, requestConfirmation } from '@/components';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';

/** The props of the switch that turns all alerts on and off. */
export function useAlertsSwitch() {
  const { alerts, profile, sensorState } = useServices();
  const { alertsOn } = useProfile();

  async function setAlertsOn(isOn: boolean) {
    if (!isOn && sensorState.selection.getState()) {
      const isConfirmed = await requestConfirmation({
        title: 'Turn off alerts?',
        message:
          'Evenday won’t tell you about lows, even urgent ones, until you turn alerts on again.',
        confirmLabel: 'Turn off',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    const isSaved = attemptWrite(() => profile.updateProfile({ alertsOn: isOn }));
    if (isSaved && isOn) await alerts.requestPermission();
  }

  return { value: alertsOn, onValueChange: setAlertsOn };
}
