import type { DoseKind, EntryValues, GlucoseContext } from '@/domain/entries';
import type { GlucoseValue } from '@/domain/glucose';

// Other apps' files have no links to Evenday's lists of insulins and foods.

export function createDoseValues(units: number, kind: DoseKind): EntryValues<'insulin'> {
  return {
    type: 'insulin',
    units,
    kind,
    insulinId: null,
    insulinName: null,
    insulinKind: null,
    mealId: null,
  };
}

export function createMeterValues(
  glucose: GlucoseValue,
  context: GlucoseContext | null = null,
): EntryValues<'glucose'> {
  return { type: 'glucose', glucose, context };
}
