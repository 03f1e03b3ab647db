import type { Food, Medication } from '@/domain/catalog';
import {
  type DoseKind,
  type Entry,
  type EntryOf,
  type EntryType,
  filterEntries,
  type GlucoseContext,
} from '@/domain/entries';
import { type AmountRules, createAmountRules } from '@/domain/logging/amountRules';
import { DOSE_HISTORY_MS, type DoseWarning, listDoseWarnings } from '@/domain/logging/doseWarnings';
import {
  type EntryDraft,
  findLinkedEntries,
  listLinkedBoluses,
  planEntryEdit,
} from '@/domain/logging/entryEdit';
import { createEntrySchema, isMeasurementType, readEntryFields } from '@/domain/logging/entryForms';
import {
  EMPTY_FORM_VALUES,
  type EntryFormValues,
  type EntrySubmission,
  type FormContext,
  type InsulinChoice,
} from '@/domain/logging/formValues';
import { sortFoodsByUse } from '@/domain/logging/foods';
import { selectDefaultInsulin } from '@/domain/logging/insulinForm';
import { getDefaultEntryType, type LoggingProfile } from '@/domain/logging/loggingProfile';
import { DAY_MS, getMealBlock, getRecentRange } from '@/domain/time';

import { QuickLogService } from './entry/quickLog.service';
import type { ServiceContext } from './serviceContext';

/** The period whose entries decide the preselected insulin and the order of saved foods. */
const USAGE_HISTORY_MS = 30 * DAY_MS;

/** The choices with which the form of a new entry opens. */
export interface EntryPreset {
  /** Defaults to the type that suits the profile. */
  type?: EntryType;
  doseKind?: DoseKind;
  medicationId?: Medication['id'];
  context?: GlucoseContext;
}

/** Fills, validates and saves the entry form. A failed write throws. */
export class EntryService {
  readonly quickLog: QuickLogService;

  constructor(private readonly context: ServiceContext) {
    this.quickLog = new QuickLogService(context);
  }

  getAmountRules(): AmountRules {
    return createAmountRules(this.context.profile.getFormatter());
  }

  getLoggingProfile(): LoggingProfile {
    const { diabetesType, usesInsulin } = this.context.profile.getSettings();
    const usesSensor = this.context.diary.getCurrentGlucose() !== null;
    return { diabetesType, usesInsulin, usesSensor };
  }

  getDefaultInsulin(kind: DoseKind): InsulinChoice {
    const doses = filterEntries(this.listUsageHistory(), 'insulin');
    return selectDefaultInsulin(kind, this.context.insulins.items.getState(), doses);
  }

  /** The saved foods, starting with those that the user eats most at this time of day. */
  listFoodsByUse(): Food[] {
    const { foods, time } = this.context;
    const meals = filterEntries(this.listUsageHistory(), 'meal');
    return sortFoodsByUse(foods.items.getState(), meals, getMealBlock(time.getNow()));
  }

  createDraft(storedEntry?: Entry): EntryDraft {
    const { diary, adapters } = this.context;
    return {
      storedEntry,
      linked: storedEntry ? findLinkedEntries(storedEntry, this.listNearby(storedEntry)) : {},
      newFields: {
        entry: diary.createEntryFields(),
        bolus: diary.createEntryFields(),
        fingerPrick: diary.createEntryFields(),
      },
      newItemId: adapters.createId(),
    };
  }

  createNewValues(preset: EntryPreset): EntryFormValues {
    const { type = getDefaultEntryType(this.getLoggingProfile()), doseKind = 'bolus' } = preset;
    const medication = this.context.medications.findItem(preset.medicationId ?? null);
    return {
      ...EMPTY_FORM_VALUES,
      type,
      doseKind,
      insulin: this.getDefaultInsulin(doseKind),
      context: preset.context ?? null,
      ...(medication && this.readUsualDoseFields(medication)),
    };
  }

  readUsualDoseFields(medication: Medication) {
    return {
      medicationId: medication.id,
      medicationName: medication.name,
      dose: this.getAmountRules().medicationDose.formatInput(medication.usualDose),
      doseUnit: medication.doseUnit,
    };
  }

  /**
   * The values for editing `entry`, or for logging it again if `draft` has no stored entry. A meal
   * that is logged again comes without its bolus, because a pre-filled dose is a recommendation,
   * and a measurement without its value, which would be stored as a current one.
   */
  readValues(draft: EntryDraft, entry: Entry): EntryFormValues {
    if (!draft.storedEntry && isMeasurementType(entry.type)) {
      const context = entry.type === 'glucose' ? entry.context : null;
      return { ...this.createNewValues({ type: entry.type }), context };
    }
    return {
      ...this.createNewValues({ type: entry.type }),
      ...readEntryFields(entry, this.createFormContext(draft)),
      timeMs: draft.storedEntry?.timeMs ?? null,
    };
  }

  createSchema(draft: EntryDraft, type: EntryType) {
    const nowMs = this.context.time.getNow().timeMs;
    return createEntrySchema(type, this.createFormContext(draft), nowMs, draft.storedEntry);
  }

  listWarnings(draft: EntryDraft, submission: EntrySubmission): DoseWarning[] {
    const { saved, removed } = this.planEdit(draft, submission);
    return filterEntries(saved, 'insulin').flatMap((dose) => {
      const history = filterEntries(this.listNearby(dose, DOSE_HISTORY_MS), 'insulin');
      const storedDose = filterEntries(removed, 'insulin').find(({ id }) => id === dose.id);
      return listDoseWarnings(dose, history, storedDose);
    });
  }

  /** Safe to repeat after a failure: the ids of the list item and the entries stay the same. */
  saveSubmission(draft: EntryDraft, submission: EntrySubmission): void {
    const { diary, foods, medications } = this.context;
    const { newFood, newMedication } = submission;
    if (newFood) foods.saveItem({ ...newFood, id: draft.newItemId });
    if (newMedication) medications.saveItem({ ...newMedication, id: draft.newItemId });
    diary.editEntries(this.planEdit(draft, submission));
  }

  listLinkedBoluses(entry: Entry): EntryOf<'insulin'>[] {
    return entry.type === 'meal' ? listLinkedBoluses(entry, this.listNearby(entry)) : [];
  }

  private planEdit(draft: EntryDraft, submission: EntrySubmission) {
    const { clock } = this.context.adapters;
    return planEntryEdit(draft, submission, clock.getTimeMs(), clock);
  }

  private listUsageHistory(): Entry[] {
    const { diary, time } = this.context;
    return diary.listEntries(getRecentRange(time.getNow().timeMs, USAGE_HISTORY_MS));
  }

  private listNearby({ timeMs }: Entry, distanceMs = DAY_MS): Entry[] {
    const range = { startMs: timeMs - distanceMs, endMs: timeMs + distanceMs };
    return this.context.diary.listEntries(range);
  }

  private createFormContext({ linked, newItemId }: EntryDraft): FormContext {
    const { foods, medications } = this.context;
    // After a failed save, the list may already hold the draft's own item.
    const isOtherItem = ({ id }: { id: string }) => id !== newItemId;
    return {
      rules: this.getAmountRules(),
      linked,
      foods: foods.items.getState().filter(isOtherItem),
      medications: medications.items.getState().filter(isOtherItem),
    };
  }
}
