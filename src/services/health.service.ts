import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export class HealthService implements ServiceLifecycle {
  constructor(private readonly context: ServiceContext) {}

  async refresh(): Promise<void> {}

  async isAvailable(): Promise<boolean> {
    return true;
  }

  async requestAccess(): Promise<void> {}
}
