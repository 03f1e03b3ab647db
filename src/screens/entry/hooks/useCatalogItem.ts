import { useState } from 'react';

import { requestConfirmation, showToast } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import type { CatalogItem } from '@/domain/catalog';
import type { CatalogService } from '@/services/catalog.service';
import { useServices } from '@/stores/ServicesContext';

/** The list item that a form screen edits; `itemId` is absent for a new one. */
export function useCatalogItem<Item extends CatalogItem>(
  catalog: CatalogService<Item>,
  itemId?: string,
) {
  const { adapters } = useServices();
  const [storedItem] = useState(() => catalog.findItem(itemId ?? null));
  // A new item gets its id now, so that a repeated save stores it once.
  const [id] = useState(() => storedItem?.id ?? adapters.createId());

  /** Returns whether the write succeeded. */
  function saveItem(values: Omit<Item, 'id' | 'updatedAtMs'>): boolean {
    return attemptWrite(() => catalog.saveItem({ ...values, id }));
  }

  /** Asks first and offers Undo. Resolves to whether the item was deleted. */
  async function deleteItem(item: Item): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${item.name}?`,
      message: 'What you have already logged stays in your diary.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !attemptWrite(() => catalog.removeItem(item.id))) return false;
    const restoreItem = () => attemptWrite(() => catalog.saveItem(item));
    showToast({ message: `${item.name} deleted`, action: { label: 'Undo', onPress: restoreItem } });
    return true;
  }

  return { storedItem, saveItem, deleteItem };
}
