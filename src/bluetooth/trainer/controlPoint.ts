import type { Clock } from '@/domain/clock';
import type { BleConnection } from '../bleClient';
import { CHARACTERISTICS } from '../gatt/characteristics';
import { decodeControlResponse, type ResultCode } from '../gatt/fitnessMachine';

const PROCEDURE_TIMEOUT_MS = 3000;

/** `no_response`: the write failed or no indication arrived in time. */
export type ProcedureResult = ResultCode | 'no_response';

/**
 * Returns a function that runs one control-point procedure. It writes synchronously and resolves
 * at the indication. The caller must await each procedure before it starts the next.
 */
export function openControlPoint(connection: BleConnection, clock: Clock) {
  let expectedResponse: { opcode?: number; resolve: (resultCode: ResultCode) => void } | undefined;
  let hasSubscriptionFailed = false;

  function handleIndication(bytes: Uint8Array) {
    const response = decodeControlResponse(bytes);
    if (response && response.opcode === expectedResponse?.opcode) {
      expectedResponse?.resolve(response.resultCode);
    }
  }

  function enableIndications() {
    hasSubscriptionFailed = false;
    connection.subscribe(CHARACTERISTICS.controlPoint, handleIndication, () => {
      hasSubscriptionFailed = true;
    });
  }

  async function sendRequest(request: Uint8Array): Promise<ResultCode> {
    if (hasSubscriptionFailed) enableIndications();
    // The indication can arrive before the write response.
    const indication = new Promise<ResultCode>((resolve) => {
      expectedResponse = { opcode: request[0], resolve };
    });
    await connection.write(CHARACTERISTICS.controlPoint, request);
    return indication;
  }

  enableIndications();
  return (request: Uint8Array) =>
    new Promise<ProcedureResult>((resolve) => {
      const reportNoResponse = () => resolve('no_response');
      const response = sendRequest(request);
      const cancelTimeout = clock.scheduleTimeout(reportNoResponse, PROCEDURE_TIMEOUT_MS);
      void response.then(resolve, reportNoResponse).finally(cancelTimeout);
    });
}
