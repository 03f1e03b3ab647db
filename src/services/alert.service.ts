import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export class AlertService implements ServiceLifecycle {
  constructor(private readonly context: ServiceContext) {}

  async refresh(): Promise<void> {}

  async requestPermission() {
    return this.context.adapters.notifications.requestPermission();
  }
}
