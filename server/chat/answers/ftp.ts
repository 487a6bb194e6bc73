import { FTP_FRACTION_OF_20_MINUTES, MAX_PLAUSIBLE_HOUR_IF } from '@/domain/analysis/rideFacts';
import { describeOnDay, describeRatio, joinSentences } from '@/domain/analysis/wording';
import { FTP_FRACTION_OF_BEST_MINUTE, RAMP_TEST_PROGRAM } from '@/domain/player/rampTest';
import { BEST_POWER_DURATIONS_SEC } from '@/domain/ride/ride';
import { selectBestPower } from '../../rides/rideQueries';
import { findTopRide, listRides } from '../data/rideHistory';
import { findPeriods, getRollingRange } from '../language/periods';
import { findDurationSec, findPowerW, findWeightKg } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { providePlan, routeByAspect, type Turn } from '../turn';
import { explainScoreAndFtp } from './fitnessMetrics';
import { describeWeight, linkScreen } from './phrases';

const TEST_PROTOCOLS = [
  { durationSec: 60, fraction: FTP_FRACTION_OF_BEST_MINUTE, effort: 'best ramp-test minute' },
  { durationSec: 480, fraction: 0.9, effort: '8-minute power' },
  { durationSec: 1200, fraction: FTP_FRACTION_OF_20_MINUTES, effort: '20-minute power' },
  { durationSec: 3600, fraction: 1, effort: 'power for an hour' },
];

/** In "my ftp is 250 but I did 280 for 20 minutes", the first number is no test result. */
const STATED_FTP_PATTERN = /\bftp (?:(?:is|was|of|set|to|at) )*\d{3}\b/;

function findTestResult(turn: Turn) {
  const powerW = findPowerW(turn.text.replace(STATED_FTP_PATTERN, '')) ?? findPowerW(turn.text);
  const durationSec =
    hasConcept(turn, 'rampTest') && hasConcept(turn, 'minutes') ? 60 : findDurationSec(turn.text);
  const protocol = TEST_PROTOCOLS.find((other) => other.durationSec === durationSec);
  return powerW && protocol ? { powerW, ...protocol } : undefined;
}

function calculateFromResult(turn: Turn): Reply {
  const { powerW, fraction, effort } = findTestResult(turn)!;
  return {
    text: `That gives an FTP of ${Math.round(powerW * fraction)} W: ${describeRatio(fraction)} of your ${effort} of ${powerW} W. Yours is set to ${turn.rider.ftpW} W; a change in Settings applies to future rides only.`,
    links: linkScreen('settings'),
  };
}

async function adviseTesting(turn: Turn): Promise<Reply> {
  const [test] = await listRides(turn, { workoutId: RAMP_TEST_PROGRAM.id }, 'latest');
  const isAboutTiming =
    hasConcept(turn, 'when', 'total') ||
    !(hasConcept(turn, 'rampTest', 'pacing', 'prepare') || turn.words.includes('which'));
  return {
    text: joinSentences(
      hasConcept(turn, 'rampTest') &&
        hasConcept(turn, 'choice', 'comparison') &&
        'Take the ramp test unless you pace 20 minutes well, and keep to one test so that results compare.',
      isAboutTiming
        ? 'Retest every four to eight weeks, after a break, or when threshold work turns easy.'
        : `The ramp test needs no pacing: the target rises each minute until you can’t hold it, and your FTP is ${describeRatio(FTP_FRACTION_OF_BEST_MINUTE)} of your best minute, give or take a few percent. Stay seated and use a fan.`,
      'Test when you are rested, after an easy day or two.',
      test
        ? `Your last ramp test was ${describeOnDay(test.localDate, turn.today)}.`
        : 'You haven’t done a ramp test here yet.',
    ),
    links: linkScreen('ramp_test'),
  };
}

function describeWattsPerKg(turn: Turn): Reply {
  const { rider, text } = turn;
  const weightKg = findWeightKg(text) ?? rider.weightKg;
  const ftpW = findPowerW(text) ?? rider.ftpW;
  if (!weightKg)
    return {
      text: `An FTP of ${ftpW} W means most in relation to your weight. Add that in Settings and I can give you watts per kilogram.`,
      links: linkScreen('settings'),
    };
  return {
    text: `An FTP of ${ftpW} W is ${(ftpW / weightKg).toFixed(1)} W/kg at ${describeWeight(turn, weightKg)}. As a rough guide, 2–3 is recreational, 3–4 a strong club rider and over 4 a competitive racer.`,
  };
}

async function describeFtpTrend(turn: Turn): Promise<Reply> {
  const [period = getRollingRange(turn.today, 6, 'month')] = findPeriods(turn.text, turn.today);
  const [ride] = await listRides(turn, { period }, 'earliest');
  const { ftpW } = turn.rider;
  const change =
    ride &&
    `${ride.ftpW === ftpW ? 'the same as' : `${ftpW > ride.ftpW ? 'up' : 'down'} from ${ride.ftpW} W`} ${describeOnDay(ride.localDate, turn.today)}`;
  return {
    text: joinSentences(
      `Your FTP is ${ftpW} W, ${change ?? `with no ride ${period.label} to compare it with`}.`,
      'It grows from consistent weeks with two hard sessions, one at threshold and one at VO2max, and as much zone 2 as you can recover from. A few percent in two months is good progress.',
    ),
  };
}

async function assessFtp(turn: Turn): Promise<Reply> {
  const { ftpW } = turn.rider;
  const best = await findTopRide(
    turn,
    { period: getRollingRange(turn.today, 6, 'week') },
    selectBestPower(BEST_POWER_DURATIONS_SEC.indexOf(1200)),
  );
  const estimateW = Math.round((best?.value ?? 0) * FTP_FRACTION_OF_20_MINUTES);
  return {
    text: joinSentences(
      `Your FTP, the power you can hold for about an hour, is set to ${ftpW} W.`,
      best &&
        `Your best 20 minutes in the last six weeks was ${best.value} W, ${estimateW > ftpW ? `which points to at least ${estimateW} W, so the setting looks low` : 'which gives no sign that it is too low'}.`,
      'If threshold intervals feel comfortable it is too low, and if you keep failing them it is too high; the ramp test settles it.',
    ),
    links: linkScreen('ramp_test'),
  };
}

function explainHighIntensity({ rider }: Turn): Reply {
  return {
    text: `An IF above ${MAX_PLAUSIBLE_HOUR_IF} for an hour or more isn’t possible with a correct FTP, so your ${rider.ftpW} W is probably set too low. Check that your power source is calibrated, then retest when you are rested.`,
    links: linkScreen('ramp_test'),
  };
}

export const adviseFtp = routeByAspect<Turn>(
  [
    [['score'], providePlan(explainScoreAndFtp)],
    [['aboveThreshold', 'intensityFactor'], explainHighIntensity],
    [(turn) => findTestResult(turn) !== undefined, calculateFromResult],
    [
      ['untested'],
      ({ rider }) => ({
        text: `Take the ramp test: it needs no pacing and works out your FTP. Until then your workouts use ${rider.ftpW} W; lower that in Settings if zone 2 doesn’t let you talk in full sentences.`,
        links: linkScreen('ramp_test'),
      }),
    ],
    [['wattsPerKg'], describeWattsPerKg],
    [['test', 'rampTest'], adviseTesting],
    [
      ['editSetting'],
      ({ rider }) => ({
        text: `Change your FTP, now ${rider.ftpW} W, in Settings. It applies to future rides only: past rides keep the FTP they were ridden with.`,
        links: linkScreen('settings'),
      }),
    ],
    [['improve', 'trend'], describeFtpTrend],
  ],
  assessFtp,
);
