const UNSIGNED_DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses "7.5" or "7,5" in any locale. Returns null for a sign, an exponent or other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return UNSIGNED_DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
