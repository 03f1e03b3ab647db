import { z } from 'zod';

import type { Food } from '../catalog';
import type { EntryOf } from '../entries';
import { getMealBlock, type MealBlock } from '../time';
import {
  type AmountRules,
  createAmountSchema,
  createOptionalAmountSchema,
  formatOptionalInput,
} from './amountRules';
import { createItemNameSchema, sortByName } from './catalogNames';

export type FoodValues = Omit<Food, 'id' | 'updatedAtMs'>;
export type Nutrition = Pick<EntryOf<'meal'>, 'carbsG' | 'kcal' | 'proteinG' | 'fatG'>;

/** The nutrition of `portionG` grams of `food`, rounded to one decimal. */
export function calculatePortion(food: FoodValues, portionG = food.portionG): Nutrition {
  const scaleAmount = (amountPer100G: number) => Math.round((amountPer100G * portionG) / 10) / 10;
  const scaleOptional = (amount: number | null) => (amount === null ? null : scaleAmount(amount));
  return {
    carbsG: scaleAmount(food.carbsPer100G),
    kcal: scaleOptional(food.kcalPer100G),
    proteinG: scaleOptional(food.proteinPer100G),
    fatG: scaleOptional(food.fatPer100G),
  };
}

/** The food of which `portionG` grams contain `nutrition`. */
export function deriveFood(name: string, portionG: number, nutrition: Nutrition): FoodValues {
  const scaleAmount = (amount: number) => (amount * 100) / portionG;
  const scaleOptional = (amount: number | null) => (amount === null ? null : scaleAmount(amount));
  return {
    name,
    portionG,
    carbsPer100G: scaleAmount(nutrition.carbsG),
    kcalPer100G: scaleOptional(nutrition.kcal),
    proteinPer100G: scaleOptional(nutrition.proteinG),
    fatPer100G: scaleOptional(nutrition.fatG),
  };
}

/** Orders `foods` by how many of `meals` in `block` used them, then by any use, then by name. */
export function sortFoodsByUse(
  foods: readonly Food[],
  meals: readonly EntryOf<'meal'>[],
  block: MealBlock,
): Food[] {
  const uses = sortByName(foods).map((food) => {
    const foodMeals = meals.filter(({ foodId }) => foodId === food.id);
    const blockCount = foodMeals.filter((meal) => getMealBlock(meal) === block).length;
    return { food, blockCount, totalCount: foodMeals.length };
  });
  return uses
    .sort(
      (first, second) =>
        second.blockCount - first.blockCount || second.totalCount - first.totalCount,
    )
    .map(({ food }) => food);
}

export function formatNutritionFields(nutrition: Nutrition, rules: AmountRules) {
  return {
    carbsG: rules.carbs.formatInput(nutrition.carbsG),
    kcal: formatOptionalInput(rules.energy, nutrition.kcal),
    proteinG: formatOptionalInput(rules.nutrient, nutrition.proteinG),
    fatG: formatOptionalInput(rules.nutrient, nutrition.fatG),
  };
}

export function readFoodFields(rules: AmountRules, food?: Food) {
  return {
    name: food?.name ?? '',
    portionG: formatOptionalInput(rules.portion, food?.portionG),
    carbsPer100G: formatOptionalInput(rules.nutrientPer100G, food?.carbsPer100G),
    kcalPer100G: formatOptionalInput(rules.energyPer100G, food?.kcalPer100G),
    proteinPer100G: formatOptionalInput(rules.nutrientPer100G, food?.proteinPer100G),
    fatPer100G: formatOptionalInput(rules.nutrientPer100G, food?.fatPer100G),
  };
}

export function createFoodSchema(rules: AmountRules, foods: readonly Food[], storedFood?: Food) {
  return z.object({
    name: createItemNameSchema(foods.filter((food) => food.id !== storedFood?.id)),
    portionG: createAmountSchema(rules.portion, storedFood?.portionG),
    carbsPer100G: createAmountSchema(rules.nutrientPer100G, storedFood?.carbsPer100G),
    kcalPer100G: createOptionalAmountSchema(rules.energyPer100G, storedFood?.kcalPer100G),
    proteinPer100G: createOptionalAmountSchema(rules.nutrientPer100G, storedFood?.proteinPer100G),
    fatPer100G: createOptionalAmountSchema(rules.nutrientPer100G, storedFood?.fatPer100G),
  });
}
