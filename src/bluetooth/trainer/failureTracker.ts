import type { Clock } from '@/domain/clock';
import type { ErgProblem } from '../deviceManager';
import type { ProcedureResult } from './controlPoint';

const FIRST_RETRY_DELAY_MS = 250;
const RETRY_DELAY_MS = 1000;
const PROBLEM_RETRY_DELAY_MS = 5000;
/** Procedures must fail for this long before the rider is told. */
const PROBLEM_THRESHOLD_MS = 10_000;

/** Tracks consecutive failed procedures, and derives the back-off and the reported problem. */
export function createFailureTracker(clock: Clock) {
  let failureCount = 0;
  let firstFailureMs = 0;
  let problem: ErgProblem | null = null;

  return {
    getProblem: () => problem,
    recordSuccess() {
      failureCount = 0;
      problem = null;
    },
    /** Returns the delay before the next procedure. */
    recordFailure(result: ProcedureResult): number {
      failureCount += 1;
      if (failureCount === 1) {
        firstFailureMs = clock.getMonotonicMs();
        return FIRST_RETRY_DELAY_MS;
      }
      if (clock.getMonotonicMs() - firstFailureMs < PROBLEM_THRESHOLD_MS) return RETRY_DELAY_MS;
      problem = result === 'no_response' ? 'unresponsive' : 'refused';
      return PROBLEM_RETRY_DELAY_MS;
    },
  };
}
