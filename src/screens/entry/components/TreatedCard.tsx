import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { attemptWrite, Card, PillButton, requestConfirmation, showToast } from '@/components';
import type { Entry } from '@/domain/entries';
import { formatAge } from '@/domain/formatter';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';
import { useProfile } from '@/stores/useProfile';

import { summarizeEntry } from '../entryMessages';
import { useDeleteEntry } from '../useDeleteEntry';
import { CardHeading } from './CardHeading';
import { RecheckReminder } from './RecheckReminder';

interface TreatedCardProps {
  treatment: Entry;
  onLogAnother: () => void;
}

/** The latest treatment of the current low. Each button asks where a double tap would do harm. */
export function TreatedCard({ treatment, onLogAnother }: TreatedCardProps) {
  const { diary, entry } = useServices();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const { lowTreatment } = useProfile();
  const confirmDeletion = useDeleteEntry();
  const summary = `${summarizeEntry(treatment, formatter)} at ${formatter.formatTime(treatment)}`;
  const usualAmountText = lowTreatment
    ? ` ${formatter.formatNumber(lowTreatment.carbsG, 1)}\u00A0g`
    : '';

  async function undoTreatment() {
    if (!entry.quickLog.isJustLogged(treatment)) return confirmDeletion(treatment);
    if (!attemptWrite(() => diary.deleteEntries([treatment]))) return;
    const restoreTreatment = () => attemptWrite(() => diary.addEntries([treatment]));
    showToast({
      message: 'Treatment removed',
      action: { label: 'Put back', onPress: restoreTreatment },
    });
  }

  function confirmRepeat(): Promise<boolean> {
    return requestConfirmation({
      title: 'Log another treatment?',
      message: `You just logged ${summary}.`,
      confirmLabel: 'Log treatment',
    });
  }

  async function logAnother() {
    if (!entry.quickLog.isJustLogged(treatment) || (await confirmRepeat())) onLogAnother();
  }

  // The reminder takes the position of the log button, so that a double tap logs one treatment.
  return (
    <Card testID="low-treatment">
      <CardHeading
        icon={Check}
        tone="carbs"
        title={`Treated ${formatAge(treatment.timeMs, nowMs)}`}
        description={summary}
      />
      <RecheckReminder key={treatment.id} entryId={treatment.id} />
      <View className="-my-1 flex-row flex-wrap gap-2">
        <PillButton label="Undo" icon={Undo} onPress={undoTreatment} className="grow" />
        <PillButton
          label={`Log another${usualAmountText}`}
          icon={Plus}
          onPress={logAnother}
          className="grow"
        />
      </View>
    </Card>
  );
}
