import * as fc from 'fast-check';
import { dragged, grown, shifted, SMALLEST } from './region';

const reach = { x: 0.05, y: 0.05 };
const box = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

it('draws, moves or resizes by where the drag starts', () => {
  expect(dragged(undefined, { x: 0.75, y: 0.75 }, { x: 0.25, y: 0.25 }, reach)).toEqual(box);
  expect(dragged(box, { x: 0.5, y: 0.5 }, { x: 2, y: 0.5 }, reach)).toEqual({ ...box, x: 0.5 });
  expect(dragged(box, { x: 0.25, y: 0.75 }, { x: 0, y: 1 }, reach)).toEqual({
    x: 0,
    y: 0.25,
    width: 0.75,
    height: 0.75,
  });
  expect(dragged(box, { x: 0, y: 0 }, { x: 0.5, y: 0.125 }, reach)).toEqual({ x: 0, y: 0, width: 0.5, height: 0.125 });
});

it('never leaves the photo or shrinks to nothing', async () => {
  const amount = fc.double({ min: -1, max: 2, noNaN: true });
  const point = fc.record({ x: amount, y: amount });
  await fc.assert(
    fc.property(point, point, point, point, (a, b, c, d) => {
      const drawn = dragged(undefined, a, b, reach);
      for (const { x, y, width, height } of [
        drawn,
        dragged(drawn, c, d, reach),
        shifted(drawn, c.x, c.y),
        grown(drawn, d.x),
      ]) {
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(SMALLEST);
        expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + 1e-12);
      }
    }),
    { seed: 1 },
  );
});
