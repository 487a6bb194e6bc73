import type { Notes } from './notes';

export const METRIC_NOTES: Notes = {
  np: 'Normalised power (NP) is the steady power that would have cost as much as the ride did. Surges count extra, so it is above average power on any uneven ride.',
  intensityFactor:
    'Intensity factor (IF) is normalised power divided by your FTP: about 0.65 is endurance, 0.85 a hard workout and 1.00 your limit for an hour.',
  efficiency:
    'Efficiency factor is normalised power divided by average heart rate, so it needs both. It rises on similar rides as you get fitter.',
  decoupling:
    'Decoupling is how much power per heartbeat you lose from the first half of a steady ride to the second. Under 5 % shows good endurance.',
  variability:
    'Variability index is normalised power divided by average power: up to 1.05 is a steady ride.',
  work: 'Kilojoules measure the work you did. Each costs your body about one calorie (kcal).',
  tss: 'TSS scores a ride by its length and intensity: one hour at your FTP is 100, under 50 is light, and over 150 takes a day or two to clear. Without power it is estimated from heart rate or your effort rating.',
  ctl: 'Fitness (CTL) is your average daily TSS over about 42 days: the training you have banked.',
  atl: 'Fatigue (ATL) is your average daily TSS over about 7 days: how tired that training has left you.',
  tsb: 'Form (TSB) is fitness minus fatigue: negative while you build, positive when you are fresh.',
};

export const METRIC_FORMULAS: Notes = {
  tss: 'TSS is hours × intensity factor² × 100, so 90 minutes at 70 % of FTP is 74 TSS.',
  np: 'NP takes a 30-second rolling average of your power, averages its fourth power over the ride, and takes the fourth root.',
};

export const SCORE_NOTE =
  'The score measures training load, not race ability: it is your average daily TSS as a percentage of a professional’s 150.';

export const SCORE_AND_FTP_NOTE =
  'The score follows how much you train, not your FTP or weight. TSS is relative to FTP, so at a higher FTP the same workout scores the same; only more or longer riding lifts the score.';
