import { SHORTHAND } from './shorthand';

const WORD_PATTERN = /\d+(?:[x/.:-]\d+)+|[\p{L}\d]+|%/gu;
const QUANTITY_PATTERN = /^(\d+)(?!st$|nd$|rd$|th$)(\p{L}+)$/u;

/** Splits `text` into lower-case words without apostrophes; "45min" becomes "45", "minutes". */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replaceAll('w/kg', ' wkg')
    .replace(/(?<=^|[a-z] )[-−](?=\d)/g, 'minus ')
    // After a number, "hr" is hours and not heart rate.
    .replace(/(\d) ?hr\b/g, '$1 hours')
    .replace(/(\d)h(\d\d)m?\b/g, '$1 hours $2 minutes');
  return (plainText.match(WORD_PATTERN) ?? [])
    .flatMap((word) => SHORTHAND.get(word) ?? QUANTITY_PATTERN.exec(word)?.slice(1) ?? word)
    .map((word) => SHORTHAND.get(word) ?? word);
}
