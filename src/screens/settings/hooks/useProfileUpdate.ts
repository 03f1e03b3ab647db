import { attemptWrite } from '@/components';
import type { ProfileSettings } from '@/domain/profile';
import { useServices } from '@/stores/ServicesContext';

/** Returns a function that stores profile changes and returns whether the write succeeded. */
export function useProfileUpdate(): (changes: Partial<ProfileSettings>) => boolean {
  const { profile } = useServices();
  return (changes) => attemptWrite(() => profile.updateProfile(changes));
}
