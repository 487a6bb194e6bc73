import type { Measurement } from '@/domain/player/sensorReading';

const MIN_TOLERANCE_W = 25;
const TOLERANCE_RATIO = 0.15;
/** Below this cadence a working trainer may lack the torque to reach its target. */
const MIN_CADENCE = 60;
const MAX_SAMPLE_INTERVAL_MS = 2000;
/** Time on target cancels this multiple of time off target, so the lag after steps never adds up. */
const RECOVERY_RATE = 3;
const SUSPECT_THRESHOLD_MS = 15_000;
const IGNORED_THRESHOLD_MS = 30_000;

type ErgCompliance = 'following' | 'suspect' | 'ignored';

/** Detects a trainer whose power does not follow the targets that it acknowledges. */
export function createErgMonitor() {
  let compliance: ErgCompliance = 'following';
  let offTargetMs = 0;
  let previousTimestampMs = -Infinity;
  let cadence: number | undefined;

  function setOffTargetTime(durationMs: number) {
    offTargetMs = Math.min(IGNORED_THRESHOLD_MS, Math.max(0, durationMs));
    if (offTargetMs === 0) compliance = 'following';
    else if (offTargetMs === IGNORED_THRESHOLD_MS || compliance === 'ignored')
      compliance = 'ignored';
    else if (offTargetMs >= SUSPECT_THRESHOLD_MS) compliance = 'suspect';
  }

  return {
    getCompliance: () => compliance,
    resetCompliance: () => setOffTargetTime(0),
    addMeasurement(
      measurement: Measurement,
      targetPowerW: number | undefined,
      timestampMs: number,
    ) {
      const { powerW } = measurement;
      cadence = measurement.cadence ?? cadence;
      // Some trainers report a cadence of 0 under load; only a non-zero cadence is evidence.
      const isCadenceLow = !!cadence && cadence < MIN_CADENCE;
      if (!powerW || targetPowerW === undefined || isCadenceLow) return;

      const intervalMs = Math.min(MAX_SAMPLE_INTERVAL_MS, timestampMs - previousTimestampMs);
      previousTimestampMs = timestampMs;
      const toleranceW = Math.max(MIN_TOLERANCE_W, targetPowerW * TOLERANCE_RATIO);
      const isOffTarget = Math.abs(powerW - targetPowerW) > toleranceW;
      setOffTargetTime(offTargetMs + intervalMs * (isOffTarget ? 1 : -RECOVERY_RATE));
    },
  };
}
