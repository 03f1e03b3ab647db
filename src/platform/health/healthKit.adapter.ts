import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type {
  OutgoingSample,
  ReadMetric,
  SampleMetric,
  TotalMetric,
  WriteMetric,
} from '@/domain/health';
import type { ErrorLogger, Unsubscribe } from '@/domain/state';
import type { TimeRange } from '@/domain/time';

import {
  deleteSample,
  QUANTITY_TYPES,
  querySamplePage,
  saveSample,
} from './healthKitSamples.adapter';
import type {
  HealthAccess,
  HealthResult,
  HealthStore,
  SamplePage,
  SampleQuery,
} from './healthStore';

const HEALTH_APP_URL = 'x-apple-health://';

const TOTAL_UNITS = {
  steps: 'count',
  activityMinutes: 'min',
  activeEnergy: 'kcal',
  restingEnergy: 'kcal',
} as const;

// Authorization covers the two quantities of a blood pressure, never the correlation itself.
const PRESSURE_TYPES = [QUANTITY_TYPES.systolic, QUANTITY_TYPES.diastolic];

function listReadTypes(metric: ReadMetric): HealthKit.QuantityTypeIdentifier[] {
  return metric === 'bloodPressure' ? PRESSURE_TYPES : [QUANTITY_TYPES[metric]];
}

function listWriteTypes(metric: WriteMetric): HealthKit.QuantityTypeIdentifierWriteable[] {
  return metric === 'bloodPressure' ? PRESSURE_TYPES : [QUANTITY_TYPES[metric]];
}

function createDateFilter({ startMs, endMs }: TimeRange): HealthKit.FilterForSamples {
  // strictStartDate counts a sample that spans midnight on one day only.
  return {
    date: { startDate: new Date(startMs), endDate: new Date(endMs), strictStartDate: true },
  };
}

async function wasReadRequested(metric: ReadMetric): Promise<boolean> {
  const status = await HealthKit.getRequestStatusForAuthorization({
    toRead: listReadTypes(metric),
  });
  return status === HealthKit.AuthorizationRequestStatus.unnecessary;
}

function isWriteAuthorized(metric: WriteMetric): boolean {
  return listWriteTypes(metric).every(
    (type) =>
      HealthKit.authorizationStatusFor(type) === HealthKit.AuthorizationStatus.sharingAuthorized,
  );
}

async function runOperation<Value>(
  operation: () => Promise<Value>,
  isAllowed: () => boolean | Promise<boolean> = () => true,
): Promise<HealthResult<Value>> {
  try {
    if (!HealthKit.isHealthDataAvailable()) return { status: 'unavailable' };
    if (!(await isAllowed())) return { status: 'denied' };
    return { status: 'ok', value: await operation() };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** A query before the authorization request crashes the app, so it is refused here. */
async function runQuery<Value>(
  metric: ReadMetric,
  query: () => Promise<Value>,
): Promise<HealthResult<Value>> {
  const result = await runOperation(query, () => wasReadRequested(metric));
  const isLocked = result.status === 'failed' && !(await HealthKit.isProtectedDataAvailableAsync());
  return isLocked ? { status: 'locked' } : result;
}

export class HealthKitStore implements HealthStore {
  private readonly glucoseListeners = new Set<() => void | Promise<void>>();
  private glucoseObserver: { remove(): void } | null = null;
  private observerUpdate = Promise.resolve();

  constructor(private readonly logError: ErrorLogger) {}

  async isAvailable() {
    return HealthKit.isHealthDataAvailable();
  }

  openSystemSettings() {
    return runOperation<void>(() => Linking.openURL(HEALTH_APP_URL));
  }

  requestReadAccess(metrics: readonly ReadMetric[]) {
    return runOperation(async () => {
      await HealthKit.requestAuthorization({ toRead: metrics.flatMap(listReadTypes) });
      this.queueObserverUpdate();
    });
  }

  requestWriteAccess(metrics: readonly WriteMetric[]) {
    return runOperation(async () => {
      await HealthKit.requestAuthorization({ toShare: metrics.flatMap(listWriteTypes) });
    });
  }

  getReadAccess(metric: ReadMetric) {
    return runOperation<HealthAccess>(async () =>
      (await wasReadRequested(metric)) ? 'undisclosed' : 'denied',
    );
  }

  getWriteAccess(metric: WriteMetric) {
    return runOperation<HealthAccess>(async () =>
      isWriteAuthorized(metric) ? 'granted' : 'denied',
    );
  }

  readTotal(metric: TotalMetric, range: TimeRange) {
    return runQuery(metric, async () => {
      const statistics = await HealthKit.queryStatisticsForQuantity(
        QUANTITY_TYPES[metric],
        ['cumulativeSum'],
        {
          filter: createDateFilter(range),
          unit: TOTAL_UNITS[metric],
        },
      );
      return statistics.sumQuantity?.quantity ?? null;
    });
  }

  async readRecordedEnergy(): Promise<HealthResult<null>> {
    // HealthKit has no total energy type.
    return { status: 'ok', value: null };
  }

  readHeartRateSummary(range: TimeRange) {
    return runQuery('heartRate', async () => {
      const { averageQuantity, minimumQuantity, maximumQuantity } =
        await HealthKit.queryStatisticsForQuantity(
          QUANTITY_TYPES.heartRate,
          ['discreteAverage', 'discreteMin', 'discreteMax'],
          { filter: createDateFilter(range), unit: 'count/min' },
        );
      if (!averageQuantity || !minimumQuantity || !maximumQuantity) return null;
      return {
        averageBpm: averageQuantity.quantity,
        minimumBpm: minimumQuantity.quantity,
        maximumBpm: maximumQuantity.quantity,
      };
    });
  }

  readSamples<Metric extends SampleMetric>(metric: Metric, query: SampleQuery) {
    return runQuery(
      metric,
      async () => (await querySamplePage(metric, query)) as SamplePage<Metric>,
    );
  }

  writeSample(sample: OutgoingSample) {
    return runOperation(
      () => saveSample(sample),
      () => isWriteAuthorized(sample.metric),
    );
  }

  deleteSample(sample: OutgoingSample) {
    return runOperation(
      () => deleteSample(sample),
      () => isWriteAuthorized(sample.metric),
    );
  }

  listGlucoseSources(sinceMs: number) {
    return runQuery('glucose', async () => {
      const ownId = HealthKit.currentAppSource().bundleIdentifier;
      const sources = await HealthKit.querySources(QUANTITY_TYPES.glucose, {
        date: { startDate: new Date(sinceMs) },
      });
      // Each source is a native proxy; toJSON returns its plain fields.
      return sources
        .map((source) => source.toJSON())
        .map(({ bundleIdentifier, name }) => ({ id: bundleIdentifier, name }))
        .filter(({ id }) => id !== ownId);
    });
  }

  subscribeToGlucoseChanges(listener: () => void | Promise<void>): Unsubscribe {
    this.glucoseListeners.add(listener);
    this.queueObserverUpdate();
    return () => {
      this.glucoseListeners.delete(listener);
      this.queueObserverUpdate();
    };
  }

  subscribeToPolicyRequests(): Unsubscribe {
    // Only Health Connect opens an app to show its policy.
    return () => undefined;
  }

  private queueObserverUpdate(): void {
    this.observerUpdate = this.observerUpdate
      .then(() => this.updateObserver())
      .catch((error: unknown) => this.logError('update glucose observer', error));
  }

  // The library keeps one callback per background type, so all listeners share one observer.
  private async updateObserver(): Promise<void> {
    const hasListeners = this.glucoseListeners.size > 0;
    if (this.glucoseObserver && !hasListeners) {
      this.glucoseObserver.remove();
      this.glucoseObserver = null;
      await HealthKit.clearBackgroundTypes();
    } else if (!this.glucoseObserver && hasListeners && (await wasReadRequested('glucose'))) {
      await HealthKit.configureBackgroundTypes(
        [QUANTITY_TYPES.glucose],
        HealthKit.UpdateFrequency.immediate,
      );
      this.glucoseObserver = HealthKit.subscribeToChanges(QUANTITY_TYPES.glucose, () =>
        this.notifyGlucoseListeners(),
      );
    }
  }

  private notifyGlucoseListeners(): void {
    for (const listener of this.glucoseListeners) {
      Promise.resolve()
        .then(listener)
        .catch((error: unknown) => this.logError('glucose listener', error));
    }
  }
}
