import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { localDateSchema } from '@/domain/calendar';
import { findDates } from './dates';
import { MEDICAL_TERMS } from './medicalTerms';
import { findPeriods, OPEN_START_DATE } from './periods';
import { convertToDigits, findDurationSec, findPowerW, findWeightKg } from './quantities';
import { parseUtterance } from './utterance';

/** A Wednesday. */
const TODAY = '2027-01-06';

const normalizeText = (text) => convertToDigits(parseUtterance(text).words.join(' '));

describe('parseUtterance', () => {
  it.each(Object.entries(MEDICAL_TERMS))('finds %s in each of its terms', (concept, terms) => {
    const missedTerms = terms
      .split(',')
      .filter((term) => !parseUtterance(term).concepts.has(concept));
    expect(missedTerms).toEqual([]);
  });

  it.each(['I can not breathe', 'i could not breathe on the last rep'])(
    'finds a warning symptom in "%s"',
    (text) => {
      expect(parseUtterance(text).concepts).toContain('warningSymptom');
    },
  );
});

describe('findDates', () => {
  it.each([
    ['tmrw’s ride', 'future', ['2027-01-07']],
    ['move fri to tues', 'future', ['2027-01-08', '2027-01-12']],
    ['2 hours on friday now', 'future', ['2027-01-08']],
    ['next Thursday', 'future', ['2027-01-14']],
    ['wensday', 'future', [TODAY]],
    ['tonight or the weekend', 'future', [TODAY, '2027-01-09', '2027-01-10']],
    ['the day after tomorrow', 'future', ['2027-01-08']],
    ['race on 3rd October', 'future', ['2027-10-03']],
    ['peak for June 14', 'future', ['2027-06-14']],
    ['no time in the morning on friday', 'future', ['2027-01-08']],
    ['30/30s for 4 hours', 'future', []],
    ['the sun is out', 'future', []],
    ['I sat in traffic on a march', 'future', []],
    ['we’d like to ride sat or sun', 'future', ['2027-01-09', '2027-01-10']],
    ['thursday may be busy', 'future', ['2027-01-07']],
    ['on 3 may I race', 'future', ['2027-05-03']],
    ['sundays ride', 'past', ['2027-01-03']],
    ['last night', 'past', ['2027-01-05']],
    ['this morning', 'past', [TODAY]],
    ['on March 3', 'past', ['2026-03-03']],
  ])('resolves "%s" in the %s', (text, tense, expectedDates) => {
    expect(findDates(normalizeText(text), TODAY, tense)).toEqual(expectedDates);
  });
});

describe('findPeriods', () => {
  it.each([
    ['last month', '2026-12-01', '2026-12-31'],
    ['last week', '2026-12-28', '2027-01-03'],
    ['this yr', '2027-01-01', '2027-12-31'],
    ['in the last month', '2026-12-07', TODAY],
    ['past two weeks', '2026-12-24', TODAY],
    ['in feb', '2026-02-01', '2026-02-28'],
    ['in May', '2026-05-01', '2026-05-31'],
    ['in March 2025', '2025-03-01', '2025-03-31'],
    ['in 2025', '2025-01-01', '2025-12-31'],
    ['since june', '2026-06-01', TODAY],
    ['from march to june', '2026-03-01', '2026-06-30'],
    ['between march and june', '2026-03-01', '2026-06-30'],
    ['before december', OPEN_START_DATE, '2026-11-30'],
    ['hours until 15 december', OPEN_START_DATE, '2026-12-15'],
    ['after november', '2026-12-01', TODAY],
    ['after march and before june', '2026-04-01', '2026-05-31'],
    ['since the start of december', '2026-12-01', TODAY],
    ['last weekend', '2027-01-02', '2027-01-03'],
  ])('resolves "%s"', (text, startDate, endDate) => {
    expect(findPeriods(normalizeText(text), TODAY)).toMatchObject([{ startDate, endDate }]);
  });

  it('returns only valid dates for any mix of date words and numbers', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...'last past in since before after ago next days weeks months years march friday weekend to'.split(
          ' ',
        ),
      ),
      fc.nat(40).map(String),
      fc.nat().map(String),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 6 }), (words) => {
        const text = words.join(' ');
        const periodDates = findPeriods(text, TODAY).flatMap(({ startDate, endDate }) => [
          startDate,
          endDate,
        ]);
        for (const date of [...periodDates, ...findDates(text, TODAY, 'future')])
          expect(localDateSchema.parse(date)).toBe(date);
      }),
      { seed: 1, numRuns: 1500 },
    );
  });
});

describe('quantities', () => {
  it.each([
    ['40mins', 2400],
    ['1h30', 5400],
    ['1 hr', 3600],
    ['2.5h', 9000],
    ['half an hour', 1800],
    ['two and a half hours', 9000],
    ['a 90-minute ride', 5400],
    ['says 90 min but I have an hour', 3600],
    ['is 90 g an hour too much', undefined],
    ['999 hours', undefined],
    ['a 1,5 hour ride', 5400],
    ['2 hours and 30 minutes', 9000],
    ['forty five minutes', 2700],
    ['4 hour ride, should I eat every 30 minutes', 14_400],
    ['4 hour ride, how much should I eat an hour', 14_400],
  ])('reads the duration of "%s"', (text, expectedSec) => {
    expect(findDurationSec(normalizeText(text))).toBe(expectedSec);
  });

  it('reads weight and power', () => {
    expect(findWeightKg(normalizeText('I’m 154lbs'))).toBeCloseTo(69.9, 1);
    expect(findPowerW(normalizeText('280w for 20 min'))).toBe(280);
    expect(findPowerW(normalizeText('ride at 110%'))).toBeUndefined();
  });
});
