import type { DoseKind, Entry, EntryOf, EntryType, GlucoseContext } from './entries';
import type { Formatter } from './formatter';
import { formatDoseUnit } from './logging/doseUnits';
import { getMealBlock, MEAL_BLOCK_LABELS } from './time';

export const DOSE_KIND_LABELS: Record<DoseKind, string> = {
  bolus: 'Bolus',
  basal: 'Basal',
  correction: 'Correction',
};

export const GLUCOSE_CONTEXT_LABELS: Record<GlucoseContext, string> = {
  fasting: 'Fasting',
  beforeMeal: 'Before a meal',
  afterMeal: 'After a meal',
  bedtime: 'Bedtime',
};

/** The text of an entry in a list. `value` and `unit` are empty for an entry without an amount. */
export interface EntryDescription {
  title: string;
  detail: string | null;
  value: string;
  unit: string;
}

interface EntryTypeDefinition<Type extends EntryType> {
  label: string;
  pluralLabel: string;
  /** The user's name for the food, insulin or medication; it replaces `label` as the title. */
  getName?(entry: EntryOf<Type>): string | null;
  getDetail?(entry: EntryOf<Type>, formatter: Formatter): string | null;
  formatAmount(entry: EntryOf<Type>, formatter: Formatter): [value: string, unit: string];
}

/** The entry-type registry, in the order of the type pickers and filters. */
export const ENTRY_TYPE_REGISTRY: { [Type in EntryType]: EntryTypeDefinition<Type> } = {
  meal: {
    label: 'Meal',
    pluralLabel: 'Meals',
    getName: (entry) => entry.foodName,
    getDetail: (entry) =>
      entry.isLowTreatment ? 'Low treatment' : MEAL_BLOCK_LABELS[getMealBlock(entry)],
    formatAmount: (entry, formatter) => [formatter.formatNumber(entry.carbsG, 1), 'g'],
  },
  glucose: {
    label: 'Glucose',
    pluralLabel: 'Glucose',
    getDetail: (entry) => (entry.context ? GLUCOSE_CONTEXT_LABELS[entry.context] : 'Finger prick'),
    formatAmount: (entry, formatter) => [
      formatter.formatGlucoseValue(entry.glucose),
      formatter.glucoseUnitLabel,
    ],
  },
  insulin: {
    label: 'Insulin',
    pluralLabel: 'Insulin',
    getName: (entry) => entry.insulinName,
    getDetail: (entry) => DOSE_KIND_LABELS[entry.kind],
    formatAmount: (entry, formatter) => [formatter.formatNumber(entry.units, 3), 'u'],
  },
  medication: {
    label: 'Medication',
    pluralLabel: 'Medication',
    getName: (entry) => entry.medicationName,
    formatAmount: (entry, formatter) =>
      entry.dose === null
        ? ['', '']
        : [formatter.formatNumber(entry.dose, 3), formatDoseUnit(entry.dose, entry.doseUnit)],
  },
  bloodPressure: {
    label: 'Blood pressure',
    pluralLabel: 'Blood pressure',
    formatAmount: (entry, formatter) => [
      `${formatter.formatNumber(entry.systolic)}/${formatter.formatNumber(entry.diastolic)}`,
      'mmHg',
    ],
  },
  weight: {
    label: 'Weight',
    pluralLabel: 'Weight',
    formatAmount: (entry, formatter) => [
      formatter.formatWeight(entry.weightKg),
      formatter.weightUnitLabel,
    ],
  },
  heartRate: {
    label: 'Heart rate',
    pluralLabel: 'Heart rate',
    formatAmount: (entry, formatter) => [formatter.formatNumber(entry.bpm), 'bpm'],
  },
  activity: {
    label: 'Activity',
    pluralLabel: 'Activity',
    getDetail: ({ activityMin, steps }, formatter) =>
      activityMin !== null && steps !== null ? `${formatter.formatNumber(steps)} steps` : null,
    formatAmount: ({ activityMin, steps }, formatter) => {
      if (activityMin !== null) return [formatter.formatNumber(activityMin), 'min'];
      return steps === null ? ['', ''] : [formatter.formatNumber(steps), 'steps'];
    },
  },
  labA1c: {
    label: 'Lab HbA1c',
    pluralLabel: 'Lab HbA1c',
    formatAmount: (entry, formatter) => [
      formatter.formatA1c(entry.percent),
      formatter.a1cUnitLabel,
    ],
  },
  ketones: {
    label: 'Ketones',
    pluralLabel: 'Ketones',
    formatAmount: (entry, formatter) => [formatter.formatFixed(entry.ketonesMmol, 1), 'mmol/L'],
  },
  note: { label: 'Note', pluralLabel: 'Notes', formatAmount: () => ['', ''] },
};

export const ENTRY_TYPES = Object.keys(ENTRY_TYPE_REGISTRY) as EntryType[];

function getDefinition<Type extends EntryType>(type: Type): EntryTypeDefinition<Type> {
  return ENTRY_TYPE_REGISTRY[type];
}

export function getEntryName(entry: Entry): string | null {
  return getDefinition(entry.type).getName?.(entry) ?? null;
}

export function describeEntry(entry: Entry, formatter: Formatter): EntryDescription {
  const definition = getDefinition(entry.type);
  const [value, unit] = definition.formatAmount(entry, formatter);
  return {
    title: getEntryName(entry) || definition.label,
    detail: definition.getDetail?.(entry, formatter) ?? null,
    value,
    unit,
  };
}
