import type { ProfileSettings } from '@/domain/profile';
import { A1C_UNIT_LABELS, GLUCOSE_UNIT_LABELS } from '@/domain/units';

export type CsvUnits = Pick<ProfileSettings, 'unit' | 'weightUnit' | 'a1cUnit'>;

/** The header of each column of Evenday's CSV, in order. A sensor reading fills the first five. */
export function getColumnHeaders(units: CsvUnits) {
  return {
    time: 'Time',
    type: 'Type',
    glucose: `Glucose (${GLUCOSE_UNIT_LABELS[units.unit]})`,
    rangeFlag: 'Range flag',
    trend: 'Trend',
    context: 'Context',
    carbs: 'Carbohydrates (g)',
    insulin: 'Insulin (u)',
    doseKind: 'Dose kind',
    name: 'Name',
    note: 'Note',
    insulinKind: 'Insulin kind',
    lowTreatment: 'Low treatment',
    energy: 'Energy (kcal)',
    protein: 'Protein (g)',
    fat: 'Fat (g)',
    medicationDose: 'Medication dose',
    medicationUnit: 'Medication unit',
    ketones: 'Ketones (mmol/L)',
    systolic: 'Systolic (mmHg)',
    diastolic: 'Diastolic (mmHg)',
    weight: `Weight (${units.weightUnit})`,
    heartRate: 'Heart rate (bpm)',
    activity: 'Activity (min)',
    steps: 'Steps',
    a1c: `HbA1c (${A1C_UNIT_LABELS[units.a1cUnit]})`,
    source: 'Source',
    id: 'Entry ID',
    listItemId: 'List item ID',
    mealId: 'Meal ID',
  };
}

export type Column = keyof ReturnType<typeof getColumnHeaders>;

export const SENSOR_TYPE_LABEL = 'Sensor glucose';

/** For a flagged reading, the glucose column holds the device's limit. */
export const RANGE_FLAG_LABELS = { normal: '', belowRange: 'LOW', aboveRange: 'HIGH' };
