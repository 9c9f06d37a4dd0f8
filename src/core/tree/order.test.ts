import * as fc from 'fast-check';

import { comparator, keyBetween, sortInSteps } from './order';

test('a drop gets the midpoint, or a key past the end', () => {
  expect(keyBetween(1, 2)).toBe(1.5);
  expect(keyBetween(undefined, 1)).toBe(0);
  expect(keyBetween(3, undefined)).toBe(4);
  expect(keyBetween(undefined, undefined)).toBe(1);
});

test('a gap that would fall below 1e-6 calls for renumbering', () => {
  expect(keyBetween(1, 1 + 2.1e-6)).not.toBeNull();
  expect(keyBetween(1, 1 + 1.9e-6)).toBeNull();
  expect(keyBetween(2, 2)).toBeNull();
});

test('a key lies strictly between its neighbours', async () => {
  const key = fc.double({ min: -1e6, max: 1e6, noNaN: true });
  await fc.assert(
    fc.property(key, fc.double({ min: 0, max: 10, noNaN: true }), (before, gap) => {
      const between = keyBetween(before, before + gap);
      return between === null ? gap < 3e-6 : before < between && between < before + gap;
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('names sort as people count', () => {
  const nodes = ['shelf 10', 'Shelf 2', 'Étagère', 'attic'].map((name) => ({ name, createdAt: '' }));
  expect(nodes.sort(comparator('name', 'en')).map((node) => node.name)).toEqual([
    'attic',
    'Étagère',
    'Shelf 2',
    'shelf 10',
  ]);
});

test('sorting in steps gives what a stable sort gives', async () => {
  const years = await fc.sample(fc.integer({ min: 2000, max: 2030 }), { seed: 1, numRuns: 1500 });
  const nodes = years.map((year, i) => ({
    name: String(i),
    createdAt: `${year}-01-01T00:00:00.000Z`,
  }));
  const sorted = await sortInSteps(nodes, comparator('newest', 'en'), async () => {});
  expect(sorted).toEqual([...nodes].sort((a, b) => b.createdAt.localeCompare(a.createdAt)));
});
