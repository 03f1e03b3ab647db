import type { Entry } from './entries';
import type { HealthSample, OutgoingSample } from './health';
import { createZonedTime, type TimeZone } from './time';

export const HEALTH_ENTRY_ID_PREFIX = 'health:';

export function createHealthEntry(sample: HealthSample, timeZone: TimeZone): Entry {
  const commonFields = {
    ...createZonedTime(sample.timeMs, timeZone),
    id: HEALTH_ENTRY_ID_PREFIX + sample.id,
    note: '',
    source: 'health' as const,
    externalId: sample.id,
    importId: null,
    updatedAtMs: sample.timeMs,
  };
  switch (sample.metric) {
    case 'glucose':
      return { ...commonFields, type: 'glucose', glucose: sample.glucose, context: null };
    case 'weight':
      return { ...commonFields, type: 'weight', weightKg: sample.weightKg };
    case 'bloodPressure': {
      const { systolic, diastolic } = sample;
      return { ...commonFields, type: 'bloodPressure', systolic, diastolic };
    }
  }
}

/** `createHealthEntry` sets `updatedAtMs` to `timeMs`, and every edit increases it. */
export function isUneditedHealthEntry(entry: Entry): boolean {
  return entry.updatedAtMs === entry.timeMs;
}

/** Null for an entry that the user did not log here, or that no sample can represent. */
export function createOutgoingSample(entry: Entry): OutgoingSample | null {
  if (entry.source !== 'manual') return null;
  const identity = { entryId: entry.id, version: entry.updatedAtMs, timeMs: entry.timeMs };
  switch (entry.type) {
    case 'glucose':
      // Neither store has a standard range flag, so LO and HI would appear as measured values.
      if (entry.glucose.flag !== 'normal') return null;
      return { ...identity, metric: 'glucose', valueMmol: entry.glucose.valueMmol };
    case 'insulin':
      return {
        ...identity,
        metric: 'insulin',
        units: entry.units,
        isBasal: entry.kind === 'basal',
      };
    case 'meal':
      return { ...identity, metric: 'carbs', carbsG: entry.carbsG };
    case 'weight':
      return { ...identity, metric: 'weight', weightKg: entry.weightKg };
    case 'bloodPressure':
      return {
        ...identity,
        metric: 'bloodPressure',
        systolic: entry.systolic,
        diastolic: entry.diastolic,
      };
    case 'heartRate':
      return { ...identity, metric: 'heartRate', bpm: entry.bpm };
    default:
      return null;
  }
}
