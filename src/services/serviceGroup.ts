import type { ErrorLogger } from '@/domain/state';

import type { ServiceLifecycle } from './serviceContext';

/** Runs one lifecycle hook on all services at once, so that a failure or a hang delays no other. */
export class ServiceGroup {
  constructor(
    private readonly servicesByName: Record<string, ServiceLifecycle>,
    private readonly logError: ErrorLogger,
  ) {}

  /** Calls every hook before it returns. The promise settles when all have, and never rejects. */
  async runHook(hook: keyof ServiceLifecycle): Promise<void> {
    await Promise.all(
      Object.entries(this.servicesByName).map(async ([name, service]) => {
        try {
          await service[hook]?.();
        } catch (error) {
          this.logError(`${name}.${hook}`, error);
        }
      }),
    );
  }
}
