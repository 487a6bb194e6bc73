import dayjs from 'dayjs';
import type { SQLWrapper } from 'drizzle-orm';
import {
  describeCount,
  describeDuration,
  describeEffortLength,
  describeOnDay,
  joinSentences,
} from '@/domain/analysis/wording';
import { BEST_POWER_DURATIONS_SEC } from '@/domain/ride/ride';
import { selectBestPower } from '../../rides/rideQueries';
import { rides } from '../../db/schema/rides';
import {
  findBiggestPeriod,
  findTopRide,
  listRides,
  selectFavouriteWorkout,
  type RankedRide,
} from '../data/rideHistory';
import type { Concept } from '../language/lexicon';
import { getCalendarRange } from '../language/periods';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import {
  describeDistance,
  describeLimits,
  describeScope,
  describeSpeed,
  reportNoRides,
  reportTotals,
  type HistoryTurn,
} from './historyTotals';
import { linkRide } from './phrases';

const MAX_LISTED_RIDE_COUNT = 7;

interface RideRecord {
  concepts: Concept[];
  title: string;
  column: SQLWrapper;
  describeValue: (ride: RankedRide, turn: HistoryTurn) => string;
}

const TSS_RECORD: RideRecord = {
  concepts: ['tss'],
  title: 'highest TSS',
  column: rides.tss,
  describeValue: ({ value, isTssEstimated }) =>
    `${isTssEstimated ? 'an estimated ' : ''}${Math.round(value)}`,
};
const RIDE_RECORDS: RideRecord[] = [
  TSS_RECORD,
  {
    concepts: ['np'],
    title: 'highest normalised power',
    column: rides.npW,
    describeValue: ({ value }) => `${value} W`,
  },
  {
    concepts: ['heartRate'],
    title: 'highest average heart rate',
    column: rides.avgHr,
    describeValue: ({ value }) => `${value} bpm`,
  },
  {
    concepts: ['distance'],
    title: 'longest distance',
    column: rides.distanceM,
    describeValue: ({ value }, turn) => describeDistance(turn, value),
  },
  {
    concepts: ['speed'],
    title: 'highest average speed',
    column: rides.avgSpeedMs,
    describeValue: ({ value }, turn) => describeSpeed(turn, value),
  },
  {
    concepts: ['longRide', 'hours'],
    title: 'longest ride',
    column: rides.durationSec,
    describeValue: ({ value }) => describeDuration(value),
  },
];

function selectRecord(turn: HistoryTurn): RideRecord {
  return RIDE_RECORDS.find(({ concepts }) => hasConcept(turn, ...concepts)) ?? TSS_RECORD;
}

async function reportMissingData(turn: HistoryTurn, title: string): Promise<Reply> {
  const [ride] = await listRides(turn, turn.filter, 'latest');
  return ride
    ? { text: `None of your rides ${describeScope(turn)} has the data for your ${title}.` }
    : reportNoRides(turn);
}

export async function reportRideRecord(turn: HistoryTurn): Promise<Reply> {
  const { title, column, describeValue } = selectRecord(turn);
  const ride = await findTopRide(turn, turn.filter, column);
  if (!ride) return reportMissingData(turn, title);
  return {
    text: `Your ${title} ${describeScope(turn)} is ${describeValue(ride, turn)}: ${ride.workoutName} ${describeOnDay(ride.localDate, turn.today)}.`,
    links: linkRide(ride),
  };
}

async function findBestPower(turn: HistoryTurn, index: number) {
  const { period, limits, category } = turn.filter;
  // In "best sprint", the category names the effort and not the rides.
  const namesRides = hasConcept(turn, 'workout') && !turn.words.includes('sprint');
  const filter = { period, limits, category: namesRides ? category : undefined };
  const ride = await findTopRide(turn, filter, selectBestPower(index));
  if (!ride) return [];
  const title = `Best ${describeEffortLength(BEST_POWER_DURATIONS_SEC[index]!)} power${period ? ` ${period.label}` : ''}${describeLimits(turn)}`;
  return {
    ride,
    line: `${title}: ${ride.value} W, in ${ride.workoutName} ${describeOnDay(ride.localDate, turn.today)}.`,
  };
}

export async function reportBestPower(turn: HistoryTurn): Promise<Reply> {
  const requestedSec =
    turn.durationSec ??
    (hasConcept(turn, 'intervalsCategory') ? BEST_POWER_DURATIONS_SEC[0] : undefined);
  const requestedIndex = BEST_POWER_DURATIONS_SEC.findIndex(
    (durationSec) => durationSec === requestedSec,
  );
  const indexes = requestedIndex >= 0 ? [requestedIndex] : [...BEST_POWER_DURATIONS_SEC.keys()];
  const results = (await Promise.all(indexes.map((index) => findBestPower(turn, index)))).flat();
  if (!results[0]) return reportMissingData(turn, 'best power');
  const lines = results.map(({ line }) => line);
  if (requestedSec && requestedIndex < 0)
    lines.unshift(`I don’t keep a best for ${describeDuration(requestedSec)}, but I have these.`);
  return { text: lines.join('\n'), links: results.length === 1 ? linkRide(results[0].ride) : [] };
}

export async function reportBiggestPeriod(
  turn: HistoryTurn,
  unit: 'week' | 'month',
): Promise<Reply> {
  const startDate = await findBiggestPeriod(turn, turn.filter, unit, selectRecord(turn).column);
  if (!startDate) return reportNoRides(turn);
  const name = dayjs(startDate).format(
    unit === 'week' ? '[the one from] D MMMM YYYY' : 'MMMM YYYY',
  );
  const { text } = await reportTotals({
    ...turn,
    filter: { ...turn.filter, period: getCalendarRange(startDate, unit, `that ${unit}`) },
  });
  return { text: joinSentences(`Your biggest ${unit} ${describeScope(turn)} was ${name}.`, text) };
}

export async function reportFavourite(turn: HistoryTurn): Promise<Reply> {
  const [workout] = await selectFavouriteWorkout(turn, turn.filter);
  if (!workout) return reportNoRides(turn);
  return {
    text: `Your most ridden workout ${describeScope(turn)} is ${workout.name}: ${describeCount(workout.rideCount, 'time')}.`,
  };
}

export async function listRecentRides(turn: HistoryTurn): Promise<Reply> {
  const recentRides = await listRides(turn, turn.filter, 'latest', MAX_LISTED_RIDE_COUNT);
  if (recentRides.length === 0) return reportNoRides(turn);
  const lines = recentRides.map(
    (ride) =>
      `${dayjs(ride.localDate).format('ddd D MMM')}: ${ride.workoutName} (${describeDuration(ride.durationSec)})`,
  );
  return { text: [`${(await reportTotals(turn)).text} The latest:`, ...lines].join('\n') };
}

export async function reportRideDate(turn: HistoryTurn): Promise<Reply> {
  const isFirst = hasConcept(turn, 'first');
  const [ride] = await listRides(turn, turn.filter, isFirst ? 'earliest' : 'latest');
  if (!ride) return reportNoRides(turn);
  return {
    text: `The ${isFirst ? 'first' : 'latest'} one was ${describeOnDay(ride.localDate, turn.today)}: ${ride.workoutName}, ${describeDuration(ride.durationSec)}.`,
    links: linkRide(ride),
    topic: { rideId: ride.id },
  };
}
