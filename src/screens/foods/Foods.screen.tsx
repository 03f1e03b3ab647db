import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';

import { Button, EmptyState, Screen, SettingsGroup, SettingsLinkRow } from '@/components';
import { sortByName } from '@/domain/logging/catalogNames';
import { calculatePortion } from '@/domain/logging/foods';
import { useAppNavigation } from '@/navigation/navigation';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useServiceState } from '@/stores/useServiceState';

export function FoodsScreen() {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const foods = useServiceState(useServices().foods.items);
  const addFood = () => navigation.navigate('FoodForm', {});
  const formatGrams = (amountG: number) => `${formatter.formatNumber(amountG, 1)}\u00A0g`;

  if (foods.length === 0) {
    return (
      <Screen title="Saved foods">
        <EmptyState
          icon={Utensils}
          tone="carbs"
          title="No saved foods yet"
          message="Save what you eat often, and one tap fills in the meal."
          action={{ label: 'Add food', onPress: addFood }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Saved foods" footer={<Button label="Add food" icon={Plus} onPress={addFood} />}>
      <SettingsGroup footer="These appear when you add a meal. Changing one leaves past meals as they are.">
        {sortByName(foods).map((food) => (
          <SettingsLinkRow
            key={food.id}
            title={food.name}
            description={`${formatGrams(calculatePortion(food).carbsG)} carbs in ${formatGrams(food.portionG)}`}
            icon={ENTRY_TYPE_APPEARANCE.meal.icon}
            iconTone="carbs"
            onPress={() => navigation.navigate('FoodForm', { foodId: food.id })}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
