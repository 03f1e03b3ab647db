import type { ServiceContext, ServiceLifecycle } from './serviceContext';
import type { SensorStateService } from './sensorState.service';
export class LiveStatusService implements ServiceLifecycle {
  constructor(
    private readonly context: ServiceContext,
    private readonly sensorState: SensorStateService,
  ) {}

  async refresh(): Promise<void> {}
}
