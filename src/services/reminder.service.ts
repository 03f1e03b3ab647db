import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export class ReminderService implements ServiceLifecycle {
  constructor(private readonly context: ServiceContext) {}

  async refresh(): Promise<void> {}

  /** Schedules one reminder to check glucose in 15 minutes, for the low treatment `entryId`. */
  async scheduleRecheck(_entryId: string): Promise<void> {}
}
