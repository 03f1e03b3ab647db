import type { z } from 'zod';

import type { Food, Medication } from '../catalog';
import type { DoseKind, EntryOf, EntryType, EntryValues, GlucoseContext } from '../entries';
import type { GlucoseFlag, GlucoseValue } from '../glucose';
import type { AmountRules } from './amountRules';
import type { FoodValues } from './foods';
import type { MedicationValues } from './medications';

/** The insulin of a dose as the dose records it, which outlives the item in the user's list. */
export type InsulinChoice = Pick<EntryOf<'insulin'>, 'insulinId' | 'insulinName' | 'insulinKind'>;

export const UNNAMED_INSULIN: InsulinChoice = {
  insulinId: null,
  insulinName: null,
  insulinKind: null,
};

const EMPTY_TEXT_FIELDS = {
  note: '',
  carbsG: '',
  foodName: '',
  portionG: '',
  kcal: '',
  proteinG: '',
  fatG: '',
  glucose: '',
  units: '',
  medicationName: '',
  dose: '',
  systolic: '',
  diastolic: '',
  weight: '',
  bpm: '',
  activityMin: '',
  steps: '',
  a1c: '',
  ketones: '',
};

export type TextFieldName = keyof typeof EMPTY_TEXT_FIELDS;

export const TEXT_FIELD_NAMES = Object.keys(EMPTY_TEXT_FIELDS) as TextFieldName[];

/** The state of the entry form. Each type reads only its own fields. Amounts are typed text. */
export interface EntryFormValues extends Record<TextFieldName, string> {
  type: EntryType;
  /** Null means the moment of saving. */
  timeMs: number | null;
  foodId: string | null;
  isLowTreatment: boolean;
  glucoseFlag: GlucoseFlag;
  context: GlucoseContext | null;
  doseKind: DoseKind;
  insulin: InsulinChoice;
  medicationId: string | null;
  doseUnit: string;
  /** Also adds the food or medication to the user's list. */
  shouldAddToList: boolean;
}

export const EMPTY_FORM_VALUES: EntryFormValues = {
  ...EMPTY_TEXT_FIELDS,
  type: 'meal',
  timeMs: null,
  foodId: null,
  isLowTreatment: false,
  glucoseFlag: 'normal',
  context: null,
  doseKind: 'bolus',
  insulin: UNNAMED_INSULIN,
  medicationId: null,
  doseUnit: 'mg',
  shouldAddToList: false,
};

/** The stored entries that the form of a meal shows and edits together with the meal. */
export interface LinkedEntries {
  bolus?: EntryOf<'insulin'>;
  fingerPrick?: EntryOf<'glucose'>;
}

export interface FormContext {
  rules: AmountRules;
  linked: LinkedEntries;
  foods: readonly Food[];
  medications: readonly Medication[];
}

/** What the fields of one entry type parse to. */
export interface EntryDetails {
  values: EntryValues;
  bolus?: InsulinChoice & { units: number };
  fingerPrick?: GlucoseValue;
  newFood?: FoodValues;
  newMedication?: MedicationValues;
}

export type EntrySubmission = EntryDetails & Pick<EntryFormValues, 'timeMs' | 'note'>;

/** Converts one entry type to form values and back. */
export interface EntryForm<Type extends EntryType> {
  readFields(entry: EntryOf<Type>, context: FormContext): Partial<EntryFormValues>;
  /** `storedEntry` is the entry being edited; it is absent for a new entry. */
  createSchema(context: FormContext, storedEntry?: EntryOf<Type>): z.ZodType<EntryDetails>;
}
