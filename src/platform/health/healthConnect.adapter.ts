import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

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
  aggregateHeartRate,
  aggregateRecordedEnergy,
  aggregateTotal,
} from './healthConnectAggregates.adapter';
import {
  deleteRecord,
  hasErrorCode,
  insertRecord,
  listGlucoseOrigins,
  readSamplePage,
  RECORD_TYPES,
} from './healthConnectRecords.adapter';
import type {
  HealthAccess,
  HealthResult,
  HealthStore,
  SamplePage,
  SampleQuery,
} from './healthStore';

/** modules/health-privacy rewrites Health Connect's rationale intents to this link. */
const PRIVACY_POLICY_URL = 'evenday://privacy';
const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Health Connect reports package names only. */
const SOURCE_APP_NAMES: [packagePrefix: string, name: string][] = [
  ['com.dexcom.', 'Dexcom'],
  ['com.eveningoutpost.dexdrip', 'xDrip+'],
  ['tk.glucodata', 'Juggluco'],
  ['de.michelinside.glucodatahandler', 'GlucoDataHandler'],
];

type PermissionRequest = Parameters<typeof HealthConnect.requestPermission>[0];

/** Requested together with a metric, which is readable without them. */
const EXTRA_READ_PERMISSIONS: Partial<Record<ReadMetric, PermissionRequest>> = {
  glucose: [{ accessType: 'read', recordType: 'BackgroundAccessPermission' }],
  restingEnergy: [{ accessType: 'read', recordType: 'TotalCaloriesBurned' }],
};

function listPermissions(
  accessType: 'read' | 'write',
  metrics: readonly (ReadMetric | WriteMetric)[],
): HealthConnect.Permission[] {
  return metrics.flatMap((metric) =>
    metric === 'insulin' ? [] : { accessType, recordType: RECORD_TYPES[metric] },
  );
}

async function getAccess(
  accessType: 'read' | 'write',
  metric: ReadMetric | WriteMetric,
): Promise<HealthAccess> {
  const [required] = listPermissions(accessType, [metric]);
  const isGranted = (await HealthConnect.getGrantedPermissions()).some(
    (granted) => granted.accessType === accessType && granted.recordType === required?.recordType,
  );
  return isGranted ? 'granted' : 'denied';
}

export class HealthConnectStore implements HealthStore {
  private isInitialized = false;

  constructor(private readonly logError: ErrorLogger) {}

  async isAvailable() {
    return (
      (await HealthConnect.getSdkStatus()) === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE
    );
  }

  async openSystemSettings(): Promise<HealthResult> {
    const result = await this.runOperation(async () => HealthConnect.openHealthConnectSettings());
    if (result.status !== 'unavailable') return result;
    return Linking.openURL(PLAY_STORE_URL).then(
      () => ({ status: 'ok', value: undefined }),
      (error: unknown) => ({ status: 'failed', error }),
    );
  }

  requestReadAccess(metrics: readonly ReadMetric[]) {
    return this.requestPermissions([
      ...listPermissions('read', metrics),
      ...metrics.flatMap((metric) => EXTRA_READ_PERMISSIONS[metric] ?? []),
    ]);
  }

  requestWriteAccess(metrics: readonly WriteMetric[]) {
    return this.requestPermissions(listPermissions('write', metrics));
  }

  getReadAccess(metric: ReadMetric) {
    return this.runOperation(() => getAccess('read', metric));
  }

  getWriteAccess(metric: WriteMetric) {
    return this.runOperation(() => getAccess('write', metric));
  }

  readTotal(metric: TotalMetric, range: TimeRange) {
    return this.runQuery(metric, () => aggregateTotal(metric, range));
  }

  readRecordedEnergy(range: TimeRange) {
    return this.runOperation(() => aggregateRecordedEnergy(range));
  }

  readHeartRateSummary(range: TimeRange) {
    return this.runQuery('heartRate', () => aggregateHeartRate(range));
  }

  readSamples<Metric extends SampleMetric>(metric: Metric, query: SampleQuery) {
    return this.runQuery(
      metric,
      async () => (await readSamplePage(metric, query)) as SamplePage<Metric>,
    );
  }

  async writeSample(sample: OutgoingSample): Promise<HealthResult> {
    if (sample.metric === 'insulin') return { status: 'unavailable' };
    return this.runOperation(() => insertRecord(sample));
  }

  async deleteSample(sample: OutgoingSample): Promise<HealthResult> {
    if (sample.metric === 'insulin') return { status: 'unavailable' };
    return this.runOperation(() => deleteRecord(sample));
  }

  listGlucoseSources(sinceMs: number) {
    return this.runQuery('glucose', async () =>
      (await listGlucoseOrigins(sinceMs)).map((id) => ({
        id,
        name: SOURCE_APP_NAMES.find(([packagePrefix]) => id.startsWith(packagePrefix))?.[1] ?? id,
      })),
    );
  }

  subscribeToGlucoseChanges(): Unsubscribe {
    // Health Connect has no observer.
    return () => undefined;
  }

  subscribeToPolicyRequests(listener: () => void): Unsubscribe {
    const handleUrl = (url: string | null) => {
      if (url === PRIVACY_POLICY_URL) listener();
    };
    // The process can outlive its activity, so each subscription reads the launch link again.
    Linking.getInitialURL().then(handleUrl, (error: unknown) =>
      this.logError('read launch URL', error),
    );
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }

  private requestPermissions(permissions: PermissionRequest) {
    return this.runOperation(async () => {
      // An empty request throws in a coroutine that the library does not guard.
      if (permissions.length > 0) await HealthConnect.requestPermission(permissions);
    });
  }

  /** With write access alone, a query succeeds and returns only this app's own records. */
  private async runQuery<Value>(
    metric: ReadMetric,
    query: () => Promise<Value>,
  ): Promise<HealthResult<Value>> {
    const access = await this.getReadAccess(metric);
    if (access.status !== 'ok') return access;
    return access.value === 'granted' ? this.runOperation(query) : { status: 'denied' };
  }

  private async runOperation<Value>(operation: () => Promise<Value>): Promise<HealthResult<Value>> {
    try {
      if (!(await this.isAvailable())) return { status: 'unavailable' };
      this.isInitialized ||= await HealthConnect.initialize();
      return { status: 'ok', value: await operation() };
    } catch (error) {
      return hasErrorCode(error, 'PERMISSION_ERROR')
        ? { status: 'denied' }
        : { status: 'failed', error };
    }
  }
}
