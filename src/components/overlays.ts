import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third choice. The confirmation resolves to false, and `onPress` is called. */
  alternativeAction?: { label: string; onPress: () => void };
}

export interface ToastOptions {
  message: string;
  kind?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  toast: ToastOptions | null;
  openSheetCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({
  confirmation: null,
  toast: null,
  openSheetCount: 0,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/** Opens a dialog. Resolves to false if it is cancelled, dismissed or replaced by another one. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useOverlayStore.setState({ confirmation: { ...options, resolve } });
  });
}

/** Asks before typed values are lost. Resolves to true if they may be discarded. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Shows a short message, replacing the current one. */
export function showToast(toast: ToastOptions): void {
  useOverlayStore.setState({ toast });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (change: number) =>
    useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount + change }));
  // A plain success message would only cover the sheet's fields.
  const { toast } = useOverlayStore.getState();
  if (toast && !toast.action && toast.kind !== 'error') hideToast();
  addToCount(1);
  return () => addToCount(-1);
}
