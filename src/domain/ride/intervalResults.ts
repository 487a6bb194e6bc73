import type { LapResult } from './ride';

/** A visit that was left sooner was a mis-tap, or on the way to another segment. */
const MIN_ATTEMPT_SEC = 5;

/** A trainer needs up to ten seconds to reach a target, which weighs on a short interval. */
const SHORT_INTERVAL_SEC = 60;
const TARGET_TOLERANCES_PCT = { long: 5, short: 15 };

type AverageField = 'avgTargetPowerW' | 'avgPowerW' | 'avgHr' | 'avgCadence';

/** One attempt at a work segment. */
export interface IntervalResult extends Pick<LapResult, AverageField | 'startT'> {
  label: string;
  plannedSec: number;
  riddenSec: number;
  cadenceTarget: number | null;
}

/** Returns null for an interval without power or without a target. */
export function compareWithTarget({ avgPowerW, avgTargetPowerW, plannedSec }: IntervalResult) {
  if (avgPowerW === null || !avgTargetPowerW) return null;
  const deviationPct = Math.round((100 * avgPowerW) / avgTargetPowerW - 100);
  const tolerancePct = TARGET_TOLERANCES_PCT[plannedSec < SHORT_INTERVAL_SEC ? 'short' : 'long'];
  return { deviationPct, isOnTarget: Math.abs(deviationPct) <= tolerancePct };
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
      avgCadence: averageLaps(attempt, 'avgCadence'),
      cadenceTarget: attempt[0].segment.cadenceTarget,
    }))
    .filter(({ plannedSec, riddenSec }) => riddenSec >= Math.min(plannedSec, MIN_ATTEMPT_SEC));
}
