import type { LapResult } from './ride';

/** A visit that was left sooner was a mis-tap, or on the way to another segment. */
const MIN_ATTEMPT_SEC = 5;

type AverageField = 'avgTargetPowerW' | 'avgPowerW' | 'avgHr';

/** One attempt at a work segment. */
export interface IntervalResult extends Pick<LapResult, AverageField | 'startT'> {
  label: string;
  plannedSec: number;
  riddenSec: number;
}

/** After an undone skip, a lap plays exactly the rest of the earlier lap's segment. */
function isContinuation(earlierLap: LapResult, { segment }: LapResult): boolean {
  return segment.durationSec === earlierLap.segment.durationSec - earlierLap.durationSec;
}

function sumLapDurations(laps: LapResult[]): number {
  return laps.reduce((sum, { durationSec }) => sum + durationSec, 0);
}

function averageLaps(laps: LapResult[], field: AverageField): number | null {
  const measuredSec = sumLapDurations(laps.filter((lap) => lap[field] !== null));
  const weightedSum = laps.reduce((sum, lap) => sum + (lap[field] ?? 0) * lap.durationSec, 0);
  return measuredSec > 0 ? Math.round(weightedSum / measuredSec) : null;
}

export function listIntervalResults(laps: readonly LapResult[]): IntervalResult[] {
  const attempts: [LapResult, ...LapResult[]][] = [];
  const latestAttemptsByIndex = new Map<number, LapResult[]>();
  for (const lap of laps.filter(({ segment }) => segment.role === 'work')) {
    const latestAttempt = latestAttemptsByIndex.get(lap.segment.index);
    if (latestAttempt && isContinuation(latestAttempt.at(-1)!, lap)) {
      latestAttempt.push(lap);
    } else {
      attempts.push([lap]);
      latestAttemptsByIndex.set(lap.segment.index, attempts.at(-1)!);
    }
  }
  return attempts
    .map((attempt) => ({
      label: attempt[0].segment.label,
      startT: attempt[0].startT,
      plannedSec: attempt[0].segment.durationSec,
      riddenSec: sumLapDurations(attempt),
      avgTargetPowerW: averageLaps(attempt, 'avgTargetPowerW'),
      avgPowerW: averageLaps(attempt, 'avgPowerW'),
      avgHr: averageLaps(attempt, 'avgHr'),
    }))
    .filter(({ plannedSec, riddenSec }) => riddenSec >= Math.min(plannedSec, MIN_ATTEMPT_SEC));
}
