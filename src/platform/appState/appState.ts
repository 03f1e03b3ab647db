import type { ReadableState } from '@/domain/state';

/** `inactive` is iOS's state under a system dialog and in the app switcher. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export type AppStateMonitor = ReadableState<AppVisibility>;
