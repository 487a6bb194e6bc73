import { and, between, eq, gte, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { deriveRideFacts, GOOD_DECOUPLING_PCT, type RideFacts } from '@/domain/analysis/rideFacts';
import {
  describeDuration,
  describeOnDay,
  joinParagraphs,
  joinSentences,
} from '@/domain/analysis/wording';
import { joinPhrases } from '@/domain/plan/explain/changeExplanation';
import { composeAnalysis, selectAnalysedRide, type AnalysedRide } from '../../analysis/analyses';
import { getRideBaseline } from '../../analysis/rideBaseline';
import { rides } from '../../db/schema/rides';
import { MIN_LONG_RIDE_SEC } from '../data/planLookup';
import { findDates } from '../language/dates';
import type { Concept } from '../language/lexicon';
import { findPeriods } from '../language/periods';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { findCategories, type Turn } from '../turn';
import { queryRideHistory } from './history';
import { describeDistance, describeSpeed } from './historyTotals';
import { linkRide } from './phrases';

const MAX_LISTED_INTERVAL_COUNT = 8;

/**
 * Matches the named days, else the ride just discussed or the one before it, else the named period
 * and kind.
 */
function matchReferencedRide(turn: Turn): SQL | undefined {
  const dates = findDates(turn.text.replace(/day before(?! yesterday)/, ''), turn.today, 'past');
  if (dates.length > 0) return inArray(rides.localDate, dates);

  const { rideId } = turn.previous;
  if (rideId && hasConcept(turn, 'previousRide'))
    return lt(rides.startedAt, sql`(select started_at from rides where id = ${rideId})`);
  if (rideId) return hasConcept(turn, 'recentRide') ? undefined : eq(rides.id, rideId);

  // In "how long was I in zone 2?", the zone is not the ride's category.
  const categories = hasConcept(turn, 'hours') ? [] : findCategories(turn);
  const [period] = hasConcept(turn, 'recentRide', 'comparison')
    ? []
    : findPeriods(turn.text, turn.today);
  return and(
    period && between(rides.localDate, period.startDate, period.endDate),
    categories.length > 0 ? inArray(rides.workoutCategory, categories) : undefined,
    hasConcept(turn, 'groupRide', 'event') ? isNull(rides.workoutCategory) : undefined,
    hasConcept(turn, 'longRide') ? gte(rides.durationSec, MIN_LONG_RIDE_SEC) : undefined,
  );
}

function describeDistanceAndSpeed({ ride }: RideFacts, turn: Turn): string {
  return ride.distanceM > 0
    ? `You covered ${describeDistance(turn, ride.distanceM)} at ${describeSpeed(turn, ride.avgSpeedMs)}.`
    : 'It has no distance.';
}

function describeEfficiency({ efficiencyFactor, usualEfficiencyFactor, ride }: RideFacts): string {
  const definition = 'Efficiency factor is normalised power divided by average heart rate';
  if (efficiencyFactor === null)
    return `${definition}, and this ride has no ${ride.avgHr ? 'complete power' : 'heart-rate'} data.`;
  return `${definition}, so it needs both: here ${ride.npW} W ÷ ${ride.avgHr} bpm = ${efficiencyFactor.toFixed(2)}${usualEfficiencyFactor ? `, against ${usualEfficiencyFactor.toFixed(2)} on similar recent rides` : ''}.`;
}

function describeHeartRate({ ride, signals: { halfHrs, decouplingPct } }: RideFacts): string {
  if (!ride.avgHr) return 'It has no heart-rate data.';
  return joinSentences(
    `Heart rate averaged ${ride.avgHr} bpm${halfHrs ? `: ${halfHrs[0]} in the first half and ${halfHrs[1]} in the second` : ''}.`,
    decouplingPct !== null &&
      `That is ${Math.max(0, decouplingPct).toFixed(1)} % decoupling from power; under ${GOOD_DECOUPLING_PCT} % is good.`,
    halfHrs &&
      halfHrs[1] > halfHrs[0] &&
      'A rise at the same power is cardiac drift, usually from heat, too little fluid or fatigue.',
  );
}

function describeCadence({ ride, intervals }: RideFacts): string {
  if (!ride.avgCadence) return 'It has no cadence data.';
  const [first, last] = [intervals[0]?.cadence, intervals.at(-1)?.cadence];
  return `Cadence averaged ${ride.avgCadence} rpm${intervals.length > 1 && first && last ? `, with ${first} in the first interval and ${last} in the last` : ''}. Most riders do best at 85–95 rpm.`;
}

function describeZones({ ride }: RideFacts): string {
  const times = ride.timeInZoneSec.flatMap((zoneSec, index) =>
    zoneSec >= 60 ? `${describeDuration(zoneSec)} in zone ${index + 1}` : [],
  );
  return times.length > 0
    ? `You spent ${joinPhrases(times, 'and')}.`
    : 'Without power there is no time in zone.';
}

function describePower({ ride, intervals, hasPower, signals: { halfPowersW } }: RideFacts): string {
  if (!hasPower) return 'Without complete power data I can’t judge its pacing.';
  const hitCount = intervals.filter(({ outcome }) => outcome === 'on_target').length;
  const powers =
    intervals.length <= MAX_LISTED_INTERVAL_COUNT
      ? `: ${joinPhrases(
          intervals.map(({ powerW, targetPowerW }) => `${powerW} of ${targetPowerW} W`),
          'and',
        )}`
      : '';
  return joinSentences(
    `You averaged ${ride.avgPowerW} W.`,
    intervals.length > 0
      ? `${hitCount} of ${intervals.length} efforts were on target${powers}.`
      : halfPowersW &&
          `The first half was at ${halfPowersW[0]} W and the second at ${halfPowersW[1]} W.`,
  );
}

function describeFade(facts: RideFacts): string {
  const lastOutcome = facts.intervals.at(-1)?.outcome;
  const isFinished =
    facts.unriddenIntervalCount === 0 && (lastOutcome === 'on_target' || lastOutcome === 'over');
  return joinSentences(
    lastOutcome &&
      (isFinished ? 'You held the power to the last effort.' : 'You fell short at the end.'),
    describePower(facts),
  );
}

const DETAILS: [Concept[], (facts: RideFacts, turn: Turn) => string][] = [
  [['speed', 'distance'], describeDistanceAndSpeed],
  [['efficiency'], describeEfficiency],
  [['heartRate'], describeHeartRate],
  [['cadence'], describeCadence],
  [['zone', 'hours'], describeZones],
  [['fade'], describeFade],
  [['pacing', 'target', 'power', 'np'], describePower],
];

function summarizeFigures({ ride }: AnalysedRide, { today }: Turn): string {
  const figures = [
    describeDuration(ride.durationSec),
    ...(ride.npW === null || ride.isTssEstimated ? [] : [`NP ${ride.npW} W`]),
    ...(ride.tss === null
      ? []
      : [`${ride.isTssEstimated ? 'an estimated ' : ''}${Math.round(ride.tss)} TSS`]),
  ];
  return `${ride.workoutName} ${describeOnDay(ride.localDate, today)}: ${figures.join(', ')}.`;
}

async function describeFindings(turn: Turn, row: AnalysedRide): Promise<string> {
  const { context, rider } = turn;
  const describeDetail = DETAILS.find(([concepts]) => hasConcept(turn, ...concepts))?.[1];
  if (describeDetail)
    return describeDetail(
      deriveRideFacts({
        ...row,
        baseline: await getRideBaseline(context, row.ride),
        maxHr: rider.maxHr,
      }),
      turn,
    );
  const { wentWell, toFix, nextStep } = await composeAnalysis(context, rider, row);
  return joinParagraphs(!hasConcept(turn, 'fault') && wentWell, toFix, nextStep);
}

export async function reviewRide(turn: Turn): Promise<Reply> {
  const isAboutPeriod =
    !hasConcept(turn, 'workout') &&
    (!hasConcept(turn, 'weekday') || turn.words.includes('weekend')) &&
    findPeriods(turn.text, turn.today).some(({ startDate, endDate }) => startDate < endDate);
  if (isAboutPeriod) return queryRideHistory(turn);

  const [referencedRow] = await selectAnalysedRide(
    turn.context,
    turn.rider.id,
    matchReferencedRide(turn),
  );
  const row = referencedRow ?? (await selectAnalysedRide(turn.context, turn.rider.id))[0];
  if (!row)
    return {
      text: 'There is no ride in your account yet. Save or import one, and I will go through it with you.',
    };
  const heading = joinSentences(
    !referencedRow && 'I can’t find that ride in your account, so this is your latest.',
    summarizeFigures(row, turn),
  );
  return {
    text: joinParagraphs(heading, await describeFindings(turn, row)),
    links: linkRide(row.ride),
    topic: { rideId: row.ride.id },
  };
}
