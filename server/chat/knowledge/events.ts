import type { Notes } from './notes';

export const EVENT_NOTES = {
  dayBefore:
    'The day before, ride 30–45 minutes easy with three or four 30-second efforts at race pace, or simply rest. No hard session: the last one belongs three or four days out.',
  warmUp:
    'Warm up for 20–30 minutes: ten easy, five building to threshold, then two or three 30-second efforts, finishing about ten minutes before the start. The shorter the event, the more this matters; for a long one, ten easy minutes will do.',
  taper:
    'For a big goal, taper for one to two weeks: cut your riding time by 40–60 % but keep your usual days and some short, hard efforts. For an ordinary weekly race, one easy day before is enough.',
  taperFitness:
    'Very little. Fatigue fades in about a week and fitness over about six, so fatigue falls much faster and your form rises.',
  raceForm:
    'Aim for a form between about 0 and +15 on the day: around zero for a weekly race, higher for your main goal.',
  groupRide:
    'In a group, stay near the front, out of the wind, keep your turns short, and start climbs ahead so that you can drift back.',
  general:
    'Ride the plan until the last week, do your last hard session three or four days out, and keep the day before short and easy. Try nothing new on the day.',
} as const;

export const EVENT_TRAINING_NOTES: Notes = {
  longEvent:
    'For a long event, build your longest ride to about three quarters of its duration, and practise eating 60–90 g of carbohydrate an hour.',
  timeTrial: 'For a timed effort, threshold intervals in your race position matter most.',
  shortRace:
    'Short races are decided by repeated surges, so VO2max and short intervals matter most, with a thorough warm-up.',
};
