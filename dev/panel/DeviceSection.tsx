import { useState } from 'react';

import { useServiceState } from '@/stores/useServiceState';

import type { Simulator, SimulatorRun } from '../simulator/Simulator';
import { PanelButton, PanelChoice, PanelRow, PanelSection } from './controls';

const APP_STATES = ['active', 'inactive', 'background'] as const;

function setWriteFailure({ fakes }: SimulatorRun, shouldFail: boolean) {
  fakes.store.remainingWriteCount = shouldFail ? 0 : Infinity;
}

function toggleEncryptionKey({ fakes }: SimulatorRun) {
  fakes.diaryStorage.isKeyAvailable = !fakes.diaryStorage.isKeyAvailable;
}

export function DeviceSection({ simulator, run }: { simulator: Simulator; run: SimulatorRun }) {
  const { appState, diaryStorage, store } = run.fakes;
  const [areWritesFailing, setAreWritesFailing] = useState(store.remainingWriteCount === 0);

  return (
    <PanelSection title="Device">
      <PanelRow>
        <PanelButton
          label="Fail writes"
          isSelected={areWritesFailing}
          onPress={() => {
            setWriteFailure(run, !areWritesFailing);
            setAreWritesFailing(!areWritesFailing);
          }}
        />
        <PanelButton
          label="Missing key"
          isSelected={!diaryStorage.isKeyAvailable}
          onPress={() => {
            toggleEncryptionKey(run);
            return simulator.restartApp();
          }}
        />
        <PanelButton label="Restart app" onPress={() => simulator.restartApp()} />
      </PanelRow>
      <PanelChoice
        label="App state"
        options={APP_STATES}
        value={useServiceState(appState)}
        onChange={(state) => appState.setState(state)}
      />
    </PanelSection>
  );
}
