import { create } from 'zustand';

import type { DoseKind, Entry, EntryType, GlucoseContext } from '@/domain/entries';

export type EntrySheetRequest =
  | {
      mode: 'add';
      /** Defaults to the type that suits the profile. */
      type?: EntryType;
      doseKind?: DoseKind;
      medicationId?: string;
      context?: GlucoseContext;
    }
  | { mode: 'edit'; entry: Entry }
  /** A new entry, at the current time, with the values of `entry`. */
  | { mode: 'repeat'; entry: Entry };

export const useEntrySheetStore = create<{ request: EntrySheetRequest | null }>(() => ({
  request: null,
}));

export function openEntrySheet(request: EntrySheetRequest = { mode: 'add' }): void {
  useEntrySheetStore.setState({ request });
}

export function closeEntrySheet(): void {
  useEntrySheetStore.setState({ request: null });
}
