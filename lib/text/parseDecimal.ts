const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Maps full-width, Arabic and Persian digits, which some keypads type, to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    );
}

/** Reads a number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeDigits(text)
    .trim()
    .replace(/[,\u066b]/, '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
