import { Button } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';

export function OnboardingRestoreButton() {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="ghost"
      label="Restore from backup"
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
