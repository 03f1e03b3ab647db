import { type BluetoothSelection, type SourceSelection } from '@/domain/sensor';
import type { Unsubscribe } from '@/domain/state';
import { DAY_MS } from '@/domain/time';
import type { HealthResult, HealthSourceApp } from '@/platform/health/healthStore';
import type { SensorSource } from '@/platform/sensor/sensorSource';
import type { ScanResult } from '@/platform/sensor/sensorSources';

import type { AlertService } from './alert.service';
import type { LiveStatusService } from './liveStatus.service';
import { HEALTH_HISTORY_MS, HealthSensorSource } from './sensor/healthSensorSource';
import { ReadingIngestor } from './sensor/readingIngestor';
import type { SensorStateService } from './sensorState.service';
import type { ServiceContext, ServiceLifecycle } from './serviceContext';

const MAX_BACKFILL_MS = 14 * DAY_MS;

/** Runs the selected source, with or without a mounted screen. */
export class SensorService implements ServiceLifecycle {
  private readonly ingestor: ReadingIngestor;
  private source: SensorSource | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly sensorState: SensorStateService,
    private readonly alerts: AlertService,
    private readonly liveStatus: LiveStatusService,
  ) {
    this.ingestor = new ReadingIngestor(context, sensorState, alerts, liveStatus);
  }

  start(): void {
    const selection = this.sensorState.selection.getState();
    if (selection) this.startSource(selection);
  }

  /** Resolves once missed readings are stored and their alert is delivered. */
  async refresh(): Promise<void> {
    this.ingestor.storeReadings([]);
    await this.source?.syncReadings();
  }

  async reset(): Promise<void> {
    await this.stopSource();
  }

  stop(): void {
    void this.stopSource();
  }

  /**
   * Replaces the current source, and resolves after the first sync. Throws synchronously, and keeps
   * the current source, when the write fails.
   */
  connectSource(selection: SourceSelection): Promise<void> {
    this.sensorState.selectSource(selection);
    // A health store can be delayed, and then no reading would ever replace the pending alert.
    if (selection.kind === 'health') void this.alerts.cancelNoReadingsAlert();
    return this.restartSource();
  }

  /** Also retries what a sync does not, such as pairing. */
  async restartSource(): Promise<void> {
    void this.stopSource();
    this.start();
    await this.refresh();
  }

  /** Keeps the stored readings. Throws synchronously, and keeps the source, when the write fails. */
  removeSource(): Promise<unknown> {
    this.sensorState.selectSource(null);
    return Promise.allSettled([
      this.stopSource(),
      this.alerts.cancelNoReadingsAlert(),
      this.liveStatus.refresh(),
    ]);
  }

  scanForSensors(
    onFound: (sensor: BluetoothSelection) => void,
    signal: AbortSignal,
  ): Promise<ScanResult> {
    return this.context.adapters.sensorSources.scanForSensors(onFound, signal);
  }

  /** Asks for access to blood glucose, then lists the apps that wrote some recently. */
  async listHealthApps(): Promise<HealthResult<HealthSourceApp[]>> {
    const { clock, healthStore } = this.context.adapters;
    const access = await healthStore.requestReadAccess(['glucose']);
    if (access.status !== 'ok') return access;
    return healthStore.listGlucoseSources(clock.getTimeMs() - HEALTH_HISTORY_MS);
  }

  /** Opens the system screen with the permission that a source of `kind` needs. */
  async openPermissionSettings(kind: SourceSelection['kind']): Promise<void> {
    const { healthStore, sensorSources } = this.context.adapters;
    await (kind === 'health' ? healthStore.openSystemSettings() : sensorSources.openAppSettings());
  }

  private createSource(selection: SourceSelection): SensorSource {
    const getResumeTimeMs = () => this.getResumeTimeMs();
    if (selection.kind === 'health') return new HealthSensorSource(this.context, selection);
    return this.context.adapters.sensorSources.createSource(selection, getResumeTimeMs);
  }

  private getResumeTimeMs(): number {
    const nowMs = this.context.adapters.clock.getTimeMs();
    const resumeMs = this.sensorState.progress.getState().resumeMs ?? 0;
    return Math.min(nowMs, Math.max(resumeMs, nowMs - MAX_BACKFILL_MS));
  }

  private startSource(selection: SourceSelection): void {
    const source = this.createSource(selection);
    this.source = source;
    this.subscriptions = [
      source.onReading((batch) => this.ingestor.ingestBatch(batch)),
      source.onStatusChange(() => this.sensorState.sourceStatus.setState(source.getStatus())),
    ];
    source.startListening();
  }

  private async stopSource(): Promise<void> {
    const { source } = this;
    this.source = null;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.sensorState.sourceStatus.setState('stopped');
    try {
      await source?.stopListening();
    } catch (error) {
      this.context.adapters.logError('stop sensor source', error);
    }
  }
}
