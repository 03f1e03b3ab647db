import { type Unsubscribe, WritableState } from '@/domain/state';
import type { PlatformAdapters } from '@/platform/adapters';
import { openRepository } from '@/storage/repository';

import { createServices, type Services } from './services';

export type StartupState =
  | { status: 'ready'; services: Services }
  | { status: 'loading' | 'keyUnavailable' | 'newerSchema' | 'failed' };

/** Opens the diary and runs the services, with or without a mounted screen. */
export class Application {
  readonly startup: WritableState<StartupState>;
  private opening: Promise<Services | null> | null = null;
  private readonly unsubscribeAppState: Unsubscribe;

  constructor(readonly adapters: PlatformAdapters) {
    this.startup = new WritableState<StartupState>({ status: 'loading' }, adapters.logError);
    this.unsubscribeAppState = adapters.appState.subscribe(() => {
      if (adapters.appState.getState() === 'active') void this.refreshServices();
    });
  }

  /** Resolves to null when the diary cannot be opened; the next call tries again. */
  openDiary(): Promise<Services | null> {
    this.opening ??= this.startServices().then((state) => {
      if (state.status !== 'ready') this.opening = null;
      this.startup.setState(state);
      return state.status === 'ready' ? state.services : null;
    });
    return this.opening;
  }

  async refreshServices(): Promise<void> {
    const services = await this.openDiary();
    await services?.lifecycle.runHook('refresh');
  }

  /** The way on from `keyUnavailable`: opens an empty diary and keeps the unreadable file. */
  async startNewDiary(): Promise<void> {
    await this.adapters.diaryStorage.startNewStore();
    await this.openDiary();
  }

  stop(): void {
    this.unsubscribeAppState();
    const state = this.startup.getState();
    if (state.status === 'ready') void state.services.lifecycle.runHook('stop');
  }

  private async startServices(): Promise<StartupState> {
    try {
      const storageResult = await this.adapters.diaryStorage.openStore();
      if (storageResult.status !== 'opened') return storageResult;
      const repositoryResult = openRepository(storageResult.store, this.adapters.logError);
      if (repositoryResult.status !== 'opened') return repositoryResult;

      const services = createServices(this.adapters, repositoryResult.repository);
      void services.lifecycle.runHook('start');
      void services.lifecycle.runHook('refresh');
      return { status: 'ready', services };
    } catch (error) {
      this.adapters.logError('open diary', error);
      return { status: 'failed' };
    }
  }
}
