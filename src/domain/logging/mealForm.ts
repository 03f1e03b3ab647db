import { z } from 'zod';

import type { Food } from '../catalog';
import { createGlucoseValue } from '../glucose';
import { createAmountSchema, createOptionalAmountSchema, formatOptionalInput } from './amountRules';
import { createItemNameSchema } from './catalogNames';
import { deriveFood, formatNutritionFields, type FoodValues, type Nutrition } from './foods';
import type { EntryForm } from './formValues';
import { insulinChoiceSchema, readInsulinChoice, selectInsulinRule } from './insulinForm';

interface FoodFields extends Nutrition {
  foodName: string;
  portionG: number | null;
}

/** Derives the food to save from a meal, or adds the issues that prevent it to `context`. */
function parseNewFood(
  fields: FoodFields,
  foods: readonly Food[],
  context: z.RefinementCtx,
): FoodValues | undefined {
  const addIssue = (path: keyof FoodFields, message: string) =>
    context.addIssue({ code: 'custom', path: [path], message });
  const nameIssue = createItemNameSchema(foods).safeParse(fields.foodName).error?.issues[0];
  if (nameIssue) addIssue('foodName', nameIssue.message);
  if (fields.portionG === null) {
    addIssue('portionG', 'Enter what this portion weighs, so that others can be worked out');
    return undefined;
  }
  if (fields.portionG < fields.carbsG) {
    addIssue('portionG', 'A portion cannot weigh less than its carbs');
  }
  return deriveFood(fields.foodName, fields.portionG, fields);
}

export const MEAL_FORM: EntryForm<'meal'> = {
  readFields: (entry, { rules, linked: { bolus, fingerPrick } }) => ({
    ...formatNutritionFields(entry, rules),
    foodId: entry.foodId,
    foodName: entry.foodName ?? '',
    isLowTreatment: entry.isLowTreatment,
    units: formatOptionalInput(rules.insulin, bolus?.units),
    glucose: formatOptionalInput(rules.glucose, fingerPrick?.glucose.valueMmol),
    ...(bolus && { insulin: readInsulinChoice(bolus) }),
  }),
  createSchema: ({ rules, linked: { bolus, fingerPrick }, foods }, storedEntry) =>
    z
      .object({
        carbsG: createAmountSchema(rules.carbs, storedEntry?.carbsG),
        portionG: createOptionalAmountSchema(rules.portion),
        units: createOptionalAmountSchema(selectInsulinRule(rules, bolus?.units), bolus?.units),
        glucose: createOptionalAmountSchema(rules.glucose, fingerPrick?.glucose.valueMmol),
        kcal: createOptionalAmountSchema(rules.energy, storedEntry?.kcal),
        proteinG: createOptionalAmountSchema(rules.nutrient, storedEntry?.proteinG),
        fatG: createOptionalAmountSchema(rules.nutrient, storedEntry?.fatG),
        insulin: insulinChoiceSchema,
        foodId: z.string().nullable(),
        foodName: z.string().trim(),
        isLowTreatment: z.boolean(),
        shouldAddToList: z.boolean(),
      })
      .transform((fields, context) => ({
        values: {
          type: 'meal' as const,
          carbsG: fields.carbsG,
          kcal: fields.kcal,
          proteinG: fields.proteinG,
          fatG: fields.fatG,
          foodId: fields.foodId,
          foodName: fields.foodName || null,
          isLowTreatment: fields.isLowTreatment,
        },
        bolus: fields.units === null ? undefined : { units: fields.units, ...fields.insulin },
        fingerPrick: fields.glucose === null ? undefined : createGlucoseValue(fields.glucose),
        newFood: fields.shouldAddToList ? parseNewFood(fields, foods, context) : undefined,
      })),
};
