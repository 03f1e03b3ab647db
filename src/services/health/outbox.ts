import type { Entry } from '@/domain/entries';
import type { WriteMetric } from '@/domain/health';
import { createOutgoingSample } from '@/domain/healthEntries';
import type { ReadableState } from '@/domain/state';
import { BestEffortDocument } from '@/storage/bestEffortDocument';
import type { EntryChanges } from '@/storage/entryRepository';
import { HEALTH_OUTBOX_DOCUMENT, type OutboxItem } from '@/storage/healthDocuments';

import type { ServiceContext } from '../serviceContext';

/** Bounds the document while access stays refused; the oldest items are dropped. */
const MAX_ITEM_COUNT = 1000;

function getItemKey({ sample }: OutboxItem): string {
  return `${sample.metric}/${sample.entryId}`;
}

/** The writes and deletions that have not reached the store. A repeated item is harmless. */
export class Outbox {
  readonly items: ReadableState<readonly OutboxItem[]>;
  private readonly document: BestEffortDocument<OutboxItem[]>;

  constructor(
    private readonly context: ServiceContext,
    private readonly isMetricEnabled: (metric: WriteMetric) => boolean,
  ) {
    this.document = new BestEffortDocument(context.repository, HEALTH_OUTBOX_DOCUMENT);
    this.items = this.document;
  }

  /** Keeps only the latest action for each sample. Returns whether `changes` added an item. */
  enqueueChanges({ isUserEdit, removed = [], saved = [] }: EntryChanges): boolean {
    if (!isUserEdit) return false;
    const newItems = [...this.createItems('delete', removed), ...this.createItems('write', saved)];
    if (newItems.length === 0) return false;
    const itemsByKey = new Map(
      [...this.items.getState(), ...newItems].map((item) => [getItemKey(item), item]),
    );
    this.document.setState([...itemsByKey.values()].slice(-MAX_ITEM_COUNT));
    return true;
  }

  discardAll(): void {
    this.removeItems(() => true);
  }

  discardMetric(metric: WriteMetric): void {
    this.removeItems(({ sample }) => sample.metric === metric);
  }

  /** An item that fails stays for the next call, and delays no other item. */
  async sendItems(): Promise<void> {
    const { healthStore, logError } = this.context.adapters;
    const blockedMetrics = new Set<WriteMetric>();
    const sentTexts = new Set<string>();
    for (const item of this.items.getState()) {
      const { action, sample } = item;
      if (blockedMetrics.has(sample.metric) || !this.isMetricEnabled(sample.metric)) continue;
      const result = await (action === 'write'
        ? healthStore.writeSample(sample)
        : healthStore.deleteSample(sample));
      if (result.status === 'ok') sentTexts.add(JSON.stringify(item));
      else if (result.status === 'failed') logError(`${action} health sample`, result.error);
      else blockedMetrics.add(sample.metric);
    }
    // Items are compared whole, so that an edit which arrived in the meantime stays queued.
    this.removeItems((item) => sentTexts.has(JSON.stringify(item)));
  }

  private createItems(action: OutboxItem['action'], entries: readonly Entry[]): OutboxItem[] {
    return entries
      .flatMap((entry) => createOutgoingSample(entry) ?? [])
      .filter((sample) => this.isMetricEnabled(sample.metric))
      .map((sample) => ({ action, sample }));
  }

  private removeItems(predicate: (item: OutboxItem) => boolean): void {
    const items = this.items.getState();
    if (items.some(predicate)) this.document.setState(items.filter((item) => !predicate(item)));
  }
}
