import * as fc from 'fast-check';
import { Cancelled } from '../errors';
import { bestItems, shortlist } from './ranking';

const candidates = (itemOf) => ({ itemsOf: async (ids) => ids.map(itemOf), detailsOf: async () => [] });

it('shortlists what a full sort would, skipping free rows and hidden images', async () => {
  const row = fc.record({
    score: fc.integer({ min: -1100, max: 1100 }),
    item: fc.option(fc.nat(80)),
    free: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { maxLength: 600, size: 'max' }),
      fc.integer({ min: 1, max: 60 }),
      async (rows, count) => {
        const scores = Float32Array.from(rows, ({ score }) => score / 1000);
        const ids = rows.map(({ free }, index) => (free ? null : `${index}`));
        const listed = await shortlist(
          ids,
          scores,
          count,
          candidates((id) => rows[id].item?.toString() ?? null),
        );

        const live = rows.map((r, index) => ({ ...r, score: scores[index] })).filter((r) => !r.free && r.item !== null);
        const sorted = live.map(({ score }) => score).sort((a, b) => b - a);
        expect(listed.map(({ score }) => score)).toEqual(sorted.slice(0, listed.length));
        expect(new Set(listed.map(({ itemId }) => itemId)).size).toBe(
          Math.min(count, new Set(live.map((r) => r.item)).size),
        );
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

it('reaches the one listable image at the bottom of a large table, in bounded batches', async () => {
  const ids = Array.from({ length: 10_000 }, (_, row) => `${row}`);
  const scores = new Float32Array(ids.length).fill(0.5);
  scores[7] = -0.5;
  const source = candidates((id) => (id === '7' ? 'item' : null));
  const itemsOf = jest.spyOn(source, 'itemsOf');
  expect(await shortlist(ids, scores, 50, source)).toEqual([{ imageId: '7', itemId: 'item', score: -0.5 }]);
  expect(Math.max(...itemsOf.mock.calls.map(([batch]) => batch.length))).toBeLessThanOrEqual(2048);
});

it('stops when cancelled', async () => {
  const search = shortlist(['a'], Float32Array.of(1), 50, candidates(String), AbortSignal.abort());
  await expect(search).rejects.toBeInstanceOf(Cancelled);
});

it('scores an item as its best image, and lists at most 50', () => {
  const matches = Array.from({ length: 200 }, (_, i) => ({ itemId: `${i % 100}`, imageId: `${i}`, score: i / 200 }));
  expect(bestItems(matches)).toEqual(matches.slice(150).reverse());
});
