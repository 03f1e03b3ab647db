import { z } from 'zod';

import type { CatalogItem } from '../catalog';

export const MAX_NAME_LENGTH = 80;

export function findItemByName<Item extends CatalogItem>(items: readonly Item[], name: string) {
  return items.find((item) => item.name.toLowerCase() === name.trim().toLowerCase());
}

/** The name of a list item, which is required and differs from those of `otherItems`. */
export function createItemNameSchema(otherItems: readonly CatalogItem[]) {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .refine((name) => !findItemByName(otherItems, name), 'This name is already in your list');
}

export function sortByName<Item extends CatalogItem>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.name.localeCompare(second.name));
}
