import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, PillButton, showToast } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import type { Entry } from '@/domain/entries';
import { formatAge } from '@/domain/formatter';
import type { LowTreatment } from '@/domain/logging/lowTreatment';
import type { Services } from '@/services/services';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';
import { useProfile } from '@/stores/useProfile';
import { useQuery } from '@/stores/useQuery';

import { CardHeading } from './components/CardHeading';
import { RecheckReminder } from './components/RecheckReminder';
import { LOW_TREATMENT_APPEARANCE } from './entryAppearance';
import { summarizeEntry, summarizeTreatment } from './entryMessages';
import { LowTreatmentSheet } from './LowTreatment.sheet';

const SOURCE_LABELS = { sensor: 'Sensor', fingerPrick: 'Finger prick' };

const queryCurrentLow = (services: Services) => services.entry.quickLog.getCurrentLow();

function TreatedCard({ treatment, onLogAnother }: { treatment: Entry; onLogAnother: () => void }) {
  const { diary } = useServices();
  const formatter = useFormatter();
  const nowMs = useNowMs();

  function undoTreatment() {
    if (!attemptWrite(() => diary.deleteEntries([treatment]))) return;
    const restoreTreatment = () => attemptWrite(() => diary.addEntries([treatment]));
    showToast({
      message: 'Treatment removed',
      action: { label: 'Put back', onPress: restoreTreatment },
    });
  }

  // The reminder takes the position of the log button, so that a double tap logs one treatment.
  return (
    <Card testID="low-treatment">
      <CardHeading
        icon={Check}
        tone="carbs"
        title={`Treated ${formatAge(treatment.timeMs, nowMs)}`}
        description={`${summarizeEntry(treatment, formatter)} at ${formatter.formatTime(treatment)}`}
      />
      <RecheckReminder key={treatment.id} entryId={treatment.id} />
      <View className="-my-1 flex-row flex-wrap gap-2">
        <PillButton label="Undo" icon={Undo} onPress={undoTreatment} className="grow" />
        <PillButton label="Log another" icon={Plus} onPress={onLogAnother} className="grow" />
      </View>
    </Card>
  );
}

/** While glucose is low, logs the user's usual treatment with one tap. */
export function LowTreatmentCard() {
  const { entry, profile, adapters } = useServices();
  const formatter = useFormatter();
  const { lowTreatment } = useProfile();
  const currentLow = useQuery(queryCurrentLow, ['entries', 'readings', 'profile', 'minute']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function logTreatment(treatment: LowTreatment): boolean {
    const isLogged = attemptWrite(() => entry.quickLog.logLowTreatment(treatment));
    adapters.haptics.playFeedback(isLogged ? 'success' : 'error');
    return isLogged;
  }

  function logUsualTreatment() {
    if (lowTreatment) logTreatment(lowTreatment);
    else setIsSheetOpen(true);
  }

  function logFirstTreatment(treatment: LowTreatment): boolean {
    const isRemembered = attemptWrite(() => profile.updateProfile({ lowTreatment: treatment }));
    return isRemembered && logTreatment(treatment);
  }

  return (
    <>
      {currentLow?.lastTreatment && (
        <TreatedCard treatment={currentLow.lastTreatment} onLogAnother={logUsualTreatment} />
      )}
      {currentLow && !currentLow.lastTreatment && (
        <Card testID="low-treatment">
          <CardHeading
            icon={LOW_TREATMENT_APPEARANCE.icon}
            tone="low"
            title="Treating a low?"
            description={`${SOURCE_LABELS[currentLow.source]}: ${formatter.formatGlucoseValue(currentLow.glucose)} ${formatter.glucoseUnitLabel}`}
          />
          <Button
            label={
              lowTreatment
                ? `Log ${summarizeTreatment(lowTreatment, formatter)}`
                : 'Log a treatment'
            }
            onPress={logUsualTreatment}
          />
        </Card>
      )}
      {isSheetOpen && (
        <LowTreatmentSheet onSubmit={logFirstTreatment} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
