import { create } from 'zustand';

import type { Entry } from '@/domain/entries';
import type { EntryPreset } from '@/services/entry.service';

export type EntrySheetRequest =
  | ({ mode: 'add' } & EntryPreset)
  | { mode: 'edit'; entry: Entry }
  /** A new entry, at the current time, with the values of `entry`. */
  | { mode: 'repeat'; entry: Entry };

interface EntrySheetState {
  request: EntrySheetRequest | null;
  /** Identifies the open form; each request gets a new one. */
  formKey: number;
  /** A request that arrived while the sheet was open and waits for its typed values to be safe. */
  pendingRequest: EntrySheetRequest | null;
}

export const useEntrySheetStore = create<EntrySheetState>(() => ({
  request: null,
  formKey: 0,
  pendingRequest: null,
}));

export function openEntrySheet(request: EntrySheetRequest = { mode: 'add' }): void {
  useEntrySheetStore.setState((state) =>
    state.request ? { pendingRequest: request } : { request, formKey: state.formKey + 1 },
  );
}

export function resolvePendingRequest(isAccepted: boolean): void {
  useEntrySheetStore.setState(({ pendingRequest, formKey }) =>
    isAccepted && pendingRequest
      ? { request: pendingRequest, formKey: formKey + 1, pendingRequest: null }
      : { pendingRequest: null },
  );
}

export function closeEntrySheet(): void {
  useEntrySheetStore.setState({ request: null, pendingRequest: null });
}
