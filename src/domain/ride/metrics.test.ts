import { createSamples } from '@test/ride/rideData';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateFlatRoadSpeed } from './flatRoadSpeed';
import { calculateRideMetrics } from './metrics';

const calculateMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

describe('calculateRideMetrics', () => {
  it('scores one hour at FTP as TSS 100, NP 250 and IF 1', () => {
    expect(calculateRideMetrics(createSamples([3600, { powerW: 250 }]), 250)).toMatchObject({
      tss: 100,
      npW: 250,
      intensityFactor: 1,
      avgPowerW: 250,
      workKj: 900,
      highIntensitySec: 3571,
      timeInZoneSec: [0, 0, 0, 3600, 0, 0, 0],
    });
  });

  it.each([
    [299, false],
    [300, true],
  ])('for %i s, has a TSS: %s', (durationSec, hasTss) => {
    const { tss } = calculateRideMetrics(createSamples([durationSec, { powerW: 250 }]), 250);
    expect(tss !== null).toBe(hasTss);
  });

  it('treats an omitted powerW as a missing reading', () => {
    expect(calculateRideMetrics([{ powerW: 200 }, {}], 250).avgPowerW).toBe(200);
  });

  it('has no NP before one 30-second window is complete', () => {
    expect(calculateRideMetrics(createSamples([29, { powerW: 200 }]), 250)).toMatchObject({
      avgPowerW: 200,
      npW: null,
    });
  });

  it('rounds to a whole percent before it chooses a zone', () => {
    const samples = [136, 137, 188, 189, 226, 227, 263, 264, 301, 302, 376, 377].map((powerW) => ({
      powerW,
    }));
    expect(calculateRideMetrics(samples, 250).timeInZoneSec).toEqual([1, 2, 2, 2, 2, 2, 1]);
  });

  it('equals the definition of NP, with zeros kept and nulls dropped', () => {
    const powerArbitrary = fc.option(fc.oneof(fc.constant(0), fc.nat(1500)), { freq: 10 });
    fc.assert(
      fc.property(fc.array(powerArbitrary, { minLength: 60, maxLength: 200 }), (readings) => {
        const powersW = readings.filter((powerW) => powerW !== null);
        const rollingPowersW = powersW
          .slice(29)
          .map((_, index) => calculateMean(powersW.slice(index, index + 30)));
        const expectedNpW = calculateMean(rollingPowersW.map((powerW) => powerW ** 4)) ** 0.25;
        const metrics = calculateRideMetrics(
          readings.map((powerW) => ({ powerW })),
          250,
        );
        expect(metrics.intensityFactor).toBeCloseTo(expectedNpW / 250, 9);
        expect(metrics.avgPowerW).toBe(Math.round(calculateMean(powersW)));
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [0, 0],
  [100, 26],
  [200, 33.9],
  [300, 39.4],
])('calculateFlatRoadSpeed gives %i W %f km/h', (powerW, expectedKmh) => {
  expect(calculateFlatRoadSpeed(powerW) * 3.6).toBeCloseTo(expectedKmh, 1);
});
