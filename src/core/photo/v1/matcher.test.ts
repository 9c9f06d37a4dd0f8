import * as fc from 'fast-check';
import sharp from 'sharp';
import { Library } from '../../../../model/library';
import { drawing, poster } from '../../../../test/drawings';
import { gradientHistograms, normalizedGray, quarterTurn } from './descriptor';
import { createBasicMatcher } from './matcher';

jest.setTimeout(60_000);

const pixels = (width, height, gray) => ({
  width,
  height,
  data: new Uint8Array(width * height * 4).map((_, i) => gray((i >> 2) % width, Math.floor(i / 4 / width))),
});
const cosine = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);

it('puts an edge in its own cells and direction', () => {
  const descriptor = gradientHistograms(normalizedGray(pixels(64, 64, (x) => (x < 8 ? 0 : 200))));
  expect(descriptor).toHaveLength(128);
  expect([...descriptor.keys()].filter((i) => descriptor[i] > 0)).toEqual([0, 32, 64, 96]);
});

it('gives unit length, or zeros, at any size', async () => {
  const side = fc.integer({ min: 1, max: 128 });
  await fc.assert(
    fc.property(side, side, fc.nat(50), (width, height, k) => {
      const descriptor = gradientHistograms(normalizedGray(pixels(width, height, (x, y) => (x * k + y * y) % 256)));
      expect([0, 1]).toContain(Number(cosine(descriptor, descriptor).toFixed(4)));
    }),
    { seed: 1, numRuns: 15 },
  );
});

it('gives the same cosine whether the saved photo or the query is turned', () => {
  const [saved, query] = [3, 5].map((k) => normalizedGray(pixels(64, 64, (x, y) => (x * x + k * y * x) % 251)));
  const turnedBack = quarterTurn(quarterTurn(quarterTurn(query)));
  expect(cosine(gradientHistograms(quarterTurn(saved)), gradientHistograms(query))).toBeCloseTo(
    cosine(gradientHistograms(saved), gradientHistograms(turnedBack)),
    5,
  );
});

it('finds a darkened photo any way up, and nothing for a blank one', async () => {
  const library = new Library(createBasicMatcher());
  for (const seed of [1, 2, 3]) library.add(`${seed}`, await library.describe(await poster(seed)));
  const dark = await sharp(await poster(2))
    .linear(0.5)
    .toBuffer();
  for (const turn of [0, 90, 180, 270]) {
    const [[first, score], [, next]] = await library.search(dark, turn);
    expect(first).toBe('2');
    expect(score).toBeGreaterThan(0.99);
    expect(next).toBeLessThan(0.95);
  }
  expect((await library.search(await drawing(''))).map(([, score]) => score)).toEqual([0, 0, 0]);
});
