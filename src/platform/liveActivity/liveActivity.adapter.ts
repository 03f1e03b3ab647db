import { Platform } from 'react-native';

import type { CoreAdapters } from '../adapters';
import type * as ActivityKit from './activityKit.adapter';
import type { LiveActivity } from './liveActivity';
import { OngoingNotification } from './ongoingNotification.adapter';

export function createNativeLiveActivity({ clock }: CoreAdapters): LiveActivity {
  if (Platform.OS !== 'ios') return new OngoingNotification(clock);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Android has no SwiftUI views.
  const { ActivityKitActivity }: typeof ActivityKit = require('./activityKit.adapter');
  return new ActivityKitActivity();
}
