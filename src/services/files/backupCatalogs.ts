import type { Catalog, CatalogItem, Medication } from '@/domain/catalog';
import { findItemByName } from '@/domain/logging/catalogNames';
import { isSameReminder, type Reminder } from '@/domain/reminders';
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

/** Finds the element of `storedItems` that the user set up again in place of `item`. */
type FindEquivalent<Item> = (storedItems: readonly Item[], item: Item) => Item | undefined;

function findByName<Item extends CatalogItem>(storedItems: readonly Item[], item: Item) {
  return findItemByName(storedItems, item.name);
}

const findSameReminder: FindEquivalent<Reminder> = (storedItems, reminder) =>
  storedItems.find((stored) => isSameReminder(stored, reminder));

/** Points each reminder of a medication that the merge skips at the stored one with its name. */
function relinkReminders(
  { reminders, medications }: BackupCatalogs,
  storedMedications: readonly Medication[],
): Catalog<Reminder> {
  const items = reminders.items.map((reminder) => {
    const medication = medications.items.find(({ id }) => id === reminder.medicationId);
    const isStored = storedMedications.some(({ id }) => id === reminder.medicationId);
    const equivalent = medication && !isStored && findByName(storedMedications, medication);
    return equivalent ? { ...reminder, medicationId: equivalent.id } : reminder;
  });
  return { ...reminders, items };
}

/**
 * Keeps every stored item and takes a newer version from `backup`. It adds no item that was deleted
 * or that has a stored equivalent.
 */
function mergeCatalog<Item extends CatalogItem>(
  stored: Catalog<Item>,
  backup: Catalog<Item>,
  findEquivalent?: FindEquivalent<Item>,
): Catalog<Item> {
  const itemsById = new Map(stored.items.map((item) => [item.id, item]));
  for (const item of backup.items) {
    const storedItem = itemsById.get(item.id);
    const shouldRestore = storedItem
      ? item.updatedAtMs > storedItem.updatedAtMs
      : !stored.deletedIds.includes(item.id) && !findEquivalent?.(stored.items, item);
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
    findEquivalent?: FindEquivalent<Item>,
  ): CatalogMerge {
    const document = repository.openDocument(definition);
    const stored = document.getState();
    const merged = mergeCatalog(stored, backup, findEquivalent);
    return {
      changedItemCount: merged.items.filter((item) => !stored.items.includes(item)).length,
      writeCatalog: () => document.write(merged),
    };
  }
  const reminders = relinkReminders(catalogs, readCatalogs(repository).medications.items);
  return {
    insulins: planMerge(INSULINS_DOCUMENT, catalogs.insulins, findByName),
    foods: planMerge(FOODS_DOCUMENT, catalogs.foods, findByName),
    medications: planMerge(MEDICATIONS_DOCUMENT, catalogs.medications, findByName),
    reminders: planMerge(REMINDERS_DOCUMENT, reminders, findSameReminder),
    imports: planMerge(IMPORTS_DOCUMENT, catalogs.imports),
  };
}
