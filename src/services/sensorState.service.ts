import { type ReadableState, WritableState } from '@/domain/state';

import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export interface SensorState {
  status: 'disconnected' | 'connected' | 'stale';
  lastReadingMs: number | null;
  lastSyncMs: number | null;
}

export class SensorStateService implements ServiceLifecycle {
  readonly state: ReadableState<SensorState>;

  constructor(context: ServiceContext) {
    this.state = new WritableState<SensorState>(
      { status: 'disconnected', lastReadingMs: null, lastSyncMs: null },
      context.adapters.logError,
    );
  }

  async refresh(): Promise<void> {}
}
