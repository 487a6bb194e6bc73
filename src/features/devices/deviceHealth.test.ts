import { expect, it } from 'vitest';
import { classifySignal, listDeviceWarnings } from './deviceHealth';

const listTitles = (ergStatus, ...devices) =>
  listDeviceWarnings({
    ergStatus,
    devices: devices.map((device) => ({ batteryPct: null, ...device })),
  }).map(({ title }) => title);

it('classifies signal strength', () => {
  expect([-95, -81, -80, -62].map((rssi) => classifySignal(rssi).label)).toEqual([
    'Weak',
    'Weak',
    'Good',
    'Strong',
  ]);
});

it('warns of a trainer without ERG, then of each battery at 20 % or less', () => {
  const devices = [0, 20, 21, null].map((batteryPct) => ({ name: `At ${batteryPct}`, batteryPct }));
  expect(listTitles('unsupported', ...devices)).toEqual([
    'This trainer has no ERG mode',
    'Low battery: At 0',
    'Low battery: At 20',
  ]);
});

it('explains a trainer that paired as a power meter, and says nothing of a real meter', () => {
  expect(listTitles('no_trainer', { type: 'power', name: 'Wahoo KICKR 1A2B' })).toEqual([
    'No ERG: Wahoo KICKR 1A2B only reports power',
  ]);
  expect(listTitles('no_trainer', { type: 'power', name: 'ASSIOMA12345L' })).toEqual([]);
});
