import Utensils from 'lucide-react-native/icons/utensils';

import { SettingsLinkRow } from '@/components';
import { formatCount } from '@/domain/formatter';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

export function FoodsSettingsRow() {
  const navigation = useAppNavigation();
  const foods = useServiceState(useServices().foods.items);
  return (
    <SettingsLinkRow
      title="Saved foods"
      description={foods.length > 0 ? formatCount(foods.length, 'food') : 'None yet'}
      icon={Utensils}
      onPress={() => navigation.navigate('Foods')}
    />
  );
}
