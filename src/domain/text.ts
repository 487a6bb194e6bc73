import { z } from 'zod';

/** Free text from a rider. PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => `Use at most ${maxLength.toLocaleString('en-US')} characters.` })
    .regex(/^[^\0\uD800-\uDFFF]*$/u, 'Remove the unreadable character from this text.');
}

/** Accepts surrounding spaces and a decimal comma. Returns null for no text, NaN for other text. */
export function parseTypedNumber(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  if (normalizedText === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
