import type {
  Capability,
  ConnectionState,
  ErgProblem,
  PairingFailure,
} from '@/bluetooth/deviceManager';
import type { DeviceType } from '@/domain/player/sensorReading';

export interface Advice {
  title: string;
  advice: string;
}

export const DEVICE_TYPE_LABELS: Record<DeviceType, string> = {
  trainer: 'Smart trainer',
  power: 'Power meter',
  hr: 'HR strap',
  cadence: 'Cadence sensor',
};

export const CAPABILITY_LABELS: Record<Capability, string> = {
  erg: 'ERG',
  powerW: 'Power',
  cadence: 'Cadence',
  speedMs: 'Speed',
  hr: 'Heart rate',
};

export const CONNECTION_LABELS: Record<ConnectionState, string> = {
  connected: 'Connected',
  connecting: 'Searching…',
  disconnected: 'Not connected',
};

export const WAKE_ADVICE: Record<DeviceType, string> = {
  trainer: 'Plug it in and close other cycling apps.',
  power: 'Turn the cranks to wake it.',
  hr: 'Moisten the strap and put it on.',
  cadence: 'Turn the cranks to wake it.',
};

export const ERG_PROBLEM_TEXT: Record<ErgProblem, Advice> = {
  unsupported: {
    title: 'This trainer has no ERG mode',
    advice:
      'Use your gears to follow the targets; your ride still records. A firmware update in the maker’s app may add ERG.',
  },
  refused: {
    title: 'No ERG: the trainer refuses control',
    advice:
      'Close other cycling apps and disconnect your bike computer from the trainer. Crankwise keeps trying, and your ride still records.',
  },
  unresponsive: {
    title: 'No ERG: the trainer isn’t answering',
    advice:
      'Close other cycling apps, then unplug the trainer for ten seconds. Crankwise keeps trying, and your ride still records.',
  },
  ignored: {
    title: 'The trainer isn’t holding the target',
    advice:
      'Shift to an easier gear if your power is too high, or a harder one if it’s too low. If that doesn’t help, close other cycling apps.',
  },
};

export function describePairingFailure(failure: PairingFailure): Advice {
  switch (failure.reason) {
    case 'discovery_failed':
      return {
        title: 'Couldn’t search for devices',
        advice: 'Turn Bluetooth off and on, then try again.',
      };
    case 'nothing_found':
      return {
        title: 'No new devices found',
        advice:
          'Wake the device and close other apps that use it: most connect to one app at a time.',
      };
    case 'connection_failed':
      return {
        title: `Couldn’t connect to ${failure.deviceName}`,
        advice: 'Wake it, move closer and close other apps that use it, then try again.',
      };
    case 'unsupported_device':
      return {
        title: `Crankwise can’t use ${failure.deviceName}`,
        advice:
          'It doesn’t send cycling power, cadence or heart rate. If it has a speed mode and a cadence mode, switch it to cadence.',
      };
  }
}
