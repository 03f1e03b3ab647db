import { DEFAULT_PROFILE_SETTINGS, type ProfileSettings } from '@/domain/profile';
import { Application } from '@/services/application';

import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';

export interface TestServiceOptions {
  /** Pass the fakes of an earlier start, after `application.stop()`, to model a restart. */
  fakes?: FakeAdapters;
  /** Applies when the diary has no profile yet; null leaves onboarding incomplete. */
  profile?: Partial<ProfileSettings> | null;
}

/** Starts the real services on fake adapters, without a screen. */
export async function startTestServices({
  fakes = createFakeAdapters(),
  profile = {},
}: TestServiceOptions = {}) {
  const application = new Application(fakes);
  const services = await application.openDiary();
  if (!services) throw new Error(`Startup status is ${application.startup.getState().status}`);
  if (profile && !services.profile.state.getState()) {
    services.profile.createProfile({ ...DEFAULT_PROFILE_SETTINGS, ...profile });
  }
  return { application, services, fakes };
}
