import { showToast } from './overlays';

export const WRITE_FAILED_MESSAGE = 'That could not be saved. Check free storage and try again.';

/** Runs a storage write and reports a failure in a toast. Returns whether it succeeded. */
export function attemptWrite(write: () => unknown, failureMessage = WRITE_FAILED_MESSAGE): boolean {
  try {
    write();
    return true;
  } catch {
    showToast({ kind: 'error', message: failureMessage });
    return false;
  }
}
