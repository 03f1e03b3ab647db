import type { Catalog, CatalogItem } from '@/domain/catalog';
import type { BackupCatalogs } from '@/formats/backup/backupRecords';
import { FOODS_DOCUMENT, INSULINS_DOCUMENT, MEDICATIONS_DOCUMENT } from '@/storage/documents';
import { IMPORTS_DOCUMENT } from '@/storage/fileDocuments';
import { REMINDERS_DOCUMENT } from '@/storage/reminderDocuments';
import type { Repository } from '@/storage/repository';
import type { DocumentDefinition } from '@/storage/storedDocument';

export function readCatalogs(repository: Repository): BackupCatalogs {
  return {
    insulins: repository.openDocument(INSULINS_DOCUMENT).getState(),
    foods: repository.openDocument(FOODS_DOCUMENT).getState(),
    medications: repository.openDocument(MEDICATIONS_DOCUMENT).getState(),
    reminders: repository.openDocument(REMINDERS_DOCUMENT).getState(),
    imports: repository.openDocument(IMPORTS_DOCUMENT).getState(),
  };
}

/** Keeps every stored item, takes a newer version from `backup`, and revives no deleted item. */
function mergeCatalog<Item extends CatalogItem>(
  stored: Catalog<Item>,
  backup: Catalog<Item>,
): Catalog<Item> {
  const itemsById = new Map(stored.items.map((item) => [item.id, item]));
  for (const item of backup.items) {
    const storedItem = itemsById.get(item.id);
    const shouldRestore = storedItem
      ? item.updatedAtMs > storedItem.updatedAtMs
      : !stored.deletedIds.includes(item.id);
    if (shouldRestore) itemsById.set(item.id, item);
  }
  const addedDeletedIds = backup.deletedIds.filter(
    (id) => !itemsById.has(id) && !stored.deletedIds.includes(id),
  );
  return { items: [...itemsById.values()], deletedIds: [...stored.deletedIds, ...addedDeletedIds] };
}

interface CatalogMerge {
  /** The items that the merge adds or replaces. */
  changedItemCount: number;
  writeCatalog(): void;
}

export function planCatalogMerges(
  repository: Repository,
  catalogs: BackupCatalogs,
): Record<keyof BackupCatalogs, CatalogMerge> {
  function planMerge<Item extends CatalogItem>(
    definition: DocumentDefinition<Catalog<Item>>,
    backup: Catalog<Item>,
  ): CatalogMerge {
    const document = repository.openDocument(definition);
    const stored = document.getState();
    const merged = mergeCatalog(stored, backup);
    return {
      changedItemCount: merged.items.filter((item) => !stored.items.includes(item)).length,
      writeCatalog: () => document.write(merged),
    };
  }
  return {
    insulins: planMerge(INSULINS_DOCUMENT, catalogs.insulins),
    foods: planMerge(FOODS_DOCUMENT, catalogs.foods),
    medications: planMerge(MEDICATIONS_DOCUMENT, catalogs.medications),
    reminders: planMerge(REMINDERS_DOCUMENT, catalogs.reminders),
    imports: planMerge(IMPORTS_DOCUMENT, catalogs.imports),
  };
}
