import {
  describeCount,
  describeDuration,
  describeNumber,
  joinSentences,
} from '@/domain/analysis/wording';
import { countDaysBetween } from '@/domain/calendar';
import { formatDistance, formatSpeed } from '@/domain/units';
import {
  countLongestStreak,
  sumRides,
  type RideFilter,
  type RideTotals,
} from '../data/rideHistory';
import { CATEGORY_GUIDES } from '../knowledge/workouts';
import type { Concept } from '../language/lexicon';
import { OPEN_START_DATE } from '../language/periods';
import { hasConcept } from '../language/utterance';
import type { DateRange, Reply } from '../reply';
import type { Turn } from '../turn';

export interface HistoryTurn extends Turn {
  filter: RideFilter & { period?: DateRange };
  /** A duration that the question names. */
  durationSec?: number;
}

function describePeriod({ filter }: HistoryTurn): string {
  return filter.period?.label ?? 'so far';
}

/** Formats as `${prefix} over 2 h and under 80 km`, or as nothing without limits. */
export function describeLimits(
  { filter: { limits } }: HistoryTurn,
  prefix = ' in rides of',
): string {
  return limits?.length ? `${prefix} ${limits.map(({ label }) => label).join(' and ')}` : '';
}

/** Formats as `so far` or `last month in rides of over 2 h`. */
export function describeScope(turn: HistoryTurn): string {
  return describePeriod(turn) + describeLimits(turn);
}

function describeRides(turn: HistoryTurn, rideCount: number): string {
  const { category, isHard } = turn.filter;
  const noun = `${category ? `${CATEGORY_GUIDES[category].name} ` : isHard ? 'hard ' : ''}ride`;
  return `${rideCount === 0 ? `no ${noun}s` : describeCount(rideCount, noun)}${describeLimits(turn, ' of')}`;
}

export function reportNoRides(turn: HistoryTurn): Reply {
  return {
    text: `I have ${describeRides(turn, 0)} from you ${describePeriod(turn)}. Rides recorded elsewhere count once you add them on the Coach tab.`,
  };
}

export function describeDistance({ rider }: Turn, distanceM: number): string {
  const { value, unit } = formatDistance(distanceM, rider.units);
  return `${describeNumber(Number(value))} ${unit}`;
}

export function describeSpeed({ rider }: Turn, speedMs: number): string {
  const { value, unit } = formatSpeed(speedMs, rider.units);
  return `${value} ${unit}`;
}

function describeMean(value: number | null, unit: string, name: string): string {
  return value === null ? `without ${name} data` : `at an average of ${Math.round(value)} ${unit}`;
}

/** Each completes "You rode …". */
const MEASURES: [Concept, (totals: RideTotals, turn: Turn) => string][] = [
  ['distance', ({ distanceM }, turn) => describeDistance(turn, distanceM)],
  ['tss', ({ tss }) => `${describeNumber(tss)} TSS`],
  ['work', ({ workKj }) => `${describeNumber(workKj)} kJ, about as many calories,`],
  ['heartRate', ({ avgHr }) => describeMean(avgHr, 'bpm', 'heart-rate')],
  ['cadence', ({ avgCadence }) => describeMean(avgCadence, 'rpm', 'cadence')],
  ['power', ({ avgPowerW }) => describeMean(avgPowerW, 'W', 'power')],
  [
    'speed',
    ({ avgSpeedMs }, turn) =>
      avgSpeedMs ? `at an average of ${describeSpeed(turn, avgSpeedMs)}` : 'without speed data',
  ],
];

function findZoneNumber(turn: Turn): number | undefined {
  return Number(/\bin (?:zone |z)([1-7])\b/.exec(turn.text)?.[1]) || undefined;
}

async function describeTotals(turn: HistoryTurn): Promise<string> {
  const zoneNumber = findZoneNumber(turn);
  const totals = await sumRides(
    turn,
    zoneNumber ? { ...turn.filter, category: undefined } : turn.filter,
    zoneNumber,
  );
  if (totals.rideCount === 0) return reportNoRides(turn).text;
  const duration = describeDuration(totals.durationSec);
  const period = describePeriod(turn);
  if (zoneNumber)
    return `You spent ${describeDuration(totals.zoneSec)} in zone ${zoneNumber} ${describeScope(turn)}, out of ${duration}.`;
  const rides = describeRides(turn, totals.rideCount);
  const measure = MEASURES.find(([concept]) => hasConcept(turn, concept))?.[1](totals, turn);
  const subject = turn.filter.period ? `${period} you rode` : 'You have ridden';
  if (measure) return `${subject} ${measure} in ${rides} (${duration}).`;
  const days = turn.words.includes('days') ? ` on ${describeCount(totals.dayCount, 'day')}` : '';
  return `${subject} ${duration} in ${rides}${days}, for ${describeDistance(turn, totals.distanceM)} and ${describeNumber(totals.tss)} TSS.`;
}

export async function reportTotals(turn: HistoryTurn): Promise<Reply> {
  return { text: joinSentences(await describeTotals(turn)) };
}

export async function reportWeeklyAverage(turn: HistoryTurn): Promise<Reply> {
  const { filter, today } = turn;
  const totals = await sumRides(turn, filter);
  if (!totals.firstDate) return reportNoRides(turn);
  const endDate = filter.period && filter.period.endDate < today ? filter.period.endDate : today;
  const startDate =
    filter.period && filter.period.startDate !== OPEN_START_DATE
      ? filter.period.startDate
      : totals.firstDate;
  const weekCount = Math.max(1, (countDaysBetween(startDate, endDate) + 1) / 7);
  return {
    text: `Your average week ${describeScope(turn)} is ${describeDuration(totals.durationSec / weekCount)} in ${(totals.rideCount / weekCount).toFixed(1)} rides, for ${describeDistance(turn, totals.distanceM / weekCount)} and ${describeNumber(totals.tss / weekCount)} TSS.`,
  };
}

export async function reportStreak(turn: HistoryTurn): Promise<Reply> {
  const [{ dayCount }, maxStreakLength] = await Promise.all([
    sumRides(turn, turn.filter),
    countLongestStreak(turn, turn.filter),
  ]);
  if (dayCount === 0) return reportNoRides(turn);
  return {
    text: `You have ridden on ${describeCount(dayCount, 'day')} ${describeScope(turn)}, and your longest streak is ${describeCount(maxStreakLength, 'day')} in a row.`,
  };
}
