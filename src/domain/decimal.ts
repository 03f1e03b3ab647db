const UNSIGNED_DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Trims, and converts the digits and decimal separator of Arabic and Persian keypads to ASCII. */
export function normalizeDecimalText(text: string): string {
  return text
    .trim()
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.');
}

/** Parses "7.5" or "7,5" in any locale. Returns null for a sign, an exponent or other text. */
export function parseDecimal(text: string): number | null {
  const asciiText = normalizeDecimalText(text);
  return UNSIGNED_DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : null;
}
