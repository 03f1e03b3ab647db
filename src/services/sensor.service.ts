import type { ServiceContext, ServiceLifecycle } from './serviceContext';
import type { AlertService } from './alert.service';
import type { LiveStatusService } from './liveStatus.service';
import type { SensorStateService } from './sensorState.service';
export class SensorService implements ServiceLifecycle {
  constructor(
    private readonly context: ServiceContext,
    private readonly sensorState: SensorStateService,
    private readonly alerts: AlertService,
    private readonly liveStatus: LiveStatusService,
  ) {}

  async refresh(): Promise<void> {}
}
