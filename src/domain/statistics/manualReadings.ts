import { type EntryOf, GLUCOSE_CONTEXTS, type GlucoseContext } from '../entries';
import { getEffectiveMmol, type GlucoseValue } from '../glucose';
import { getMealBlock, type MealBlock } from '../time';
import { calculateMean, groupItems } from './aggregates';
import { MEAL_BLOCKS } from './ratio';

export interface ReadingGroup<Key> {
  key: Key;
  readingCount: number;
  meanMmol: number;
  lowest: GlucoseValue;
  highest: GlucoseValue;
}

export interface ManualInsights {
  /** Ascending by time. */
  readings: EntryOf<'glucose'>[];
  /** Only the contexts and blocks that have readings. */
  contexts: ReadingGroup<GlucoseContext>[];
  blocks: ReadingGroup<MealBlock>[];
}

function summarizeGroups<Key>(
  readings: readonly EntryOf<'glucose'>[],
  keys: readonly Key[],
  getKey: (reading: EntryOf<'glucose'>) => Key | null,
): ReadingGroup<Key>[] {
  const readingsByKey = groupItems(readings, getKey);
  return keys.flatMap((key) => {
    const values = (readingsByKey.get(key) ?? [])
      .map((reading) => reading.glucose)
      .sort((first, second) => getEffectiveMmol(first) - getEffectiveMmol(second));
    const meanMmol = calculateMean(values.map(getEffectiveMmol));
    if (meanMmol === null) return [];
    const readingCount = values.length;
    return { key, readingCount, meanMmol, lowest: values[0]!, highest: values[readingCount - 1]! };
  });
}

export function calculateManualInsights(readings: EntryOf<'glucose'>[]): ManualInsights {
  return {
    readings,
    contexts: summarizeGroups(readings, GLUCOSE_CONTEXTS, (reading) => reading.context),
    blocks: summarizeGroups(readings, MEAL_BLOCKS, getMealBlock),
  };
}
