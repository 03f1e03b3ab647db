import type { EntryType } from '../entries';
import type { ProfileSettings } from '../profile';

export interface LoggingProfile extends Pick<ProfileSettings, 'diabetesType' | 'usesInsulin'> {
  usesSensor: boolean;
}

export type QuickAction = 'meal' | 'glucose' | 'correction' | 'basal' | 'activity' | 'weight';

/** The meal form also takes a bolus and a finger prick, so only meter-only users start elsewhere. */
export function getDefaultEntryType({ usesInsulin, usesSensor }: LoggingProfile): EntryType {
  return usesInsulin || usesSensor ? 'meal' : 'glucose';
}

export function listQuickActions(profile: LoggingProfile): QuickAction[] {
  if (!profile.usesInsulin) {
    return profile.usesSensor ? ['meal', 'activity', 'weight'] : ['glucose', 'meal', 'weight'];
  }
  if (!profile.usesSensor) return ['glucose', 'meal', 'basal'];
  return profile.diabetesType === 1 ? ['meal', 'correction', 'basal'] : ['meal', 'basal', 'weight'];
}
