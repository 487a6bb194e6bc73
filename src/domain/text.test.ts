import { expect, it } from 'vitest';
import { createTextSchema, parseTypedNumber } from './text';

it.each([
  ['72,5', 72.5],
  [' 250 ', 250],
  ['250\u00a0', 250],
  ['２５０', 250],
  ['', null],
  ['1e3', NaN],
  ['0x10', NaN],
  ['1,2,3', NaN],
])('parses %j as %s', (text, expectedValue) => {
  expect(parseTypedNumber(text)).toBe(expectedValue);
});

it.each([
  ['<b>"Club" & café 🚴', true],
  ['a\0b', false],
  ['a\uD83Db', false],
  ['a'.repeat(31), false],
])('validates the text %j as %s', (text, expectedSuccess) => {
  expect(createTextSchema(30).safeParse(text).success).toBe(expectedSuccess);
});
