import { calculateTargetPower } from '../../workout/targetPower';
import type { Workout } from '../../workout/workout';
import { sanitizeLine } from './workoutSource';

const CUE_DISPLAY_SEC = 10;

export function writeMrc(workout: Workout): string {
  return writeCourse(workout, ['MINUTES PERCENT'], (pct) => Number(pct.toFixed(2)));
}

export function writeErg(workout: Workout, ftpW: number): string {
  return writeCourse(workout, [`FTP = ${ftpW}`, 'MINUTES WATTS'], (pct) =>
    calculateTargetPower(ftpW, pct),
  );
}

/** The syntax has no free-ride step, so one is written at its estimated intensity. */
function writeCourse(workout: Workout, unitLines: string[], convertPct: (pct: number) => number) {
  const formatPoint = (timeSec: number, pct: number) =>
    `${(timeSec / 60).toFixed(3)}\t${convertPct(pct)}`;
  const pointLines: string[] = [];
  const cueLines: string[] = [];
  let startSec = 0;
  for (const { durationSec, startPct, endPct, label } of workout.segments) {
    pointLines.push(formatPoint(startSec, startPct), formatPoint(startSec + durationSec, endPct));
    cueLines.push(`${startSec}\t${sanitizeLine(label)}\t${Math.min(durationSec, CUE_DISPLAY_SEC)}`);
    startSec += durationSec;
  }
  return [
    '[COURSE HEADER]',
    'VERSION = 2',
    'UNITS = ENGLISH',
    `DESCRIPTION = ${sanitizeLine(workout.description)}`,
    `FILE NAME = ${sanitizeLine(workout.name)}`,
    ...unitLines,
    '[END COURSE HEADER]',
    '[COURSE DATA]',
    ...pointLines,
    '[END COURSE DATA]',
    '[COURSE TEXT]',
    ...cueLines,
    '[END COURSE TEXT]',
    '',
  ].join('\r\n');
}
