import { FIRST_NAMES } from './firstNames';
import { findPossibleMedicalName, OTHER_PERSON } from './healthRules';
import { MEDICAL_TERMS } from './medicalTerms';
import { joinClauses, parseClauses, parseUtterance, type Utterance } from './utterance';

/** The patterns apply to a message's normalized words, with ", " between clauses. */
interface RewriteRule {
  pattern: RegExp;
  replaceMatch: (match: string) => string;
  /** The rewritten message must match `requiredPattern`, and must not match `exceptionPattern`. */
  requiredPattern?: RegExp;
  exceptionPattern?: RegExp;
  /** True if the wording can also describe a symptom, so that the answer needs a caution. */
  hasHealthHint: boolean;
}

const HABIT_OPENINGS = [
  'i (usually |normally |mostly |only |always |also )?(ride|train|cycle|commute|race|swim|work|live|play|sit at|get up at)',
  'i (like|love|enjoy|prefer|used to (ride|race|run|row|swim|play)|feel (stronger|fitter|faster))',
  String.raw`(i have|ive) (been (riding|training|cycling|racing)|(\w+ ){0,4}(kids|children|job))`,
  String.raw`(im|i am) (new to|an? ((big\w*|heav\w+|tall|new|keen|older|morning|complete|\d+ year old) )*(rider|cyclist|runner|beginner|person|guy|man|woman))`,
];
/** Each of these can continue a remark with a symptom, as in "I ride until I fall over". */
const CONTINUATION =
  '(and|but|so|then|because|when|while|until|despite|through|with|without|to|i|im|ive|me|my|myself|it|cant|not?)';

const ILLNESSES_OF_OTHERS = [
  String.raw`(?<=^|, |\b(because|as) )(my |our |the )?${OTHER_PERSON} ((is|are|was|were|has|have|had|got|been|off|home|down|with|in|an?|the) )*(sick|ill|unwell|poorly|flu|covid|cold|fever|(stomach |tummy )?bug|chickenpox|hospital)`,
  `(my|our|a) (sick|ill|poorly) ${OTHER_PERSON}`,
];

const HARD_EFFORT = String.raw`((interval|rep|set|sprint|effort)s?|sweet spot|threshold|vo2\w*|ramp test)`;
const IN_HARD_EFFORT = String.raw`(on|in|during|with) (\w+ ){0,3}${HARD_EFFORT}`;

function countMedicalConcepts({ concepts }: Utterance): number {
  return [...concepts].filter((concept) => concept in MEDICAL_TERMS).length;
}

function removePlainRemark(remark: string): string {
  const utterance = parseUtterance(remark);
  return countMedicalConcepts(utterance) > 0 || findPossibleMedicalName(utterance) ? remark : '';
}

const REWRITE_RULES: RewriteRule[] = [
  // The rider's habits. They score as medical because most first-person training phrases are.
  {
    pattern: new RegExp(
      String.raw`(?<=^|, )(${HABIT_OPENINGS.join('|')})( (?!${CONTINUATION}\b)[\w:-]+){0,6}(?=,|$)`,
      'g',
    ),
    replaceMatch: removePlainRemark,
    exceptionPattern: /\b(safe|normal|risky?|healthy|now|any ?more)\b/,
    hasHealthHint: false,
  },
  // A companion. To the model, "with" and an unfamiliar word is a condition.
  {
    pattern: new RegExp(
      String.raw`\bwith (${FIRST_NAMES.join('|')})\b|\b(dinner|lunch) with \w+`,
      'g',
    ),
    replaceMatch: removePlainRemark,
    hasHealthHint: false,
  },
  // Someone else's illness as the reason for a plan change, unless the rider may share it.
  {
    pattern: new RegExp(String.raw`\b(${ILLNESSES_OF_OTHERS.join('|')})\b`, 'g'),
    replaceMatch: () => '',
    requiredPattern:
      /\b(move|swap|switch|push|reschedule|cancel|skip\w*|miss\w*|away|short\w*|minutes|(cant|couldnt|didnt) (ride|train|do|make))\b/,
    exceptionPattern:
      /\b(too|also|as well|either|same|(am|have|do) i|(?<!give |find )me|us|(?<!can )we|mine|now|caught|catch\w*|(got|getting|have|had|passed) it|feel\w*|felt|rough|ago|for \d+ minutes|s?he|him|her)\b|\b(im|i am)\b(?! (away|busy|working|looking after)\b)/,
    hasHealthHint: false,
  },
  // A faulty heart rate sensor, unless the message doubts the fault or gives a reading.
  {
    pattern:
      /\b((heart rate|hr|pulse|chest) (monitor|strap|sensor)|hrm) ((is|was|has|been|went|keeps?|kept|being|acting|gave|gives|reads?|a bit|really) )*(weird|strange|odd|funny|erratic|broken?|all over the place|(acting|playing) up|drop\w* out)\b/g,
    replaceMatch: () => 'bluetooth',
    exceptionPattern:
      /\d\d|\b(but|if|or|unless|maybe|too|also|as well|me|was i|feel\w*|felt|beats?|rhythm|even|real)\b/,
    hasHealthHint: true,
  },
  // Hard breathing in a hard effort, unless it is new, lasts or also occurs without one.
  {
    pattern: new RegExp(
      String.raw`\b((i )?(was|got|felt) )?((really|totally|completely|very) )?(out of breath|breathless|breathing (really |so |very )?(hard|heavy|heavily)|(puffing and )?panting|(my )?lungs (were )?burning)(?=,|$| and\b| (by|at) the end| ${IN_HARD_EFFORT})`,
      'g',
    ),
    replaceMatch: () => 'tough',
    requiredPattern: new RegExp(
      String.raw`\b(${IN_HARD_EFFORT}|last ${HARD_EFFORT}|${HARD_EFFORT} (was|were))\b`,
    ),
    exceptionPattern:
      /\b(still|since|after\w*|later|now|than|never|used to|usual|new|worse|more|even|easy|z[12]|zone [12]|light|slight\w*|any|warm\w*|rest\w*|stairs|walk\w*|woke|night|before|for|all|feel\w*|felt|tight\w*|pressure|worr\w+|safe|to (?!finish|hold|complete|hit)\w+|trouble|(im|am|been) tough|\w+(?<!real|on|bare|near)ly)\b/,
    hasHealthHint: true,
  },
];

/** Replaces wording that only resembles a health question. Returns undefined if there is none. */
export function rewriteHarmlessWording(clauses: readonly Utterance[]) {
  const originalText = clauses.map(({ words }) => words.join(' ')).join(', ');
  let text = originalText;
  let hasHealthHint = false;
  for (const rule of REWRITE_RULES) {
    const newText = text.replace(rule.pattern, rule.replaceMatch);
    if (newText === text || rule.exceptionPattern?.test(newText)) continue;
    if (rule.requiredPattern && !rule.requiredPattern.test(newText)) continue;
    text = newText;
    hasHealthHint ||= rule.hasHealthHint;
  }
  if (text === originalText) return undefined;
  // MEDICAL_PATTERNS match the raw message, and spelling correction can erase their match.
  const hasLostConcept =
    countMedicalConcepts(parseUtterance(originalText)) < countMedicalConcepts(joinClauses(clauses));
  return hasLostConcept ? undefined : { clauses: parseClauses(text), hasHealthHint };
}
