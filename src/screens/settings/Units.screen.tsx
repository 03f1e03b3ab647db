import { Screen, Text } from '@/components';
import { useProfile } from '@/stores/useProfile';

import { UnitFields } from './components/UnitFields';
import { useProfileUpdate } from './hooks/useProfileUpdate';

export function UnitsScreen() {
  return (
    <Screen title="Units">
      <UnitFields settings={useProfile()} onChange={useProfileUpdate()} />
      <Text variant="caption" className="px-3">
        Units only change how values are shown. Your entries and thresholds stay the same.
      </Text>
    </Screen>
  );
}
