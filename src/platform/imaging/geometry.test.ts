import * as fc from 'fast-check';
import { cropOf, fitWithin, shrinkSteps } from './geometry';

const side = fc.integer({ min: 1, max: 20_000 });
const size = fc.record({ width: side, height: side });
const fraction = fc.double({ min: -0.5, max: 1.5, noNaN: true });

it('fits a photo within an edge, and never enlarges it', () => {
  expect(fitWithin({ width: 8000, height: 6000 }, 2048)).toEqual({ width: 2048, height: 1536 });
  expect(fitWithin({ width: 1, height: 1 }, 2048)).toEqual({ width: 1, height: 1 });
  expect(fitWithin({ width: 1, height: 9000 }, 256)).toEqual({ width: 1, height: 256 });
});

it('crops inside the photo and never to nothing, whatever box was dragged', () => {
  const region = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });
  return fc.assert(
    fc.property(size, region, (photo, box) => {
      const { x, y, width, height } = cropOf(photo, box);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(photo.width);
      expect(y + height).toBeLessThanOrEqual(photo.height);
    }),
    { seed: 1 },
  );
});

it('shrinks by at most half a step, down to the fitted size', () => {
  return fc.assert(
    fc.property(size, fc.constantFrom(128, 256, 640), (photo, edge) => {
      const sizes = [photo, ...shrinkSteps(photo, edge)];
      const edges = sizes.map(({ width, height }) => Math.max(width, height));
      expect(sizes.at(-1)).toEqual(fitWithin(photo, edge));
      expect(edges.filter((next, at) => at > 0 && next * 2 < edges[at - 1])).toEqual([]);
    }),
    { seed: 1 },
  );
});
