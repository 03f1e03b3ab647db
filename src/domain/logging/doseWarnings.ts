import type { EntryOf } from '../entries';
import { DAY_MS, HOUR_MS } from '../time';

type Dose = EntryOf<'insulin'>;

export const DOSE_HISTORY_MS = 30 * DAY_MS;

const LARGE_DOSE_FACTOR = 3;
const MIN_HISTORY_COUNT = 3;
const DEFAULT_BASAL_GAP_MS = 12 * HOUR_MS;
const MIN_BASAL_GAP_MS = 6 * HOUR_MS;

/** A reason to ask before a dose is saved. It compares with the diary and advises nothing. */
export type DoseWarning =
  | { kind: 'largeDose'; dose: Dose; usualUnits: number }
  | { kind: 'secondBasal'; dose: Dose; otherDose: Dose };

/** The lower median, which is always one of `values`. Null with too few values. */
function findUsualValue(values: readonly number[]): number | null {
  if (values.length < MIN_HISTORY_COUNT) return null;
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? null;
}

function checkDoseSize(dose: Dose, sameKindDoses: readonly Dose[]): DoseWarning | null {
  const usualUnits = findUsualValue(sameKindDoses.map(({ units }) => units));
  if (!usualUnits || dose.units < usualUnits * LARGE_DOSE_FACTOR) return null;
  return { kind: 'largeDose', dose, usualUnits };
}

/** "Soon" is half of the user's usual interval, so twice-daily and weekly insulins both work. */
function checkBasalGap(dose: Dose, basalDoses: readonly Dose[]): DoseWarning | null {
  const intervalsMs = basalDoses.flatMap(({ timeMs }, index) => {
    const previousDose = basalDoses[index - 1];
    return previousDose ? [timeMs - previousDose.timeMs] : [];
  });
  const usualIntervalMs = findUsualValue(intervalsMs);
  const minGapMs =
    usualIntervalMs === null
      ? DEFAULT_BASAL_GAP_MS
      : Math.max(usualIntervalMs / 2, MIN_BASAL_GAP_MS);
  const otherDose = basalDoses.findLast(({ timeMs }) => Math.abs(timeMs - dose.timeMs) < minGapMs);
  return otherDose ? { kind: 'secondBasal', dose, otherDose } : null;
}

/**
 * `history` holds the stored doses around `dose`, ascending by time. `storedDose` is the version
 * before an edit: what the edit left unchanged is not questioned again.
 */
export function listDoseWarnings(
  dose: Dose,
  history: readonly Dose[],
  storedDose?: Dose,
): DoseWarning[] {
  const sameKindDoses = history.filter(({ id, kind }) => kind === dose.kind && id !== dose.id);
  const isSameKind = storedDose?.kind === dose.kind;
  const isNewAmount = !isSameKind || storedDose.units !== dose.units;
  const isNewTime = !isSameKind || storedDose.timeMs !== dose.timeMs;
  return [
    isNewAmount ? checkDoseSize(dose, sameKindDoses) : null,
    isNewTime && dose.kind === 'basal' ? checkBasalGap(dose, sameKindDoses) : null,
  ].filter((warning) => warning !== null);
}
