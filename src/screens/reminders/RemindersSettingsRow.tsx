import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

import { useReminders } from './hooks/useReminders';

const PROBLEM_TEXTS = { blocked: 'Not being delivered', failed: 'Could not be scheduled' };

export function RemindersSettingsRow() {
  const navigation = useAppNavigation();
  const { enabledCount, problem } = useReminders();
  const problemText = enabledCount > 0 && problem ? PROBLEM_TEXTS[problem] : undefined;
  return (
    <SettingsLinkRow
      icon={AlarmClock}
      title="Reminders"
      description={problemText ?? (enabledCount > 0 ? `${enabledCount} on` : 'Off')}
      descriptionTone={problemText ? 'danger' : undefined}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
