import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';

import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/scenarios';
import { removeScenarioParameter } from '../simulator/launchOptions';
import type { Simulator, SimulatorRun } from '../simulator/Simulator';
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from './controls';

const TRACE_HINT = 'Select a time,glucose_mgdl file together with its events file, if it has one.';

export function ScenarioSection({ simulator, run }: { simulator: Simulator; run: SimulatorRun }) {
  const [traceError, setTraceError] = useState<string | null>(null);

  async function loadScenario(scenario: ScenarioName) {
    removeScenarioParameter();
    await simulator.loadScenario(scenario);
  }

  async function pickTrace() {
    const { assets } = await getDocumentAsync({ multiple: true });
    if (!assets) return;
    try {
      const responses = await Promise.all(assets.map((asset) => fetch(asset.uri)));
      await simulator.loadTrace(await Promise.all(responses.map((response) => response.text())));
      removeScenarioParameter();
    } catch (error) {
      setTraceError(String(error));
    }
  }

  return (
    <PanelSection title="Scenario">
      <PanelChoice
        label="Replace the diary with"
        options={SCENARIO_NAMES}
        value={run.scenario}
        onChange={loadScenario}
      />
      <PanelRow>
        <PanelButton label="Load trace" onPress={pickTrace} />
      </PanelRow>
      <PanelText>{traceError ?? TRACE_HINT}</PanelText>
    </PanelSection>
  );
}
