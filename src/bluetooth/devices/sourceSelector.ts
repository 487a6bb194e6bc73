import type { DeviceType } from '@/domain/player/sensorReading';
import type { Metric } from '../deviceManager';

/** Shorter than the 5 s after which a tile shows a dash, so a fallback leaves no gap. */
const SOURCE_TIMEOUT_MS = 3000;

/** `trainerPowerW` is selected separately, because power matching needs it beside the meter's. */
type Channel = Metric | 'trainerPowerW';

const PRIORITIES: Record<Channel, readonly DeviceType[]> = {
  powerW: ['power', 'trainer'],
  cadence: ['cadence', 'power', 'trainer', 'hr'],
  hr: ['hr', 'trainer', 'power'],
  speedMs: ['trainer'],
  trainerPowerW: ['trainer'],
};

/** One measurement characteristic of one connection. */
export interface Source {
  deviceId: string;
  deviceType: DeviceType;
  /** Among the characteristics of one device, the lowest index has priority. */
  characteristicIndex: number;
}

function hasPriority(channel: Channel, source: Source, other: Source): boolean {
  const priorities = PRIORITIES[channel];
  const rankDifference =
    priorities.indexOf(source.deviceType) - priorities.indexOf(other.deviceType);
  return (rankDifference || source.characteristicIndex - other.characteristicIndex) <= 0;
}

/** Keeps one source per metric: the one with the highest priority that is not silent. */
export function createSourceSelector() {
  const selections = new Map<Channel, { source: Source; timestampMs: number }>();
  const getDeviceId = (metric: Metric) => selections.get(metric)?.source.deviceId ?? null;

  return {
    /** Registers a value from `source`, and returns whether to use it. */
    offerValue(channel: Channel, source: Source, timestampMs: number): boolean {
      const selection = selections.get(channel);
      const isSelected =
        PRIORITIES[channel].includes(source.deviceType) &&
        (!selection ||
          hasPriority(channel, source, selection.source) ||
          timestampMs - selection.timestampMs >= SOURCE_TIMEOUT_MS);
      if (isSelected) selections.set(channel, { source, timestampMs });
      return isSelected;
    },
    removeDevice(deviceId: string) {
      for (const [channel, { source }] of selections) {
        if (source.deviceId === deviceId) selections.delete(channel);
      }
    },
    getSources: (): Record<Metric, string | null> => ({
      powerW: getDeviceId('powerW'),
      cadence: getDeviceId('cadence'),
      hr: getDeviceId('hr'),
      speedMs: getDeviceId('speedMs'),
    }),
  };
}
