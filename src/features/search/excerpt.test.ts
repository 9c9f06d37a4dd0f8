import * as fc from 'fast-check';
import { excerpt } from './excerpt';

it('leaves text alone whose match is already in view', () => {
  expect(excerpt('A red\nmug', 'mug')).toBe('A red mug');
});

it('shows a match near the start of the line wherever it lies, and splits no emoji', async () => {
  const filler = fc.tuple(fc.constantFrom('word ', '茶', '😀', 'é\n'), fc.nat(700)).map(([unit, n]) => unit.repeat(n));
  await fc.assert(
    fc.property(filler, filler, (before, after) => {
      const line = excerpt(`${before}ﾏｸﾞｶｯﾌﾟ${after}`, 'まぐかっぷ');
      expect(line.indexOf('ﾏｸﾞｶｯﾌﾟ')).toBeGreaterThanOrEqual(0);
      expect(line.indexOf('ﾏｸﾞｶｯﾌﾟ')).toBeLessThanOrEqual(15);
      expect(line.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
});
