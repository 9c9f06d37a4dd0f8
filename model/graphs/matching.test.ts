/** @jest-environment ./test/inferenceEnvironment.js */
import * as fc from 'fast-check';
import { openSession } from '../runtime';
import { nearestGraph } from './matching';

jest.mock('onnxruntime-node', () => globalThis.onnxRuntimeOnHost);

it('finds the same nearest rows as plain arithmetic, also at the ends of int8', async () => {
  const session = await openSession(nearestGraph().encode());
  const value = fc.oneof(fc.constantFrom(-127, 127), fc.integer({ min: -127, max: 127 }));
  const rows = fc.array(fc.array(value, { minLength: 64, maxLength: 64 }), { minLength: 1 });
  const tensor = (list) => ({ data: Int8Array.from(list.flat()), dims: [list.length, 64] });
  const cosine = (product) => Math.fround(product / 255 ** 2);
  await fc.assert(
    fc.asyncProperty(rows, rows, async (query, saved) => {
      const output = await session.run({ query: tensor(query), saved: tensor(saved) });
      const products = query.map((a) => saved.map((b) => a.reduce((sum, x, i) => sum + x * b[i], 0)));
      expect([...output.partners.data]).toEqual(products.map((row) => row.indexOf(Math.max(...row))));
      expect([...output.queryBest.data]).toEqual(products.map((row) => cosine(Math.max(...row))));
      expect([...output.savedBest.data]).toEqual(
        saved.map((_, i) => cosine(Math.max(...products.map((row) => row[i])))),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});
