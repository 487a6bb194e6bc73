import { calculateTargetPower } from '../workout/targetPower';
import { ZONE_MAX_PCTS } from '../workout/zones';
import {
  findEasyHrCeiling,
  getBestPower,
  GOOD_DECOUPLING_PCT,
  isEasyWorkoutOverdone,
  type JudgedInterval,
  type RideFacts,
} from './rideFacts';
import { describeCount, describeDuration, describeRatio } from './wording';

const MIN_FINISHED_FRACTION = 0.8;
const MIN_INTERVAL_FADE = 0.04;
const MIN_RIDE_FADE = 0.1;
const MIN_CADENCE_GAP_RPM = 8;
const MIN_EFFICIENCY_LOSS = 0.06;

interface RideFault {
  /** What happened, with this ride's figures. */
  observation: string;
  /** What to do about it. */
  remedy: string;
}

type FaultRule = (facts: RideFacts) => RideFault | null;

const checkTest: FaultRule = ({ isRampTest, testedFtpW, ride }) =>
  isRampTest && testedFtpW === null
    ? {
        observation: `The test ended after ${describeDuration(ride.durationSec)} without a result.`,
        remedy: 'Repeat it when you are rested, and ride until you cannot hold the target.',
      }
    : null;

const checkEasyIntensity: FaultRule = (facts) => {
  if (!isEasyWorkoutOverdone(facts)) return null;
  const { workoutCategory, ftpW, npW, intensityFactor } = facts.ride;
  const isRecovery = workoutCategory === 'recovery';
  const ceilingW = calculateTargetPower(ftpW, ZONE_MAX_PCTS[isRecovery ? 0 : 1]);
  return {
    observation: `At ${npW} W, ${describeRatio(intensityFactor!)} of FTP, this was too hard for ${isRecovery ? 'a recovery ride: it added fatigue instead of clearing it' : 'zone 2, and takes freshness from your hard days'}.`,
    remedy: `Stay under ${ceilingW} W on your next ${isRecovery ? 'recovery' : 'zone 2'} ride.`,
  };
};

const checkZone2Floor: FaultRule = ({ ride: { workoutCategory, ftpW, npW }, intervals }) => {
  const floorW = calculateTargetPower(ftpW, ZONE_MAX_PCTS[0]);
  if (
    workoutCategory !== 'z2' ||
    !intervals.some(({ outcome }) => outcome === 'under') ||
    npW! >= floorW
  )
    return null;
  return {
    observation: `At ${npW} W this was a recovery ride, too easy to build much endurance.`,
    remedy: `Stay above ${floorW} W on your next zone 2 ride, or rest if you are too tired to.`,
  };
};

const checkZeroPower: FaultRule = ({ ride }) =>
  ride.npW === 0
    ? {
        observation: 'Power read 0 W for the whole ride.',
        remedy: 'Check your trainer or power meter before the next one.',
      }
    : null;

const checkEasyHeartRate: FaultRule = (facts) => {
  const { avgHr } = facts.ride;
  const ceilingHr = findEasyHrCeiling(facts);
  if (!avgHr || !ceilingHr || avgHr <= ceilingHr) return null;
  return {
    observation: `An average of ${avgHr} bpm, ${describeRatio(avgHr / facts.maxHr!)} of your maximum, is too hard for an easy ride.`,
    remedy: `Stay under ${ceilingHr} bpm next time.`,
  };
};

const checkCompletion: FaultRule = ({ ride, intervals, unriddenIntervalCount, isEasyWorkout }) => {
  const { durationSec, plannedDurationSec } = ride;
  if (!plannedDurationSec) return null;
  const unfinishedCount = isEasyWorkout
    ? 0
    : unriddenIntervalCount + intervals.filter(({ outcome }) => outcome === 'cut_short').length;
  if (unfinishedCount === 0 && durationSec >= plannedDurationSec * MIN_FINISHED_FRACTION)
    return null;
  const hasReachedWork = ride.laps.some(({ segment }) => segment.role === 'work');
  return {
    observation: `You rode ${describeDuration(durationSec)} of the planned ${describeDuration(plannedDurationSec)}${unfinishedCount > 0 ? `, leaving ${describeCount(unfinishedCount, 'interval')} unfinished` : ''}.`,
    remedy:
      isEasyWorkout || !hasReachedWork
        ? 'Don’t make up the lost time; pick a shorter workout when time is tight.'
        : 'Don’t make it up. If it was too hard, lower the difficulty by 5–10 % next time and finish the set.',
  };
};

const checkFtp: FaultRule = ({ inferredFtpW, ride }) =>
  inferredFtpW === null
    ? null
    : {
        observation: `Your FTP of ${ride.ftpW} W looks too low: with an IF of ${ride.intensityFactor!.toFixed(2)} and 20 minutes at ${getBestPower(ride, 1200)} W, this ride points to about ${inferredFtpW} W.`,
        remedy: 'Take the ramp test when you are rested, or check your power meter’s calibration.',
      };

function adviseAfterFade(first: JudgedInterval): string {
  return first.outcome === 'over'
    ? 'You paid for starting above the target, so ride the first interval as written.'
    : 'Eat before and during the next one, and drop the difficulty by 5 % as soon as the power slips.';
}

function adviseAfterMiss({ outcome, powerW, targetPowerW }: JudgedInterval): string {
  if (outcome === 'over') return 'Ride the targets as written; if they feel easy, retest your FTP.';
  const difficultyPct = powerW < targetPowerW * 0.9 ? 90 : 95;
  return `Start the next one at ${difficultyPct} % difficulty; if that is also out of reach, retest your FTP.`;
}

const checkTargets: FaultRule = ({ intervals, isEasyWorkout }) => {
  const misses = intervals.filter(({ outcome }) => outcome === 'under' || outcome === 'over');
  if (isEasyWorkout || misses.length === 0) return null;
  const worst = misses.reduce((a, b) =>
    Math.abs(b.powerW - b.targetPowerW) > Math.abs(a.powerW - a.targetPowerW) ? b : a,
  );
  const isFade = intervals[0]!.outcome !== 'under' && intervals.at(-1)!.outcome === 'under';
  return {
    observation: `${isFade ? 'You faded: ' : ''}${misses.length} of ${describeCount(intervals.length, 'interval')} missed the target, and number ${worst.number} was furthest off at ${worst.powerW} W against ${worst.targetPowerW} W.`,
    remedy: isFade ? adviseAfterFade(intervals[0]!) : adviseAfterMiss(worst),
  };
};

const checkDifficulty: FaultRule = ({ ride, isEasyWorkout }) =>
  ride.difficultyPct >= 100 || isEasyWorkout || !ride.workoutCategory
    ? null
    : {
        observation: `You finished at ${ride.difficultyPct} % difficulty, below the workout as written.`,
        remedy: 'Repeat this level at 100 % before you move up.',
      };

/** Compares the first interval with the last one that had the same targets. */
const checkIntervalFade: FaultRule = ({ intervals: [first, ...others], isEasyWorkout }) => {
  const last = others
    .filter(
      (other) =>
        other.targetPowerW === first?.targetPowerW && other.cadenceTarget === first.cadenceTarget,
    )
    .at(-1);
  if (isEasyWorkout || !first || !last) return null;
  if (first.cadence && last.cadence && first.cadence - last.cadence >= MIN_CADENCE_GAP_RPM) {
    return {
      observation: `Cadence sank from ${first.cadence} rpm in the first interval to ${last.cadence} rpm in number ${last.number}.`,
      remedy: `Spin up before each effort and hold about ${first.cadence} rpm: ERG gets heavier as you slow.`,
    };
  }
  if (last.outcome !== 'on_target' || last.powerW > first.powerW * (1 - MIN_INTERVAL_FADE))
    return null;
  return {
    observation: `Power faded from ${first.powerW} W in the first interval to ${last.powerW} W in number ${last.number}.`,
    remedy: 'Hold back in the first effort so that the last can match it.',
  };
};

const checkCadenceTarget: FaultRule = ({ intervals }) => {
  const miss = intervals.find(
    ({ cadence, cadenceTarget }) =>
      cadence && cadenceTarget && Math.abs(cadence - cadenceTarget) > MIN_CADENCE_GAP_RPM,
  );
  if (!miss) return null;
  return {
    observation: `You rode interval ${miss.number} at ${miss.cadence} rpm where the workout asks for ${miss.cadenceTarget} rpm.`,
    remedy: 'Settle on the cadence target in the first seconds of each effort.',
  };
};

const checkPacing: FaultRule = ({ ride, hasPower, signals: { halfPowersW } }) => {
  if (
    !hasPower ||
    ride.workoutCategory ||
    !halfPowersW ||
    halfPowersW[1] > halfPowersW[0] * (1 - MIN_RIDE_FADE)
  )
    return null;
  return {
    observation: `Power faded from ${halfPowersW[0]} W in the first half to ${halfPowersW[1]} W in the second.`,
    remedy: 'Unless the route explains it, start easier and eat from the first half hour.',
  };
};

const checkDecoupling: FaultRule = ({ signals: { decouplingPct, halfHrs } }) =>
  decouplingPct === null || decouplingPct < GOOD_DECOUPLING_PCT || !halfHrs
    ? null
    : {
        observation: `Heart rate went from ${halfHrs[0]} to ${halfHrs[1]} bpm between the halves, ${decouplingPct.toFixed(1)} % out of step with power; under ${GOOD_DECOUPLING_PCT} % decoupling is the aim.`,
        remedy:
          'Heat, too little fluid and fatigue are the usual causes of drift, so use a strong fan and drink early.',
      };

const checkEfficiency: FaultRule = ({
  efficiencyChange,
  efficiencyFactor,
  usualEfficiencyFactor,
}) =>
  efficiencyChange > -MIN_EFFICIENCY_LOSS
    ? null
    : {
        observation: `Heart rate was high for the power: an efficiency factor of ${efficiencyFactor!.toFixed(2)} against your usual ${usualEfficiencyFactor!.toFixed(2)}.`,
        remedy:
          'One such ride is usually heat or tiredness; take an extra easy day if it happens again.',
      };

function adviseWithoutPower({ source, npW, avgHr }: RideFacts['ride']): string {
  if (npW !== null) return 'Check your power source’s battery and connection before the next ride.';
  if (source === 'app')
    return 'Pair a trainer or power meter in Devices to have every effort checked against its target.';
  return avgHr
    ? 'Keep your maximum heart rate up to date in Settings, since the estimate depends on it.'
    : 'For a better estimate, record rides like this with a heart-rate strap and import the file.';
}

const checkPowerSource: FaultRule = ({ ride }) => {
  if (!ride.isTssEstimated) return null;
  return {
    observation: `With ${ride.npW === null ? 'no' : 'incomplete'} power data, pacing can’t be judged and the ${Math.round(ride.tss!)} TSS is an estimate.`,
    remedy: adviseWithoutPower(ride),
  };
};

/** In order of importance. */
const FAULT_RULES = [
  checkZeroPower,
  checkTest,
  checkEasyIntensity,
  checkZone2Floor,
  checkEasyHeartRate,
  checkCompletion,
  checkFtp,
  checkTargets,
  checkDifficulty,
  checkIntervalFade,
  checkPacing,
  checkDecoupling,
  checkEfficiency,
  checkCadenceTarget,
  checkPowerSource,
];

export function listFaults(facts: RideFacts): RideFault[] {
  if (facts.ride.tss !== null) return FAULT_RULES.flatMap((applyRule) => applyRule(facts) ?? []);
  return [
    {
      observation: 'A ride under five minutes is too short to judge, and adds no training load.',
      remedy: 'Delete it if it was a false start.',
    },
  ];
}
