import { Button } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

export function ImportHistoryButton() {
  const navigation = useAppNavigation();
  return (
    <Button variant="ghost" label="Import history" onPress={() => navigation.navigate('Import')} />
  );
}
