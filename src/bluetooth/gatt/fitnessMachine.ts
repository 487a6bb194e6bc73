import type { PowerRange } from '../deviceManager';
import { createFieldReader, encodeFields, hasBit } from './fields';

export const OPCODES = {
  requestControl: 0x00,
  reset: 0x01,
  targetResistance: 0x04,
  targetPower: 0x05,
  start: 0x07,
  simulation: 0x11,
  response: 0x80,
} as const;

export type ResultCode =
  'success' | 'unsupported' | 'invalid_parameter' | 'failed' | 'not_permitted';

const RESULT_CODES: Record<number, ResultCode> = {
  0x01: 'success',
  0x02: 'unsupported',
  0x03: 'invalid_parameter',
  0x04: 'failed',
  0x05: 'not_permitted',
};

type MachineEvent = 'control_lost' | 'stopped';

const MACHINE_EVENTS: Record<number, MachineEvent> = {
  0x01: 'control_lost', // Reset
  0x02: 'stopped', // Stopped or paused on the machine
  0x03: 'stopped', // Safety key
  0xff: 'control_lost',
};

export interface TargetSupport {
  supportsResistance: boolean;
  supportsPower: boolean;
  supportsSimulation: boolean;
}

export interface PowerLimits {
  /** Null for a truncated or empty range. */
  powerRange: PowerRange | null;
  powerIncrementW: number;
}

export function encodeTargetPower(targetPowerW: number): Uint8Array {
  return encodeFields(['u8', OPCODES.targetPower], ['s16', targetPowerW]);
}

/** `level` is in units of 0.1. Trainers disagree on the width of the parameter. */
export function encodeTargetResistance(level: number, type: 's16' | 'u8'): Uint8Array {
  return encodeFields(['u8', OPCODES.targetResistance], [type, level]);
}

/** Encodes a simulation with no wind and no grade. */
export function encodeLevelRoad(
  rollingCoefficient: number,
  windCoefficientKgM: number,
): Uint8Array {
  return encodeFields(
    ['u8', OPCODES.simulation],
    ['s16', 0],
    ['s16', 0],
    ['u8', rollingCoefficient * 10_000],
    ['u8', windCoefficientKgM * 100],
  );
}

/** A reserved result value counts as `failed`. */
export function decodeControlResponse([prefix, opcode, result]: Uint8Array) {
  if (prefix !== OPCODES.response || result === undefined) return null;
  return { opcode, resultCode: RESULT_CODES[result] ?? 'failed' };
}

/** Returns null for a status that does not affect control. */
export function decodeMachineStatus([opcode = 0]: Uint8Array): MachineEvent | null {
  return MACHINE_EVENTS[opcode] ?? null;
}

/** Without a complete value every procedure counts as supported, until the trainer rejects it. */
export function decodeTargetSupport(bytes: Uint8Array): TargetSupport {
  const readField = createFieldReader(bytes);
  readField('u32'); // Data features
  const targetFlags = readField('u32') ?? 0xffffffff;
  return {
    supportsResistance: hasBit(targetFlags, 2),
    supportsPower: hasBit(targetFlags, 3),
    supportsSimulation: hasBit(targetFlags, 13),
  };
}

export function decodePowerLimits(bytes: Uint8Array): PowerLimits {
  const readField = createFieldReader(bytes);
  const minW = Math.max(0, readField('s16') ?? 0);
  const maxW = readField('s16') ?? 0;
  return {
    powerRange: maxW > minW ? { minW, maxW } : null,
    powerIncrementW: readField('u16') || 1,
  };
}

/** The result is in units of 0.1. */
export function decodeMinResistance(bytes: Uint8Array): number {
  return Math.max(0, createFieldReader(bytes)('s16') ?? 0);
}
