import { expect, it, vi } from 'vitest';
import { createBatchLoader } from './batchLoader';

it('looks up simultaneous keys with one call, and gives each caller its own value', async () => {
  const loadValues = vi.fn(async () => new Map(Object.entries({ a: 1, b: 2 })));
  const loadValue = createBatchLoader(loadValues);

  expect(await Promise.all(['b', 'unknown', 'a'].map(loadValue))).toEqual([2, undefined, 1]);
  expect(loadValues.mock.calls).toEqual([[['b', 'unknown', 'a']]]);
});

it('gives a later caller neither the result nor the failure of a call in progress', async () => {
  let laterValue;
  const loadValue = createBatchLoader(async () => {
    if (laterValue) return new Map([['a', 2]]);
    laterValue = loadValue('a');
    throw new Error('The first call failed');
  });

  await expect(loadValue('a')).rejects.toThrow('The first call failed');
  expect(await laterValue).toBe(2);
});
