import { SECOND_MS } from '@/domain/time';

import type { ServiceContext } from './serviceContext';
import type { ServiceGroup } from './serviceGroup';
import { applyTimeout } from './timeout';

const RESET_TIMEOUT_MS = 5 * SECOND_MS;

export class EraseService {
  constructor(
    private readonly context: ServiceContext,
    private readonly lifecycle: ServiceGroup,
  ) {}

  /** Returns the app to its first launch. Samples in the phone's health store stay there. */
  async eraseAllData(): Promise<void> {
    const { adapters, repository } = this.context;
    await applyTimeout(this.lifecycle.runHook('reset'), RESET_TIMEOUT_MS, adapters.clock).catch(
      (error: unknown) => adapters.logError('reset services', error),
    );
    repository.eraseAll();
    void this.lifecycle.runHook('refresh');
  }
}
