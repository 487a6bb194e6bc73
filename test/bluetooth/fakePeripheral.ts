import type { Clock } from '@/domain/clock';

const CONNECTION_DELAY_MS = 300;

type Bytes = Iterable<number>;

export interface PeripheralOptions {
  id: string;
  name: string;
  /** The characteristic UUIDs of each service UUID. */
  services: Record<number, number[]>;
  rssi: number;
  batteryPct?: number;
}

/** What a fake client holds while it is connected. A failed operation throws. */
export interface GattSession {
  read: (uuid: number) => Uint8Array;
  write: (uuid: number, bytes: Uint8Array) => void;
  subscribe: (uuid: number, listener: (bytes: Uint8Array) => void) => void;
}

/** A GATT server that accepts one central, as most fitness devices do. */
export abstract class FakePeripheral {
  readonly id: string;
  readonly name: string;
  readonly services: Map<number, number[]>;
  rssi: number;
  isInRange = true;
  /** While false, the peripheral sends only what a test passes to `notify`. */
  isStreaming = true;
  notificationIntervalMs = 1000;
  subscriptionDelayMs = 0;
  /** How long each upcoming write waits in the client's GATT queue. */
  writeDelaysMs: number[] = [];
  /** The number of upcoming attempts that fail with GATT status 133. */
  connectionFailureCount = 0;
  /** The characteristics whose next subscription fails. */
  readonly failingSubscriptionUuids = new Set<number>();
  attemptCount = 0;
  connectionCount = 0;
  private readonly values = new Map<number, Uint8Array>();
  private readonly listeners = new Map<number, (bytes: Uint8Array) => void>();
  private readonly pendingAttempts = new Set<() => void>();
  private central: { onDisconnect: () => void } | null = null;

  constructor(
    protected readonly clock: Clock,
    { id, name, services, rssi, batteryPct }: PeripheralOptions,
  ) {
    this.id = id;
    this.name = name;
    this.rssi = rssi;
    this.services = new Map(Object.entries(services).map(([uuid, uuids]) => [Number(uuid), uuids]));
    if (batteryPct !== undefined) this.setBatteryLevel(batteryPct);
  }

  get isConnected() {
    return this.central !== null;
  }

  get isAdvertising() {
    return this.isInRange && !this.isConnected;
  }

  hasCharacteristic(serviceUuid: number, uuid: number) {
    return this.services.get(serviceUuid)?.includes(uuid) ?? false;
  }

  /** Sets a readable value, and adds its characteristic if necessary. */
  setValue(serviceUuid: number, uuid: number, bytes: Bytes) {
    this.services.set(serviceUuid, [...new Set([...(this.services.get(serviceUuid) ?? []), uuid])]);
    this.values.set(uuid, Uint8Array.from(bytes));
  }

  setBatteryLevel(batteryPct: number) {
    this.setValue(0x180f, 0x2a19, [batteryPct]);
  }

  /** Leaving range drops the connection; returning completes a pending attempt. */
  setInRange(isInRange: boolean) {
    this.isInRange = isInRange;
    if (!isInRange) return this.dropConnection();
    for (const attempt of this.pendingAttempts)
      this.clock.scheduleTimeout(attempt, CONNECTION_DELAY_MS);
  }

  dropConnection() {
    const { central } = this;
    this.endConnection();
    central?.onDisconnect();
  }

  /** Returns the monotonic time just before delivery. */
  notify(uuid: number, bytes: Bytes): number {
    const timestampMs = this.clock.getMonotonicMs();
    this.listeners.get(uuid)?.(Uint8Array.from(bytes));
    return timestampMs;
  }

  /** Stays pending while the peripheral is out of range. Aborting `signal` also disconnects. */
  connect(signal: AbortSignal, onDisconnect: () => void): Promise<GattSession> {
    this.attemptCount += 1;
    const central = { onDisconnect };
    return new Promise((resolve, reject) => {
      const completeAttempt = () => {
        if (!this.isInRange || !this.pendingAttempts.delete(completeAttempt)) return;
        if (this.central || this.connectionFailureCount > 0) {
          this.connectionFailureCount = Math.max(0, this.connectionFailureCount - 1);
          reject(new Error(`connection to ${this.id} failed with GATT status 133`));
        } else {
          resolve(this.startSession(central));
        }
      };
      this.pendingAttempts.add(completeAttempt);
      this.clock.scheduleTimeout(completeAttempt, CONNECTION_DELAY_MS);
      signal.addEventListener('abort', () => {
        this.pendingAttempts.delete(completeAttempt);
        if (this.central === central) this.endConnection();
        reject(new Error(`connection to ${this.id} was cancelled`));
      });
    });
  }

  /** Sends the measurements of one notification interval. */
  protected abstract sendFrames(): void;

  protected handleWrite(uuid: number, _bytes: Uint8Array): void {
    throw new Error(`characteristic 0x${uuid.toString(16)} is not writable`);
  }

  protected isSubscribed(uuid: number) {
    return this.listeners.has(uuid);
  }

  protected endConnection() {
    this.central = null;
    this.listeners.clear();
  }

  /** Skips `callback` if the current connection has ended by then. */
  protected scheduleInConnection(callback: () => void, delayMs: number) {
    const { central } = this;
    this.clock.scheduleTimeout(() => {
      if (this.central === central) callback();
    }, delayMs);
  }

  private scheduleFrames(dueMs: number) {
    this.scheduleInConnection(() => {
      this.scheduleFrames(dueMs + this.notificationIntervalMs);
      if (this.isStreaming) this.sendFrames();
    }, dueMs - this.clock.getMonotonicMs());
  }

  private startSession(central: { onDisconnect: () => void }): GattSession {
    this.central = central;
    this.connectionCount += 1;
    this.scheduleFrames(this.clock.getMonotonicMs() + this.notificationIntervalMs / 2);
    const assertConnected = () => {
      if (this.central !== central) throw new Error(`${this.id} is not connected`);
    };
    return {
      read: (uuid) => {
        assertConnected();
        const value = this.values.get(uuid);
        if (!value) throw new Error(`characteristic 0x${uuid.toString(16)} is not readable`);
        return value;
      },
      write: (uuid, bytes) => {
        assertConnected();
        this.handleWrite(uuid, bytes);
      },
      subscribe: (uuid, listener) => {
        assertConnected();
        if (this.failingSubscriptionUuids.delete(uuid)) {
          throw new Error(`subscription to 0x${uuid.toString(16)} failed`);
        }
        const addListener = () => this.listeners.set(uuid, listener);
        if (this.subscriptionDelayMs === 0) addListener();
        else this.scheduleInConnection(addListener, this.subscriptionDelayMs);
      },
    };
  }
}
