import type { ComponentType } from 'react';

import type { EntryType } from '@/domain/entries';

import { type EntryFieldsProps, NoteField } from './fieldParts';
import { GlucoseFields } from './GlucoseFields';
import { InsulinFields } from './InsulinFields';
import { MealFields } from './MealFields';
import {
  ActivityFields,
  BloodPressureFields,
  HeartRateFields,
  KetonesFields,
  LabA1cFields,
  WeightFields,
} from './MeasurementFields';
import { MedicationFields } from './MedicationFields';

/** The fields of each entry type. Their rules are in domain/logging/entryForms.ts. */
export const ENTRY_FIELDS: Record<EntryType, ComponentType<EntryFieldsProps>> = {
  meal: MealFields,
  glucose: GlucoseFields,
  insulin: InsulinFields,
  medication: MedicationFields,
  bloodPressure: BloodPressureFields,
  weight: WeightFields,
  heartRate: HeartRateFields,
  activity: ActivityFields,
  labA1c: LabA1cFields,
  ketones: KetonesFields,
  note: NoteField,
};
