/** `unknown` lasts until the first `requestAccess`; `location_off` occurs on Android 11 and older. */
export type AdapterState =
  'unknown' | 'on' | 'off' | 'unauthorized' | 'location_off' | 'unsupported';

/** Both UUIDs are 16-bit numbers assigned by the Bluetooth SIG. */
export interface Characteristic {
  serviceUuid: number;
  uuid: number;
  /** The peripheral sends indications, not notifications. */
  isIndicated?: boolean;
}

export interface Advertisement {
  deviceId: string;
  name: string | null;
  /** Signal strength in dBm. */
  rssi: number | null;
  serviceUuids: number[];
}

/** On phones the app scans and lists the results itself. */
export interface ScanDiscovery {
  kind: 'scan';
  /** The result stops the scan. A scan that calls `onError` has stopped. */
  startScan: (
    serviceUuids: readonly number[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ) => () => void;
}

/** In a browser the rider picks one device per user gesture from the browser's own list. */
export interface ChooserDiscovery {
  kind: 'chooser';
  /** Resolves to null when the rider cancels or the adapter state forbids the chooser. */
  chooseDevice: (
    serviceUuids: readonly number[],
    optionalServiceUuids: readonly number[],
  ) => Promise<Advertisement | null>;
  /** Whether `connect` can reach `deviceId` without the chooser. */
  isDevicePermitted: (deviceId: string) => Promise<boolean>;
}

/** One GATT connection. After it ends, every operation rejects and no listener is called. */
export interface BleConnection {
  hasCharacteristic: (characteristic: Characteristic) => boolean;
  read: (characteristic: Characteristic) => Promise<Uint8Array>;
  /** Writes with response. */
  write: (characteristic: Characteristic, bytes: Uint8Array) => Promise<void>;
  /** No platform-independent event says when the subscription takes effect. */
  subscribe: (
    characteristic: Characteristic,
    onValue: (bytes: Uint8Array) => void,
    onError?: () => void,
  ) => void;
  /** Resolves to null where the platform reports no signal strength. */
  readRssi: () => Promise<number | null>;
}

export interface ConnectOptions {
  /** The characteristics to discover. */
  characteristics: readonly Characteristic[];
  /** A pending `low` attempt never delays a `high` one. */
  priority: 'high' | 'low';
  /** Aborting cancels the attempt or closes the connection, without calling `onDisconnect`. */
  signal: AbortSignal;
  /** Called once when an established connection is lost, and never for a failed attempt. */
  onDisconnect: () => void;
}

export interface BleClient {
  discovery: ScanDiscovery | ChooserDiscovery;
  /** Reports changes only, and never shows a permission prompt. */
  subscribeToAdapterState: (listener: (adapterState: AdapterState) => void) => () => void;
  /** Shows the permission prompt if the platform has one. Call it before any other operation. */
  requestAccess: () => Promise<AdapterState>;
  /** Opens the system settings that can resolve `adapterState`. A browser cannot. */
  openSettings?: (adapterState: AdapterState) => Promise<void>;
  /** `listener` runs when a browser unloads the page, and can still start a write. */
  subscribeToUnload?: (listener: () => void) => void;
  /** Connects and discovers. It may stay pending for as long as the device is out of range. */
  connect: (deviceId: string, options: ConnectOptions) => Promise<BleConnection>;
}
