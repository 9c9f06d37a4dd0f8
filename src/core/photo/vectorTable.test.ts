import * as fc from 'fast-check';
import { ROWS_PER_CHUNK, VectorTable } from './vectorTable';

const contents = (table) =>
  new Map(
    table.imageIds.flatMap((id, row) =>
      id ? [[id, table.chunks[Math.floor(row / ROWS_PER_CHUNK)][(row % ROWS_PER_CHUNK) * 2 + 1]]] : [],
    ),
  );

it('holds the last vector of each photo that was not forgotten, and reuses free rows', async () => {
  const step = fc.tuple(fc.constantFrom(...'abcdef'), fc.option(fc.nat(255)));
  await fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const [table, expected] = [new VectorTable(2), new Map()];
      for (const [id, value] of steps) {
        if (value === null) {
          table.forget([id]);
          expected.delete(id);
        } else {
          table.remember([id], Uint8Array.of(0, value));
          expected.set(id, value);
        }
      }
      expect(contents(table)).toEqual(expected);
      expect(table.imageIds.length).toBeLessThanOrEqual(6);
    }),
    { seed: 1 },
  );
});

it('grows past one chunk', () => {
  const ids = Array.from({ length: ROWS_PER_CHUNK + 3 }, (_, row) => `${row}`);
  const table = new VectorTable(2);
  table.remember(ids, Uint8Array.from(ids.flatMap((_, row) => [0, row % 251])));
  expect(contents(table)).toEqual(new Map(ids.map((id, row) => [id, row % 251])));
});

it('refuses vectors of another length', () => {
  expect(() => new VectorTable(2).remember(['a'], new Uint8Array(3))).toThrow(RangeError);
});
