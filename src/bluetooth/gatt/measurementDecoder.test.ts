import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_READINGS } from '@/domain/ride/ride';
import { encodeCscMeasurement, parseHex } from '@test/bluetooth/frames';
import { createMeasurementDecoder } from './measurementDecoder';

const decodeFrame = (uuid, hex) => createMeasurementDecoder(uuid)(parseHex(hex), 0);

describe('Indoor Bike Data', () => {
  const RIDING = { speedMs: 10, cadence: 90, powerW: 225 };

  it.each([
    ['speed, cadence and power', '4400 100E B400 E100', RIDING],
    ['a surplus byte', '4400 100E B400 E100 00', RIDING],
    ['average fields', 'CE00 100E A406 B400 A000 E100 C800', RIDING],
    [
      'every field',
      'FE1F 100E A406 B400 A000 A08601 0500 E100 C800 0A00 FFFF FF 8C 50 3C00 1E00',
      { ...RIDING, distanceM: 100_000, hr: 140 },
    ],
    ['More Data', '4500 B500 E100', { cadence: 90.5, powerW: 225 }],
    ['only speed and elapsed time', '0008 100E 3C00', { speedMs: 10 }],
    ['a cadence that is not flagged', '6800 100E B400 A000 0500 E100', RIDING],
    ['only an average cadence', '4800 100E A000 E100', { speedMs: 10, powerW: 225 }],
    ['a power field cut short', '4400 100E B400 E1', { speedMs: 10, cadence: 90 }],
    ['zeros', '4402 0000 0000 0000 00', { speedMs: 0, cadence: 0, powerW: 0 }],
    ['sentinels', '5402 FFFF FFFF FFFFFF FF7F FF', {}],
    ['negative power', '4100 FBFF', {}],
    ['half of the flags', '44', {}],
  ])('decodes a frame with %s', (_description, hex, expected) => {
    expect(decodeFrame(0x2ad2, hex)).toStrictEqual(expected);
  });
});

describe('Heart Rate Measurement', () => {
  it.each(['00 8C', '01 8C00', '04 8C', '10 8C B701', '10 8C B701 B801', '18 8C 0A00 B701 B801'])(
    'reads 140 bpm from %s',
    (hex) => expect(decodeFrame(0x2a37, hex)).toStrictEqual({ hr: 140 }),
  );

  it.each(['00 00', '00 FF', '01 8C', ''])('reads nothing from "%s"', (hex) => {
    expect(decodeFrame(0x2a37, hex)).toStrictEqual({});
  });
});

describe('Cycling Power Measurement', () => {
  it.each([
    ['2000', ''],
    ['2C00', '1234'],
    ['3500', '64 1234 01000000 0008'],
  ])('finds the crank data under the flags %s', (flags, precedingFields) => {
    const decode = createMeasurementDecoder(0x2a63);
    expect(decode(parseHex(`${flags} E100 ${precedingFields} 0100 0004`), 0)).toStrictEqual({
      powerW: 225,
    });
    expect(decode(parseHex(`${flags} E100 ${precedingFields} 0200 0007`), 1000)).toStrictEqual({
      powerW: 225,
      cadence: 80,
    });
  });
});

describe('crank cadence', () => {
  /** Each event is [arrival second, revolutionCount, lastRevolutionMs]. */
  function decodeCadences(...events) {
    const decode = createMeasurementDecoder(0x2a5b);
    return events.map(([arrivalSec, revolutionCount, lastRevolutionMs]) => {
      const bytes = Uint8Array.from(encodeCscMeasurement({ revolutionCount, lastRevolutionMs }));
      return decode(bytes, arrivalSec * 1000).cadence;
    });
  }

  it('survives the rollover of both counters', () => {
    expect(decodeCadences([0, 65_534, 63_000], [1, 65_535, 63_750], [2, 65_537, 65_250])).toEqual([
      undefined,
      80,
      80,
    ]);
  });

  it('holds through repeated events, and is zero after 3 s of them', () => {
    const repeats = [1, 2, 3, 4].map((arrivalSec) => [arrivalSec, 2, 750]);
    expect(decodeCadences([0, 1, 0], ...repeats)).toEqual([undefined, 80, 80, 80, 0]);
  });

  it('holds when the event time advances without a revolution', () => {
    expect(decodeCadences([0, 1, 0], [1, 2, 750], [1.3, 2, 1000], [2, 3, 1500])).toEqual([
      undefined,
      80,
      80,
      80,
    ]);
  });

  it.each([5000, 65_530])('has no spike when the counters reset from %i', (count) => {
    expect(decodeCadences([0, count, 9000], [1, count + 1, 9750], [2, 0, 0], [3, 1, 1000])).toEqual(
      [undefined, 80, 80, 60],
    );
  });

  it('takes a new baseline after a stop that outlasts the event clock', () => {
    expect(decodeCadences([0, 1, 0], [1, 2, 750], [65, 3, 65_250], [66, 4, 66_250])).toEqual([
      undefined,
      80,
      undefined,
      60,
    ]);
  });
});

it('returns only plausible values for arbitrary bytes', () => {
  const uuidArbitrary = fc.constantFrom(0x2ad2, 0x2a63, 0x2a37, 0x2a5b);
  const property = fc.property(
    uuidArbitrary,
    fc.array(fc.uint8Array({ maxLength: 32, size: 'max' })),
    (uuid, frames) => {
      const decode = createMeasurementDecoder(uuid);
      return frames
        .flatMap((bytes, index) => Object.entries(decode(bytes, index * 700)))
        .every(([key, value]) => value >= 0 && value <= (MAX_READINGS[key] ?? 0xfffffe));
    },
  );
  fc.assert(property, { seed: 2, numRuns: 3000 });
});
