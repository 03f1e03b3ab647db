import { useReducer } from 'react';

import { formatCount } from '@/domain/formatter';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useServiceState } from '@/stores/useServiceState';

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  type PanelSectionProps,
  PanelText,
} from './controls';

const STORE_STATUSES = ['available', 'denied', 'unavailable', 'locked', 'failing'] as const;

export function HealthSection({ services, fakes: { healthStore, clock } }: PanelSectionProps) {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useServiceState(healthStore.revision);
  const pendingCount = useServiceState(services.health.pendingItems).length;

  async function changeStore(applyChange: () => unknown) {
    applyChange();
    requestRender();
    await services.health.refresh();
  }

  function createIdentity() {
    return {
      id: services.adapters.createId(),
      timeMs: clock.getTimeMs(),
      sourceId: 'com.example.scale',
    };
  }

  async function addGlucose(delayMs: number) {
    const valuesMmol = [5.8, 6.1, 6.4];
    for (const [index, valueMmol] of valuesMmol.entries()) {
      const ageMs = delayMs + (valuesMmol.length - 1 - index) * 5 * MINUTE_MS;
      healthStore.addGlucoseSample(clock.getTimeMs() - ageMs, valueMmol);
    }
    await healthStore.emitGlucoseChange();
  }

  return (
    <PanelSection title="Health store">
      <PanelChoice
        label="Health store status"
        options={STORE_STATUSES}
        value={healthStore.status}
        onChange={(status) => changeStore(() => (healthStore.status = status))}
      />
      <PanelRow>
        <PanelButton
          label="Hide refusals, as iOS does"
          isSelected={!healthStore.disclosesReadAccess}
          onPress={() =>
            changeStore(() => (healthStore.disclosesReadAccess = !healthStore.disclosesReadAccess))
          }
        />
        <PanelButton
          label="Add weight sample"
          onPress={() =>
            changeStore(() =>
              healthStore.addSample({ ...createIdentity(), metric: 'weight', weightKg: 74.6 }),
            )
          }
        />
        <PanelButton
          label="Add blood pressure sample"
          onPress={() =>
            changeStore(() =>
              healthStore.addSample({
                ...createIdentity(),
                metric: 'bloodPressure',
                systolic: 124,
                diastolic: 79,
              }),
            )
          }
        />
        <PanelButton label="Add current glucose" onPress={() => addGlucose(0)} />
        <PanelButton label="Add glucose 3 h late" onPress={() => addGlucose(3 * HOUR_MS)} />
        <PanelButton
          label="Request privacy policy"
          onPress={() => healthStore.emitPolicyRequest()}
        />
      </PanelRow>
      <PanelText>
        {formatCount(healthStore.writtenSamples.size, 'sample')} written, {pendingCount} waiting
      </PanelText>
    </PanelSection>
  );
}
