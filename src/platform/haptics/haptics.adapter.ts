import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './haptics';

const FEEDBACK_PLAYERS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const nativeHaptics: Haptics = {
  playFeedback(kind) {
    // A phone without a vibration motor rejects; there is nothing to report.
    FEEDBACK_PLAYERS[kind]().catch(() => undefined);
  },
};
