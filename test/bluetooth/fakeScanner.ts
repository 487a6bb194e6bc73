import type { Clock } from '@/domain/clock';
import type { FakePeripheral } from './fakePeripheral';

const FIRST_ADVERTISEMENT_DELAY_MS = 100;
const ADVERTISING_INTERVAL_MS = 1000;
const THROTTLE_WINDOW_MS = 30_000;
const MAX_START_COUNT = 5;

/** Returns a scan function with Android's limit of five starts in 30 s. Its result stops the scan. */
export function createFakeScanner(clock: Clock, peripherals: readonly FakePeripheral[]) {
  let startTimesMs: number[] = [];

  return (
    serviceUuids: readonly number[],
    onPeripheral: (peripheral: FakePeripheral) => void,
    onError: (error: Error) => void,
  ) => {
    const nowMs = clock.getMonotonicMs();
    startTimesMs = startTimesMs.filter((startMs) => nowMs - startMs < THROTTLE_WINDOW_MS);
    if (startTimesMs.length >= MAX_START_COUNT) {
      return clock.scheduleTimeout(() => onError(new Error('scan failed with errorCode 600')), 0);
    }
    startTimesMs.push(nowMs);

    function sendAdvertisements() {
      cancelTimeout = clock.scheduleTimeout(sendAdvertisements, ADVERTISING_INTERVAL_MS);
      for (const peripheral of peripherals) {
        const isMatch = serviceUuids.some((uuid) => peripheral.services.has(uuid));
        if (isMatch && peripheral.isAdvertising) onPeripheral(peripheral);
      }
    }
    let cancelTimeout = clock.scheduleTimeout(sendAdvertisements, FIRST_ADVERTISEMENT_DELAY_MS);
    return () => cancelTimeout();
  };
}
