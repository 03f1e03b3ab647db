import { type CommonEntryFields, type Entry, type EntryOf, filterEntries } from '../entries';
import type { TimeZone, ZonedTime } from '../time';
import { resolveEntryTime } from './entryTime';
import type { EntrySubmission, LinkedEntries } from './formValues';

/** One use of the entry form. Its ids are fixed on opening, so a repeated save adds nothing. */
export interface EntryDraft {
  /** The entry being edited; absent for a new entry. */
  storedEntry?: Entry;
  linked: LinkedEntries;
  /** The common fields for each entry that the form can create. */
  newFields: Record<'entry' | 'bolus' | 'fingerPrick', CommonEntryFields>;
  /** The id for a food or medication that the form adds to the user's list. */
  newItemId: string;
}

export interface PlannedEdit {
  saved: Entry[];
  removed: Entry[];
}

export function listLinkedBoluses(meal: Entry, entries: readonly Entry[]): EntryOf<'insulin'>[] {
  return filterEntries(entries, 'insulin').filter((dose) => dose.mealId === meal.id);
}

/** A finger prick has no link field. It belongs to the manual meal whose timestamp it shares. */
export function findLinkedEntries(meal: Entry, entries: readonly Entry[]): LinkedEntries {
  if (meal.type !== 'meal') return {};
  const fingerPrick = filterEntries(entries, 'glucose').find(
    ({ timeMs, source, glucose }) =>
      timeMs === meal.timeMs && source === 'manual' && glucose.flag === 'normal',
  );
  return { bolus: listLinkedBoluses(meal, entries)[0], fingerPrick };
}

function buildLinkedEntries(draft: EntryDraft, submission: EntrySubmission, meal: EntryOf<'meal'>) {
  const { storedEntry, linked, newFields } = draft;
  // An entry at the meal's time moves with the meal. One with a time of its own keeps it.
  const alignEntryTime = (fields: CommonEntryFields, isStored: boolean): CommonEntryFields =>
    isStored && (fields.timeMs !== storedEntry?.timeMs || fields.timeMs === meal.timeMs)
      ? fields
      : { ...fields, timeMs: meal.timeMs, offsetMinutes: meal.offsetMinutes };
  const entries: Entry[] = [];
  if (submission.bolus) {
    entries.push({
      ...alignEntryTime(linked.bolus ?? newFields.bolus, linked.bolus !== undefined),
      ...submission.bolus,
      type: 'insulin',
      kind: linked.bolus?.kind ?? 'bolus',
      mealId: meal.id,
    });
  }
  if (submission.fingerPrick) {
    const newContext = meal.isLowTreatment ? null : 'beforeMeal';
    entries.push({
      ...alignEntryTime(
        linked.fingerPrick ?? newFields.fingerPrick,
        linked.fingerPrick !== undefined,
      ),
      type: 'glucose',
      glucose: submission.fingerPrick,
      context: linked.fingerPrick ? linked.fingerPrick.context : newContext,
    });
  }
  return entries;
}

function buildMainEntry(draft: EntryDraft, submission: EntrySubmission, time: ZonedTime): Entry {
  const { storedEntry, newFields, newItemId } = draft;
  const { values, note, newFood, newMedication } = submission;
  const commonFields: CommonEntryFields = storedEntry ?? newFields.entry;
  const entry = { ...commonFields, ...time, note, ...values };
  if (entry.type === 'meal' && newFood) return { ...entry, foodId: newItemId };
  if (entry.type === 'medication' && newMedication) return { ...entry, medicationId: newItemId };
  return entry;
}

// An edited entry is a copy of the stored one, so their keys are in the same order.
function isSameEntry(first: Entry, second: Entry): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The writes that save `submission`. An entry that did not change is in neither list. */
export function planEntryEdit(
  draft: EntryDraft,
  submission: EntrySubmission,
  nowMs: number,
  timeZone: TimeZone,
): PlannedEdit {
  const { storedEntry, linked } = draft;
  const time = resolveEntryTime(submission.timeMs ?? nowMs, timeZone, storedEntry);
  const entry = buildMainEntry(draft, submission, time);
  const linkedEntries = entry.type === 'meal' ? buildLinkedEntries(draft, submission, entry) : [];
  const nextEntries = [entry, ...linkedEntries];
  const storedEntries = [storedEntry, linked.bolus, linked.fingerPrick].filter(
    (candidate) => candidate !== undefined,
  );
  const listMissing = (entries: Entry[], others: Entry[]) =>
    entries.filter((candidate) => !others.some((other) => isSameEntry(candidate, other)));
  return {
    saved: listMissing(nextEntries, storedEntries),
    removed: listMissing(storedEntries, nextEntries),
  };
}
