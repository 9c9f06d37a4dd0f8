import * as fc from 'fast-check';

import { placementProblem } from './moves';

const pathOf = (depth: number) => Array.from({ length: depth }, (_, i) => `level ${i + 1}`);

test('a group cannot go into itself or its descendants', () => {
  expect(placementProblem({ id: 'travel', height: 2 }, ['travel'])?.id).toBe('tree.intoItself');
  expect(placementProblem({ id: 'travel', height: 2 }, ['travel', 'kyoto'])?.id).toBe('tree.intoItself');
  expect(placementProblem({ id: 'kyoto', height: 1 }, [])).toBeNull();
});

test("the depth limit counts the moved group's own depth, and no item", () => {
  expect(placementProblem({ id: 'group', height: 5 }, pathOf(15))).toBeNull();
  expect(placementProblem({ id: 'group', height: 5 }, pathOf(16))?.id).toBe('tree.tooDeep');
  expect(placementProblem({ id: 'item', height: 0 }, pathOf(20))).toBeNull();
});

test('a move is allowed exactly when it leaves a tree of at most 20 levels', async () => {
  const GROUPS = 36;
  const group = fc.nat(GROUPS - 1);
  await fc.assert(
    fc.property(fc.array(fc.tuple(group, group), { minLength: 30 }), (moves) => {
      // Two chains of 18 groups.
      let parents = Array.from({ length: GROUPS }, (_, i) => (i % 18 === 0 ? -1 : i - 1));
      const pathTo = (id: number, tree = parents, left = GROUPS): number[] =>
        id < 0 || left === 0 ? [] : [...pathTo(tree[id], tree, left - 1), id];

      for (const [id, target] of moves) {
        const below = parents.map((_, i) => pathTo(i)).filter((path) => path.includes(id));
        const height = Math.max(...below.map((path) => path.length - path.indexOf(id)));
        const moved = parents.with(id, target);
        const isSound = moved.every((_, i) => pathTo(i, moved).length <= 20);
        expect(placementProblem({ id: String(id), height }, pathTo(target).map(String)) === null).toBe(isSound);
        if (isSound) parents = moved;
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
