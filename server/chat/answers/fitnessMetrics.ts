import {
  describeCount,
  describeNumber,
  describeOnDay,
  joinSentences,
} from '@/domain/analysis/wording';
import { countDaysBetween, shiftDate } from '@/domain/calendar';
import { calculateFitnessScore, getBenchmarkBand } from '@/domain/load/fitnessScore';
import { formatSignedInteger } from '@/domain/units';
import { getLoad } from '../../plan/planQueries';
import { averageEfficiencyFactor } from '../data/rideHistory';
import {
  METRIC_FORMULAS,
  METRIC_NOTES,
  SCORE_AND_FTP_NOTE,
  SCORE_NOTE,
} from '../knowledge/metrics';
import { listNotes } from '../knowledge/notes';
import { findDates } from '../language/dates';
import { findPeriods, getRollingRange, OPEN_START_DATE } from '../language/periods';
import { findDayCount } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type PlanTurn } from '../turn';
import { explainTaperEffect } from './eventPreparation';
import { describeForm, FORM_LIMITS, hasTrainingLoad, interpretForm, linkScreen } from './phrases';
import { reviewRide } from './rideReview';

const EFFICIENCY_WINDOW_DAYS = 28;
const TREND_DAYS = { recent: 7, usual: 28 };
const SUSTAINABLE_WEEKLY_CTL_GAIN = 2;
/** Matches the number of "a ctl of 45" and "get to 80", but not an age, a distance or a date. */
const STATED_FITNESS_PATTERN =
  /(?<=\b(?:ctl|fitness|of|is|to|be|reach|hit|about) )\d{2,3}\b(?! (?:minute|hour|day|week|month|year|km|mile|tss|%))|\b\d{2,3}(?= (?:ctl|fitness))/g;

const NO_FITNESS_REPLY: Reply = {
  text: 'Your fitness is 0 and has no trend yet, because I have no rides from you. Ride this week’s plan, or add earlier rides on the Coach tab, and it starts to rise.',
  links: linkScreen('plan'),
};

function describeScore({ load }: PlanTurn): string {
  return `Your ${load.isEstimated ? 'estimated ' : ''}score is ${load.score} out of 100, in the “${load.band.label}” band (${load.band.minScore}–${load.band.maxScore}).`;
}

function describeLoad(turn: PlanTurn): string {
  if (!hasTrainingLoad(turn)) return 'Yours starts with the first ride you save.';
  const { current } = turn.load;
  return `Right now your fitness is ${Math.round(current.ctl)}, fatigue ${Math.round(current.atl)} and form ${formatSignedInteger(current.tsb)}.`;
}

async function describeEfficiencyTrend(turn: PlanTurn): Promise<string | null> {
  const averageUntil = (endDate: string) =>
    averageEfficiencyFactor(turn, {
      category: 'z2',
      period: getRollingRange(endDate, EFFICIENCY_WINDOW_DAYS, 'day'),
    });
  const recent = await averageUntil(turn.today);
  const earlier = await averageUntil(shiftDate(turn.today, -EFFICIENCY_WINDOW_DAYS));
  return recent && earlier
    ? `On zone 2 rides your efficiency factor averaged ${recent.toFixed(2)} in the last four weeks, against ${earlier.toFixed(2)} in the four before.`
    : null;
}

async function explainTrend(turn: PlanTurn): Promise<Reply> {
  const { context, rider, today, load, text } = turn;
  if (!hasTrainingLoad(turn)) return NO_FITNESS_REPLY;
  const [period] = findPeriods(text, today);
  const startDate = period?.startDate === OPEN_START_DATE ? period.endDate : period?.startDate;
  const dayCount =
    findDayCount(text) ??
    (startDate && startDate < today
      ? Math.max(1, countDaysBetween(startDate, load.current.date))
      : TREND_DAYS[hasConcept(turn, 'why') ? 'recent' : 'usual']);
  const { days } = dayCount < load.days.length ? load : await getLoad(context, rider, '1y');
  const earlier = days.at(-1 - dayCount) ?? days[0]!;
  const [ctl, earlierCtl] = [Math.round(load.current.ctl), Math.round(earlier.ctl)];
  if (load.isEstimated && earlierCtl === 0)
    return {
      text: `Your fitness of ${ctl} starts from an estimate of your weekly hours, so it has no trend yet.`,
    };
  const direction =
    Math.abs(ctl - earlierCtl) <= 1 ? 'holding steady' : ctl > earlierCtl ? 'rising' : 'falling';
  return {
    text: joinSentences(
      `Your fitness is ${direction}: ${ctl} now, against ${earlierCtl} ${describeOnDay(earlier.date, today)}.`,
      hasConcept(turn, 'why', 'score')
        ? `It rises on days with more than ${ctl} TSS and dips on all others, and your score of ${load.score} follows it, so judge both over weeks.`
        : await describeEfficiencyTrend(turn),
    ),
    links: linkScreen('fitness'),
  };
}

function describeScoreTrend({ load }: PlanTurn): string {
  const earlierScore = calculateFitnessScore(load.days[0]!.ctl);
  if (earlierScore === 0 && (load.isEstimated || load.score === 0))
    return 'a starting figure, which your rides will move';
  if (earlierScore === load.score) return 'the same as six weeks ago';
  return `${earlierScore < load.score ? 'up' : 'down'} from ${earlierScore} six weeks ago`;
}

function explainScore(turn: PlanTurn): Reply {
  return {
    text: `${describeScore(turn)} That is ${describeScoreTrend(turn)}. ${SCORE_NOTE}`,
    links: linkScreen('fitness'),
  };
}

function findStatedFitness({ text }: PlanTurn): number | undefined {
  return Number(text.match(STATED_FITNESS_PATTERN)?.at(-1)) || undefined;
}

function appraiseFitness(turn: PlanTurn): Reply {
  const ctl = findStatedFitness(turn) ?? Math.round(turn.load.current.ctl);
  if (ctl === 0 && !hasTrainingLoad(turn)) return NO_FITNESS_REPLY;
  return {
    text: `A fitness of ${ctl} is in the “${getBenchmarkBand(calculateFitnessScore(ctl)).label}” band, and takes about ${ctl * 7} TSS a week to hold. Your own trend matters more than the number. ${describeLoad(turn)}`,
    links: linkScreen('fitness'),
  };
}

function projectLoad(turn: PlanTurn): Reply {
  const { load, today } = turn;
  const [date] = findDates(turn.text, today, 'future');
  const days = [load.current, ...load.projection];
  const eve = days.find((day) => shiftDate(day.date, 1) === date) ?? days.at(-1)!;
  return {
    text: `If you ride the plan, you wake up ${describeOnDay(shiftDate(eve.date, 1), today)} with a fitness of ${Math.round(eve.ctl)} and a form of ${formatSignedInteger(eve.tsb)}: ${interpretForm(eve.tsb)}. ${describeLoad(turn)}`,
    links: linkScreen('fitness'),
  };
}

function isAboutFitnessGoal(turn: PlanTurn): boolean {
  return (
    hasConcept(turn, 'ctl') &&
    !hasConcept(turn, 'score') &&
    hasConcept(turn, 'projection', 'improve') &&
    (findStatedFitness(turn) ?? 0) > turn.load.current.ctl
  );
}

function planFitnessGoal(turn: PlanTurn): Reply {
  const [ctl, goalCtl] = [turn.load.current.ctl, findStatedFitness(turn)!];
  const weekCount = Math.ceil((goalCtl - ctl) / SUSTAINABLE_WEEKLY_CTL_GAIN);
  return {
    text: `From ${Math.round(ctl)}, a fitness of ${goalCtl} takes at least ${describeCount(weekCount, 'week')}, at a sustainable ${SUSTAINABLE_WEEKLY_CTL_GAIN} points a week, and then ${describeNumber(goalCtl * 7)} TSS a week to hold. Your plan alone builds much more slowly, from this week’s ${turn.week.targetTss} TSS, so ride its optional zone 2 rides too.`,
    links: linkScreen('fitness'),
  };
}

function adviseGrowth(turn: PlanTurn): Reply {
  if (!hasTrainingLoad(turn)) return NO_FITNESS_REPLY;
  const holdingTss = Math.round(turn.load.current.ctl) * 7;
  return {
    text: `${describeScore(turn)} About ${holdingTss} TSS a week holds it, and each further 100 TSS a week is worth 14 points of fitness, or 10 of score, within three months. Build gradually: your plan adds 5 %, and its optional zone 2 rides add more.`,
    links: linkScreen('fitness'),
  };
}

function interpretStatedForm({ text }: PlanTurn): string {
  const form = -Number(/\bminus (\d{1,2})\b/.exec(text)?.[1]);
  return form
    ? `${formatSignedInteger(form)} means ${interpretForm(form)}.`
    : `Down to ${formatSignedInteger(FORM_LIMITS.veryTired)} is normal in training; below that, recover.`;
}

function defineMetrics(turn: PlanTurn): Reply {
  const isAboutLoad = hasConcept(turn, 'ctl', 'atl', 'tsb');
  const isAboutFormAlone = hasConcept(turn, 'tsb') && !hasConcept(turn, 'ctl', 'atl');
  return {
    text: joinSentences(
      ...listNotes(METRIC_NOTES, turn).slice(0, 3),
      isAboutFormAlone
        ? `${interpretStatedForm(turn)} ${describeForm(turn)}`
        : isAboutLoad && describeLoad(turn),
    ),
    links: isAboutLoad ? linkScreen('fitness') : [],
    topic: { concepts: [...turn.concepts] },
  };
}

/** Answers a follow-up that names no metric, as in "is that high?". */
function elaborateMetric(turn: PlanTurn): Reply {
  const subject = { ...turn, concepts: new Set(turn.previous.concepts) };
  if (!hasConcept(turn, 'definition')) {
    if (hasConcept(subject, 'atl', 'tsb'))
      return {
        text: joinSentences(
          hasConcept(subject, 'atl') &&
            'Fatigue only means something next to fitness, and the difference is your form.',
          describeForm(turn),
        ),
      };
    if (hasConcept(subject, 'ctl')) return appraiseFitness(turn);
  }
  const [formula] = listNotes(METRIC_FORMULAS, subject);
  return formula ? { text: formula } : defineMetrics(subject);
}

export function explainScoreAndFtp(turn: PlanTurn): Reply {
  return { text: `${SCORE_AND_FTP_NOTE} ${describeScore(turn)}` };
}

export const explainFitnessMetrics = routeByAspect<PlanTurn>(
  [
    [['ftp'], explainScoreAndFtp],
    [isAboutFitnessGoal, planFitnessGoal],
    [['projection'], projectLoad],
    [
      (turn) =>
        hasConcept(turn, 'rideMetric') && hasConcept(turn, 'today', 'weekday', 'recentRide'),
      reviewRide,
    ],
    [['rideMetric', 'intensityFactor', 'atl', 'tsb'], defineMetrics],
    [
      (turn) => hasConcept(turn, 'fitnessLoss') && turn.previous.intent === 'prepare_for_event',
      explainTaperEffect,
    ],
    [['improve'], adviseGrowth],
    [['trend', 'fitnessLoss'], explainTrend],
    [
      ({ text, today }) => findPeriods(text, today).some(({ startDate }) => startDate < today),
      explainTrend,
    ],
    [['score'], explainScore],
    [['chart'], (turn) => defineMetrics({ ...turn, concepts: new Set(['ctl', 'atl', 'tsb']) })],
    [(turn) => hasConcept(turn, 'ctl') && hasConcept(turn, 'appraisal'), appraiseFitness],
    [['ctl', 'tss'], defineMetrics],
    [
      ({ previous }) => previous.concepts?.some((concept) => concept in METRIC_NOTES) ?? false,
      elaborateMetric,
    ],
  ],
  explainScore,
);
