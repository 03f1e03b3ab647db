import type { Entry } from './entries';

export interface EntryTotals {
  /** Includes corrections. */
  bolusUnits: number;
  basalUnits: number;
  /** Includes low treatments. */
  carbsG: number;
}

export function calculateTotals(entries: readonly Entry[]): EntryTotals {
  const totals = { bolusUnits: 0, basalUnits: 0, carbsG: 0 };
  for (const entry of entries) {
    if (entry.type === 'meal') totals.carbsG += entry.carbsG;
    if (entry.type !== 'insulin') continue;
    if (entry.kind === 'basal') totals.basalUnits += entry.units;
    else totals.bolusUnits += entry.units;
  }
  return totals;
}
