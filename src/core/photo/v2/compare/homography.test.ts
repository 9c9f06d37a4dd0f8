import * as fc from 'fast-check';
import { fitHomography, project, scaling, stretchAt, within } from './homography';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const GRID = Array.from({ length: 25 }, (_, i) => ({ x: (i % 5) * 100, y: Math.floor(i / 5) * 80 }));

it('recovers any turn, zoom, shift and perspective', async () => {
  const tilt = between(-5e-4, 5e-4);
  await fc.assert(
    fc.property(between(-4, 4), between(0.3, 3), between(-300, 300), tilt, tilt, (turn, zoom, shift, a, b) => {
      const [cos, sin] = [zoom * Math.cos(turn), zoom * Math.sin(turn)];
      const spots = GRID.map(({ x, y }) => ({ x, y, ...project([cos, -sin, shift, sin, cos, 20, a, b, 1], x, y) }));
      expect(within(spots, fitHomography(spots, 1e-6), 0.05)).toHaveLength(spots.length);
    }),
    { seed: 1 },
  );
});

it('stays finite when all spots lie on a line or a point', () => {
  for (const step of [0, 10]) {
    const spots = [0, 1, 2, 3].map((i) => ({ x: i * step, y: 5, u: i * step, v: 9 }));
    expect(fitHomography(spots, 0.01).every(Number.isFinite)).toBe(true);
  }
});

it('tells a zoom from a squeeze and a mirror', () => {
  expect(stretchAt(scaling(2, 2), 5, 5)).toEqual({ zoom: 2, evenness: expect.closeTo(1) });
  expect(stretchAt(scaling(1, 0.1), 5, 5).evenness).toBeLessThan(0.5);
  expect(stretchAt(scaling(-1, 1), 5, 5).evenness).toBeLessThan(0);
});
