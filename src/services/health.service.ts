import {
  HEALTH_STORE_NAMES,
  type HealthDay,
  IMPORT_METRICS,
  type SwitchedReadMetric,
  WRITE_METRICS,
  type WriteMetric,
} from '@/domain/health';
import type { HealthSummary, ImportStatuses } from '@/domain/healthSummary';
import { type ReadableState, type Unsubscribe, WritableState } from '@/domain/state';
import { MINUTE_MS } from '@/domain/time';
import type { HealthResult } from '@/platform/health/healthStore';
import {
  HEALTH_SETTINGS_DOCUMENT,
  type HealthSettings,
  type OutboxItem,
} from '@/storage/healthDocuments';

import { CoalescingTask } from './coalescingTask';
import { DailyHistory } from './health/dailyHistory';
import { Outbox } from './health/outbox';
import { SampleImporter } from './health/sampleImporter';
import { SummaryReader } from './health/summaryReader';
import type { ServiceContext, ServiceLifecycle } from './serviceContext';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

function setMembership<Item>(items: readonly Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

/** Reads from and writes to Apple Health or Health Connect. Glucose is read by the sensor service. */
export class HealthService implements ServiceLifecycle {
  readonly storeName: string;
  readonly writableMetrics: readonly WriteMetric[];
  /** Null until the first check. */
  readonly availability: WritableState<boolean | null>;
  readonly settings: ReadableState<HealthSettings>;
  readonly summary: ReadableState<HealthSummary>;
  /** Ascending, for the last 90 days; a day without data is absent. */
  readonly dailyValues: ReadableState<readonly HealthDay[]>;
  readonly importStatuses: WritableState<ImportStatuses>;
  readonly deniedWriteMetrics: WritableState<readonly WriteMetric[]>;
  readonly pendingItems: ReadableState<readonly OutboxItem[]>;

  private readonly settingsDocument;
  private readonly summaryReader: SummaryReader;
  private readonly history: DailyHistory;
  private readonly importer: SampleImporter;
  private readonly outbox: Outbox;
  private readonly readTask: CoalescingTask;
  private readonly writeTask: CoalescingTask;
  private unsubscribers: Unsubscribe[] = [];
  private lastRefreshMs = -Infinity;

  constructor(private readonly context: ServiceContext) {
    const { operatingSystem, logError } = context.adapters;
    this.storeName = HEALTH_STORE_NAMES[operatingSystem];
    // Health Connect has no insulin record.
    this.writableMetrics = WRITE_METRICS.filter(
      (metric) => metric !== 'insulin' || operatingSystem === 'ios',
    );
    this.settingsDocument = context.repository.openDocument(HEALTH_SETTINGS_DOCUMENT);
    this.summaryReader = new SummaryReader(context, (metric) => this.isReadEnabled(metric));
    this.history = new DailyHistory(context);
    this.importer = new SampleImporter(context);
    this.outbox = new Outbox(context, (metric) =>
      this.settings.getState().writeMetrics.includes(metric),
    );
    this.readTask = new CoalescingTask(
      () => this.readStore(),
      (error) => logError('read health store', error),
    );
    this.writeTask = new CoalescingTask(
      () => this.writeStore(),
      (error) => logError('write health store', error),
    );

    this.availability = new WritableState<boolean | null>(null, logError);
    this.settings = this.settingsDocument;
    this.summary = this.summaryReader.state;
    this.dailyValues = this.history.days;
    this.importStatuses = new WritableState<ImportStatuses>({}, logError);
    this.deniedWriteMetrics = new WritableState<readonly WriteMetric[]>([], logError);
    this.pendingItems = this.outbox.items;
  }

  start(): void {
    const { diary, profile, time } = this.context;
    this.unsubscribers = [
      diary.entryChanges.subscribe(() => {
        const { changes } = diary.entryChanges.getState();
        if (this.outbox.enqueueChanges(changes)) void this.writeTask.requestRun();
      }),
      profile.state.subscribe(() => void this.refresh()),
      time.todayIndex.subscribe(() => void this.refresh()),
      time.tickMs.subscribe(() => {
        const elapsedMs = Math.abs(time.tickMs.getState() - this.lastRefreshMs);
        if (elapsedMs >= REFRESH_INTERVAL_MS) void this.refresh();
      }),
    ];
  }

  async refresh(): Promise<void> {
    this.lastRefreshMs = this.context.adapters.clock.getTimeMs();
    await Promise.all([this.readTask.requestRun(), this.writeTask.requestRun()]);
  }

  async reset(): Promise<void> {
    this.outbox.discardAll();
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
  }

  async isAvailable(): Promise<boolean> {
    const { healthStore, logError } = this.context.adapters;
    const isAvailable = await healthStore.isAvailable().catch((error: unknown) => {
      logError('check health store', error);
      return false;
    });
    this.availability.setState(isAvailable);
    return isAvailable;
  }

  /** Shows the system prompt for every metric that is switched on. Works before onboarding ends. */
  async requestAccess(): Promise<void> {
    const { healthStore } = this.context.adapters;
    const { readMetrics, writeMetrics } = this.settings.getState();
    if (readMetrics.length > 0) this.logFailure(await healthStore.requestReadAccess(readMetrics));
    if (writeMetrics.length > 0)
      this.logFailure(await healthStore.requestWriteAccess(writeMetrics));
    await this.refresh();
  }

  /** Resolves to whether the screen opened. */
  async openSystemSettings(): Promise<boolean> {
    const result = await this.context.adapters.healthStore.openSystemSettings();
    this.logFailure(result);
    return result.status === 'ok';
  }

  subscribeToPolicyRequests(listener: () => void): Unsubscribe {
    return this.context.adapters.healthStore.subscribeToPolicyRequests(listener);
  }

  /** Throws when the setting cannot be stored. Entries that were imported stay in the diary. */
  setReadEnabled(metric: SwitchedReadMetric, isEnabled: boolean): void {
    this.settingsDocument.update((settings) => ({
      ...settings,
      readMetrics: setMembership(settings.readMetrics, metric, isEnabled),
    }));
    const { healthStore } = this.context.adapters;
    void this.refreshAfter(isEnabled ? healthStore.requestReadAccess([metric]) : null);
  }

  /** Throws when the setting cannot be stored. */
  disableReading(): void {
    this.settingsDocument.update((settings) => ({ ...settings, readMetrics: [] }));
    void this.refresh();
  }

  /** Throws when the setting cannot be stored. Only entries saved from now on are written. */
  setWriteEnabled(metric: WriteMetric, isEnabled: boolean): void {
    this.settingsDocument.update((settings) => ({
      ...settings,
      writeMetrics: setMembership(settings.writeMetrics, metric, isEnabled),
    }));
    if (!isEnabled) this.outbox.discardMetric(metric);
    const { healthStore } = this.context.adapters;
    void this.refreshAfter(isEnabled ? healthStore.requestWriteAccess([metric]) : null);
  }

  private async refreshAfter(accessRequest: Promise<HealthResult> | null): Promise<void> {
    if (accessRequest) this.logFailure(await accessRequest);
    await this.refresh();
  }

  private isReadEnabled(metric: SwitchedReadMetric): boolean {
    return (
      this.availability.getState() === true &&
      this.context.profile.state.getState() !== null &&
      this.settings.getState().readMetrics.includes(metric)
    );
  }

  private async readStore(): Promise<void> {
    await this.isAvailable();
    // Health Connect refuses background reads, and nothing here is shown in the background.
    if (this.context.adapters.appState.getState() === 'background') return;
    await this.summaryReader.readSummary();
    const importStatuses: ImportStatuses = {};
    for (const metric of IMPORT_METRICS.filter((candidate) => this.isReadEnabled(candidate))) {
      importStatuses[metric] = await this.importer.importSamples(metric);
    }
    this.importStatuses.setState(importStatuses);
    await this.history.updateHistory(this.summary.getState());
  }

  private async writeStore(): Promise<void> {
    await this.outbox.sendItems();
    const deniedMetrics: WriteMetric[] = [];
    for (const metric of this.settings.getState().writeMetrics) {
      const access = await this.context.adapters.healthStore.getWriteAccess(metric);
      if (access.status === 'ok' && access.value === 'denied') deniedMetrics.push(metric);
    }
    this.deniedWriteMetrics.setState(deniedMetrics);
  }

  private logFailure(result: HealthResult): void {
    if (result.status === 'failed') this.context.adapters.logError('health access', result.error);
  }
}
