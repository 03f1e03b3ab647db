import fc from 'fast-check';

import { getEffectiveMgdl } from '@/domain/glucose';

import { encodeMeasurement, parseHex } from '../../../../test/fakes/cgmPackets';
import { calculateCrc, decodeSfloat } from './binary';
import { parseMeasurements } from './cgmMeasurement';

// Packets of an Accu-Chek SmartGuide, as quoted in Juggluco's source.
const LOW_PACKET = parseHex('0F E3 02 08 E5 15 08 02 40 F0 FF 38 00 64 27');
const ERROR_PACKET = parseHex('0E C3 FF 07 AF 46 08 02 FF 07 FF 07 EA 5C');

const byteArbitrary = fc.integer({ min: 0, max: 0xff });
const wordArbitrary = fc.integer({ min: 0, max: 0xffff });
const fieldsArbitrary = fc.record(
  {
    glucoseWord: fc.integer({ min: 13, max: 1000 }),
    sessionMinutes: wordArbitrary,
    trendWord: wordArbitrary,
  },
  { requiredKeys: ['glucoseWord', 'sessionMinutes'] },
);
const packetArbitrary = fieldsArbitrary.map(encodeMeasurement);
const PROPERTY_OPTIONS = { numRuns: 2000 };

describe('calculateCrc', () => {
  it('gives the check value of CRC-16/MCRF4XX', () => {
    expect(calculateCrc([...Buffer.from('123456789')])).toBe(0x6f91);
  });
});

describe('decodeSfloat', () => {
  it.each([
    [0x0072, 114],
    [0xf472, 113.8],
    [0x1019, 250],
    [0xfff0, -1.6],
    [0x07fe, Infinity],
    [0x0802, -Infinity],
    [0x07ff, null],
    [0x0800, null],
    [0x0801, null],
  ])('decodes %d as %d', (word, expectedValue) => {
    expect(decodeSfloat(word)).toBe(expectedValue);
  });
});

describe('parseMeasurements', () => {
  it('reads the LOW packet as belowRange although its malfunction bit is set', () => {
    const [measurement] = parseMeasurements(LOW_PACKET, true)!;

    expect(measurement).toMatchObject({
      sessionMinutes: 0x15e5,
      glucose: { flag: 'belowRange', valueMmol: null },
      trend: 'down',
    });
    expect(getEffectiveMgdl(measurement!.glucose!)).toBe(40);
  });

  it('reads the error packet as a measurement without glucose', () => {
    expect(parseMeasurements(ERROR_PACKET, true)).toEqual([
      { sessionMinutes: 0x46af, glucose: null, trend: null, isSessionStopped: false },
    ]);
  });

  it.each([
    [0x40, 'belowRange'],
    [0x80, 'aboveRange'],
  ])('reads warning octet %d as %s', (warning, expectedFlag) => {
    const packet = encodeMeasurement({ glucoseWord: 0x07ff, sessionMinutes: 1, warning });

    expect(parseMeasurements(packet, true)?.[0]?.glucose?.flag).toBe(expectedFlag);
  });

  it.each([0x01, 0x08, 0x20])('discards the value when status bit %d is set', (status) => {
    const packet = encodeMeasurement({ glucoseWord: 120, sessionMinutes: 1, status });

    expect(parseMeasurements(packet, true)?.[0]?.glucose).toBeNull();
  });

  it('keeps the value when only the battery is low', () => {
    const packet = encodeMeasurement({ glucoseWord: 120, sessionMinutes: 1, status: 0x02 });

    expect(parseMeasurements(packet, true)?.[0]?.glucose?.flag).toBe('normal');
  });

  it('accepts a record without a CRC only from a sensor that sends none', () => {
    const packet = parseHex('06 00 78 00 05 00');

    expect(parseMeasurements(packet, false)).toHaveLength(1);
    expect(parseMeasurements(packet, true)).toBeNull();
  });

  it('round-trips any concatenation of records', () => {
    fc.assert(
      fc.property(fc.array(fieldsArbitrary, { minLength: 1, maxLength: 4 }), (records) => {
        const measurements = parseMeasurements(records.flatMap(encodeMeasurement), true)!;

        expect(
          measurements.map(({ glucose, sessionMinutes }) => [
            getEffectiveMgdl(glucose!),
            sessionMinutes,
          ]),
        ).toEqual(records.map(({ glucoseWord, sessionMinutes }) => [glucoseWord, sessionMinutes]));
      }),
    );
  });

  it('rejects a packet with any one byte changed', () => {
    const maskArbitrary = fc.integer({ min: 1, max: 0xff });
    fc.assert(
      fc.property(packetArbitrary, fc.nat(), maskArbitrary, (packet, position, mask) => {
        const changedIndex = position % packet.length;
        const changed = packet.map((byte, index) => (index === changedIndex ? byte ^ mask : byte));

        expect(parseMeasurements(changed, true)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects a truncated packet', () => {
    fc.assert(
      fc.property(packetArbitrary, fc.nat(), fc.boolean(), (packet, length, isCrcRequired) => {
        expect(
          parseMeasurements(packet.slice(0, length % packet.length), isCrcRequired),
        ).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects random bytes from a sensor that sends a CRC', () => {
    fc.assert(
      fc.property(fc.array(byteArbitrary, { minLength: 5, maxLength: 20 }), (bytes) => {
        expect(parseMeasurements([bytes.length + 1, ...bytes], true)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns no value outside 13 to 1,000 mg/dL for any glucose word', () => {
    const valuesMgdl = Array.from({ length: 0x10000 }, (_, glucoseWord) => {
      const packet = encodeMeasurement({ glucoseWord, sessionMinutes: 1 });
      const { glucose } = parseMeasurements(packet, true)![0]!;
      return glucose ? [getEffectiveMgdl(glucose)] : [];
    }).flat();

    expect([Math.min(...valuesMgdl), Math.max(...valuesMgdl)]).toEqual([13, 1000]);
  });
});
