import type { StoreApi } from 'zustand/vanilla';
import type { DeviceType, SensorReading } from '@/domain/player/sensorReading';
import type { TrainerMode } from '@/domain/player/trainerMode';
import type { AdapterState } from './bleClient';

export type Metric = 'powerW' | 'cadence' | 'hr' | 'speedMs';
export type Capability = Metric | 'erg';

/** What is stored about a paired device. */
export interface RememberedDevice {
  id: string;
  name: string;
  type: DeviceType;
  capabilities: Capability[];
  /** ISO time of the last connection. */
  lastSeen: string;
  /** Whether the app connects to the device without being asked. */
  autoConnect: boolean;
}

/**
 * `connecting` covers every attempt and the delays between attempts. In the state `disconnected`
 * no attempt is made until `connectDevice` or `connectRememberedDevices` is called.
 */
export type ConnectionState = 'connected' | 'connecting' | 'disconnected';

export interface DeviceStatus {
  connectionState: ConnectionState;
  /** Signal strength in dBm. */
  rssi: number | null;
  batteryPct: number | null;
}

export type PairedDevice = RememberedDevice & DeviceStatus;

export interface ScanResult {
  id: string;
  name: string;
  /** Inferred from the advertised services; pairing may find more. */
  type: DeviceType | null;
  rssi: number | null;
}

/** Why a connected trainer does not hold targets. */
export type ErgProblem =
  /** It lacks the Target Power procedure. */
  | 'unsupported'
  /** It denies control, usually because another app has it. */
  | 'refused'
  /** It does not answer procedures. */
  | 'unresponsive'
  /** It acknowledges targets, but its power does not follow them. */
  | 'ignored';

/** `no_trainer`: none is connected. `pending`: the control handshake is in progress. */
export type ErgStatus = 'no_trainer' | 'pending' | 'ready' | ErgProblem;

export interface PowerRange {
  minW: number;
  maxW: number;
}

export type PairingFailure =
  | { reason: 'discovery_failed' | 'nothing_found' }
  | { reason: 'connection_failed' | 'unsupported_device'; deviceName: string };

/** A notification changes this state only when it changes a source, a capability or `ergStatus`. */
export interface DeviceState {
  adapterState: AdapterState;
  isScanning: boolean;
  /** Unpaired devices in range, in order of discovery. Always empty in a browser. */
  scanResults: ScanResult[];
  /** The devices whose first connection is in progress. */
  pairingDeviceIds: string[];
  pairingFailure: PairingFailure | null;
  /** At most one device per type, in the order trainer, power, hr, cadence. */
  devices: PairedDevice[];
  /** The id of the device that feeds each metric; null until a connected device reports it. */
  sources: Record<Metric, string | null>;
  ergStatus: ErgStatus;
  /** The range that the connected trainer reports. Targets are clamped to it. */
  powerRange: PowerRange | null;
}

/** No promise of this interface rejects: failures appear in `store`. */
export interface DeviceManager {
  store: StoreApi<DeviceState>;
  /** `listener` runs synchronously in each notification that has a value to use. */
  subscribeToReadings: (listener: (reading: SensorReading) => void) => () => void;
  /**
   * Stores `mode` and drives the trainer to it: at once, every 10 s in ERG, and after a
   * reconnection, lost control or pairing. Repeating the current mode does nothing.
   */
  requestTrainerMode: (mode: TrainerMode) => void;
  /** While a ride is active, reconnection never gives up. */
  setRideActive: (isRideActive: boolean) => void;
  /** A hidden app with no active ride disconnects, so that other apps can use the devices. */
  setAppVisible: (isAppVisible: boolean) => void;
  /** Starts connecting each `autoConnect` device. Without one, it shows no permission prompt. */
  connectRememberedDevices: () => Promise<void>;
  /** Starts a scan; in a browser, opens the chooser and pairs the choice. Call it from a press. */
  discoverDevices: () => Promise<void>;
  stopScan: () => void;
  /** Stops the scan and drops its results and failure, which would be stale on the next screen. */
  resetDiscovery: () => void;
  /** Pairs a member of `scanResults`. It replaces a paired device of the same type. */
  pairDevice: (deviceId: string) => Promise<void>;
  /** Starts connecting a paired device; a browser may open the chooser. Call it from a press. */
  connectDevice: (deviceId: string) => Promise<void>;
  setAutoConnect: (deviceId: string, autoConnect: boolean) => void;
  forgetDevice: (deviceId: string) => void;
}
