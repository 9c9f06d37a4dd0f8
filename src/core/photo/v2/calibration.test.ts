import * as fc from 'fast-check';
import { scoreOf } from './calibration';

const calibration = {
  inputs: [{ name: 'odds', mean: 0, deviation: 1 }],
  weights: [1],
  hidden: [],
  cuts: { loose: -2, standard: 1, strict: 3 },
};
const score = (odds) => scoreOf(calibration, { odds, patchCast: 0, patchPattern: 0 });

it('puts each threshold at its cut', () => {
  expect([-2, 1, 3].map(score)).toEqual([0.65, 0.8, 0.9]);
});

it('rises with the odds, from 0 to just under 100%', async () => {
  const odds = fc.double({ min: -40, max: 40, noNaN: true });
  await fc.assert(
    fc.property(odds, (value) => {
      expect(score(value)).toBeGreaterThan(0);
      expect(score(value)).toBeLessThan(score(value + 0.1));
      expect(score(value)).toBeLessThan(0.995);
    }),
    { seed: 1 },
  );
});
