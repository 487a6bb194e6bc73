import type { KnownIntent } from '../language/intentModel';
import type { Notes } from './notes';

export const SCOPE_NOTE =
  'I can help with your workouts, weekly plan, fuelling, recovery, fitness and ride history.';

export const OFF_TOPIC_NOTES = {
  untracked:
    'I don’t have that figure. From your rides I know time, distance, speed, power, heart rate, cadence and training load.',
  equipment: `I don’t give shopping or mechanical advice. ${SCOPE_NOTE}`,
  appSupport: 'I only cover training. Your subscription, account and theme are in Settings.',
  deviceSupport:
    'I only cover training. Pair trainers and sensors in Devices, and calibrate or update them in their maker’s app.',
  rideSupport:
    'I only cover training. To upload a ride, retry an upload or delete a ride, open it in History.',
  exportSupport:
    'I only cover training. To send a workout to another app or a device, open it and choose Export.',
  identity: `I’m Crankwise’s automatic coach: I answer from coaching rules and your own rides. ${SCOPE_NOTE}`,
  thanks: 'Any time.',
  greeting: `Hello. ${SCOPE_NOTE}`,
} satisfies Notes;

/** Offered when a question is not understood. */
export const EXAMPLE_QUESTIONS: Partial<Record<KnownIntent, string>> = {
  recommend_today_session: 'Pick a workout for today',
  explain_weekly_plan: 'Show me this week’s plan',
  review_ride: 'How did my last ride go?',
  explain_workout: 'Describe my next workout',
  adjust_workout_difficulty: 'Make my next workout easier',
  reschedule_session: 'Move my next workout',
  handle_missed_session: 'I missed a workout',
  prepare_for_event: 'How do I prepare for a race?',
  advise_fuelling: 'How should I fuel my next ride?',
  advise_hydration: 'How much should I drink?',
  explain_fitness_metrics: 'Is my fitness going up?',
  advise_recovery: 'Do I need a rest day?',
  advise_ftp: 'Is my FTP right?',
  query_ride_history: 'Show my personal bests',
};
