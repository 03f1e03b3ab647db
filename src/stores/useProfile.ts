import type { ProfileSettings } from '@/domain/profile';
import type { Services } from '@/services/services';

import { useQuery } from './useQuery';

const querySettings = (services: Services) => services.profile.getSettings();

/** The user's settings, or the defaults before onboarding. */
export function useProfile(): ProfileSettings {
  return useQuery(querySettings, ['profile']);
}
