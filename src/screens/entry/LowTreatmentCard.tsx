import { useState } from 'react';

import { Button, Card } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import { formatAge } from '@/domain/formatter';
import type { LowTreatment } from '@/domain/logging/lowTreatment';
import type { Services } from '@/services/services';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';
import { useProfile } from '@/stores/useProfile';
import { useQuery } from '@/stores/useQuery';

import { CardHeading } from './components/CardHeading';
import { TreatedCard } from './components/TreatedCard';
import { LOW_TREATMENT_APPEARANCE } from './entryAppearance';
import { summarizeTreatment } from './entryMessages';
import { LowTreatmentSheet } from './LowTreatment.sheet';

const SOURCE_LABELS = { sensor: 'Sensor', fingerPrick: 'Finger prick' };

const queryCurrentLow = (services: Services) => services.entry.quickLog.getCurrentLow();

/** While glucose is low, logs the user's usual treatment with one tap. */
export function LowTreatmentCard() {
  const { entry, profile, adapters } = useServices();
  const formatter = useFormatter();
  const nowMs = useNowMs();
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
            description={`${SOURCE_LABELS[currentLow.source]}: ${formatter.formatGlucoseValue(currentLow.glucose)} ${formatter.glucoseUnitLabel}, ${formatAge(currentLow.timeMs, nowMs)}`}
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
