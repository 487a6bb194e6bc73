export const GLOSSARY = {
  ftp: {
    title: 'FTP: functional threshold power',
    message:
      'The highest power you can hold for about an hour; every workout target is a percentage of it.',
  },
  tss: {
    title: 'TSS: training stress score',
    message:
      'How much a ride takes out of you, from its length and intensity; one hour at your FTP scores 100.',
  },
  np: {
    title: 'NP: normalised power',
    message:
      'The steady power that would have cost you as much as this ride did, with its surges counted extra.',
  },
  if: {
    title: 'IF: intensity factor',
    message:
      'Normalised power divided by your FTP: 0.65 is an easy ride and 1.00 is your limit for an hour.',
  },
  ef: {
    title: 'Efficiency factor',
    message:
      'Normalised power divided by average heart rate; it rises on similar rides as you get fitter.',
  },
  decoupling: {
    title: 'Decoupling',
    message:
      'How much power per heartbeat you lost from the first half of a steady ride to the second; under 5 % shows good endurance.',
  },
  fitness: {
    title: 'Fitness',
    message:
      'Your average daily TSS over about six weeks, which builds slowly with steady training.',
  },
  fatigue: {
    title: 'Fatigue',
    message: 'Your average daily TSS over about a week, which rises and fades quickly.',
  },
  form: {
    title: 'Form',
    message: 'Fitness minus fatigue: above 5 you are fresh, and below −25 you need recovery.',
  },
  score: {
    title: 'Fitness score',
    message: 'Your fitness from 0 to 100, where 100 is the training load of a professional rider.',
  },
} as const;
export type GlossaryTerm = keyof typeof GLOSSARY;
