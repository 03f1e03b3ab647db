import { createGlucoseValue, type GlucoseValue } from '@/domain/glucose';
import { isPlausibleMgdl } from '@/domain/sensor';
import { classifyTrend, type Trend } from '@/domain/trend';
import { convertMgdlToMmol } from '@/domain/units';

import { type Bytes, decodeSfloat, isValidFrame, readUint16 } from './binary';

const HEADER_SIZE = 6;

// In the order in which the fields follow the header. Nordic's parser swaps status and warning;
// packets from real sensors fit this order.
const OPTIONAL_FIELDS = [
  { name: 'status', flag: 0x80, size: 1 },
  { name: 'calibration', flag: 0x40, size: 1 },
  { name: 'warning', flag: 0x20, size: 1 },
  { name: 'trend', flag: 0x01, size: 2 },
  { name: 'quality', flag: 0x02, size: 2 },
] as const;

export const STATUS_SESSION_STOPPED = 0x01;
const STATUS_MALFUNCTION = 0x08;
const STATUS_DEVICE_FAULT = 0x20;
const WARNING_BELOW_RANGE = 0x40;
const WARNING_ABOVE_RANGE = 0x80;

// The service does not report a sensor's measurement range; this is Accu-Chek SmartGuide's.
const RANGE_MIN_MGDL = 40;
const RANGE_MAX_MGDL = 400;

type OptionalFields = Partial<Record<(typeof OPTIONAL_FIELDS)[number]['name'], number>>;

export interface CgmMeasurement {
  /** Minutes since the session started. */
  sessionMinutes: number;
  /** Null when the sensor reports a fault, a stopped session or no plausible value. */
  glucose: GlucoseValue | null;
  trend: Trend | null;
  isSessionStopped: boolean;
}

function decodeGlucose(word: number, fields: OptionalFields): GlucoseValue | null {
  const { status = 0, warning = 0 } = fields;
  const valueMgdl = decodeSfloat(word);
  if (status & STATUS_SESSION_STOPPED) return null;
  // SmartGuide sets the malfunction bit along with LOW, so the range is tested first.
  if (valueMgdl === -Infinity || warning & WARNING_BELOW_RANGE) {
    return createGlucoseValue(convertMgdlToMmol(RANGE_MIN_MGDL), 'belowRange');
  }
  if (valueMgdl === Infinity || warning & WARNING_ABOVE_RANGE) {
    return createGlucoseValue(convertMgdlToMmol(RANGE_MAX_MGDL), 'aboveRange');
  }
  if (valueMgdl === null || status & (STATUS_MALFUNCTION | STATUS_DEVICE_FAULT)) return null;
  return isPlausibleMgdl(valueMgdl) ? createGlucoseValue(convertMgdlToMmol(valueMgdl)) : null;
}

function parseRecord(record: Bytes, isCrcRequired: boolean): CgmMeasurement | null {
  const flags = record[1]!;
  const presentFields = OPTIONAL_FIELDS.filter(({ flag }) => flags & flag);
  const payloadSize = presentFields.reduce((total, { size }) => total + size, HEADER_SIZE);
  if (!isValidFrame(record, payloadSize, isCrcRequired)) return null;

  const fields: OptionalFields = {};
  let index = HEADER_SIZE;
  for (const { name, size } of presentFields) {
    fields[name] = size === 1 ? record[index] : readUint16(record, index);
    index += size;
  }
  const rateMgdlPerMinute = fields.trend === undefined ? null : decodeSfloat(fields.trend);
  return {
    sessionMinutes: readUint16(record, 4),
    glucose: decodeGlucose(readUint16(record, 2), fields),
    trend: rateMgdlPerMinute === null ? null : classifyTrend(rateMgdlPerMinute),
    isSessionStopped: ((fields.status ?? 0) & STATUS_SESSION_STOPPED) !== 0,
  };
}

/** Parses the concatenated records of a CGM Measurement value. Null when any is malformed. */
export function parseMeasurements(packet: Bytes, isCrcRequired: boolean): CgmMeasurement[] | null {
  const measurements: CgmMeasurement[] = [];
  for (let index = 0; index < packet.length;) {
    const size = packet[index]!;
    if (size < HEADER_SIZE || index + size > packet.length) return null;
    const measurement = parseRecord(packet.slice(index, index + size), isCrcRequired);
    if (!measurement) return null;
    measurements.push(measurement);
    index += size;
  }
  return measurements.length > 0 ? measurements : null;
}
