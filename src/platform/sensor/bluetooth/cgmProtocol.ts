import { MINUTE_MS, resolveLocalTime, type TimeZone } from '@/domain/time';

import { type Bytes, isValidFrame, readUint16, toSigned } from './binary';
import { STATUS_SESSION_STOPPED } from './cgmMeasurement';

export const CGM_SERVICE = '181f';

export const CGM_CHARACTERISTICS = {
  measurement: '2aa7',
  feature: '2aa8',
  status: '2aa9',
  sessionStart: '2aaa',
  recordAccess: '2a52',
} as const;

export type CgmCharacteristic = keyof typeof CGM_CHARACTERISTICS;

const FEATURE_CRC = 1 << 12;
const FEATURE_SIZE = 6;
const STATUS_SIZE = 5;
const SESSION_START_SIZE = 9;
const UNKNOWN_TIME_ZONE = -128;
const UNKNOWN_DST = 255;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const RECORD_ACCESS = {
  reportRecords: 0x01,
  greaterOrEqual: 0x03,
  filterByOffset: 0x01,
  response: 0x06,
  success: 0x01,
  noRecords: 0x06,
};

// A sensor may report the offset of its last measurement, which is up to five minutes old.
const MAX_START_LAG_MS = 6 * MINUTE_MS;
const MAX_START_LEAD_MS = 2 * MINUTE_MS;

export interface CgmStatus {
  /** Minutes from the session start to now. */
  sessionMinutes: number;
  isSessionStopped: boolean;
}

/** Whether the sensor appends a CRC to its values. Null when `feature` is malformed. */
export function parseCrcSupport(feature: Bytes): boolean | null {
  return feature.length === FEATURE_SIZE ? (readUint16(feature, 0) & FEATURE_CRC) !== 0 : null;
}

export function parseStatus(bytes: Bytes, isCrcRequired: boolean): CgmStatus | null {
  if (!isValidFrame(bytes, STATUS_SIZE, isCrcRequired)) return null;
  return {
    sessionMinutes: readUint16(bytes, 0),
    isSessionStopped: (bytes[2]! & STATUS_SESSION_STOPPED) !== 0,
  };
}

/** Null when the time is malformed or unset. An unknown zone is taken to be `timeZone`. */
export function parseSessionStartMs(
  bytes: Bytes,
  isCrcRequired: boolean,
  timeZone: TimeZone,
): number | null {
  if (!isValidFrame(bytes, SESSION_START_SIZE, isCrcRequired)) return null;
  const year = readUint16(bytes, 0);
  const [month = 0, day = 0, hour = 0, minute = 0, second = 0, zone = 0, dst = 0] = bytes.slice(2);
  const isDateValid = year >= 2000 && month >= 1 && month <= 12 && day >= 1 && day <= 31;
  if (!isDateValid || hour > 23 || minute > 59 || second > 59) return null;

  const localMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const zoneQuarterHours = toSigned(zone, 8);
  if (zoneQuarterHours === UNKNOWN_TIME_ZONE) return resolveLocalTime(localMs, timeZone).timeMs;
  return localMs - (zoneQuarterHours + (dst === UNKNOWN_DST ? 0 : dst)) * QUARTER_HOUR_MS;
}

/**
 * The session start on the phone's clock. `reportedStartMs` is preferred, because it is the same on
 * every connection; when the sensor's clock disagrees with the phone's, the elapsed minutes decide.
 * A stopped session no longer counts minutes, so it has only its reported start, if any.
 */
export function resolveSessionStartMs(
  reportedStartMs: number | null,
  status: CgmStatus,
  nowMs: number,
): number | null {
  if (status.isSessionStopped) return reportedStartMs;
  const estimatedStartMs = nowMs - status.sessionMinutes * MINUTE_MS;
  if (reportedStartMs === null) return estimatedStartMs;
  const leadMs = reportedStartMs - estimatedStartMs;
  const isPlausible = leadMs >= -MAX_START_LAG_MS && leadMs <= MAX_START_LEAD_MS;
  return isPlausible ? reportedStartMs : estimatedStartMs;
}

/** Requests the stored records from `sessionMinutes` on. */
export function encodeRecordRequest(sessionMinutes: number): number[] {
  const offset = Math.min(0xffff, Math.max(0, Math.floor(sessionMinutes)));
  const { reportRecords, greaterOrEqual, filterByOffset } = RECORD_ACCESS;
  return [reportRecords, greaterOrEqual, filterByOffset, offset & 0xff, offset >> 8];
}

/** Whether a Record Access Control Point indication says that every record was sent. */
export function isRecordRequestComplete([opcode, , requestOpcode, result]: Bytes): boolean {
  return (
    opcode === RECORD_ACCESS.response &&
    requestOpcode === RECORD_ACCESS.reportRecords &&
    (result === RECORD_ACCESS.success || result === RECORD_ACCESS.noRecords)
  );
}
