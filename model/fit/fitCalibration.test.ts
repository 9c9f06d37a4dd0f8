import { figuresOf } from '../figures';
import { crossValidate } from './fitCalibration';

jest.setTimeout(60_000);

it('learns which evidence matters, and holds the false rates on trials it has not seen', () => {
  let state = 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const trials = Array.from({ length: 120 }, (_, i) => ({
    query: `set/${i}/1.jpg`,
    fold: i % 4,
    pairs: [false, true].map((right) => ({
      item: right ? `set/${i}` : 'other',
      right,
      evidence: { signal: random() + (right ? 0.9 : 0), noise: random(), patchCast: 0, patchPattern: 0 },
    })),
  }));
  const figures = figuresOf(crossValidate(trials));
  expect(figures.First.mean).toBeGreaterThan(95);
  expect(figures['Found at standard'].mean).toBeGreaterThan(90);
  expect(figures['False at standard'].mean).toBeLessThan(20);
  expect(figures['False at loose'].mean).toBeGreaterThan(20);
});
