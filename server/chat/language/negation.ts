import type { Utterance } from './utterance';

const CHANGE_VERB =
  '(move|swap|switch|reschedule|change|touch|cancel|skip|drop|shorten|make|take|add)';
const NEGATED_CHANGES = [
  String.raw`(dont|never|no need to|lets not|i dont (want|need) (you )?to) ${CHANGE_VERB}`,
  String.raw`i dont want (\w+ ){0,3}(off|easier|harder|shorter|moved|(recovery|rest|easy) week)`,
  String.raw`(im|i am) (not|no longer) (away|travell?ing|racing)`,
  String.raw`(keep|leave) (\w+ ){1,3}(as it is|as is|alone)`,
  String.raw`(dont|not (on )?(\w+day|tomorrow))$`,
  String.raw`(no|cancel( \w+){0,2}) (race|event)`,
  String.raw`(\w+ ){0,2}(race|event) (\w+ ){0,4}(cancell?ed|called off)`,
];
const NEGATED_CHANGE_PATTERN = new RegExp(
  String.raw`^((no|ok|and|but|so|actually|just|please) )*(${NEGATED_CHANGES.join('|')})\b`,
);

/** True for a clause that rules a plan change out, as in "don't move Thursday". */
export function isNegatedChange({ words }: Utterance): boolean {
  return NEGATED_CHANGE_PATTERN.test(words.join(' '));
}
