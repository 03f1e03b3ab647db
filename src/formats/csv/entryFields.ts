import type { Entry, EntryType, EntryValues } from '@/domain/entries';
import { DOSE_KIND_LABELS, GLUCOSE_CONTEXT_LABELS } from '@/domain/entryTypes';
import type { GlucoseValue } from '@/domain/glucose';
import {
  convertFromA1cPercent,
  convertFromKg,
  convertToA1cPercent,
  convertToKg,
} from '@/domain/units';

import {
  type CellFormat,
  type CellReader,
  escapeText,
  formatCellGlucose,
  formatCellNumber,
} from './cells';
import { type Column, type CsvUnits, RANGE_FLAG_LABELS } from './columns';

export type Cells = Partial<Record<Column, string>>;

interface FieldCodec<Value> {
  writeCells(value: Value, format: CellFormat): Cells;
  /** Returns undefined when a required value is missing. */
  readValue(reader: CellReader): Value | undefined;
}

function requireField<Value>(codec: FieldCodec<Value | null>): FieldCodec<Value> {
  return { ...codec, readValue: (reader) => codec.readValue(reader) ?? undefined };
}

function defineNumber(column: Column): FieldCodec<number | null> {
  return {
    writeCells: (value, format) =>
      value === null ? {} : { [column]: formatCellNumber(value, format) },
    readValue: (reader) => reader.readNumber(column),
  };
}

type UnitConversion = (value: number, units: CsvUnits) => number;

/** A required number that the file holds in the user's unit. */
function defineMeasure(
  column: Column,
  convertFromStored: UnitConversion,
  convertToStored: UnitConversion,
): FieldCodec<number> {
  return {
    writeCells: (value, format) => ({
      [column]: formatCellNumber(convertFromStored(value, format), format, 2),
    }),
    readValue(reader) {
      const value = reader.readNumber(column);
      return value === null ? undefined : convertToStored(value, reader.units);
    },
  };
}

function defineText(column: Column): FieldCodec<string> {
  return {
    writeCells: (text) => ({ [column]: escapeText(text) }),
    readValue: (reader) => reader.readText(column),
  };
}

function defineOptionalText(column: Column): FieldCodec<string | null> {
  return {
    writeCells: (text) => ({ [column]: escapeText(text ?? '') }),
    readValue: (reader) => reader.readText(column) || null,
  };
}

function defineChoice<Key extends string>(
  column: Column,
  labels: Record<Key, string>,
): FieldCodec<Key | null> {
  return {
    writeCells: (key) => (key === null ? {} : { [column]: labels[key] }),
    readValue: (reader) => reader.readChoice(column, labels),
  };
}

const YES_NO_LABELS = { yes: 'Yes', no: 'No' };

const lowTreatmentField: FieldCodec<boolean> = {
  writeCells: (isLowTreatment) => ({ lowTreatment: isLowTreatment ? YES_NO_LABELS.yes : '' }),
  readValue: (reader) => reader.readChoice('lowTreatment', YES_NO_LABELS) === 'yes',
};

const glucoseField: FieldCodec<GlucoseValue> = {
  writeCells: (glucose, format) => ({
    glucose: formatCellGlucose(glucose, format),
    rangeFlag: RANGE_FLAG_LABELS[glucose.flag],
  }),
  readValue: (reader) => reader.readGlucose() ?? undefined,
};

type FieldCodecs<Values> = { [Field in Exclude<keyof Values, 'type'>]: FieldCodec<Values[Field]> };

/** The cells of every field of every entry type. A new type or field does not compile without one. */
const ENTRY_FIELD_CODECS: { [Type in EntryType]: FieldCodecs<EntryValues<Type>> } = {
  meal: {
    carbsG: requireField(defineNumber('carbs')),
    kcal: defineNumber('energy'),
    proteinG: defineNumber('protein'),
    fatG: defineNumber('fat'),
    foodId: defineOptionalText('listItemId'),
    foodName: defineOptionalText('name'),
    isLowTreatment: lowTreatmentField,
  },
  glucose: { glucose: glucoseField, context: defineChoice('context', GLUCOSE_CONTEXT_LABELS) },
  insulin: {
    units: requireField(defineNumber('insulin')),
    kind: requireField(defineChoice('doseKind', DOSE_KIND_LABELS)),
    insulinId: defineOptionalText('listItemId'),
    insulinName: defineOptionalText('name'),
    insulinKind: defineChoice('insulinKind', { rapid: 'Rapid', long: 'Long', mixed: 'Mixed' }),
    mealId: defineOptionalText('mealId'),
  },
  medication: {
    medicationId: defineOptionalText('listItemId'),
    medicationName: defineText('name'),
    dose: defineNumber('medicationDose'),
    doseUnit: defineText('medicationUnit'),
  },
  bloodPressure: {
    systolic: requireField(defineNumber('systolic')),
    diastolic: requireField(defineNumber('diastolic')),
  },
  weight: {
    weightKg: defineMeasure(
      'weight',
      (weightKg, { weightUnit }) => convertFromKg(weightKg, weightUnit),
      (weight, { weightUnit }) => convertToKg(weight, weightUnit),
    ),
  },
  heartRate: { bpm: requireField(defineNumber('heartRate')) },
  activity: { activityMin: defineNumber('activity'), steps: defineNumber('steps') },
  labA1c: {
    percent: defineMeasure(
      'a1c',
      (percent, { a1cUnit }) => convertFromA1cPercent(percent, a1cUnit),
      (value, { a1cUnit }) => convertToA1cPercent(value, a1cUnit),
    ),
  },
  ketones: { ketonesMmol: requireField(defineNumber('ketones')) },
  note: {},
};

function listFieldCodecs(type: EntryType): [field: string, codec: FieldCodec<unknown>][] {
  return Object.entries<FieldCodec<unknown>>(ENTRY_FIELD_CODECS[type]);
}

export function writeEntryValues(entry: Entry, format: CellFormat): Cells {
  const fields: Record<string, unknown> = entry;
  const cells: Cells = {};
  for (const [field, codec] of listFieldCodecs(entry.type)) {
    Object.assign(cells, codec.writeCells(fields[field], format));
  }
  return cells;
}

/** Returns null when a required value is missing. */
export function readEntryValues(type: EntryType, reader: CellReader): EntryValues | null {
  const values: Record<string, unknown> = { type };
  for (const [field, codec] of listFieldCodecs(type)) {
    values[field] = codec.readValue(reader);
    if (values[field] === undefined) return null;
  }
  // The type of ENTRY_FIELD_CODECS guarantees that every field of `type` has been read.
  return values as EntryValues;
}
