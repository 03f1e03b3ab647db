import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export class AppLockService implements ServiceLifecycle {
  constructor(private readonly context: ServiceContext) {}

  async refresh(): Promise<void> {}
}
