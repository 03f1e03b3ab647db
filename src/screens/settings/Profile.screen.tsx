import { Screen } from '@/components';
import { useProfile } from '@/stores/useProfile';

import { ProfileFields } from './components/ProfileFields';
import { useProfileUpdate } from './hooks/useProfileUpdate';

export function ProfileScreen() {
  return (
    <Screen title="Profile">
      <ProfileFields settings={useProfile()} onChange={useProfileUpdate()} />
    </Screen>
  );
}
