import { getZoneIndex, ZONE_NAMES } from '../workout/zones';

const ROLLING_WINDOW_SEC = 30;
const HIGH_INTENSITY_PCT = 95;

export interface PowerMetrics {
  /** The number of seconds that have a power reading. */
  powerSec: number;
  avgPowerW: number | null;
  /** Null until one 30-second window is complete, like `intensityFactor` and `tss`. */
  npW: number | null;
  intensityFactor: number | null;
  tss: number | null;
  workKj: number | null;
  timeInZoneSec: number[];
  highIntensitySec: number;
}

interface PowerAccumulator {
  /** Adds one second. Null is dropped, which joins its neighbours; zero counts. */
  addPower: (powerW: number | null) => void;
  getMetrics: () => PowerMetrics;
}

/** Both operations take constant time, so a ride in progress and a stored ride share this code. */
export function createPowerAccumulator(ftpW: number): PowerAccumulator {
  const windowPowersW = new Float64Array(ROLLING_WINDOW_SEC);
  const timeInZoneSec = ZONE_NAMES.map(() => 0);
  const totals = { powerSec: 0, workJ: 0, windowWorkJ: 0, fourthPowerSum: 0, highIntensitySec: 0 };

  return {
    addPower(powerW) {
      if (powerW === null) return;
      const windowIndex = totals.powerSec % ROLLING_WINDOW_SEC;
      totals.windowWorkJ += powerW - windowPowersW[windowIndex]!;
      windowPowersW[windowIndex] = powerW;
      totals.powerSec += 1;
      totals.workJ += powerW;
      timeInZoneSec[getZoneIndex((powerW * 100) / ftpW)]! += 1;
      if (totals.powerSec < ROLLING_WINDOW_SEC) return;

      const rollingPowerW = totals.windowWorkJ / ROLLING_WINDOW_SEC;
      const squaredPower = rollingPowerW * rollingPowerW;
      totals.fourthPowerSum += squaredPower * squaredPower;
      if (rollingPowerW * 100 >= ftpW * HIGH_INTENSITY_PCT) totals.highIntensitySec += 1;
    },

    getMetrics() {
      const { powerSec, workJ, fourthPowerSum, highIntensitySec } = totals;
      const windowCount = powerSec - ROLLING_WINDOW_SEC + 1;
      const npW = windowCount > 0 ? Math.sqrt(Math.sqrt(fourthPowerSum / windowCount)) : null;
      return {
        powerSec,
        avgPowerW: powerSec > 0 ? Math.round(workJ / powerSec) : null,
        npW: npW === null ? null : Math.round(npW),
        intensityFactor: npW === null ? null : npW / ftpW,
        tss: npW === null ? null : (powerSec / 3600) * (npW / ftpW) ** 2 * 100,
        workKj: powerSec > 0 ? Math.round(workJ / 1000) : null,
        timeInZoneSec: [...timeInZoneSec],
        highIntensitySec,
      };
    },
  };
}
