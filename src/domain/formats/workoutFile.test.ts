import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCourse, createZwo, HILL_REPEATS_ZWO, TEMPO_MRC } from '@test/formats/workoutTexts';
import { workoutSchema } from '../workout/workout';
import { FileError } from './fileError';
import { MAX_WORKOUT_FILE_BYTES } from './fileLimits';
import { parseWorkoutFile } from './workoutFile';

const parseText = (text, fileName = 'file.txt') => parseWorkoutFile(fileName, text, 250);
const parseTargets = (text, fileName?) =>
  parseText(text, fileName)
    .segments.map(({ durationSec, startPct, endPct }) => `${durationSec}s ${startPct}-${endPct}`)
    .join(', ');

describe('ZWO', () => {
  it('derives the category, roles and labels', () => {
    const workout = parseText(HILL_REPEATS_ZWO);
    expect(workout).toMatchObject({
      name: 'Hills & Valleys',
      category: 'vo2max',
      durationSec: 3000,
    });
    expect([0, 1, 2, 11, 12].map((index) => workout.segments[index])).toMatchObject([
      { role: 'warm_up', label: 'Warm-up' },
      { role: 'work', label: 'VO2max', startPct: 115, cadenceTarget: 95 },
      { role: 'recovery', label: 'Recovery', cadenceTarget: null },
      { label: 'Free ride', isFreeRide: true },
      { role: 'cool_down', label: 'Cool-down' },
    ]);
  });

  it.each([
    ['<Cooldown Duration="60" PowerLow="0.25" PowerHigh="0.75"/>', '60s 75-25'],
    ['<Cooldown Duration="60" PowerLow="0.75" PowerHigh="0.25"/>', '60s 75-25'],
    ['<Ramp Duration="60" PowerLow="0.75" PowerHigh="0.25"/>', '60s 75-25'],
    ['<Warmup Duration="60" Power="0.6"/>', '60s 60-60'],
    ['<SteadyState Duration="5.000" Power="1.500"/>', '5s 150-150'],
    ['<SteadyState Duration="60" PowerLow="0.5" PowerHigh="0.8"/>', '60s 65-65'],
    ['<SteadyState Duration="60" Zone="4"/>', '60s 95-95'],
    [`<solidstate duration='30.000002' POWER ="0,85  "></Ramp>`, '30s 85-85'],
    ['<SteadyState Duration="1.5" Power="1"/>'.repeat(2), '2s 100-100, 1s 100-100'],
    [
      '<IntervalsT OnDuration="30" OffDuration="15" PowerOnLow="1" PowerOnHigh="1.2" PowerOffZone="1"/>',
      '30s 110-110, 15s 50-50',
    ],
    [
      '<!-- <Ramp Duration="9"/> --><Ramp Duration="5" Power="1"/><TextEvent Duration="9"/>',
      '5s 100-100',
    ],
  ])('reads %s', (steps, expectedTargets) => {
    expect(parseTargets(createZwo(steps))).toBe(expectedTargets);
  });

  it('plays a step without power as free ride, not at 0 W', () => {
    const steps =
      '<SteadyState Duration="9"/><Ramp Duration="9"/><MaxEffort Duration="9"/><IntervalsT OnDuration="9" OffDuration="9" OffPower="0"/>';
    expect(parseText(createZwo(steps)).segments).toMatchObject(
      Array(5).fill({ isFreeRide: true, startPct: 65, endPct: 65 }),
    );
  });

  it.each([
    ['<name>Rock & Roll</name>', 'Rock & Roll'],
    ['<name><![CDATA[<b>"Hard"</b> 🚴]]></name>', '<b>"Hard"</b> 🚴'],
    ['<name>\n Two\0lines\n</name>', 'Two lines'],
    [`<name>a${'🚴'.repeat(100)}</name>`, `a${'🚴'.repeat(59)}`],
    ['<n>Short tag</n>', 'Short tag'],
    ['<name/>', 'my file'],
  ])('takes the name from %j or from the file name', (header, expectedName) => {
    expect(parseText(createZwo('<FreeRide Duration="60"/>', header), 'my_file.zwo.xml').name).toBe(
      expectedName,
    );
  });
});

describe('MRC and ERG', () => {
  const rows = '0 100\n1 200';
  it.each([
    ['watts with an FTP header', 'a.erg', 'FTP = 200\nMINUTES WATTS', '60s 50-100'],
    ['watts without an FTP header', 'a.erg', 'MINUTES WATTS', '60s 40-80'],
    ['the unit from the header first', 'a.erg', 'FTP=200\nMINUTES PERCENT', '60s 100-200'],
    ['watts from the extension', 'A.ERG', 'FTP = 0', '60s 40-80'],
    ['percent from the extension', 'a.mrc', '', '60s 100-200'],
  ])('reads %s', (_, fileName, header, expectedTargets) => {
    expect(parseTargets(createCourse(rows, header), fileName)).toBe(expectedTargets);
  });

  it('reads a one-digit percentage with three decimals', () => {
    expect(parseTargets(createCourse('0.000 5.000\n1.000 75.000'))).toBe('60s 5-75');
  });

  it('reads unpaired rows, lap markers, unit signs and fractional minutes', () => {
    const text = createCourse('0 50%\n0.33 250W\n0.33 LAP\n0.67 250 w\n1 75 %', 'MINUTES WATTS');
    expect(parseTargets(text)).toBe('20s 50-100, 20s 100-100, 20s 100-75');
  });

  it('takes labels, but no time, from the sections after the data', () => {
    const workout = parseText(
      `${TEMPO_MRC}[INTERVAL DATA]\n7.50\t37.50\tFirst climb\n[END INTERVAL DATA]`,
    );
    expect(workout.segments.map(({ label }) => label)).toEqual([
      'Warm-up',
      'First climb',
      'Cool-down',
    ]);
    expect(workout).toMatchObject({ name: 'Club tempo', durationSec: 2700 });
  });
});

describe.each([
  ['ZWO', HILL_REPEATS_ZWO],
  ['MRC', TEMPO_MRC],
])('a %s file', (format, text) => {
  it.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['a byte-order mark', `\ufeff${text}`],
    ['lower case', text.toLowerCase()],
    ['upper case', text.toUpperCase()],
    ['decimal commas', text.replaceAll('.', ',')],
    ['spaces and empty lines', text.replaceAll('\t', '   ').replaceAll('\n', ' \n\n  ')],
    [
      'comments',
      format === 'ZWO'
        ? text.replaceAll('\n', '<!-- note -->')
        : `; note\n${text.replaceAll('50\n', '50 ; easy\n')}`,
    ],
  ])('has the same targets with %s', (_, variant) => {
    expect(parseTargets(variant)).toBe(parseTargets(text));
  });

  it('is refused when truncated', () => {
    expect(() => parseText(text.slice(0, -40))).toThrow(/incomplete/);
  });

  it('becomes a valid workout or a FileError after random edits', () => {
    const insertion = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom('', '-', '9999', 'e99', '\0', '\ud800', '"', '<', '\n', '['),
    );
    const edit = fc.tuple(fc.nat(text.length), fc.nat(4), insertion);
    const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
      const mutatedText = edits.reduce(
        (result, [index, deleteCount, inserted]) =>
          result.slice(0, index) + inserted + result.slice(index + deleteCount),
        text,
      );
      try {
        workoutSchema.parse({ ...parseText(mutatedText), id: 'id', bundled: false });
      } catch (error) {
        expect(error).toBeInstanceOf(FileError);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('refusals', () => {
  const createIntervals = (repeatCount) =>
    createZwo(
      `<IntervalsT Repeat="${repeatCount}" OnDuration="9" OffDuration="9" OnPower="1" OffPower="0.5"/>`,
    );

  it.each([
    ['', /empty/],
    ['name,watts\nJune,200', /not a ZWO, MRC or ERG/],
    [Buffer.from(`\ufeff${TEMPO_MRC}`, 'utf16le').toString(), /UTF-16/],
    [HILL_REPEATS_ZWO.padEnd(MAX_WORKOUT_FILE_BYTES + 1), /1 MB/],
    [createZwo('<RestDay/>'), /no workout steps/],
    [createZwo('<SteadyState Duration="60"/>', '<sportType>run</sportType>'), /“run”/],
    [
      createZwo('<SteadyState Duration="60"/>', '<durationType>distance</durationType>'),
      /distances/,
    ],
    [createZwo('<Climb Duration="60"/>'), /unknown type “climb”/],
    [createZwo('<SteadyState Power="1"/>'), /no Duration/],
    [createZwo('<SteadyState Duration="5:00" Power="1"/>'), /Duration is “5:00”/],
    [createZwo('<SteadyState Duration="60" Power="-1"/>'), /Power is “-1”/],
    [createZwo('<SteadyState Duration="60" Power="250"/>'), /25,000 % of FTP.*0.75 means 75 %/],
    [createCourse('0 0.5\n5 1.15'), /1.15 % of FTP, too low.*75 means 75 %/],
    [createCourse('0 0.5\n5 1.15', 'MINUTES WATTS'), /too low.*75 means 75 W/],
    [createCourse('0 50\n5 200 W'), /Line 6 is in watts/],
    [createZwo('<FreeRide Duration="9" <FreeRide Duration="9"/>'), /lacks its closing/],
    [createZwo('<FreeRide Duration="9"/>FreeRide Duration="9"/>'), /lacks its opening/],
    [createZwo('<SteadyState Duration="43201" Power="1"/>'), /12 hours/],
    [createZwo('<SteadyState Duration="1,200" Power="1"/>'), /“1,200”. If that means 1200/],
    [createZwo('<SteadyState Duration="1.200" Power="1"/>'), /“1.200”. If that means 1200/],
    [createCourse('0 200\n1 1.000', 'MINUTES WATTS'), /power in line 6 is “1.000”/],
    [createCourse('0 200\n1\t1\u202f100', 'MINUTES WATTS'), /power in line 6 is “1 100”/],
    [createCourse('0 1,100\n0.25 1,100', 'MINUTES WATTS'), /power in line 5 is “1,100”/],
    [createIntervals(1001), /2,000 steps/],
    [createIntervals(1e15), /2,000 steps/],
    [createCourse('0 50\n5 50\n3 80'), /Line 7 goes back in time/],
    [createCourse('0,50\n5,50'), /Line 5 is “0,50”/],
    [createCourse('0 1 0', 'DISTANCE GRADE WIND'), /“DISTANCE GRADE WIND”/],
    [createCourse('0 50\n5 50', ''), /MINUTES WATTS or MINUTES PERCENT/],
    [createCourse('0 50\n5 50', 'FTP = high\nMINUTES WATTS'), /FTP is “high”/],
  ])('names the cause in case %#', (text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(
      expect.objectContaining({
        name: 'FileError',
        message: expect.stringMatching(expectedMessage),
      }),
    );
  });

  it('accepts exactly 2,000 segments', () => {
    expect(parseText(createIntervals(1000)).segments).toHaveLength(2000);
  });

  it.each(['<a>', '</a>', ' ', '\n', '[', '1', '&'])(
    'refuses 1 MB of %j without hanging',
    (token) => {
      const filler = token.repeat(1_000_000 / token.length);
      expect(() => parseText(createZwo(filler))).toThrow(FileError);
      expect(() => parseText(createCourse(`${filler}x`))).toThrow(FileError);
    },
  );
});
