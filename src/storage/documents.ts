import { z } from 'zod';

import {
  type Catalog,
  type CatalogItem,
  foodSchema,
  insulinSchema,
  medicationSchema,
} from '@/domain/catalog';
import { type Profile, profileSchema } from '@/domain/profile';

import type { DocumentDefinition } from './storedDocument';

/** Null until onboarding is complete. */
export const PROFILE_DOCUMENT: DocumentDefinition<Profile | null> = {
  name: 'profile',
  schema: profileSchema.nullable(),
  initialValue: null,
};

export function defineCatalogDocument<Item extends CatalogItem>(
  name: string,
  itemSchema: z.ZodType<Item>,
): DocumentDefinition<Catalog<Item>> {
  return {
    name,
    schema: z.object({ items: z.array(itemSchema), deletedIds: z.array(z.string()) }),
    initialValue: { items: [], deletedIds: [] },
  };
}

export const INSULINS_DOCUMENT = defineCatalogDocument('insulins', insulinSchema);
export const FOODS_DOCUMENT = defineCatalogDocument('foods', foodSchema);
export const MEDICATIONS_DOCUMENT = defineCatalogDocument('medications', medicationSchema);
