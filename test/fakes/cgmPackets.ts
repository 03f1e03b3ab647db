import { calculateCrc } from '@/platform/sensor/bluetooth/binary';

export function parseHex(text: string): number[] {
  return text.split(' ').map((byteText) => parseInt(byteText, 16));
}

export function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

export function appendCrc(bytes: number[]): number[] {
  return [...bytes, ...encodeUint16(calculateCrc(bytes))];
}

interface MeasurementFields {
  /** An SFLOAT, which for 0 to 2045 equals the value in mg/dL. */
  glucoseWord: number;
  sessionMinutes: number;
  status?: number;
  warning?: number;
  trendWord?: number;
}

/** A CGM Measurement record with a CRC. */
export function encodeMeasurement(fields: MeasurementFields): number[] {
  const { glucoseWord, sessionMinutes, status, warning, trendWord } = fields;
  let flags = 0;
  const body = [...encodeUint16(glucoseWord), ...encodeUint16(sessionMinutes)];
  const appendField = (flag: number, bytes: number[]) => {
    flags |= flag;
    body.push(...bytes);
  };
  if (status !== undefined) appendField(0x80, [status]);
  if (warning !== undefined) appendField(0x20, [warning]);
  if (trendWord !== undefined) appendField(0x01, encodeUint16(trendWord));
  return appendCrc([body.length + 4, flags, ...body]);
}

/** A Session Start Time value with a CRC, in UTC. */
export function encodeSessionStart(timeMs: number): number[] {
  const date = new Date(timeMs);
  return appendCrc([
    ...encodeUint16(date.getUTCFullYear()),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
    0,
    0,
  ]);
}
