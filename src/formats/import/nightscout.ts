import { createGlucoseValue, type GlucoseValue } from '@/domain/glucose';
import { createZonedTime, SECOND_MS } from '@/domain/time';
import { convertMgdlToMmol } from '@/domain/units';
import type { PickedFile } from '@/platform/files/fileAccess';
import { TRENDS_BY_DIRECTION } from '@/platform/sensor/companion/sgvEntries';

import { normalizeCell, parseCellNumber } from '../text/cellValues';
import { FileRefusal } from '../text/fileRefusal';
import { readJsonArrayBatches } from '../text/jsonElements';
import { readTextChunks } from '../text/textChunks';
import { createMeterValues } from './entryValues';
import { ParsedFile, type SkipReason } from './parsedFile';
import type { ParseOptions } from './parseOptions';
import { isPlausibleGlucose } from './rowReader';

const MAX_STATUS_CODE = 12;
const LOW_LIMIT_MGDL = 40;
const HIGH_LIMIT_MGDL = 400;
/** Dexcom's marker for a reading above its range. Libre sensors report real values up to 500. */
const ABOVE_RANGE_SENTINEL = 401;
/** 1973. A smaller `date` is in seconds or is not a date. */
const MIN_TIME_MS = 1e11;

type NightscoutEntry = Record<string, unknown>;
type Skip = [reason: SkipReason, value?: unknown];

function readKeyword(value: unknown): string {
  return typeof value === 'string' ? normalizeCell(value) : '';
}

function readNumber(value: unknown): number | null {
  if (typeof value === 'string') return parseCellNumber(value);
  return typeof value === 'number' ? value : null;
}

/** Prefers `date`; `dateString` is used only when it has an offset, which makes it unambiguous. */
function readTimeMs({ date, dateString }: NightscoutEntry): number | null {
  const timeMs = readNumber(date);
  if (timeMs !== null && timeMs >= MIN_TIME_MS) return timeMs;
  const hasOffset =
    typeof dateString === 'string' && /^\d{4}-.*(Z|[+-]\d\d:\d\d)$/.test(dateString);
  return (hasOffset && Date.parse(dateString)) || null;
}

function createSensorGlucose(valueMgdl: number): GlucoseValue {
  if (valueMgdl < LOW_LIMIT_MGDL) {
    return createGlucoseValue(convertMgdlToMmol(LOW_LIMIT_MGDL), 'belowRange');
  }
  return valueMgdl === ABOVE_RANGE_SENTINEL
    ? createGlucoseValue(convertMgdlToMmol(HIGH_LIMIT_MGDL), 'aboveRange')
    : createGlucoseValue(convertMgdlToMmol(valueMgdl));
}

/** Adds `entry` to `file`, or returns why it is skipped. */
function readEntry(entry: NightscoutEntry, file: ParsedFile, options: ParseOptions): Skip | null {
  const type = readKeyword(entry.type) || ('sgv' in entry ? 'sgv' : '');
  if (type === 'cal' || type === 'sensor') return ['unsupportedType', type];
  if (type !== 'sgv' && type !== 'mbg') return ['unknownType', entry.type];

  const valueMgdl = readNumber(entry[type]);
  if (valueMgdl === null) return ['unreadableValue', entry[type]];
  const isStatusCode = Number.isInteger(valueMgdl) && valueMgdl <= MAX_STATUS_CODE;
  if (type === 'sgv' && isStatusCode) return ['statusCode', valueMgdl];
  const valueMmol = convertMgdlToMmol(valueMgdl);
  if (!isPlausibleGlucose(valueMmol)) return ['implausibleValue', valueMgdl];

  const timeMs = readTimeMs(entry);
  if (timeMs === null) return ['unreadableTime', entry.date];
  if (timeMs > options.latestTimeMs) return ['futureTime', entry.date];
  const time = createZonedTime(Math.floor(timeMs / SECOND_MS) * SECOND_MS, options.timeZone);

  if (type === 'mbg') {
    file.addEntry(time, createMeterValues(createGlucoseValue(valueMmol)));
    return null;
  }
  file.addReading({
    timeMs: time.timeMs,
    offsetMinutes: time.offsetMinutes,
    glucose: createSensorGlucose(valueMgdl),
    trend: TRENDS_BY_DIRECTION.get(entry.direction) ?? null,
    externalId: null,
    origin: typeof entry.device === 'string' ? entry.device : '',
  });
  return null;
}

export async function parseNightscoutFile(
  pickedFile: PickedFile,
  options: ParseOptions,
): Promise<ParsedFile> {
  const file = new ParsedFile('nightscout', 'mgdl');
  let entryNumber = 0;
  for await (const batch of readJsonArrayBatches(
    readTextChunks(pickedFile, options.reportProgress),
  )) {
    for (const element of batch) {
      const entry: NightscoutEntry = Object(element);
      if (++entryNumber === 1 && 'eventType' in entry) {
        throw new FileRefusal(
          'This file holds Nightscout treatments. Evenday imports glucose readings: download entries.json instead.',
        );
      }
      const skip = readEntry(entry, file, options);
      if (skip) file.skipRow(skip[0], entryNumber, String(skip[1] ?? ''));
    }
  }
  return file;
}
