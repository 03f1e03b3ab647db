import { type Entry, type EntryOf, filterEntries } from '../entries';
import { getEffectiveMgdl, type GlucoseValue } from '../glucose';
import { getMealBlock, getLocalDayIndex, type MealBlock, MINUTE_MS, type ZonedTime } from '../time';
import { calculateMedian, calculateSum, groupItems } from './aggregates';
import { findGlucoseAfterMeal, findGlucoseBeforeMeal, MEAL_RESPONSE_MINUTES } from './mealGlucose';
import type { GlucoseSources } from './series';

export const MEAL_BLOCKS: readonly MealBlock[] = ['breakfast', 'lunch', 'dinner', 'night'];
export const PAIRING_WINDOW_MS = 30 * MINUTE_MS;
export const MIN_PAIR_COUNT = 3;

/** Meals and boluses within 30 minutes of each other. The time is that of the first meal. */
export interface RatioPair extends ZonedTime {
  meals: EntryOf<'meal'>[];
  carbsG: number;
  bolusUnits: number;
  before: GlucoseValue | null;
  after: GlucoseValue | null;
  /** Whether carbohydrates outside the pair were logged in the next 3 hours. */
  isFollowedByFood: boolean;
}

/** Medians over the pairs that have both readings and no further food. */
interface RatioOutcome {
  pairCount: number;
  beforeMgdl: number;
  afterMgdl: number;
}

export interface BlockRatio {
  block: MealBlock;
  pairs: RatioPair[];
  /** Null with fewer than 3 pairs. */
  gramsPerUnit: number | null;
  /** Null with fewer than 3 qualifying pairs. */
  outcome: RatioOutcome | null;
}

/** `firstBolusIndex` is included and `endBolusIndex` is not. */
interface MealGroup {
  meals: EntryOf<'meal'>[];
  firstBolusIndex: number;
  endBolusIndex: number;
}

function isMealBolus(dose: EntryOf<'insulin'>): boolean {
  return dose.kind === 'bolus' && dose.insulinKind !== 'mixed' && dose.units > 0;
}

/** Meals that share a bolus join one group. Both lists ascend by time. */
function groupMeals(meals: EntryOf<'meal'>[], boluses: EntryOf<'insulin'>[]): MealGroup[] {
  const groups: MealGroup[] = [];
  let firstIndex = 0;
  let endIndex = 0;
  for (const meal of meals) {
    while ((boluses[firstIndex]?.timeMs ?? Infinity) < meal.timeMs - PAIRING_WINDOW_MS)
      firstIndex++;
    while ((boluses[endIndex]?.timeMs ?? Infinity) <= meal.timeMs + PAIRING_WINDOW_MS) endIndex++;
    if (firstIndex === endIndex) continue;
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && firstIndex < lastGroup.endBolusIndex) {
      lastGroup.meals.push(meal);
      lastGroup.endBolusIndex = endIndex;
    } else {
      groups.push({ meals: [meal], firstBolusIndex: firstIndex, endBolusIndex: endIndex });
    }
  }
  return groups;
}

function hasFurtherFood(allFood: EntryOf<'meal'>[], meals: EntryOf<'meal'>[]): boolean {
  const firstMeal = meals[0]!;
  const endMs = firstMeal.timeMs + MEAL_RESPONSE_MINUTES * MINUTE_MS;
  for (let index = allFood.indexOf(firstMeal); (allFood[index]?.timeMs ?? endMs) < endMs; index++) {
    if (!meals.includes(allFood[index]!)) return true;
  }
  return false;
}

function findPairs(entries: readonly Entry[], sources: GlucoseSources): RatioPair[] {
  const allFood = filterEntries(entries, 'meal').filter((meal) => meal.carbsG > 0);
  const ordinaryMeals = allFood.filter((meal) => !meal.isLowTreatment);
  const boluses = filterEntries(entries, 'insulin').filter(isMealBolus);
  return groupMeals(ordinaryMeals, boluses).map(({ meals, firstBolusIndex, endBolusIndex }) => {
    const { timeMs, offsetMinutes } = meals[0]!;
    const groupBoluses = boluses.slice(firstBolusIndex, endBolusIndex);
    return {
      timeMs,
      offsetMinutes,
      meals,
      carbsG: calculateSum(meals.map((meal) => meal.carbsG)),
      bolusUnits: calculateSum(groupBoluses.map((bolus) => bolus.units)),
      before: findGlucoseBeforeMeal(sources, timeMs),
      after: findGlucoseAfterMeal(sources, timeMs),
      isFollowedByFood: hasFurtherFood(allFood, meals),
    };
  });
}

function calculateOutcome(pairs: readonly RatioPair[]): RatioOutcome | null {
  const measuredPairs = pairs.filter(
    (pair) => !pair.isFollowedByFood && pair.before !== null && pair.after !== null,
  );
  if (measuredPairs.length < MIN_PAIR_COUNT) return null;
  return {
    pairCount: measuredPairs.length,
    beforeMgdl: calculateMedian(measuredPairs.map((pair) => getEffectiveMgdl(pair.before!)))!,
    afterMgdl: calculateMedian(measuredPairs.map((pair) => getEffectiveMgdl(pair.after!)))!,
  };
}

/**
 * The ratio of each block, from the pairs that start on or after the local date `firstDayIndex`.
 * `entries` ascend by time and should begin earlier, so that a pair across midnight stays whole.
 */
export function calculateRatios(
  entries: readonly Entry[],
  sources: GlucoseSources,
  firstDayIndex: number,
): BlockRatio[] {
  const pairsInRange = findPairs(entries, sources).filter(
    (pair) => getLocalDayIndex(pair) >= firstDayIndex,
  );
  const pairsByBlock = groupItems(pairsInRange, getMealBlock);
  return MEAL_BLOCKS.map((block) => {
    const pairs = pairsByBlock.get(block) ?? [];
    const carbsG = calculateSum(pairs.map((pair) => pair.carbsG));
    const bolusUnits = calculateSum(pairs.map((pair) => pair.bolusUnits));
    const gramsPerUnit = pairs.length >= MIN_PAIR_COUNT ? carbsG / bolusUnits : null;
    return { block, pairs, gramsPerUnit, outcome: calculateOutcome(pairs) };
  });
}
