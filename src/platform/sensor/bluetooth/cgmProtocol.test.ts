import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { appendCrc, encodeUint16, parseHex } from '../../../../test/fakes/cgmPackets';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import {
  encodeRecordRequest,
  isRecordRequestComplete,
  parseSessionStartMs,
  resolveSessionStartMs,
} from './cgmProtocol';

const berlin = new FakeClock(0, 'Europe/Berlin');
const encodeNoon = (zone: number, dst: number) =>
  appendCrc([...encodeUint16(2026), 6, 15, 12, 0, 0, zone & 0xff, dst]);

describe('parseSessionStartMs', () => {
  it.each([
    [4, 4, '2026-06-15T10:00:00Z'],
    [-20, 255, '2026-06-15T17:00:00Z'],
    [-128, 255, '2026-06-15T10:00:00Z'],
  ])('reads noon with zone %d and DST %d as %s', (zone, dst, expectedTime) => {
    expect(parseSessionStartMs(encodeNoon(zone, dst), true, berlin)).toBe(Date.parse(expectedTime));
  });

  it('returns null for an unset time', () => {
    expect(parseSessionStartMs(appendCrc(new Array(9).fill(0)), true, berlin)).toBeNull();
  });

  it('returns null for a wrong CRC', () => {
    expect(parseSessionStartMs([...encodeNoon(0, 0).slice(0, 9), 0, 0], true, berlin)).toBeNull();
  });
});

describe('resolveSessionStartMs', () => {
  const nowMs = 100 * HOUR_MS;
  const estimatedMs = nowMs - HOUR_MS;
  const status = { sessionMinutes: 60, isSessionStopped: false };

  it('keeps a reported start that agrees with the elapsed minutes', () => {
    const reportedMs = estimatedMs - 4 * MINUTE_MS;

    expect(resolveSessionStartMs(reportedMs, status, nowMs)).toBe(reportedMs);
  });

  it.each([null, estimatedMs - HOUR_MS, estimatedMs + HOUR_MS])(
    'uses the elapsed minutes for the reported start %d',
    (reportedMs) => {
      expect(resolveSessionStartMs(reportedMs, status, nowMs)).toBe(estimatedMs);
    },
  );

  it('does not move a stopped session to the present', () => {
    expect(resolveSessionStartMs(HOUR_MS, { ...status, isSessionStopped: true }, nowMs)).toBe(
      HOUR_MS,
    );
  });
});

describe('record access', () => {
  it.each([
    [0x1234, '01 03 01 34 12'],
    [-5, '01 03 01 00 00'],
  ])('requests the records from minute %d with %s', (sessionMinutes, expectedHex) => {
    expect(encodeRecordRequest(sessionMinutes)).toEqual(parseHex(expectedHex));
  });

  it.each([
    ['06 00 01 01', true],
    ['06 00 01 06', true],
    ['06 00 01 08', false],
    ['06', false],
  ])('reads the response %s as complete: %s', (hex, isExpectedComplete) => {
    expect(isRecordRequestComplete(parseHex(hex))).toBe(isExpectedComplete);
  });
});
