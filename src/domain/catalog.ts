import { z } from 'zod';

const catalogItemFields = { id: z.string(), name: z.string(), updatedAtMs: z.number() };

export const insulinKindSchema = z.enum(['rapid', 'long', 'mixed']);

export const insulinSchema = z.object({
  ...catalogItemFields,
  rxcui: z.string().nullable(),
  kind: insulinKindSchema,
});

export const foodSchema = z.object({
  ...catalogItemFields,
  carbsPer100G: z.number(),
  kcalPer100G: z.number().nullable(),
  proteinPer100G: z.number().nullable(),
  fatPer100G: z.number().nullable(),
  portionG: z.number(),
});

export const medicationSchema = z.object({
  ...catalogItemFields,
  usualDose: z.number(),
  doseUnit: z.string(),
});

export type InsulinKind = z.infer<typeof insulinKindSchema>;
export type Insulin = z.infer<typeof insulinSchema>;
export type Food = z.infer<typeof foodSchema>;
export type Medication = z.infer<typeof medicationSchema>;

export interface CatalogItem {
  id: string;
  name: string;
  updatedAtMs: number;
}

/** A personal list. `deletedIds` stops a restore from reviving removed items. */
export interface Catalog<Item extends CatalogItem> {
  items: Item[];
  deletedIds: string[];
}
