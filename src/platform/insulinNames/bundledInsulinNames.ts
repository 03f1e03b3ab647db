import { z } from 'zod';

import type { InsulinName, InsulinNames } from './insulinNames';
import bundledRecords from './insulins.json';

const recordsSchema = z.array(
  z.object({
    name: z.string(),
    rxcui: z.string().nullable(),
    kind: z.enum(['rapid', 'long', 'mixed']),
    ingredient: z.string(),
  }),
);

/** Ignores case, spaces and punctuation, so that "novo rapid" finds NovoRapid. */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s,./()-]/g, '');
}

/** Searches the list that ships with the app. No request leaves the device. */
export class BundledInsulinNames implements InsulinNames {
  async searchInsulins(query: string): Promise<InsulinName[]> {
    const term = normalizeName(query);
    if (term === '') return [];
    const records = recordsSchema.parse(bundledRecords);
    const matches = new Set([
      ...records.filter(({ name }) => normalizeName(name).startsWith(term)),
      ...records.filter(({ name }) => normalizeName(name).includes(term)),
      ...records.filter(({ ingredient }) => normalizeName(ingredient).includes(term)),
    ]);
    return [...matches].map(({ name, rxcui, kind }) => ({ name, rxcui, kind }));
  }
}
