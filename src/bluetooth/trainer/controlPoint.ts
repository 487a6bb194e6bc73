import type { Clock } from '@/domain/clock';
import type { BleConnection } from '../bleClient';
import { CHARACTERISTICS } from '../gatt/characteristics';
import { decodeControlResponse, type ResultCode } from '../gatt/fitnessMachine';
import { raceWithTimeout } from '../timers';

/** Includes the time that a write waits behind other GATT operations. */
const WRITE_TIMEOUT_MS = 10_000;
const INDICATION_TIMEOUT_MS = 3000;
/** Applies from a connection's first late indication. */
const EXTENDED_INDICATION_TIMEOUT_MS = 10_000;

/** `no_response`: the write failed or no indication arrived in time. */
export type ProcedureResult = ResultCode | 'no_response';

/**
 * Returns a function that runs one control-point procedure. It writes synchronously and resolves
 * at the indication. The caller must await each procedure before it starts the next.
 */
export function openControlPoint(
  connection: BleConnection,
  closeConnection: () => void,
  clock: Clock,
) {
  let expectedResponse: { opcode?: number; resolve: (resultCode: ResultCode) => void } | undefined;
  let timedOutOpcode: number | undefined;
  let indicationTimeoutMs = INDICATION_TIMEOUT_MS;
  let hasSubscriptionFailed = false;

  function handleIndication(bytes: Uint8Array) {
    const response = decodeControlResponse(bytes);
    if (!response) return;
    const { opcode, resultCode } = response;
    if (opcode === timedOutOpcode) indicationTimeoutMs = EXTENDED_INDICATION_TIMEOUT_MS;
    if (opcode === expectedResponse?.opcode) expectedResponse?.resolve(resultCode);
  }

  function enableIndications() {
    hasSubscriptionFailed = false;
    connection.subscribe(CHARACTERISTICS.controlPoint, handleIndication, () => {
      hasSubscriptionFailed = true;
    });
  }

  /** Resolves to whether the trainer accepted the write. */
  async function writeRequest(request: Uint8Array): Promise<boolean> {
    const writeResult = connection.write(CHARACTERISTICS.controlPoint, request).then(
      () => true,
      () => false,
    );
    const isWritten = await raceWithTimeout(clock, writeResult, WRITE_TIMEOUT_MS);
    // A GATT operation that never settles blocks every later one, until a reconnection.
    if (isWritten === undefined) closeConnection();
    return isWritten ?? false;
  }

  enableIndications();
  return async (request: Uint8Array): Promise<ProcedureResult> => {
    const [opcode] = request;
    if (hasSubscriptionFailed) enableIndications();
    // The indication can arrive before the write response.
    const indication = new Promise<ResultCode>((resolve) => {
      expectedResponse = { opcode, resolve };
    });
    if (!(await writeRequest(request))) return 'no_response';
    timedOutOpcode = undefined;
    const resultCode = await raceWithTimeout(clock, indication, indicationTimeoutMs);
    if (!resultCode) timedOutOpcode = opcode;
    return resultCode ?? 'no_response';
  };
}
