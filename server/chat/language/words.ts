import { SHORTHAND } from './shorthand';

const WORD_PATTERN = /\d+(?:[x/.:-]\d+)+|[\p{L}\d]+|%/gu;
const QUANTITY_PATTERN = /^(\d+)(?!st$|nd$|rd$|th$)(\p{L}+)$/u;

const ADJECTIVE_PREFIX = String.raw`(?:im|am|is|are|was|were|been|being|feel|feeling|felt|fell|got|getting)(?: so| \w+ and)?|bit|little|very|really|quite|pretty|slightly|kinda|too|still`;
/** Matches the "ill" of "ill ride tomorrow", but not that of "feeling ill do i ride". */
const UNPUNCTUATED_I_WILL_PATTERN = new RegExp(
  String.raw`\b(?<!\b(?:${ADJECTIVE_PREFIX}) )ill(?= (?:be|do|have|need|ride|miss|go|get|try|skip|take|move|swap|just|probably)\b(?! i\b))`,
  'g',
);

const REQUEST_OPENING = String.raw`(?:whats?|hows?|howd|when|why|which|(?:should|can|could|do|did|am|will) (?:i|you|my)|is (?:my|it)|move|swap|make|show|give|pick)\b`;
const CLAUSE_SEPARATOR = new RegExp(
  String.raw`[;?!\n]|[,.](?!\d)| [-–—] | (?=(?:and|but|so|also) ${REQUEST_OPENING})`,
  'i',
);
const REQUEST_PATTERN = new RegExp(`^(?:(?:and|but|so|also) )*${REQUEST_OPENING}`);

/** Splits at punctuation, and before a conjunction that starts another question or command. */
export function splitClauses(text: string): string[] {
  return text.split(CLAUSE_SEPARATOR).filter((clause) => clause.trim() !== '');
}

/** True if `words` begin like a question or a command. */
export function isRequest(words: readonly string[]): boolean {
  return REQUEST_PATTERN.test(words.join(' '));
}

/** Splits `text` into lower-case words without apostrophes; "45min" becomes "45", "minutes". */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .replace(/\bi['’]ll\b/g, 'i will')
    .replace(/['’`]/g, '')
    .replace(UNPUNCTUATED_I_WILL_PATTERN, 'i will')
    .replace(/\bcan not\b/g, 'cant')
    .replace(/\b(could|do) not\b/g, '$1nt')
    .replaceAll('w/kg', ' wkg')
    .replace(/(?<=^|[a-z] )[-−](?=\d)/g, 'minus ')
    .replace(/(\d),(\d)(?!\d)/g, '$1.$2')
    // After a number, "hr" is hours and not heart rate.
    .replace(/(\d) ?hr\b/g, '$1 hours')
    .replace(/(\d)h(\d\d)m?\b/g, '$1 hours $2 minutes');
  return (plainText.match(WORD_PATTERN) ?? [])
    .flatMap((word) => SHORTHAND.get(word) ?? QUANTITY_PATTERN.exec(word)?.slice(1) ?? word)
    .map((word) => SHORTHAND.get(word) ?? word);
}
