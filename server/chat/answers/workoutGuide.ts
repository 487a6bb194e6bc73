import { joinSentences } from '@/domain/analysis/wording';
import type { PlanItem } from '@/domain/plan/planItem';
import { findBundledWorkout } from '@/domain/workout/library';
import { formatRange, summarizeMainSet } from '@/domain/workout/segmentSummary';
import { calculateTargetPower } from '@/domain/workout/targetPower';
import type { BundledWorkout, WorkoutCategory } from '@/domain/workout/workout';
import { ZONE_MAX_PCTS, ZONE_NAMES } from '@/domain/workout/zones';
import { listWeekItems } from '../../analysis/nextPlanItem';
import { findReferencedSession } from '../data/planLookup';
import { listNotes } from '../knowledge/notes';
import { CATEGORY_GUIDES, TECHNIQUE_NOTES } from '../knowledge/workouts';
import { findDates } from '../language/dates';
import { hasConcept } from '../language/utterance';
import { findNamedWorkouts } from '../language/workoutNames';
import type { Reply } from '../reply';
import { findCategories, type PlanTurn } from '../turn';
import { describeDatedSession, describePowerRange, describeSession, linkWorkout } from './phrases';
import { explainPlanDay } from './weeklyPlan';

function describeZones(ftpW: number): string {
  const lines = ZONE_NAMES.map((name, index) => {
    const maxPct = ZONE_MAX_PCTS[index]!;
    const bound =
      maxPct === Infinity
        ? `over ${calculateTargetPower(ftpW, ZONE_MAX_PCTS[index - 1]!)}`
        : `up to ${calculateTargetPower(ftpW, maxPct)}`;
    return `Z${index + 1} ${name}: ${bound} W`;
  });
  return [`Your power zones at an FTP of ${ftpW} W:`, ...lines].join('\n');
}

/** Returns undefined unless the question asks about cadence, heart rate or feel. */
function describeExecution(
  turn: PlanTurn,
  category: WorkoutCategory,
  subject: string,
  cadenceTarget?: number | null,
) {
  const { cadenceRange, feel } = CATEGORY_GUIDES[category];
  if (hasConcept(turn, 'cadence')) {
    return `Aim for ${cadenceTarget ?? cadenceRange} rpm in ${subject}${cadenceTarget ? '' : ', unless the player shows a cadence target'}. ERG holds the power at any cadence, but the pedals get heavier as you slow, so keep it steady.`;
  }
  if (!hasConcept(turn, 'feel', 'heartRate')) return undefined;
  return joinSentences(
    hasConcept(turn, 'heartRate') &&
      'Heart rate lags and varies with heat and tiredness, so ride by power and feel.',
    `${subject} should feel like ${feel}.`,
  );
}

function explainCategory(turn: PlanTurn, category: WorkoutCategory): string {
  const { name, ftpPctRange, purpose } = CATEGORY_GUIDES[category];
  return (
    describeExecution(turn, category, `${name} work`) ??
    `${name} work means ${formatRange(...ftpPctRange)} % of FTP, which is ${describePowerRange(turn.rider.ftpW, ftpPctRange)} for you. ${purpose}`
  );
}

function describeItem(turn: PlanTurn, item: PlanItem): string {
  const session = describeDatedSession(item, turn.today);
  const workout = findBundledWorkout(item.workoutId ?? '');
  if (!workout) {
    return `${session} has no targets. Expect ${item.isHard ? 'surges of 8–9 out of 10 with easier riding between' : '3–4 out of 10'}, and about ${Math.round(item.targetTss)} TSS. ${item.reason}`;
  }
  return describeWorkout(turn, workout, session);
}

function describeWorkout(turn: PlanTurn, workout: BundledWorkout, subject: string): string {
  const work = workout.segments.filter(({ role }) => role === 'work');
  const powerRange = describePowerRange(
    turn.rider.ftpW,
    work.flatMap(({ startPct, endPct }) => [startPct, endPct]),
  );
  return (
    describeExecution(turn, workout.category, subject, work[0]?.cadenceTarget) ??
    `${subject} is ${summarizeMainSet(workout.segments)} of FTP, which is ${powerRange} for you. ${workout.description}`
  );
}

/** Of a family, the workout in this week's plan is the one that the rider means. */
function explainNamedWorkout(turn: PlanTurn, workouts: BundledWorkout[]): Reply {
  const item = listWeekItems(turn.week).find(({ workoutId }) =>
    workouts.some(({ id }) => id === workoutId),
  );
  if (item) return explainItem(turn, item);
  const workout = workouts[0]!;
  return {
    text: describeWorkout(turn, workout, describeSession(workout)),
    topic: { category: workout.category, durationSec: workout.durationSec },
  };
}

function explainItem(turn: PlanTurn, item: PlanItem): Reply {
  return {
    text: describeItem(turn, item),
    links: linkWorkout(item),
    topic: { itemId: item.id, date: item.date },
  };
}

export async function explainWorkout(turn: PlanTurn): Promise<Reply> {
  const namedWorkouts = findNamedWorkouts(turn.text);
  if (namedWorkouts.length > 0) return explainNamedWorkout(turn, namedWorkouts);

  const categories = findCategories(turn);
  const [note] = listNotes(TECHNIQUE_NOTES, turn);
  if (note && !(categories[0] && hasConcept(turn, 'cadence', 'feel')))
    return { text: note, topic: { category: categories[0] } };
  if (turn.words.includes('zones'))
    return {
      text: joinSentences(
        hasConcept(turn, 'heartRate') &&
          'I have no heart-rate zones, because workouts here are set by power.',
        describeZones(turn.rider.ftpW),
      ),
    };

  const subjects =
    categories.length > 0 || !turn.previous.category
      ? categories.slice(0, 2)
      : [turn.previous.category];
  if (subjects.length > 0 && findDates(turn.text, turn.today, 'future').length === 0) {
    return {
      text: joinSentences(...subjects.map((category) => explainCategory(turn, category))),
      topic: { category: subjects[0] },
    };
  }
  const { item } = await findReferencedSession(turn);
  return item ? explainItem(turn, item) : explainPlanDay(turn);
}
