import { expect, it, vi } from 'vitest';
import { createTrainerFixture } from '@test/bluetooth/trainerFixture';

const filterByMetric = (readings, metric) =>
  readings.filter(({ measurement }) => metric in measurement);
const listSources = (readings, metric) => [
  ...new Set(filterByMetric(readings, metric).map(({ deviceId }) => deviceId)),
];

async function createFullFixture() {
  const fixture = await createTrainerFixture();
  await fixture.pairDevices('power', 'hr', 'cadence');
  await fixture.clock.advance(2000);
  return { ...fixture, readings: fixture.recordReadings() };
}

it('takes each metric from the device with the highest priority', async () => {
  const { trainer, clock, readings, getDeviceState } = await createFullFixture();
  trainer.sendMeasurement({ hr: 99 });
  await clock.advance(5000);
  const expectedSources = { powerW: 'power', cadence: 'cadence', hr: 'hr', speedMs: 'trainer' };
  expect(getDeviceState().sources).toEqual(expectedSources);
  for (const [metric, deviceId] of Object.entries(expectedSources)) {
    expect(listSources(readings, metric)).toEqual([deviceId]);
  }
  expect(readings.filter(({ trainerPowerW }) => trainerPowerW > 0)).toHaveLength(5);
});

it('falls back from a silent source before a tile would expire, and returns to it', async () => {
  const { powerMeter, clock, readings, getDeviceState } = await createFullFixture();
  powerMeter.isStreaming = false;
  await clock.advance(4000);
  expect(listSources(readings, 'powerW')).toEqual(['trainer']);
  powerMeter.isStreaming = true;
  await clock.advance(1000);
  expect(getDeviceState().sources.powerW).toBe('power');
});

it('falls back from a disconnected source at the next notification', async () => {
  const { cadenceSensor, heartRateStrap, clock, getDeviceState } = await createFullFixture();
  cadenceSensor.setInRange(false);
  heartRateStrap.setInRange(false);
  await clock.advance(1000);
  expect(getDeviceState().sources).toMatchObject({ cadence: 'power', hr: null });
});

it('treats zero as a value of the selected source', async () => {
  const { powerMeter, clock, readings } = await createFullFixture();
  powerMeter.calibratePower = () => 0;
  await clock.advance(10_000);
  expect(filterByMetric(readings, 'powerW').map(({ measurement }) => measurement.powerW)).toEqual(
    Array(10).fill(0),
  );
});

it('takes one connection and no duplicate value from a device with three services', async () => {
  const { trainer, clock, recordReadings } = await createTrainerFixture({
    hasSensorServices: true,
  });
  const readings = recordReadings();
  await clock.advance(10_000);
  expect(readings).toHaveLength(10);
  expect(trainer.connectionCount).toBe(1);
});

it('passes on only the fields of each part of a split record', async () => {
  const { clock, recordReadings } = await createTrainerFixture({ splitsFrames: true });
  const readings = recordReadings();
  await clock.advance(1000);
  expect(readings.map(({ measurement }) => Object.keys(measurement))).toEqual([
    ['powerW', 'cadence'],
    ['speedMs', 'distanceM'],
  ]);
});

it('changes the store for a new battery level, and not for steady notifications', async () => {
  const { deviceManager, heartRateStrap, clock, getDeviceState } = await createFullFixture();
  const listener = vi.fn();
  deviceManager.store.subscribe(listener);
  heartRateStrap.setBatteryLevel(15);
  await clock.advance(180_000);
  expect(listener).toHaveBeenCalledOnce();
  expect(getDeviceState().devices.find(({ id }) => id === 'hr').batteryPct).toBe(15);
});
