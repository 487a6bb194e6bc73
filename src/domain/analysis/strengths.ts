import { joinPhrases } from '../plan/explain/changeExplanation';
import { BEST_POWER_DURATIONS_SEC } from '../ride/ride';
import {
  findEasyHrCeiling,
  getBestPower,
  GOOD_DECOUPLING_PCT,
  isEasyWorkoutOverdone,
  MAX_EASY_IF,
  type RideFacts,
} from './rideFacts';
import { MAX_STEADY_VARIABILITY } from './rideSignals';
import { describeDuration, describeEffortLength, describeRatio } from './wording';

const MIN_EFFICIENCY_GAIN = 0.03;
const MIN_ZONE_2_SHARE = 0.65;

function praiseTest({ testedFtpW, ride }: RideFacts) {
  if (testedFtpW === null) return null;
  return `Your best minute of ${getBestPower(ride, 60)} W puts your FTP at ${testedFtpW} W; you started the test with ${ride.ftpW} W.`;
}

function praiseRecords(facts: RideFacts) {
  const records = BEST_POWER_DURATIONS_SEC.flatMap((durationSec, index) => {
    const powerW = facts.ride.bestPowersW[index];
    const previousW = facts.baseline.bestPowersW[index];
    return powerW && previousW && powerW > previousW
      ? `${describeEffortLength(durationSec)} power of ${powerW} W (up ${powerW - previousW} W)`
      : [];
  });
  return records.length > 0 && !facts.isEasyWorkout
    ? `You set a new best ${joinPhrases(records.slice(-2), 'and')}.`
    : null;
}

function praiseIntervals({ intervals, isEasyWorkout, unriddenIntervalCount }: RideFacts) {
  const hits = intervals.filter(({ outcome }) => outcome === 'on_target');
  if (isEasyWorkout || hits.length === 0) return null;
  const averageField = (field: 'powerW' | 'targetPowerW') =>
    Math.round(hits.reduce((sum, hit) => sum + hit[field], 0) / hits.length);
  const plannedCount = intervals.length + unriddenIntervalCount;
  const share =
    hits.length < plannedCount
      ? `${hits.length} of ${plannedCount} intervals`
      : (['the main effort', 'both intervals'][plannedCount - 1] ??
        `all ${plannedCount} intervals`);
  return `You held ${share} on target, averaging ${averageField('powerW')} W against ${averageField('targetPowerW')} W.`;
}

function praiseRestraint(facts: RideFacts) {
  const { ride, hasPower } = facts;
  if (!hasPower || isEasyWorkoutOverdone(facts)) return null;
  if (ride.workoutCategory === 'recovery') {
    return `You kept it properly easy: ${ride.npW} W, or ${describeRatio(ride.intensityFactor!)} of FTP.`;
  }
  const zone2Sec = ride.timeInZoneSec[1]!;
  const isEnduranceRide =
    (ride.workoutCategory ?? 'z2') === 'z2' && ride.intensityFactor! <= MAX_EASY_IF.z2;
  if (!isEnduranceRide || zone2Sec < ride.durationSec * MIN_ZONE_2_SHARE) return null;
  return `You spent ${describeDuration(zone2Sec)} in zone 2, ${describeRatio(zone2Sec / ride.durationSec)} of the ride, which is how endurance is built.`;
}

function praiseEasyHeartRate(facts: RideFacts) {
  const { avgHr } = facts.ride;
  if (!avgHr || avgHr > (findEasyHrCeiling(facts) ?? 0)) return null;
  return `You kept it easy: ${avgHr} bpm on average, or ${describeRatio(avgHr / facts.maxHr!)} of your maximum.`;
}

function praiseDecoupling({ signals: { decouplingPct } }: RideFacts) {
  if (decouplingPct === null || decouplingPct >= GOOD_DECOUPLING_PCT) return null;
  return `Heart rate stayed in step with power to the end (${Math.max(0, decouplingPct).toFixed(1)} % decoupling; under ${GOOD_DECOUPLING_PCT} % is good).`;
}

function praiseEfficiency({ efficiencyChange, efficiencyFactor, baseline }: RideFacts) {
  if (efficiencyChange < MIN_EFFICIENCY_GAIN) return null;
  return `Your efficiency factor of ${efficiencyFactor!.toFixed(2)} is ${describeRatio(efficiencyChange)} above your last ${baseline.similarEfficiencyFactors.length} similar rides: more power for each heartbeat.`;
}

function praisePacing({ ride, signals: { halfPowersW }, hasPower }: RideFacts) {
  if (!hasPower || ride.workoutCategory || !halfPowersW) return null;
  const isEven =
    halfPowersW[1] >= halfPowersW[0] * 0.97 &&
    ride.npW! / ride.avgPowerW! <= MAX_STEADY_VARIABILITY;
  return isEven
    ? `You paced it well: ${halfPowersW[0]} W in the first half and ${halfPowersW[1]} W in the second.`
    : null;
}

function describeWorkDone({ ride, hasPower }: RideFacts): string {
  const duration = describeDuration(ride.durationSec);
  if (!ride.tss) return `You got on the bike for ${duration}.`;
  const intensity = hasPower
    ? ` at ${ride.npW} W normalised`
    : ride.avgHr
      ? ` at an average of ${ride.avgHr} bpm`
      : '';
  return `You rode ${duration}${intensity}, and ${ride.isTssEstimated ? 'an estimated ' : 'its '}${Math.round(ride.tss)} TSS counts towards your fitness.`;
}

/** In order of importance. */
const STRENGTH_RULES = [
  praiseTest,
  praiseIntervals,
  praiseRecords,
  praiseRestraint,
  praiseEasyHeartRate,
  praiseEfficiency,
  praiseDecoupling,
  praisePacing,
];

/** Returns at least one sentence. */
export function listStrengths(facts: RideFacts): string[] {
  const strengths =
    facts.ride.tss === null ? [] : STRENGTH_RULES.flatMap((applyRule) => applyRule(facts) ?? []);
  return strengths.length > 0 ? strengths : [describeWorkDone(facts)];
}
