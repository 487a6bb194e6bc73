import type { TrainerMode } from '@/domain/player/trainerMode';
import { MAX_READINGS } from '@/domain/ride/ride';
import type { PowerRange } from '../deviceManager';
import {
  encodeLevelRoad,
  encodeTargetPower,
  encodeTargetResistance,
  type PowerLimits,
  type TargetSupport,
} from '../gatt/fitnessMachine';
import type { ProcedureResult } from './controlPoint';

export interface TrainerFeatures extends TargetSupport, PowerLimits {
  /** In units of 0.1. */
  minResistance: number;
}

type Method = 'power' | 'simulation' | 'resistance_s16' | 'resistance_u8';

export interface Command {
  method: Method;
  request: Uint8Array;
  /** The clamped target of a `power` command. */
  targetPowerW?: number;
}

// FTMS has no procedure that leaves ERG. A target of 0 W is last, because it leaves ERG active.
const RELEASE_METHODS: Method[] = ['simulation', 'resistance_s16', 'resistance_u8', 'power'];
// Without ERG, a flat road lets the rider reach the targets with the gears.
const ERG_METHODS: Method[] = ['power', 'simulation'];

type FailureCounts = Partial<Record<ProcedureResult, number>>;
/** The number of consecutive failures at which each result rules a command out. */
const TARGET_POWER_COUNTS: FailureCounts = { unsupported: 1, invalid_parameter: 2 };
/** For a method with a fallback. A third attempt follows a handshake that the trainer answered. */
const FALLBACK_COUNTS: FailureCounts = {
  unsupported: 1,
  invalid_parameter: 1,
  failed: 2,
  no_response: 3,
};

const FLAT_ROAD_REQUEST = encodeLevelRoad(0.004, 0.51);
const NO_LOAD_REQUEST = encodeLevelRoad(0, 0);

const DEFAULT_RANGE: PowerRange = { minW: 0, maxW: MAX_READINGS.powerW };
/** A target that is within the range of every trainer. */
const UNIVERSAL_TARGET_W = 100;
const MIN_POWER_STEP_W = 25;
const MAX_POWER_STEP_W = 50;

/** Returns `range` without `rejectedW`, or null when the range cannot explain the rejection. */
function narrowPowerRange(range: PowerRange, rejectedW: number): PowerRange | null {
  if (rejectedW === UNIVERSAL_TARGET_W) return null;
  const narrowedRange =
    rejectedW > UNIVERSAL_TARGET_W
      ? { ...range, maxW: (Math.ceil(rejectedW / MAX_POWER_STEP_W) - 1) * MAX_POWER_STEP_W }
      : { ...range, minW: (Math.floor(rejectedW / MIN_POWER_STEP_W) + 1) * MIN_POWER_STEP_W };
  return narrowedRange.minW <= narrowedRange.maxW ? narrowedRange : null;
}

/** Maps modes to commands, and learns from the rejections of one connection. */
export function createCommandSelector(features: TrainerFeatures) {
  const reportedRange = features.powerRange ?? DEFAULT_RANGE;
  let acceptedRange = reportedRange;
  // The reported increment applies only once the trainer rejects a finer target.
  let incrementW = 1;
  const isMethodAvailable: Record<Method, boolean> = {
    power: features.supportsPower,
    simulation: features.supportsSimulation,
    resistance_s16: features.supportsResistance,
    resistance_u8: features.supportsResistance,
  };

  function buildCommand(method: Method, mode: TrainerMode): Command {
    switch (method) {
      case 'simulation':
        return { method, request: mode.kind === 'released' ? NO_LOAD_REQUEST : FLAT_ROAD_REQUEST };
      case 'resistance_s16':
        return { method, request: encodeTargetResistance(features.minResistance, 's16') };
      case 'resistance_u8':
        return { method, request: encodeTargetResistance(features.minResistance, 'u8') };
      case 'power': {
        const { minW, maxW } = acceptedRange;
        const requestedW = mode.kind === 'erg' ? mode.targetPowerW : 0;
        const roundedW = Math.round(requestedW / incrementW) * incrementW;
        const targetPowerW = Math.min(maxW, Math.max(minW, roundedW));
        return { method, request: encodeTargetPower(targetPowerW), targetPowerW };
      }
    }
  }

  /** Returns whether the increment or an unreported limit explains why `rejectedW` is invalid. */
  function excludeTarget(rejectedW: number): boolean {
    if (incrementW === 1 && rejectedW % features.powerIncrementW !== 0) {
      incrementW = features.powerIncrementW;
      return true;
    }
    const narrowedRange = narrowPowerRange(acceptedRange, rejectedW);
    acceptedRange = narrowedRange ?? acceptedRange;
    return narrowedRange !== null;
  }

  return {
    supportsErg: () => isMethodAvailable.power,
    /** Drops the learned limits, so that a transient rejection does not cap the rest of a ride. */
    resetPowerRange() {
      acceptedRange = reportedRange;
    },
    /** Returns null when the trainer has no procedure for `mode`. */
    selectCommand(mode: TrainerMode): Command | null {
      const methods = mode.kind === 'erg' ? ERG_METHODS : RELEASE_METHODS;
      const method = methods.find((candidate) => isMethodAvailable[candidate]);
      return method ? buildCommand(method, mode) : null;
    },
    /** Returns whether the failure rules `command` out, so that another is selected from now on. */
    excludeIfRejected(
      { method, targetPowerW }: Command,
      result: ProcedureResult,
      failureCount: number,
    ) {
      const maxFailureCounts = method === 'power' ? TARGET_POWER_COUNTS : FALLBACK_COUNTS;
      if (failureCount < (maxFailureCounts[result] ?? Infinity)) return false;
      isMethodAvailable[method] =
        result === 'invalid_parameter' && targetPowerW !== undefined && excludeTarget(targetPowerW);
      return true;
    },
  };
}
