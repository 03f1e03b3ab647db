import type { Medication } from '@/domain/catalog';
import { createMealValues, type Entry, type EntryOf, type EntryValues } from '@/domain/entries';
import {
  type CurrentLow,
  findCurrentLow,
  LOW_WINDOW_MS,
  type LowTreatment,
} from '@/domain/logging/lowTreatment';
import { listMedicationDoses } from '@/domain/logging/medications';
import { getRecentRange, HOUR_MS, MINUTE_MS } from '@/domain/time';

import type { ServiceContext } from '../serviceContext';

const REPEAT_DOSE_WINDOW_MS = 4 * HOUR_MS;
const REPEATED_TAP_WINDOW_MS = MINUTE_MS;

/** The entries that Today logs in one tap. A failed write throws. */
export class QuickLogService {
  constructor(private readonly context: ServiceContext) {}

  /** Null while glucose is not low. */
  getCurrentLow(): CurrentLow | null {
    const { diary, profile } = this.context;
    const recentEntries = this.listRecentEntries(LOW_WINDOW_MS);
    return findCurrentLow(diary.getCurrentGlucose(), recentEntries, profile.getSettings());
  }

  logLowTreatment({ name, carbsG }: LowTreatment): Entry {
    return this.logEntry({ ...createMealValues(carbsG, name), isLowTreatment: true });
  }

  /** Whether `entry` is so new that a tap on its buttons belongs to the act of logging it. */
  isJustLogged(entry: Entry): boolean {
    return this.context.time.getNow().timeMs - entry.timeMs < REPEATED_TAP_WINDOW_MS;
  }

  /** A dose of `medication` so recent that logging another one is probably a mistake. */
  findRecentDose(medication: Medication): EntryOf<'medication'> | undefined {
    return listMedicationDoses(this.listRecentEntries(REPEAT_DOSE_WINDOW_MS), medication).at(-1);
  }

  logUsualDose({ id, name, usualDose, doseUnit }: Medication): Entry {
    return this.logEntry({
      type: 'medication',
      medicationId: id,
      medicationName: name,
      dose: usualDose,
      doseUnit,
    });
  }

  private logEntry(values: EntryValues): Entry {
    const entry = { ...this.context.diary.createEntryFields(), ...values };
    this.context.diary.addEntries([entry]);
    return entry;
  }

  private listRecentEntries(durationMs: number): Entry[] {
    const { diary, time } = this.context;
    return diary.listEntries(getRecentRange(time.getNow().timeMs, durationMs));
  }
}
