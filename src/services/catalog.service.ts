import type { Catalog, CatalogItem, Food, Insulin, Medication } from '@/domain/catalog';
import type { ReadableState } from '@/domain/state';
import type { PlatformAdapters } from '@/platform/adapters';
import { FOODS_DOCUMENT, INSULINS_DOCUMENT, MEDICATIONS_DOCUMENT } from '@/storage/documents';
import type { Repository } from '@/storage/repository';
import type { StoredDocument } from '@/storage/storedDocument';

/** One of the user's personal lists. Entries copy what they need, so a removal changes none. */
export class CatalogService<Item extends CatalogItem> {
  readonly items: ReadableState<readonly Item[]>;

  constructor(
    private readonly adapters: PlatformAdapters,
    private readonly document: StoredDocument<Catalog<Item>>,
  ) {
    this.items = { getState: () => document.getState().items, subscribe: document.subscribe };
  }

  findItem(id: string | null): Item | undefined {
    return this.items.getState().find((item) => item.id === id);
  }

  /** Replaces the item with `values.id`, or appends a new item. */
  saveItem(values: Omit<Item, 'id' | 'updatedAtMs'> & { id?: string }): Item {
    const id = values.id ?? this.adapters.createId();
    const savedItem = { ...values, id, updatedAtMs: this.adapters.clock.getTimeMs() } as Item;
    this.document.update(({ items, deletedIds }) => ({
      items: this.findItem(id)
        ? items.map((item) => (item.id === id ? savedItem : item))
        : [...items, savedItem],
      deletedIds: deletedIds.filter((deletedId) => deletedId !== id),
    }));
    return savedItem;
  }

  removeItem(id: string): void {
    this.document.update(({ items, deletedIds }) => ({
      items: items.filter((item) => item.id !== id),
      deletedIds: [...deletedIds, id],
    }));
  }
}

export interface CatalogServices {
  insulins: CatalogService<Insulin>;
  foods: CatalogService<Food>;
  medications: CatalogService<Medication>;
}

export function createCatalogServices(
  adapters: PlatformAdapters,
  repository: Repository,
): CatalogServices {
  return {
    insulins: new CatalogService(adapters, repository.openDocument(INSULINS_DOCUMENT)),
    foods: new CatalogService(adapters, repository.openDocument(FOODS_DOCUMENT)),
    medications: new CatalogService(adapters, repository.openDocument(MEDICATIONS_DOCUMENT)),
  };
}
