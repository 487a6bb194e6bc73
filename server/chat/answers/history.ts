import { joinSentences } from '@/domain/analysis/wording';
import { findConcepts, type Concept } from '../language/lexicon';
import { findAdjacentPeriod, parsePeriods } from '../language/periods';
import { findBareNumber, findDurationSec, findQuantity } from '../language/quantities';
import { parseRideLimits, type RideLimit } from '../language/rideLimits';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { findCategories, routeByAspect, type Turn } from '../turn';
import { declineUnsupportedQualifier } from './historyQualifiers';
import {
  listRecentRides,
  reportFavourite,
  reportBestPower,
  reportBiggestPeriod,
  reportRideDate,
  reportRideRecord,
} from './historyRecords';
import { reportStreak, reportTotals, reportWeeklyAverage, type HistoryTurn } from './historyTotals';
import { linkScreen } from './phrases';

const RIDE_MEASURES: Concept[] = [
  'tss',
  'np',
  'heartRate',
  'distance',
  'speed',
  'longRide',
  'hardest',
];
const MEASURES: Concept[] = [...RIDE_MEASURES, 'hours', 'work', 'cadence', 'total'];
const LIMIT_MEASURES: Concept[] = ['hours', 'distance', 'tss'];
/** "Did I ride more than 80 km last month?" asks about the total and not about each ride. */
const TOTAL_COMPARISON_PATTERN =
  /^(did|have) i \w+ (over|under|more|less|at)\b(?!.*\b(ride|ever)\b)/;

type LimitedTurn = Turn & { limits: RideLimit[] };

/** Matches the "week" of "biggest week" but not of "longest ride last week". */
function findRankedUnit({ text }: Turn) {
  return /(?<!\b(?:this|last|past|\d+|a) )\b(week|month)\b/.exec(text)?.[1] as
    'week' | 'month' | undefined;
}

const reportRecord = routeByAspect<HistoryTurn>(
  [
    [
      (turn) => findRankedUnit(turn) !== undefined,
      (turn) => reportBiggestPeriod(turn, findRankedUnit(turn)!),
    ],
    [
      (turn) =>
        !hasConcept(turn, 'np') &&
        (hasConcept(turn, 'power') ||
          (turn.durationSec !== undefined && !hasConcept(turn, ...RIDE_MEASURES))),
      reportBestPower,
    ],
    [[...RIDE_MEASURES, 'workout'], reportRideRecord],
  ],
  reportBestPower,
);

const reportHistory = routeByAspect<HistoryTurn>(
  [
    [['streak'], reportStreak],
    [['favourite'], reportFavourite],
    [
      ['missed'],
      () => ({
        text: 'I don’t keep a count of missed sessions. Page back through the weekly plan to see which ones you missed.',
        links: linkScreen('plan'),
      }),
    ],
    [['record', 'farthest'], reportRecord],
    [
      (turn) =>
        turn.durationSec !== undefined && hasConcept(turn, 'power') && !hasConcept(turn, 'average'),
      reportBestPower,
    ],
    [['when', 'lastTime', 'first'], reportRideDate],
    [(turn) => hasConcept(turn, 'listing') && !hasConcept(turn, 'average'), listRecentRides],
    [
      (turn) =>
        hasConcept(turn, 'average') && !hasConcept(turn, 'power', 'heartRate', 'cadence', 'speed'),
      reportWeeklyAverage,
    ],
  ],
  reportTotals,
);

/** Moves "over 50 km" from the text to `limits`, so that it does not also ask for a distance. */
function extractLimits(turn: Turn): LimitedTurn {
  const isBareMinimum =
    /\d \w+ (\w+ ){0,2}(ride|workout|session)/.test(turn.text) ||
    hasConcept(turn, 'when', 'lastTime');
  const isAboutEffort = hasConcept(turn, 'record') && !hasConcept(turn, 'distance', 'tss');
  const { limits, remainingText } = parseRideLimits(turn.text, isBareMinimum && !isAboutEffort);
  if (TOTAL_COMPARISON_PATTERN.test(turn.text)) return { ...turn, text: remainingText, limits: [] };
  const remainingConcepts = findConcepts(remainingText.split(' '));
  const concepts = [...turn.concepts].filter(
    (concept) => !LIMIT_MEASURES.includes(concept) || remainingConcepts.has(concept),
  );
  return { ...turn, text: remainingText, concepts: new Set(concepts), limits };
}

/** "And in March?" repeats the previous question for another period. */
function inheritQuestion(turn: LimitedTurn): LimitedTurn {
  const { previous, limits } = turn;
  if (previous.intent !== 'query_ride_history' || hasConcept(turn, ...MEASURES)) return turn;
  const inherited = (previous.concepts ?? []).filter(
    (concept) => findCategories(turn).length === 0 || !concept.endsWith('Category'),
  );
  return {
    ...turn,
    concepts: new Set([...turn.concepts, ...inherited]),
    limits: limits.length > 0 ? limits : (previous.limits ?? []),
  };
}

/** Adds the period that "more than last year" and "this month than last" leave out. */
function completeComparison(text: string): string {
  return text.includes('this ')
    ? text.replace(/this (\w+) (.*\blast)$/, 'this $1 $2 $1')
    : text.replace(/than last (\w+)/, 'this $1 than last $1');
}

function findEffortSec({ text, previous }: Turn): number | undefined {
  const bareMinutes = previous.effortSec && findBareNumber(text);
  if (bareMinutes) return bareMinutes * 60;
  return findDurationSec(text) ?? findQuantity(text, 'second|s') ?? previous.effortSec;
}

export async function queryRideHistory(question: Turn): Promise<Reply> {
  const turn = inheritQuestion(extractLimits(question));
  const { text, previous, rider } = turn;
  const adjacentPeriod = previous.period && findAdjacentPeriod(text, previous.period);
  const { periods, remainingText } = adjacentPeriod
    ? { periods: [adjacentPeriod], remainingText: '' }
    : parsePeriods(completeComparison(text), turn.today);
  const refusal = !adjacentPeriod && declineUnsupportedQualifier(turn, periods, remainingText);
  if (refusal) return refusal;

  const [period = hasConcept(question, 'allTime') ? undefined : previous.period, ...otherPeriods] =
    periods;
  const durationSec = findEffortSec(turn);
  const filter = {
    category: findCategories(turn)[0],
    isHard: hasConcept(turn, 'hardDay'),
    limits: turn.limits,
  };
  const units = hasConcept(turn, 'miles')
    ? 'imperial'
    : hasConcept(turn, 'kilometres')
      ? 'metric'
      : rider.units;
  const replies = await Promise.all(
    [period, ...otherPeriods].map(async (range) =>
      reportHistory({
        ...turn,
        rider: { ...rider, units },
        filter: { ...filter, period: range },
        durationSec,
      }),
    ),
  );
  return {
    text: joinSentences(
      replies.map((reply) => joinSentences(reply.text)).join('\n'),
      periods.length > 1 &&
        periods.some(({ endDate }) => endDate > turn.today) &&
        'The current period isn’t over yet.',
      hasConcept(turn, 'distance') &&
        'Indoor distance is what your trainer reports, or an estimate from power.',
    ),
    links: replies.length === 1 ? replies[0]!.links : [],
    topic: {
      ...replies[0]!.topic,
      concepts: [...turn.concepts],
      period,
      limits: turn.limits,
      effortSec: durationSec,
    },
  };
}
