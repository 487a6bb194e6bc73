import type { Clock } from '@/domain/clock';
import type { Measurement } from '@/domain/player/sensorReading';
import type { TrainerMode } from '@/domain/player/trainerMode';
import type { BleConnection } from '../bleClient';
import type { ErgStatus } from '../deviceManager';
import { CHARACTERISTICS } from '../gatt/characteristics';
import { decodeMachineStatus, OPCODES } from '../gatt/fitnessMachine';
import { waitForDelay } from '../timers';
import { createCommandSelector, type Command, type TrainerFeatures } from './commandSelector';
import { openControlPoint, type ProcedureResult } from './controlPoint';
import { createErgMonitor } from './ergMonitor';
import { createFailureTracker } from './failureTracker';

const RESEND_INTERVAL_MS = 10_000;
/** Trainers with these names accept targets only after a Reset. */
const RESET_REQUIRED_PATTERN = /^(HAMMER|ICSE)/i;

/** `unconfirmed`: control may be lost, although the trainer has not reported that. */
type ControlState = 'granted' | 'unconfirmed' | 'not_granted';

interface TrainerControllerOptions {
  connection: BleConnection;
  /** Aborts when `connection` ends. */
  signal: AbortSignal;
  closeConnection: () => void;
  clock: Clock;
  deviceName: string;
  features: TrainerFeatures;
  /** Null until a ride requests a mode. */
  getMode: () => TrainerMode | null;
  isRideActive: () => boolean;
  onStatus: (ergStatus: ErgStatus) => void;
}

export interface TrainerController {
  /** Drives the trainer to `getMode()`, and resolves when no procedure is left to run. */
  applyMode: () => Promise<void>;
  /** Takes the trainer's own readings, to check that it follows its target. */
  checkMeasurement: (measurement: Measurement, timestampMs: number) => void;
}

/**
 * Controls a trainer for the duration of one connection. There is no command queue: a single loop
 * compares the requested mode with the last acknowledged command, so the newest request wins.
 */
export function createTrainerController(options: TrainerControllerOptions): TrainerController {
  const { connection, signal, clock, getMode } = options;
  const runProcedure = openControlPoint(connection, options.closeConnection, clock);
  const commands = createCommandSelector(options.features);
  const failures = createFailureTracker(clock);
  const monitor = createErgMonitor();

  let needsReset = RESET_REQUIRED_PATTERN.test(options.deviceName);
  let controlState: ControlState = 'not_granted';
  let wasControlGranted = false;
  /** Null when the next command must be sent even if it is unchanged. */
  let sentCommand: (Command & { modeKind: TrainerMode['kind'] }) | null = null;
  let commandFailureCount = 0;
  let isLoopRunning = false;
  let loopCompletion = Promise.resolve();
  let cancelResend: (() => void) | undefined;

  function getErgStatus(): ErgStatus {
    if (!commands.supportsErg()) return 'unsupported';
    const controlledStatus = monitor.getCompliance() === 'ignored' ? 'ignored' : 'ready';
    return failures.getProblem() ?? (wasControlGranted ? controlledStatus : 'pending');
  }

  function publishStatus() {
    if (!signal.aborted) options.onStatus(getErgStatus());
  }

  function markControlUnconfirmed() {
    if (controlState === 'granted') controlState = 'unconfirmed';
  }

  async function waitForRetry(result: ProcedureResult) {
    const delayMs = failures.recordFailure(result);
    publishStatus();
    await waitForDelay(clock, delayMs, signal);
  }

  async function acquireControl() {
    const result = await runProcedure(Uint8Array.of(OPCODES.requestControl));
    // A trainer without the Request Control procedure has no permission to grant.
    const isGranted = result === 'success' || result === 'unsupported';
    // A trainer may refuse a client that already has control, so the next command is the test.
    if (!isGranted && controlState !== 'unconfirmed') return waitForRetry(result);
    if (needsReset) {
      needsReset = false;
      // Reset revokes control, so the loop requests it again.
      await runProcedure(Uint8Array.of(OPCODES.reset));
      return;
    }
    if (!wasControlGranted) failures.recordSuccess();
    wasControlGranted = true;
    if (result === 'no_response') {
      // No procedure is answered, so the earlier timeouts do not count against their command.
      commandFailureCount = 0;
    } else {
      // A trainer that has already started answers `failed`, so the result is irrelevant.
      await runProcedure(Uint8Array.of(OPCODES.start));
    }
    // This is last, so that a status that the handshake itself causes does not restart it.
    controlState = 'granted';
    sentCommand = null;
  }

  function resendTarget() {
    commands.resetPowerRange();
    sentCommand = null;
    void applyMode();
  }

  async function sendCommand(command: Command, modeKind: TrainerMode['kind']) {
    cancelResend?.();
    if (modeKind === 'erg') cancelResend = clock.scheduleTimeout(resendTarget, RESEND_INTERVAL_MS);
    sentCommand = { ...command, modeKind };
    const result = await runProcedure(command.request);
    if (result !== 'success') return recoverFromFailure(command, result);
    commandFailureCount = 0;
    failures.recordSuccess();
  }

  async function recoverFromFailure(command: Command, result: ProcedureResult) {
    // The trainer may apply a command whose indication is lost, so its state is unknown.
    sentCommand = null;
    commandFailureCount += 1;
    if (commands.excludeIfRejected(command, result, commandFailureCount)) {
      // Another method gets its own retry; the search for a valid target needs none.
      if (command.method !== 'power' || !commands.supportsErg()) commandFailureCount = 0;
      return;
    }
    // A repeated failure of any kind may be a loss of control that was not announced.
    if (commandFailureCount > 1) markControlUnconfirmed();
    if (result === 'not_permitted') {
      controlState = 'not_granted';
      commandFailureCount = 0;
    }
    await waitForRetry(result);
  }

  /** Returns null when the trainer has acknowledged the requested mode. */
  function startNextProcedure(): Promise<void> | null {
    if (signal.aborted) return null;
    if (controlState !== 'granted') return acquireControl();
    const mode = getMode();
    if (sentCommand?.modeKind !== mode?.kind) sentCommand = null;
    const command = mode && commands.selectCommand(mode);
    if (!command || (sentCommand && sentCommand.targetPowerW === command.targetPowerW)) return null;
    return sendCommand(command, mode.kind);
  }

  async function runLoop() {
    isLoopRunning = true;
    for (let procedure = startNextProcedure(); procedure; procedure = startNextProcedure()) {
      publishStatus();
      await procedure;
    }
    isLoopRunning = false;
    failures.recordSuccess();
    publishStatus();
  }

  function applyMode() {
    if (!isLoopRunning) loopCompletion = runLoop();
    return loopCompletion;
  }

  signal.addEventListener('abort', () => cancelResend?.());
  connection.subscribe(CHARACTERISTICS.machineStatus, (bytes) => {
    const event = decodeMachineStatus(bytes);
    if (event === 'stopped') markControlUnconfirmed();
    if (event !== 'control_lost') return;
    controlState = 'not_granted';
    // Outside a ride, the app that took control keeps it.
    if (options.isRideActive()) void applyMode();
  });

  return {
    applyMode,
    checkMeasurement(measurement, timestampMs) {
      const mode = getMode();
      const isErgActive = controlState === 'granted' && mode?.kind === 'erg';
      const targetPowerW = isErgActive ? commands.selectCommand(mode)?.targetPowerW : undefined;
      const previousCompliance = monitor.getCompliance();
      if (options.isRideActive()) monitor.addMeasurement(measurement, targetPowerW, timestampMs);
      else monitor.resetCompliance();
      if (monitor.getCompliance() === previousCompliance) return;
      if (monitor.getCompliance() !== 'suspect') return publishStatus();
      // Some trainers go on acknowledging targets after they lose control.
      markControlUnconfirmed();
      void applyMode();
    },
  };
}
