import Scale from 'lucide-react-native/icons/scale';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components';
import type { Food } from '@/domain/catalog';
import { createAmountSchema } from '@/domain/logging/amountRules';
import { MAX_NAME_LENGTH } from '@/domain/logging/catalogNames';
import { calculatePortion, formatNutritionFields } from '@/domain/logging/foods';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';

import { ENTRY_TYPE_APPEARANCE } from '../entryAppearance';
import { useEntryFormContext } from '../hooks/useEntryForm';
import {
  AmountField,
  type EntryFieldsProps,
  NoteField,
  OptionalFields,
  SwitchField,
} from './fieldParts';
import { InsulinChips } from './InsulinChips';
import { BolusField, FingerPrickField } from './LinkedFields';
import { SavedFoodChips } from './SavedFoodChips';

function SavedFoodPortion({ food }: { food: Food }) {
  const { entry: entryService } = useServices();
  const { setFields } = useEntryFormContext();

  function rescaleNutrition(portionText: string) {
    const rules = entryService.getAmountRules();
    const portionG = createAmountSchema(rules.portion).safeParse(portionText).data;
    // Text that is no portion clears the amounts, which would otherwise be those of its prefix.
    setFields(
      portionG === undefined
        ? { carbsG: '', kcal: '', proteinG: '', fatG: '' }
        : formatNutritionFields(calculatePortion(food, portionG), rules),
    );
  }

  return (
    <AmountField
      name="portionG"
      label="Portion"
      description="Sets the carbs"
      unit="g"
      icon={Scale}
      tone="carbs"
      onChangeText={rescaleNutrition}
    />
  );
}

function MealDetails({ isSavedFood, hasBolus }: { isSavedFood: boolean; hasBolus: boolean }) {
  const { control, setFields } = useEntryFormContext();
  const shouldAddToList = useWatch({ control, name: 'shouldAddToList' });
  return (
    <OptionalFields
      label="Food name, nutrition and note"
      names={[
        'foodName',
        'kcal',
        'proteinG',
        'fatG',
        ...(isSavedFood ? [] : ['portionG' as const]),
      ]}
    >
      <FormTextField
        control={control}
        name="foodName"
        label="Food name"
        maxLength={MAX_NAME_LENGTH}
        onChangeText={() => setFields({ foodId: null, ...(isSavedFood && { portionG: '' }) })}
      />
      {!isSavedFood && (
        <SwitchField
          name="shouldAddToList"
          label="Add to saved foods"
          description="Fill in this meal with one tap next time"
          offValues={{ portionG: '' }}
        />
      )}
      {shouldAddToList && (
        <AmountField name="portionG" label="Portion" description="What it weighs" unit="g" />
      )}
      <AmountField name="kcal" label="Calories" unit="kcal" />
      <AmountField name="proteinG" label="Protein" unit="g" />
      <AmountField name="fatG" label="Fat" unit="g" />
      {hasBolus && (
        <InsulinChips
          title="Bolus insulin"
          excludesLongActing
          onSelect={(insulin) => setFields({ insulin })}
        />
      )}
      <SwitchField
        name="isLowTreatment"
        label="Treated a low"
        description="Counts in your carbs, not in your ratio"
      />
      <NoteField />
    </OptionalFields>
  );
}

export function MealFields({ draft, autoFocus }: EntryFieldsProps) {
  const { foods } = useServices();
  const { control } = useEntryFormContext();
  const [foodId, foodName, isLowTreatment] = useWatch({
    control,
    name: ['foodId', 'foodName', 'isLowTreatment'],
  });
  const food = foods.findItem(foodId);
  const hasBolus = useProfile().usesInsulin || draft.linked.bolus !== undefined;
  return (
    <>
      <AmountField
        name="carbsG"
        label="Carbs"
        description={isLowTreatment ? 'Low treatment' : foodName}
        unit="g"
        autoFocus={autoFocus}
        {...ENTRY_TYPE_APPEARANCE.meal}
      />
      {!draft.storedEntry && <SavedFoodChips />}
      {food && <SavedFoodPortion food={food} />}
      {hasBolus && <BolusField draft={draft} />}
      <FingerPrickField draft={draft} />
      <MealDetails isSavedFood={food !== undefined} hasBolus={hasBolus} />
    </>
  );
}
