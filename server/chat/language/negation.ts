import { hasConcept, type Utterance } from './utterance';

const CHANGE_VERB =
  '(move|swap|switch|reschedule|change|touch|cancel|skip|drop|shorten|make|take|add)';
const NEGATED_CHANGES = [
  String.raw`(dont|never|no need to|lets not|i dont (want|need) (you )?to) ${CHANGE_VERB}`,
  String.raw`i dont want (\w+ ){0,3}(off|easier|harder|shorter|moved|(recovery|rest|easy) week)`,
  String.raw`(im|i am) (not|no longer) (away|travell?ing|racing)`,
  String.raw`(keep|leave) (\w+ ){1,3}(as it is|as is|alone)`,
  'dont$',
  String.raw`(no|cancel( \w+){0,2}) (race|event)`,
  String.raw`(\w+ ){0,2}(race|event) (\w+ ){0,4}(cancell?ed|called off)`,
];
const OPENING = '^((no|ok|and|but|so|actually|just|please) )*';
const NEGATED_CHANGE_PATTERN = new RegExp(String.raw`${OPENING}(${NEGATED_CHANGES.join('|')})\b`);
const NEGATED_DAY_PATTERN = new RegExp(String.raw`${OPENING}not (on |to )?(\w+day|tomorrow)$`);

/**
 * Removes the clauses that rule a plan change out, as in "don't move Thursday". "Not Wednesday"
 * stays after a request to move, whose destination it restricts.
 */
export function removeNegatedChanges(clauses: Utterance[]): Utterance[] {
  return clauses
    .filter(({ words }) => !NEGATED_CHANGE_PATTERN.test(words.join(' ')))
    .filter(
      ({ words }, index, others) =>
        !NEGATED_DAY_PATTERN.test(words.join(' ')) ||
        others.slice(0, index).some((clause) => hasConcept(clause, 'move')),
    );
}
