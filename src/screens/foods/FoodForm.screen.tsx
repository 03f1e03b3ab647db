import { zodResolver } from '@hookform/resolvers/zod';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';

import {
  Button,
  FormNumberField,
  FormTextField,
  Screen,
  Text,
  useDiscardGuard,
} from '@/components';
import { MAX_NAME_LENGTH } from '@/domain/logging/catalogNames';
import { calculatePortion, createFoodSchema, readFoodFields } from '@/domain/logging/foods';
import { useRouteParams } from '@/navigation/navigation';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useCatalogItem } from '@/screens/entry/hooks/useCatalogItem';
import { FoodResponse } from '@/screens/insights/FoodResponse';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

export function FoodFormScreen() {
  const { foods, entry } = useServices();
  const formatter = useFormatter();
  const { foodId } = useRouteParams<'FoodForm'>();
  const { storedItem, saveItem, deleteItem } = useCatalogItem(foods, foodId);
  const rules = entry.getAmountRules();
  const schema = createFoodSchema(rules, foods.items.getState(), storedItem);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: readFoodFields(rules, storedItem),
    resolver: zodResolver(schema),
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveFood = handleSubmit((values) => saveItem(values) && leaveScreen());

  const typedFood = schema.safeParse(useWatch({ control })).data;
  const portionHint =
    typedFood &&
    `${formatter.formatNumber(calculatePortion(typedFood).carbsG, 1)} g of carbs in this portion`;

  return (
    <Screen
      title={storedItem ? 'Edit food' : 'Add food'}
      footer={<Button label="Save" onPress={saveFood} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!storedItem}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormNumberField
        control={control}
        name="carbsPer100G"
        label="Carbs"
        description="Per 100 g"
        unit="g"
        {...ENTRY_TYPE_APPEARANCE.meal}
      />
      <FormNumberField
        control={control}
        name="portionG"
        label="Usual portion"
        unit="g"
        icon={Scale}
        tone="carbs"
        hint={portionHint}
      />
      <Text variant="caption" role="heading" className="px-3 pt-3">
        Optional, per 100 g
      </Text>
      <FormNumberField control={control} name="kcalPer100G" label="Calories" unit="kcal" />
      <FormNumberField control={control} name="proteinPer100G" label="Protein" unit="g" />
      <FormNumberField control={control} name="fatPer100G" label="Fat" unit="g" />
      {storedItem && (
        <>
          <FoodResponse foodId={storedItem.id} />
          <Button
            label="Delete food"
            variant="danger"
            icon={Trash}
            onPress={async () => (await deleteItem(storedItem)) && leaveScreen()}
          />
        </>
      )}
    </Screen>
  );
}
