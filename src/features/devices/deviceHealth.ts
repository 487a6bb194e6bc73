import type { DeviceState, PairedDevice } from '@/bluetooth/deviceManager';
import { ERG_PROBLEM_TEXT, type Advice } from './deviceText';

const LOW_BATTERY_PCT = 20;
/** Trainer models whose older firmware offers only the Cycling Power service. */
const TRAINER_NAME_PATTERN = /kickr|tacx|neo|flux|vortex|hammer|magnus|direto|drivo/i;

export const SIGNAL_LEVELS = [
  { minRssi: -Infinity, label: 'Weak' },
  { minRssi: -80, label: 'Good' },
  { minRssi: -62, label: 'Strong' },
] as const;

export function classifySignal(rssi: number) {
  return SIGNAL_LEVELS.findLast(({ minRssi }) => rssi >= minRssi) ?? SIGNAL_LEVELS[0];
}

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

function findErgWarning({ devices, ergStatus }: Pick<DeviceState, 'devices' | 'ergStatus'>) {
  if (ergStatus === 'ready' || ergStatus === 'pending') return undefined;
  if (ergStatus !== 'no_trainer') return ERG_PROBLEM_TEXT[ergStatus];
  if (devices.some(({ type }) => type === 'trainer')) return undefined;
  const device = devices.find(
    ({ type, name }) => type === 'power' && TRAINER_NAME_PATTERN.test(name),
  );
  return (
    device && {
      title: `No ERG: ${device.name} only reports power`,
      advice:
        'Update its firmware in the maker’s app to add Bluetooth FTMS. Until then it works as a power meter.',
    }
  );
}

function describeLowBattery({ name, batteryPct }: PairedDevice): Advice {
  return {
    title: `Low battery: ${name}`,
    advice: `${batteryPct} % left. Charge or replace it so it lasts the ride.`,
  };
}

/** What the rider should know about the paired devices before riding. */
export function listDeviceWarnings(state: Pick<DeviceState, 'devices' | 'ergStatus'>): Advice[] {
  const ergWarning = findErgWarning(state);
  const batteryWarnings = state.devices
    .filter(({ batteryPct }) => isBatteryLow(batteryPct))
    .map(describeLowBattery);
  return ergWarning ? [ergWarning, ...batteryWarnings] : batteryWarnings;
}
