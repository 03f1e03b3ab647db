export type Bytes = readonly number[];

export const CRC_SIZE = 2;

const SFLOAT_SPECIAL_VALUES = new Map([
  [0x07fe, Infinity],
  [0x0802, -Infinity],
  [0x07ff, null],
  [0x0800, null],
  [0x0801, null],
]);

/** Little-endian. The caller checks that `bytes` is long enough. */
export function readUint16(bytes: Bytes, index: number): number {
  return bytes[index]! | (bytes[index + 1]! << 8);
}

/** Interprets the low `bitCount` bits of `value` as two's complement. */
export function toSigned(value: number, bitCount: number): number {
  return (value << (32 - bitCount)) >> (32 - bitCount);
}

/** IEEE 11073 SFLOAT: a 4-bit decimal exponent and a 12-bit mantissa. Null means no value. */
export function decodeSfloat(word: number): number | null {
  const specialValue = SFLOAT_SPECIAL_VALUES.get(word);
  if (specialValue !== undefined) return specialValue;
  const mantissa = toSigned(word, 12);
  const exponent = toSigned(word >> 12, 4);
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
}

/** CRC-16/MCRF4XX. */
export function calculateCrc(bytes: Bytes): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) crc = crc & 1 ? (crc >> 1) ^ 0x8408 : crc >> 1;
  }
  return crc;
}

/** Whether `bytes` is `payloadSize` bytes and a matching CRC, which is optional unless required. */
export function isValidFrame(bytes: Bytes, payloadSize: number, isCrcRequired: boolean): boolean {
  if (bytes.length === payloadSize) return !isCrcRequired;
  return (
    bytes.length === payloadSize + CRC_SIZE &&
    calculateCrc(bytes.slice(0, payloadSize)) === readUint16(bytes, payloadSize)
  );
}
