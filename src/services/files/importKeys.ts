import type { EntryValues } from '@/domain/entries';
import { getEffectiveMgdl } from '@/domain/glucose';
import { getLocalMs, MINUTE_MS, type ZonedTime } from '@/domain/time';

// Stored ids are derived from these keys. Changing a key would let a repeated import revive the
// entries that the user has deleted.

function listIdentifyingValues(values: EntryValues, note: string): (string | number | null)[] {
  switch (values.type) {
    case 'meal':
      return [values.carbsG];
    case 'glucose':
      return [getEffectiveMgdl(values.glucose)];
    case 'insulin':
      return [values.units, values.kind === 'basal' ? 'basal' : 'bolus'];
    case 'medication':
      return [values.medicationName.trim().toLowerCase(), values.dose];
    case 'bloodPressure':
      return [values.systolic, values.diastolic];
    case 'weight':
      return [values.weightKg.toFixed(1)];
    case 'heartRate':
      return [values.bpm];
    case 'activity':
      return [values.activityMin, values.steps];
    case 'labA1c':
      return [values.percent.toFixed(1)];
    case 'ketones':
      return [values.ketonesMmol];
    case 'note':
      return [note.trim()];
  }
}

/**
 * Equal for two records of one event. It uses the wall-clock minute, which neither the phone's time
 * zone nor a spreadsheet that drops the seconds can change.
 */
export function getContentKey(time: ZonedTime, values: EntryValues, note: string): string {
  const localMinute = Math.floor(getLocalMs(time) / MINUTE_MS);
  return [localMinute, values.type, ...listIdentifyingValues(values, note)].join('/');
}

/** The 32-bit FNV-1a hash of `text`, in base 36. */
export function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/** `occurrence` numbers the rows of one file that share `contentKey`, such as a split dose. */
export function createImportedEntryId(contentKey: string, occurrence: number): string {
  const localMinuteText = contentKey.slice(0, contentKey.indexOf('/'));
  return `import:${localMinuteText}:${hashText(contentKey)}:${occurrence}`;
}
