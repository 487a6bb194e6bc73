import type { BleConnection, Characteristic, ConnectOptions } from '../bleClient';
import { expandUuid } from '../gatt/characteristics';

const copyBytes = (view: DataView) =>
  new Uint8Array(view.buffer, view.byteOffset, view.byteLength).slice();

export function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof Error && error.name === 'NotFoundError')) throw error;
}

/**
 * Browsers reject overlapping GATT operations. Unlike a mutex, this queue starts an operation
 * synchronously when it is idle, so that a target is written before React renders it.
 */
function createOperationQueue() {
  let pendingCount = 0;
  let lastCompletion = Promise.resolve();
  const finishOperation = () => void (pendingCount -= 1);
  return <T>(runOperation: () => Promise<T>): Promise<T> => {
    const result = pendingCount === 0 ? runOperation() : lastCompletion.then(runOperation);
    pendingCount += 1;
    lastCompletion = result.then(finishOperation, finishOperation);
    return result;
  };
}

async function discoverCharacteristics(
  server: BluetoothRemoteGATTServer,
  characteristics: readonly Characteristic[],
) {
  const services = new Map<number, BluetoothRemoteGATTService | undefined>();
  const discovered = new Map<number, BluetoothRemoteGATTCharacteristic>();
  for (const { serviceUuid, uuid } of characteristics) {
    if (!services.has(serviceUuid)) {
      services.set(
        serviceUuid,
        await server.getPrimaryService(expandUuid(serviceUuid)).catch(ignoreNotFound),
      );
    }
    const remote = await services
      .get(serviceUuid)
      ?.getCharacteristic(expandUuid(uuid))
      .catch(ignoreNotFound);
    if (remote) discovered.set(uuid, remote);
  }
  return discovered;
}

export async function openWebConnection(
  device: BluetoothDevice,
  { characteristics, signal, onDisconnect }: ConnectOptions,
): Promise<BleConnection> {
  const { gatt } = device;
  if (!gatt) throw new Error(`the page has no permission for the GATT server of ${device.id}`);
  const lifetime = new AbortController();
  const listenerOptions = { signal: lifetime.signal };
  const enqueueOperation = createOperationQueue();

  const closeConnection = () => {
    // `gatt` outlives this connection, so a late call would close a newer one.
    if (lifetime.signal.aborted) return;
    lifetime.abort();
    gatt.disconnect();
  };

  function handleDisconnection() {
    lifetime.abort();
    onDisconnect();
  }

  signal.addEventListener('abort', closeConnection);
  const discovered = await gatt
    .connect()
    .then((server) => discoverCharacteristics(server, characteristics))
    .catch((error: unknown) => {
      closeConnection();
      throw error;
    });
  lifetime.signal.throwIfAborted();
  device.addEventListener('gattserverdisconnected', handleDisconnection, listenerOptions);

  function runOperation<T>(
    { uuid }: Characteristic,
    run: (remote: BluetoothRemoteGATTCharacteristic) => Promise<T>,
  ) {
    return enqueueOperation(async () => {
      lifetime.signal.throwIfAborted();
      const remote = discovered.get(uuid);
      if (!remote) throw new Error(`${device.id} has no characteristic ${expandUuid(uuid)}`);
      return run(remote);
    });
  }

  return {
    hasCharacteristic: ({ uuid }) => discovered.has(uuid),
    read: (characteristic) =>
      runOperation(characteristic, (remote) => remote.readValue().then(copyBytes)),
    write: (characteristic, bytes) =>
      runOperation(characteristic, (remote) => remote.writeValueWithResponse(bytes.slice())),
    subscribe(characteristic, onValue, onError) {
      function handleChange({ target }: Event) {
        const { value } = target as BluetoothRemoteGATTCharacteristic;
        if (value) onValue(copyBytes(value));
      }
      runOperation(characteristic, (remote) => {
        remote.addEventListener('characteristicvaluechanged', handleChange, listenerOptions);
        return remote.startNotifications().catch((error: unknown) => {
          remote.removeEventListener('characteristicvaluechanged', handleChange);
          throw error;
        });
      }).catch(() => {
        if (!lifetime.signal.aborted) onError?.();
      });
    },
    readRssi: () => Promise.resolve(null),
  };
}
