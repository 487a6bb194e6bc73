import type { FakePeripheral, GattSession } from './fakePeripheral';

const BASE_UUID_PATTERN = /^0000([\da-f]{4})-0000-1000-8000-00805f9b34fb$/;

export function shortenUuid(uuid: string): number {
  const digits = BASE_UUID_PATTERN.exec(uuid)?.[1];
  if (!digits) throw new TypeError(`uuid must be a lower-case 128-bit UUID, received "${uuid}"`);
  return parseInt(digits, 16);
}

const createNetworkError = (message: string) => new DOMException(message, 'NetworkError');
const createNotFoundError = (message: string) => new DOMException(message, 'NotFoundError');

/** The view starts inside its buffer, which exposes code that ignores `byteOffset`. */
const createOffsetView = (bytes: Uint8Array) =>
  new DataView(Uint8Array.of(0xff, ...bytes).buffer, 1);

type OperationRunner = <T>(operation: (session: GattSession) => T) => Promise<T>;

class FakeCharacteristic extends EventTarget {
  value?: DataView;

  constructor(
    private readonly uuid: number,
    private readonly runOperation: OperationRunner,
  ) {
    super();
  }

  readValue() {
    return this.runOperation((session) => createOffsetView(session.read(this.uuid)));
  }

  writeValueWithResponse(bytes: Uint8Array) {
    return this.runOperation((session) => session.write(this.uuid, bytes));
  }

  startNotifications() {
    return this.runOperation((session) =>
      session.subscribe(this.uuid, (bytes) => {
        this.value = createOffsetView(bytes);
        this.dispatchEvent(new Event('characteristicvaluechanged'));
      }),
    );
  }
}

function createDevice(
  peripheral: FakePeripheral,
  permittedUuids: number[],
  waitForOperation: () => Promise<void>,
) {
  const device = Object.assign(new EventTarget(), { id: peripheral.id, name: peripheral.name });
  const reportDisconnection = () => void device.dispatchEvent(new Event('gattserverdisconnected'));
  let abortController = new AbortController();
  let isOperationRunning = false;

  /** Like a browser's, the objects of one connection are useless in the next. */
  function createServer(session: GattSession) {
    const runOperation: OperationRunner = async (operation) => {
      if (isOperationRunning) throw createNetworkError('GATT operation already in progress.');
      const result = operation(session);
      isOperationRunning = true;
      await waitForOperation();
      isOperationRunning = false;
      return result;
    };
    const createService = (serviceUuid: number) => ({
      getCharacteristic: (uuid: string) =>
        peripheral.hasCharacteristic(serviceUuid, shortenUuid(uuid))
          ? Promise.resolve(new FakeCharacteristic(shortenUuid(uuid), runOperation))
          : Promise.reject(createNotFoundError(`No Characteristics matching UUID ${uuid} found.`)),
    });
    return {
      getPrimaryService(uuid: string) {
        if (!permittedUuids.includes(shortenUuid(uuid))) {
          return Promise.reject(
            new DOMException('Origin is not allowed to access the service.', 'SecurityError'),
          );
        }
        return peripheral.services.has(shortenUuid(uuid))
          ? Promise.resolve(createService(shortenUuid(uuid)))
          : Promise.reject(createNotFoundError(`No Services matching UUID ${uuid} found.`));
      },
    };
  }

  const gatt = {
    async connect() {
      abortController = new AbortController();
      return createServer(await peripheral.connect(abortController.signal, reportDisconnection));
    },
    disconnect() {
      const wasConnected = peripheral.isConnected;
      abortController.abort();
      if (wasConnected) reportDisconnection();
    },
  };
  return Object.assign(device, { gatt });
}

interface ChooserOptions {
  filters: { services: string[] }[];
  optionalServices?: string[];
}

/**
 * A `navigator.bluetooth` for `peripherals`, without the APIs that Chromium keeps behind flags.
 * A GATT operation lasts until `waitForOperation` resolves, and an overlapping one is rejected.
 */
export function createFakeWebBluetooth(
  peripherals: readonly FakePeripheral[],
  waitForOperation: () => Promise<void>,
) {
  const devices = new Map<string, ReturnType<typeof createDevice>>();
  /** Peripheral ids or errors for the upcoming choosers. By default the first listed device is chosen. */
  const chooserOutcomes: (string | Error)[] = [];

  function chooseDevice({ filters, optionalServices = [] }: ChooserOptions) {
    const outcome = chooserOutcomes.shift();
    if (outcome instanceof Error) throw outcome;
    const peripheral = peripherals.find(
      ({ id, isAdvertising, services }) =>
        (outcome ? id === outcome : isAdvertising) &&
        filters.some((filter) => filter.services.every((uuid) => services.has(shortenUuid(uuid)))),
    );
    if (!peripheral) throw createNotFoundError('User cancelled the requestDevice() chooser.');
    const permittedUuids = [
      ...filters.flatMap(({ services }) => services),
      ...optionalServices,
    ].map(shortenUuid);
    const device =
      devices.get(peripheral.id) ?? createDevice(peripheral, permittedUuids, waitForOperation);
    devices.set(peripheral.id, device);
    return device;
  }

  return {
    chooserOutcomes,
    requestDevice: (options: ChooserOptions) => Promise.resolve(options).then(chooseDevice),
  };
}
