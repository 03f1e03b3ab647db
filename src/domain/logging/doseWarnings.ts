import type { DoseKind, EntryOf } from '../entries';
import { calculateMedian } from '../statistics/aggregates';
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

function findUsualValue(values: readonly number[]): number | null {
  return values.length < MIN_HISTORY_COUNT ? null : calculateMedian(values);
}

function checkDoseSize(dose: Dose, otherDoses: readonly Dose[]): DoseWarning | null {
  const findUsualUnits = (kind: DoseKind) =>
    findUsualValue(otherDoses.filter((other) => other.kind === kind).map(({ units }) => units));
  // Corrections can be too rare to have a usual size; they use the same insulin as boluses.
  const usualUnits =
    findUsualUnits(dose.kind) ?? (dose.kind === 'correction' ? findUsualUnits('bolus') : null);
  if (!usualUnits || dose.units < usualUnits * LARGE_DOSE_FACTOR) return null;
  return { kind: 'largeDose', dose, usualUnits };
}

/** "Soon" is half of the user's usual interval, so twice-daily and weekly insulins both work. */
function checkBasalGap(dose: Dose, otherDoses: readonly Dose[]): DoseWarning | null {
  const basalDoses = otherDoses.filter(({ kind }) => kind === 'basal');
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
  const otherDoses = history.filter(({ id }) => id !== dose.id);
  const isSameKind = storedDose?.kind === dose.kind;
  const isNewAmount = !isSameKind || storedDose.units !== dose.units;
  const isNewTime = !isSameKind || storedDose.timeMs !== dose.timeMs;
  return [
    isNewAmount ? checkDoseSize(dose, otherDoses) : null,
    isNewTime && dose.kind === 'basal' ? checkBasalGap(dose, otherDoses) : null,
  ].filter((warning) => warning !== null);
}
