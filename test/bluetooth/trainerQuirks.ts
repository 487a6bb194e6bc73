import type { PowerRange } from '@/bluetooth/deviceManager';

/** How a `FakeTrainer` departs from a well-behaved one. All but the read-only fields can change. */
export interface TrainerQuirks {
  readonly name: string;
  /** The target-setting bits of the Feature value; null omits the characteristic. */
  readonly targetFeatures: number | null;
  /** Null omits the Power Range characteristic. */
  readonly powerRange: PowerRange | null;
  /** Also exposes the Cycling Power and the Speed and Cadence services. */
  readonly hasSensorServices: boolean;
  /** Targets outside this range, or by default outside `powerRange`, are invalid parameters. */
  acceptedPowerRange: PowerRange | null;
  /** A target that is not a multiple of this is an invalid parameter. */
  readonly powerIncrementW: number;
  unsupportedOpcodes: number[];
  /** Accepted as writes, but neither run nor answered. */
  unansweredOpcodes: number[];
  resistanceByteCount: 1 | 2;
  indicationDelayMs: number;
  /** Replaces `indicationDelayMs` for Request Control. */
  controlGrantDelayMs: number | null;
  sendsIndications: boolean;
  refusesControl: boolean;
  /** Answers `failed` to Request Control from the client that has control. */
  refusesRepeatedControl: boolean;
  /** Sends the control-lost status also to the client to which it grants control. */
  broadcastsControlLoss: boolean;
  /** Acknowledges targets without applying them. */
  ignoresTargets: boolean;
  /** Without control, acknowledges commands in place of refusing them. */
  acknowledgesWithoutControl: boolean;
  /** Ignores targets until it has received Reset. */
  requiresReset: boolean;
  /** Sends zeros before Start and after Stop. */
  requiresStart: boolean;
  /** Sends power and cadence in a More Data frame, and speed in another. */
  splitsFrames: boolean;
}

export const DEFAULT_TRAINER_QUIRKS: TrainerQuirks = {
  name: 'Simulated Trainer',
  targetFeatures: 0x200c,
  powerRange: { minW: 0, maxW: 2000 },
  hasSensorServices: false,
  acceptedPowerRange: null,
  powerIncrementW: 1,
  unsupportedOpcodes: [],
  unansweredOpcodes: [],
  resistanceByteCount: 2,
  indicationDelayMs: 60,
  controlGrantDelayMs: null,
  sendsIndications: true,
  refusesControl: false,
  refusesRepeatedControl: false,
  broadcastsControlLoss: false,
  ignoresTargets: false,
  acknowledgesWithoutControl: false,
  requiresReset: false,
  requiresStart: false,
  splitsFrames: false,
};
