import { createLiveActivity } from 'expo-widgets';
import { Linking } from 'react-native';

import type { SnapshotGlucose } from '@/domain/snapshot';

import { GlucoseActivityLayout } from './glucoseActivityLayout.adapter';
import type { LiveActivity, StartActivityResult } from './liveActivity';

// expo-widgets has no query for the system setting; `start` throws this code when it is off.
const ACTIVITIES_DISABLED_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

function isActivitiesDisabledError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === ACTIVITIES_DISABLED_CODE
  );
}

export class ActivityKitActivity implements LiveActivity {
  private readonly factory = createLiveActivity('GlucoseActivity', GlucoseActivityLayout);

  async isRunning(): Promise<boolean> {
    return this.factory.getInstances().length > 0;
  }

  /** Ends earlier activities only after the new one has started. */
  async startActivity(glucose: SnapshotGlucose): Promise<StartActivityResult> {
    const earlierActivities = this.factory.getInstances();
    try {
      this.factory.start(glucose, undefined, new Date(glucose.staleTimeMs));
    } catch (error) {
      if (isActivitiesDisabledError(error)) return 'blocked';
      throw error;
    }
    await Promise.all(earlierActivities.map((activity) => activity.end('immediate')));
    return 'started';
  }

  async updateActivity(glucose: SnapshotGlucose): Promise<void> {
    const staleDate = new Date(glucose.staleTimeMs);
    await Promise.all(
      this.factory.getInstances().map((activity) => activity.update(glucose, staleDate)),
    );
  }

  async endActivity(): Promise<void> {
    await Promise.all(this.factory.getInstances().map((activity) => activity.end('immediate')));
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }
}
