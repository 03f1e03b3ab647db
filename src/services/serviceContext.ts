import type { PlatformAdapters } from '@/platform/adapters';
import type { Repository } from '@/storage/repository';

import type { CatalogServices } from './catalog.service';
import type { DiaryService } from './diary.service';
import type { ProfileService } from './profile.service';
import type { TimeService } from './time.service';

/** What every feature service is built on. */
export interface ServiceContext extends CatalogServices {
  adapters: PlatformAdapters;
  repository: Repository;
  time: TimeService;
  profile: ProfileService;
  diary: DiaryService;
}

/** The hooks that `Application` calls. A hook that throws affects no other service. */
export interface ServiceLifecycle {
  /** Called once when the diary opens, possibly in the background and before onboarding. */
  start?(): void;
  /** Called after `start`, on each return to the foreground and by the background task. */
  refresh?(): Promise<void>;
  /** Called before all data is erased, to remove what the service keeps outside the repository. */
  reset?(): Promise<void>;
  stop?(): void;
}
