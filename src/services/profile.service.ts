import { Formatter } from '@/domain/formatter';
import { DEFAULT_PROFILE_SETTINGS, type Profile, type ProfileSettings } from '@/domain/profile';
import type { ReadableState } from '@/domain/state';
import type { PlatformAdapters } from '@/platform/adapters';
import { PROFILE_DOCUMENT } from '@/storage/documents';
import type { Repository } from '@/storage/repository';
import type { StoredDocument } from '@/storage/storedDocument';

export class ProfileService {
  /** Null until onboarding is complete. */
  readonly state: ReadableState<Profile | null>;
  private readonly document: StoredDocument<Profile | null>;
  private formatter: Formatter | null = null;

  constructor(
    private readonly adapters: PlatformAdapters,
    repository: Repository,
  ) {
    this.document = repository.openDocument(PROFILE_DOCUMENT);
    this.state = this.document;
  }

  /** The profile, or the defaults before onboarding. */
  getSettings(): ProfileSettings {
    return this.document.getState() ?? DEFAULT_PROFILE_SETTINGS;
  }

  /** Returns the same instance until the profile changes. */
  getFormatter(): Formatter {
    const settings = this.getSettings();
    if (this.formatter?.units !== settings) {
      this.formatter = new Formatter(this.adapters.readLocaleSettings(), settings);
    }
    return this.formatter;
  }

  createProfile(settings: ProfileSettings): void {
    const nowMs = this.adapters.clock.getTimeMs();
    const id = this.adapters.createId();
    this.document.write({ ...settings, id, createdAtMs: nowMs, updatedAtMs: nowMs });
  }

  updateProfile(changes: Partial<ProfileSettings>): void {
    const profile = this.document.getState();
    if (!profile) throw new Error('updateProfile requires a profile; call createProfile first');
    this.document.write({ ...profile, ...changes, updatedAtMs: this.adapters.clock.getTimeMs() });
  }
}
