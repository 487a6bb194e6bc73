import type { WorkoutCategory } from '@/domain/workout/workout';
import type { Notes } from './notes';

interface CategoryGuide {
  /** As written inside a sentence. */
  name: string;
  ftpPctRange: [number, number];
  cadenceRange: string;
  purpose: string;
  feel: string;
}

export const CATEGORY_GUIDES: Record<WorkoutCategory, CategoryGuide> = {
  recovery: {
    name: 'recovery',
    ftpPctRange: [45, 54],
    cadenceRange: '85–95',
    purpose: 'It loosens the legs without adding fatigue, so the next hard day goes better.',
    feel: 'about 2 out of 10, almost embarrassingly easy, with no pressure on the pedals',
  },
  z2: {
    name: 'zone 2',
    ftpPctRange: [56, 75],
    cadenceRange: '85–95',
    purpose:
      'It builds the aerobic base under every harder effort, and costs so little that you can do a lot of it.',
    feel: '3–4 out of 10: you can talk in full sentences all the way through',
  },
  sweet_spot: {
    name: 'sweet spot',
    ftpPctRange: [88, 94],
    cadenceRange: '85–95',
    purpose: 'It gives most of the benefit of threshold work for much less fatigue.',
    feel: '6–7 out of 10: it takes focus and you speak in short sentences, but you could do one more interval',
  },
  threshold: {
    name: 'threshold',
    ftpPctRange: [95, 105],
    cadenceRange: '85–100',
    purpose: 'It raises the power you can hold for an hour, and how long you can hold it.',
    feel: 'about 8 out of 10: deep, controlled breathing, a few words at a time, and a real fight in the last minutes',
  },
  vo2max: {
    name: 'VO2max',
    ftpPctRange: [106, 120],
    cadenceRange: '90–105',
    purpose: 'Minutes near your maximum oxygen uptake lift the ceiling that limits your FTP.',
    feel: '9 out of 10: breathing is flat out by the middle of each effort, and you can’t talk',
  },
  intervals: {
    name: 'short-interval',
    ftpPctRange: [120, 200],
    cadenceRange: '95–110',
    purpose: 'It trains you to surge, recover and surge again, as races and group rides demand.',
    feel: '9–10 out of 10 by the end of a set, though the first few efforts seem easy',
  },
};

export const TECHNIQUE_NOTES: Notes = {
  overUnder:
    'Over-unders alternate just above and just below your FTP. Each over builds up lactate, and each under teaches you to recover while still riding near threshold, as you must after a surge on a climb.',
  erg: 'In ERG mode the trainer sets the resistance to hold the target power, so there is no need to shift. Choose a middle gear, keep your cadence steady, and spin up just before a hard effort: the trainer takes a few seconds to respond and gets heavier if you slow down. Switch ERG off for all-out sprints.',
  lowCadence:
    'Riding at 55–70 rpm needs more force in each pedal stroke for the same power, which prepares you for steep climbs. Stay seated with a still upper body, and go back to your usual cadence if your knees object.',
  restInterval:
    'Short recoveries keep your oxygen uptake high from one effort to the next, so a set works like one long effort at more power than you could hold without a break. Long recoveries are for efforts that must each be at full quality.',
  tempo:
    'Tempo is zone 3, 76–90 % of FTP: firmer than endurance, but you can hold it for hours. Sweet spot, 88–94 %, starts at its top end and gives more benefit for the time, so your plan uses that.',
  standing:
    'Stand for an all-out sprint if your bike is stable. Otherwise stay seated for most of each effort, because that is the strength you use on the road. Standing for 10–20 seconds every few minutes is fine and relieves the saddle.',
  climbing:
    'Climbing speed is sustained power for your weight, so sweet spot and threshold intervals help most, lengthened until they match your climbs. Ride some at 65–75 rpm, and add VO2max for short, steep hills.',
  polarised:
    'Polarised and pyramidal training both keep about 80 % of sessions easy; polarised spends the rest above threshold, and pyramidal mostly around it. Your plan follows the same idea: at most two hard days a week, and the rest easier.',
  strength:
    'One or two short strength sessions a week help most riders. Put them after a hard ride on the same day, so that easy days stay easy. Your plan and your form don’t count them.',
  warmUp:
    'The warm-up raises your oxygen uptake gradually, so the first interval doesn’t feel like the hardest. Keep it even when time is short, and trim the endurance part instead.',
  coolDown:
    'The cool-down brings your heart rate and temperature down gently. It adds little training, so it is the first thing to shorten when you are in a hurry.',
};
