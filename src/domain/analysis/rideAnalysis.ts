import type { LocalDate } from '../calendar';
import type { PlanItem } from '../plan/planItem';
import { listFaults } from './faults';
import { BIG_DAY_TSS, deriveRideFacts, type RideEvidence, type RideFacts } from './rideFacts';
import { listStrengths } from './strengths';
import { describeDuration, describeOnDay, joinSentences } from './wording';

const MAX_STRENGTH_COUNT = 3;
const MAX_FAULT_COUNT = 2;

interface PlanOutlook {
  today: LocalDate;
  /** The plan's first item that is still to be ridden. */
  nextItem: Pick<PlanItem, 'name' | 'date' | 'durationSec'> | undefined;
}

function describeCleanRide({ ride, isRampTest }: RideFacts): string {
  if (isRampTest)
    return `Nothing to fix: the test is meant to end when you can’t go on, and you lasted ${describeDuration(ride.durationSec)}.`;
  const cadence = ride.avgCadence ? ` and ${ride.avgCadence} rpm` : '';
  return joinSentences(
    `Nothing to fix: a clean ${describeDuration(ride.durationSec)} at an IF of ${(ride.intensityFactor ?? 0).toFixed(2)}${cadence}.`,
    ride.avgHr === null && 'A heart-rate strap would also show your efficiency.',
  );
}

function adviseAfterCleanRide({ ride, testedFtpW, intervals, isEasyWorkout }: RideFacts): string {
  if (testedFtpW !== null)
    return `Train with an FTP of ${testedFtpW} W and retest in four to eight weeks.`;
  if (isEasyWorkout || intervals.length === 0) return 'Keep riding this way.';
  if (ride.effortRating === 'maximal')
    return 'It took everything you had, so repeat this level before you move up.';
  if (ride.effortRating === 'easy')
    return 'You rated it easy: try 105 % next time, and retest your FTP if that is easy too.';
  return 'You are ready for a little more work at this intensity.';
}

function adviseAfterBigRide({ ride: { tss } }: RideFacts): string | null {
  return tss !== null && tss >= BIG_DAY_TSS
    ? `${Math.round(tss)} TSS is a big day, so eat well and get an early night.`
    : null;
}

function describeOutlook({ nextItem, today }: PlanOutlook): string {
  return nextItem
    ? `Next in your plan: ${nextItem.name}, ${describeDuration(nextItem.durationSec)}, ${describeOnDay(nextItem.date, today)}.`
    : 'Your plan has nothing more scheduled for now.';
}

/** `outlook` is null for an old ride, from which today's plan does not follow. */
export function analyseRide(evidence: RideEvidence, outlook: PlanOutlook | null) {
  const facts = deriveRideFacts(evidence);
  const faults = listFaults(facts).slice(0, MAX_FAULT_COUNT);
  const recoveryAdvice = adviseAfterBigRide(facts);
  return {
    zones: facts.ride.timeInZoneSec,
    npW: facts.hasPower ? facts.ride.npW : null,
    efficiencyFactor: facts.efficiencyFactor,
    decouplingPct: facts.signals.decouplingPct,
    wentWell: listStrengths(facts).slice(0, MAX_STRENGTH_COUNT).join(' '),
    toFix: faults.map(({ observation }) => observation).join(' ') || describeCleanRide(facts),
    nextStep: joinSentences(
      recoveryAdvice,
      faults[0]?.remedy ?? (!recoveryAdvice && adviseAfterCleanRide(facts)),
      outlook && describeOutlook(outlook),
    ),
  };
}
