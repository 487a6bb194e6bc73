import type { LocalDate } from '@/domain/calendar';
import type { WorkoutCategory } from '@/domain/workout/workout';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { getCoachOverview } from '../plan/planQueries';
import type { Concept } from './language/lexicon';
import { hasConcept, type Utterance } from './language/utterance';
import type { Reply, Topic } from './reply';

/** One question, with everything that its answer starts from. */
export interface Turn extends Utterance {
  context: ServerContext;
  rider: Rider;
  today: LocalDate;
  /** `words`, joined by spaces and with numbers as digits. */
  text: string;
  /** The previous reply's topic if this question follows up on it, else empty. */
  previous: Partial<Topic>;
  /** True if the question only varies the previous one, as in "and for 3 hours?". */
  isElliptical: boolean;
}

export type PlanTurn = Turn & Awaited<ReturnType<typeof getCoachOverview>>;

export type Answer<T> = (turn: T) => Reply | Promise<Reply>;

export function providePlan(answer: Answer<PlanTurn>): Answer<Turn> {
  return async (turn) => answer({ ...turn, ...(await getCoachOverview(turn.context, turn.rider)) });
}

/** An answer for questions with any of the concepts, or for those that satisfy the predicate. */
type Aspect<T> = [condition: Concept[] | ((turn: T) => boolean), answer: Answer<T>];

/**
 * Returns an answer that uses the first matching aspect, else the one that an elliptical question
 * continues, else `defaultAnswer`.
 */
export function routeByAspect<T extends Turn>(
  aspects: Aspect<T>[],
  defaultAnswer: Answer<T>,
): Answer<T> {
  return (turn) => {
    const aspect = aspects.find(([condition]) =>
      Array.isArray(condition) ? hasConcept(turn, ...condition) : condition(turn),
    );
    const inherited = { concepts: new Set(turn.isElliptical ? turn.previous.concepts : []) };
    const continuedAspect = aspects.find(
      ([condition]) => Array.isArray(condition) && hasConcept(inherited, ...condition),
    );
    return ((aspect ?? continuedAspect)?.[1] ?? defaultAnswer)(turn);
  };
}

const CONCEPTS_BY_CATEGORY: [WorkoutCategory, Concept][] = [
  ['recovery', 'recoveryCategory'],
  ['z2', 'z2Category'],
  ['sweet_spot', 'sweetSpotCategory'],
  ['threshold', 'thresholdCategory'],
  ['vo2max', 'vo2maxCategory'],
  ['intervals', 'intervalsCategory'],
];

/** Returns the workout categories that the question names, easiest first. */
export function findCategories(turn: Turn): WorkoutCategory[] {
  return CONCEPTS_BY_CATEGORY.filter(([, concept]) => hasConcept(turn, concept)).map(
    ([category]) => category,
  );
}
