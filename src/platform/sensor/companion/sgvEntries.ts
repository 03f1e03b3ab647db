import { z } from 'zod';

import { createGlucoseValue, type GlucoseValue } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { COMPANION_APP_NAMES, type CompanionApp, isPlausibleMgdl } from '@/domain/sensor';
import { createZonedTime, SECOND_MS, type TimeZone } from '@/domain/time';
import type { Trend } from '@/domain/trend';
import { convertMgdlToMmol } from '@/domain/units';

const MIN_DATE_MS = Date.UTC(2010, 0);
const RANGE_MIN_MGDL = 40;
const XDRIP_ERROR_MGDL = 38;
const XDRIP_RANGE_MAX_MGDL = 400;
const JUGGLUCO_RANGE_MAX_MGDL = 500;
const JUGGLUCO_LOW_MGDL = 39;

/** The apps' single arrow starts at 2 mg/dL/min, and their diagonal one at 1. */
export const TRENDS_BY_DIRECTION = new Map<unknown, Trend>([
  ['DoubleUp', 'up2'],
  ['SingleUp', 'up2'],
  ['FortyFiveUp', 'up'],
  ['Flat', 'flat'],
  ['FortyFiveDown', 'down'],
  ['SingleDown', 'down2'],
  ['DoubleDown', 'down2'],
]);

const entrySchema = z.object({
  date: z.number().min(MIN_DATE_MS),
  /** Always mg/dL, whichever unit the app displays. */
  sgv: z.number(),
  direction: z.unknown().optional(),
});

export type SgvEntry = z.infer<typeof entrySchema>;

/** Skips malformed entries. Null when `text` is not a JSON array or holds only malformed ones. */
export function parseSgvEntries(text: string): SgvEntry[] | null {
  let items: unknown;
  try {
    items = JSON.parse(text);
  } catch {
    return null;
  }
  if (!Array.isArray(items)) return null;
  const entries = items.flatMap((item) => entrySchema.safeParse(item).data ?? []);
  return entries.length === 0 && items.length > 0 ? null : entries;
}

const createBelowRange = () => createGlucoseValue(convertMgdlToMmol(RANGE_MIN_MGDL), 'belowRange');
const createAboveRange = (limitMgdl: number) =>
  createGlucoseValue(convertMgdlToMmol(limitMgdl), 'aboveRange');

/** xDrip+ clamps values to 39 (LOW) through 400 (HIGH), and uses 38 for an error. */
function decodeXdripValue(sgv: number): GlucoseValue | null {
  if (sgv === XDRIP_ERROR_MGDL) return null;
  if (sgv < RANGE_MIN_MGDL) return createBelowRange();
  if (sgv >= XDRIP_RANGE_MAX_MGDL) return createAboveRange(XDRIP_RANGE_MAX_MGDL);
  return createGlucoseValue(convertMgdlToMmol(sgv));
}

/** Juggluco uses 39 for LOW, while 36 to 38 are real values of an AiDEX sensor. */
function decodeJugglucoValue(sgv: number): GlucoseValue {
  if (sgv === JUGGLUCO_LOW_MGDL) return createBelowRange();
  if (sgv > JUGGLUCO_RANGE_MAX_MGDL) return createAboveRange(JUGGLUCO_RANGE_MAX_MGDL);
  return createGlucoseValue(convertMgdlToMmol(sgv));
}

/** Null for a status code, an error value or an implausible value. */
export function decodeSgv(app: CompanionApp, sgv: number): GlucoseValue | null {
  if (!isPlausibleMgdl(sgv)) return null;
  return app === 'xdrip' ? decodeXdripValue(sgv) : decodeJugglucoValue(sgv);
}

export function createSgvReadings(
  app: CompanionApp,
  entries: readonly SgvEntry[],
  timeZone: TimeZone,
): SensorReading[] {
  return entries.flatMap(({ date, sgv, direction }) => {
    const glucose = decodeSgv(app, sgv);
    if (!glucose) return [];
    return {
      ...createZonedTime(date, timeZone),
      glucose,
      trend: TRENDS_BY_DIRECTION.get(direction) ?? null,
      // The time identifies an entry in 7 characters; `_id` takes 36.
      externalId: app.charAt(0) + Math.floor(date / SECOND_MS).toString(36),
      origin: COMPANION_APP_NAMES[app],
    };
  });
}
