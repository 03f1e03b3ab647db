import Papa from 'papaparse';

import { createMealValues, type EntryValues } from '@/domain/entries';
import { compareByTime, createZonedTime, type TimeZone } from '@/domain/time';

import { createSampleReading } from './glucoseModel';
import { createDoseValues, createSampleEntry } from './plannedEntries';
import { LONG_INSULIN, RAPID_INSULIN } from './sampleCatalog';
import { EMPTY_DIARY, type SampleDiary } from './sampleDiary';

const TRACE_HEADER = 'time,glucose_mgdl';
const EVENTS_HEADER = 'time,kind,amount';

/** Returns the data rows of the text that starts with `header`, or undefined if none does. */
function parseRows(fileTexts: readonly string[], header: string): string[][] | undefined {
  const fileText = fileTexts.find((text) => text.trimStart().startsWith(header));
  if (fileText === undefined) return undefined;
  return Papa.parse<string[]>(fileText.trim(), { skipEmptyLines: true }).data.slice(1);
}

/** Trace times have no offset. Reading them as UTC keeps their spacing. */
function parseRow(timeText = '', amountText = '') {
  const timeMs = Date.parse(`${timeText}Z`);
  const amount = Number.parseFloat(amountText);
  if (Number.isNaN(timeMs) || !(amount >= 0)) {
    throw new Error(`Invalid row with time "${timeText}" and value "${amountText}"`);
  }
  return { timeMs, amount };
}

function createEventValues(kind: string | undefined, amount: number): EntryValues {
  switch (kind) {
    case 'carbs_grams':
      return createMealValues(amount);
    case 'bolus_units':
      return createDoseValues(RAPID_INSULIN, 'bolus', amount);
    case 'basal_units':
      return createDoseValues(LONG_INSULIN, 'basal', amount);
    default:
      throw new Error(`Unknown event kind "${kind}"`);
  }
}

/**
 * Builds a diary from a `time,glucose_mgdl` file and an optional `time,kind,amount` file, given in
 * any order. All times are shifted so that the last reading is at `nowMs`.
 */
export function parseTraceDiary(
  fileTexts: readonly string[],
  nowMs: number,
  timeZone: TimeZone,
): SampleDiary {
  const points = parseRows(fileTexts, TRACE_HEADER)
    ?.map(([time, valueMgdl]) => parseRow(time, valueMgdl))
    .sort(compareByTime);
  const lastPoint = points?.at(-1);
  if (!points || !lastPoint) throw new Error(`No file has readings under "${TRACE_HEADER}"`);
  const shiftTime = (timeMs: number) =>
    createZonedTime(timeMs + nowMs - lastPoint.timeMs, timeZone);

  const entries = (parseRows(fileTexts, EVENTS_HEADER) ?? []).map(([time, kind, amount], index) => {
    const event = parseRow(time, amount);
    const values = createEventValues(kind, event.amount);
    return createSampleEntry(`trace-${index}`, shiftTime(event.timeMs), values);
  });
  return {
    ...EMPTY_DIARY,
    insulins: [RAPID_INSULIN, LONG_INSULIN],
    entries: entries.filter((entry) => entry.timeMs <= nowMs),
    readings: points.map(({ timeMs, amount }) => createSampleReading(shiftTime(timeMs), amount)),
  };
}
