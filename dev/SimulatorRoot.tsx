import { use, useEffect } from 'react';

import { App } from '@/App';
import { useServiceState } from '@/stores/useServiceState';

import { SimulatorLayout } from './panel/SimulatorLayout';
import { SimulatorPanel } from './panel/SimulatorPanel';
import type { Simulator } from './simulator/Simulator';
import { exposeTestHandle } from './simulator/testHandle';

interface SimulatorRootProps {
  simulatorPromise: Promise<Simulator>;
  hasPanel: boolean;
}

export function SimulatorRoot({ simulatorPromise, hasPanel }: SimulatorRootProps) {
  const simulator = use(simulatorPromise);
  const run = useServiceState(simulator.currentRun);

  useEffect(() => {
    if (run) exposeTestHandle(simulator, run);
  }, [simulator, run]);

  if (!run) return null;
  const app = <App key={run.runId} application={run.application} />;
  if (!hasPanel) return app;
  const panel = <SimulatorPanel key={run.runId} simulator={simulator} run={run} />;
  return <SimulatorLayout app={app} panel={panel} />;
}
