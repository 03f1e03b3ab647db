import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '@/components';
import type { Food } from '@/domain/catalog';
import { calculatePortion, formatNutritionFields } from '@/domain/logging/foods';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

import { useEntryFormContext } from '../hooks/useEntryForm';
import { ChoiceSection } from './fieldParts';

const NO_FOOD_FIELDS = {
  foodId: null,
  foodName: '',
  portionG: '',
  carbsG: '',
  kcal: '',
  proteinG: '',
  fatG: '',
};

/** One tap fills the meal with a food's usual portion, and a second tap clears it. */
export function SavedFoodChips() {
  const services = useServices();
  const formatter = useFormatter();
  const [foods] = useState(() => services.entry.listFoodsByUse());
  const { control, setFields } = useEntryFormContext();
  const foodId = useWatch({ control, name: 'foodId' });
  if (foods.length === 0) return null;

  function selectFood(food: Food) {
    const rules = services.entry.getAmountRules();
    setFields({
      ...formatNutritionFields(calculatePortion(food), rules),
      foodId: food.id,
      foodName: food.name,
      portionG: rules.portion.formatInput(food.portionG),
      shouldAddToList: false,
    });
  }

  return (
    <ChoiceSection title="Saved foods">
      <ChipRow>
        {foods.map((food) => (
          <Chip
            key={food.id}
            role="checkbox"
            label={`${food.name} · ${formatter.formatNumber(calculatePortion(food).carbsG, 1)} g`}
            isSelected={food.id === foodId}
            onPress={() => (food.id === foodId ? setFields(NO_FOOD_FIELDS) : selectFood(food))}
          />
        ))}
      </ChipRow>
    </ChoiceSection>
  );
}
